import { typicalEffort } from '@/services/levels/levelEffort';
import { mean } from '@/services/numbers/averages';
import { TIME_CAP_MS } from '@/services/numbers/times';
import type { Attempt } from '@/services/records/records';
import { EFFORT_POWER, effortOf } from '@/services/tasks/effort';
import { clippedLogs } from './outliers';

/** The time that this answer would have taken for a typical task of its level. */
const levelledMs = (attempt: Attempt) =>
  Math.min(attempt.ms, TIME_CAP_MS) *
  (typicalEffort(attempt.op, attempt.level) / effortOf(attempt)) ** EFFORT_POWER;

/**
 * The time per typical task that the right answers show, so that an easy draw earns nothing. It is
 * stored, and so never relative to the learner: that would cancel their progress.
 */
export function paceMs(attempts: readonly Attempt[]): number | null {
  const right = attempts.filter((attempt) => attempt.correct);
  const logPace = mean(clippedLogs(right.map(levelledMs)));
  return logPace === null ? null : Math.exp(logPace);
}
