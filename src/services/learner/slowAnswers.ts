import { median } from '@/services/numbers/averages';
import { TIME_CAP_MS } from '@/services/numbers/times';
import type { Attempt } from '@/services/records/records';
import { effortOf, msPerEffort } from '@/services/tasks/effort';

const MOST_SHOWN = 3;
const SLOW = { times: 1.5, leastMs: 1000, overQuickest: 1.2 };

/** The right answers that took longest for their effort, against the rest of their round. */
export function slowAnswers(attempts: readonly Attempt[]): Attempt[] {
  // An answer beyond the cap is a pause, not a struggle.
  const right = attempts.filter(({ correct, ms }) => correct && ms < TIME_CAP_MS);
  const usual = median(right.map(msPerEffort)) ?? 0;
  return right
    .map((attempt) => ({ attempt, dueMs: usual * effortOf(attempt) }))
    .filter(
      ({ attempt: { op, ms }, dueMs }) =>
        ms >= Math.max(dueMs * SLOW.times, dueMs + SLOW.leastMs) &&
        // Effort is an estimate, so an operation's quickest answer is never called slow.
        right.some((other) => other.op === op && other.ms * SLOW.overQuickest < ms)
    )
    .sort((x, y) => y.attempt.ms / y.dueMs - x.attempt.ms / x.dueMs)
    .slice(0, MOST_SHOWN)
    .map(({ attempt }) => attempt);
}
