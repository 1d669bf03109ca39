import type { Claim } from './ownership';

const LOCK = 'mental-math';
let owned = false;
let waiting: AbortController | undefined;

/** Tabs share one storage, so one holds a lock and the others wait for it. */
export function claimStorage({ force, onTaken }: Claim): Promise<void> {
  if (owned) return Promise.resolve();
  waiting?.abort();
  const { signal } = (waiting = new AbortController());

  return new Promise((resolve) => {
    const request = (options: LockOptions): Promise<unknown> =>
      navigator.locks.request(LOCK, options, (lock) => {
        if (!lock) {
          onTaken();
          return request({ signal });
        }
        owned = true;
        resolve();
        // Held until the tab closes, or until another tab steals it, which rejects the request.
        return new Promise(() => {});
      });

    request(force ? { steal: true } : { ifAvailable: true }).catch(() => {
      if (signal.aborted) return;
      owned = false;
      onTaken();
    });
  });
}
