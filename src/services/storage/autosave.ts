const RETRY_MS = 3000;

export interface Autosave {
  after(ms: number): void;
  /** Resolves once the save has been tried, whatever came of it. */
  now(): Promise<void>;
  stop(): void;
}

/** Runs `save` one at a time, and again after a failure. On timers, since frames can stop. */
export function createAutosave(
  save: () => Promise<void>,
  report: (failed: boolean) => void
): Autosave {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queue = Promise.resolve();
  let stopped = false;

  async function attempt() {
    if (stopped) return;
    try {
      await save();
      report(false);
    } catch {
      report(true);
      after(RETRY_MS);
    }
  }

  function now() {
    clearTimeout(timer);
    return (queue = queue.then(attempt));
  }

  function after(ms: number) {
    clearTimeout(timer);
    timer = setTimeout(now, ms);
  }

  return {
    after,
    now,
    stop() {
      stopped = true;
    },
  };
}
