import { dayOf, daysBetween, type Day, type Moment } from '@/services/calendar/days';
import type { Attempt, Records } from '@/services/records/records';
import { attemptDay, workoutAnswers } from '@/services/records/rows';
import { factKey } from '@/services/tasks/task';

const RETURN_WITHIN_DAYS = 7;
const MAX_RETURNS = 2;
/** Whether a fact is an open miss, and how often it has returned, shows in its newest answers. */
export const ANSWERS_THAT_DECIDE = MAX_RETURNS + 1;

/** A fact that was missed in a recent workout and not answered right in one since. */
export interface OpenMiss {
  latest: Attempt;
  lastDay: Day;
  /** The first miss and each return that was missed again. */
  attempts: Attempt[];
}

const mayReturn = (miss: OpenMiss) => miss.attempts.length <= MAX_RETURNS;

/** Open misses by fact, longest waiting first. */
export function openMisses(records: Records, now: Moment): Map<string, OpenMiss> {
  const isRecent = (miss: OpenMiss, day: Day) =>
    daysBetween(miss.lastDay, day) <= RETURN_WITHIN_DAYS;

  const open = new Map<string, OpenMiss>();
  for (const attempt of workoutAnswers(records)) {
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
  // A date in the future comes from a wrong clock, and must not keep a fact waiting until then.
  const isOpen = (miss: OpenMiss) =>
    miss.lastDay > today ? mayReturn(miss) : isRecent(miss, today);
  return new Map([...open].filter(([, miss]) => isOpen(miss)));
}

export const isDue = (miss: OpenMiss, today: Day) => miss.lastDay !== today && mayReturn(miss);
