import { toTenths } from './times';

export const NO_FIGURE = '—';

/** "12,500" */
export const withCommas = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const plural = (count: number, noun: string) => (count === 1 ? noun : `${noun}s`);

export const counted = (count: number, noun: string) =>
  `${withCommas(count)} ${plural(count, noun)}`;

export const inSeconds = (ms: number | null) =>
  ms === null ? NO_FIGURE : `${(toTenths(ms) / 10).toFixed(1)} s`;
