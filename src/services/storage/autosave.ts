import { afterPaint } from '@/services/device/afterPaint';

const RETRY_MS = 3000;

export interface Autosave {
  /** Saves as soon as the event at hand has been drawn. */
  soon(): void;
  now(): void;
  stop(): void;
}

/** Runs `save` one at a time, again if asked meanwhile, and again after a failure. */
export function createAutosave(
  save: () => Promise<void>,
  report: (failed: boolean) => void
): Autosave {
  let retry: ReturnType<typeof setTimeout> | undefined;
  let wanted = false;
  let running = false;
  let stopped = false;

  async function run() {
    if (running) return;
    running = true;
    clearTimeout(retry);
    try {
      while (wanted && !stopped) {
        wanted = false;
        await save();
        report(false);
      }
    } catch {
      report(true);
      wanted = true;
      retry = setTimeout(run, RETRY_MS);
    }
    running = false;
  }

  return {
    soon() {
      wanted = true;
      // The timer lets an answer's verdict be painted too: a long history takes a frame to write.
      afterPaint(() => setTimeout(run, 0));
    },
    now: () => void run(),
    stop() {
      stopped = true;
    },
  };
}
