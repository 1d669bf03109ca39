import { dayOf, daysEnding, shiftDay, type Moment } from '@/services/calendar/days';
import type { Records } from '@/services/records/records';
import { newestAnswered } from '@/services/statistics/operationFigures';
import { MAX_DAYS_AHEAD } from '@/services/workout/streak';
import { OPERATIONS } from '@/services/tasks/task';
import { openMisses } from '@/services/workout/returningMisses';
import { finishedWorkoutOn } from '@/services/workout/workoutDay';

const KEPT_PER_OPERATION = 200;
const MAX_ATTEMPTS = 2000;
const RECENT_SESSIONS = 30;

/** The rounds whose every attempt a screen may still show. */
function sessionsKeptWhole(records: Records, now: Moment): Set<string | undefined> {
  // A change of time zone can make any of these dates "today".
  const nearDays = daysEnding(shiftDay(dayOf(now), MAX_DAYS_AHEAD), 2 * MAX_DAYS_AHEAD + 1);
  const sessions = [
    ...records.Session.filter((session) => session.status === 'active'),
    ...nearDays.map((day) => finishedWorkoutOn(records, day, now)),
  ];
  return new Set([...sessions.map((session) => session?.id), records.Attempt.at(-1)?.sessionId]);
}

/** Drops the attempts and sessions that no figure needs, since Android cannot read back 2 MB. */
export function trimHistory(records: Records, now: Moment): Records {
  const whole = sessionsKeptWhole(records, now);
  const kept = new Set([
    ...OPERATIONS.flatMap((op) => newestAnswered(records.Attempt, op, KEPT_PER_OPERATION)),
    ...records.Attempt.filter((attempt) => whole.has(attempt.sessionId)),
  ]);
  // Each miss with all its returns or not at all, lest one come back a third time.
  for (const { attempts } of [...openMisses(records, now).values()].reverse()) {
    if (kept.size + attempts.length > MAX_ATTEMPTS) break;
    for (const attempt of attempts) kept.add(attempt);
  }

  const needed = new Set([...whole, ...[...kept].map((attempt) => attempt.sessionId)]);
  const firstRecent = records.Session.length - RECENT_SESSIONS;
  return {
    ...records,
    Attempt: records.Attempt.filter((attempt) => kept.has(attempt)),
    Session: records.Session.filter((session, at) => at >= firstRecent || needed.has(session.id)),
  };
}
