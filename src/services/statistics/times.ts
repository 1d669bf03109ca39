export const TIME_CAP_MS = 60_000;

type Timed = readonly { ms: number }[];

const cappedTimes = (attempts: Timed) => attempts.map(({ ms }) => Math.min(ms, TIME_CAP_MS));

export const mean = (values: readonly number[]) =>
  values.length ? values.reduce((sum, value) => sum + value) / values.length : null;

export const meanMs = (attempts: Timed) => mean(cappedTimes(attempts));

export function medianMs(attempts: Timed): number | null {
  const sorted = cappedTimes(attempts).sort((x, y) => x - y);
  const middle = (sorted.length - 1) / 2;
  return mean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

export const NO_FIGURE = '—';

export const inSeconds = (ms: number | null) =>
  ms === null ? NO_FIGURE : `${(Math.round(ms / 100) / 10).toFixed(1)} s`;
