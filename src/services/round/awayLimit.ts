import type { Moment } from '@/services/calendar/days';
import type { Records, RoundKind } from '@/services/records/records';
import { MIDNIGHT_GRACE_MS, resumableWorkout } from '@/services/streak/workoutDay';

export const SPRINT_AWAY_LIMIT_MS = 30_000;

/** How long a round may have been in the background and still go on. */
export function awayLimitMs(kind: RoundKind, records: Records, now: Moment): number {
  if (kind === 'sprint') return SPRINT_AWAY_LIMIT_MS;
  // Yesterday's workout survives a glance at another app around midnight, but not a night.
  return kind === 'daily' && !resumableWorkout(records, now) ? MIDNIGHT_GRACE_MS : Infinity;
}
