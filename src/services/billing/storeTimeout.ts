import { AppState } from 'react-native';

const STORE_TIMEOUT_MS = 10_000;

/**
 * Calls `onTimeUp` once the learner has watched the app wait for 10 s. The store's sheet and its
 * sign-in take the app out of the foreground, so their time has no limit. Returns a way to stop.
 */
export function startStoreTimeout(onTimeUp: () => void): () => void {
  let timer = setTimeout(timeUp, STORE_TIMEOUT_MS);
  const presence = AppState.addEventListener('change', (state) => {
    clearTimeout(timer);
    if (state === 'active') timer = setTimeout(timeUp, STORE_TIMEOUT_MS);
  });

  function stop() {
    clearTimeout(timer);
    presence.remove();
  }

  function timeUp() {
    stop();
    onTimeUp();
  }

  return stop;
}
