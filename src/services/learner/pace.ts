import { typicalEffort } from '@/services/levels/levelEffort';
import { mean } from '@/services/numbers/averages';
import { medianMs } from '@/services/numbers/times';
import type { Attempt } from '@/services/records/records';
import { EFFORT_POWER, effortOf } from '@/services/tasks/effort';

/** An answer counts as at most this many times the median, or that part of it: a pause says nothing. */
const OUTLIER = 2;

/** The time that this answer would have taken for a typical task of its level. */
const levelledMs = (attempt: Attempt) =>
  attempt.ms * (typicalEffort(attempt.op, attempt.level) / effortOf(attempt)) ** EFFORT_POWER;

/** The time per typical task that the right answers show, so that an easy draw earns nothing. */
export function paceMs(attempts: readonly Attempt[]): number | null {
  const times = attempts.filter((one) => one.correct).map((one) => ({ ms: levelledMs(one) }));
  const median = medianMs(times);
  if (!median) return null;
  const logs = times.map(({ ms }) =>
    Math.log(Math.min(Math.max(ms, median / OUTLIER), median * OUTLIER))
  );
  return Math.exp(mean(logs) ?? 0);
}
