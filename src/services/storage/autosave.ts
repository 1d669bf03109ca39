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
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wanted = false;
  let running = false;
  let stopped = false;

  function runAfter(ms: number) {
    wanted = true;
    clearTimeout(timer);
    timer = setTimeout(run, ms);
  }

  async function run() {
    if (running) return;
    running = true;
    try {
      while (wanted && !stopped) {
        wanted = false;
        await save();
        report(false);
      }
    } catch {
      report(true);
      runAfter(RETRY_MS);
    }
    running = false;
  }

  return {
    soon: () => runAfter(0),
    now: () => void run(),
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
