import { median } from '@/services/numbers/averages';

const MOST_STRAY = 2;

/** The logarithms of times held between half and twice their median, so that none decides a mean. */
export function clippedLogs(times: readonly number[]): number[] {
  const middle = median(times) || 1;
  return times.map((time) =>
    Math.log(Math.min(Math.max(time, middle / MOST_STRAY), middle * MOST_STRAY))
  );
}
