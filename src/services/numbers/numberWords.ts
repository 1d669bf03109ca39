export const NO_FIGURE = '—';

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const inSeconds = (ms: number | null) =>
  ms === null ? NO_FIGURE : `${(Math.round(ms / 100) / 10).toFixed(1)} s`;
