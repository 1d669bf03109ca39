import type { Moment } from '@/services/calendar/days';
import type { Records } from '@/services/records/records';
import { ROUND_RULES, type RoundKind } from '@/services/records/roundKinds';
import { MIDNIGHT_GRACE_MS, resumableWorkout } from '@/services/streak/workoutDay';

export const SPRINT_AWAY_LIMIT_MS = 30_000;

/** How long a round may have been in the background and still go on. */
export function awayLimitMs(kind: RoundKind, records: Records, now: Moment): number {
  const { isSprint, isWorkout } = ROUND_RULES[kind];
  if (isSprint) return SPRINT_AWAY_LIMIT_MS;
  // Yesterday's workout survives a glance at another app around midnight, but not a night.
  return isWorkout && !resumableWorkout(records, now) ? MIDNIGHT_GRACE_MS : Infinity;
}
