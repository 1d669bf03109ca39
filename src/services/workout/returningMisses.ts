import { dayOf, daysBetween, type Day, type Moment } from '@/services/calendar/days';
import type { Attempt, Records } from '@/services/records/records';
import { attemptDay } from '@/services/records/rows';
import { factKey } from '@/services/tasks/task';

const RETURN_WITHIN_DAYS = 7;
const MAX_RETURNS = 2;

/** A fact that was missed in a recent workout and not answered right in one since. */
export interface OpenMiss {
  latest: Attempt;
  lastDay: Day;
  /** The first miss and each return that was missed again. */
  attempts: Attempt[];
}

/** Open misses by fact, longest waiting first. */
export function openMisses(records: Records, now: Moment): Map<string, OpenMiss> {
  const workouts = new Set(records.Session.filter((s) => s.kind === 'daily').map((s) => s.id));
  const isRecent = (miss: OpenMiss, day: Day) =>
    daysBetween(miss.lastDay, day) <= RETURN_WITHIN_DAYS;

  const open = new Map<string, OpenMiss>();
  for (const attempt of records.Attempt) {
    if (!workouts.has(attempt.sessionId)) continue;
    const fact = factKey(attempt);
    const earlier = open.get(fact);
    open.delete(fact);
    if (attempt.correct) continue;
    const lastDay = attemptDay(attempt, now);
    const before = earlier && isRecent(earlier, lastDay) ? earlier.attempts : [];
    open.set(fact, {
      latest: attempt,
      lastDay,
      attempts: [...before.slice(-MAX_RETURNS), attempt],
    });
  }
  const today = dayOf(now);
  return new Map([...open].filter(([, miss]) => isRecent(miss, today)));
}

export const isDue = (miss: OpenMiss, today: Day) =>
  miss.lastDay < today && miss.attempts.length <= MAX_RETURNS;
