const RETRY_MS = 3000;

export interface Autosave {
  after(ms: number): void;
  now(): void;
  /** Runs `job`, which must not reject, between two saves. */
  inTurn<Result>(job: () => Promise<Result>): Promise<Result>;
  stop(): void;
}

/** Runs `save` one at a time, and again after a failure. On timers, since frames can stop. */
export function createAutosave(
  save: () => Promise<void>,
  report: (failed: boolean) => void
): Autosave {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queue: Promise<unknown> = Promise.resolve();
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

  function inTurn<Result>(job: () => Promise<Result>) {
    const result = queue.then(job);
    queue = result;
    return result;
  }

  function now() {
    clearTimeout(timer);
    void inTurn(attempt);
  }

  function after(ms: number) {
    clearTimeout(timer);
    timer = setTimeout(now, ms);
  }

  return {
    after,
    now,
    inTurn,
    stop() {
      stopped = true;
    },
  };
}
