import { mean, median } from './averages';

export const TIME_CAP_MS = 60_000;

type Timed = readonly { ms: number }[];

const cappedTimes = (attempts: Timed) => attempts.map(({ ms }) => Math.min(ms, TIME_CAP_MS));

export const meanMs = (attempts: Timed) => mean(cappedTimes(attempts));

export const medianMs = (attempts: Timed) => median(cappedTimes(attempts));

/** The one rounding of every time that is shown. */
export const toTenths = (ms: number) => Math.round(Math.round(ms) / 100);
