export const TIME_CAP_MS = 60_000;

type Timed = readonly { ms: number }[];

const cappedTimes = (attempts: Timed) => attempts.map(({ ms }) => Math.min(ms, TIME_CAP_MS));

export const mean = (values: readonly number[]) =>
  values.length ? values.reduce((sum, value) => sum + value) / values.length : null;

export function median(values: readonly number[]): number | null {
  const sorted = [...values].sort((x, y) => x - y);
  const middle = (sorted.length - 1) / 2;
  return mean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

export const meanMs = (attempts: Timed) => mean(cappedTimes(attempts));

export const medianMs = (attempts: Timed) => median(cappedTimes(attempts));

export const NO_FIGURE = '—';

export const inSeconds = (ms: number | null) =>
  ms === null ? NO_FIGURE : `${(Math.round(ms / 100) / 10).toFixed(1)} s`;
