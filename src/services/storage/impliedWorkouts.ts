import { shiftDay, type Day, type Moment } from '@/services/calendar/days';
import { resultOf, resultsIn } from '@/services/progress/workoutLog';
import { rowOn } from '@/services/records/datedRows';
import type { Attempt, Records, Session } from '@/services/records/records';
import { attemptDay, attemptsIn } from '@/services/records/rows';
import { OPERATIONS } from '@/services/tasks/task';

function isLoggedOn(records: Records, day: Day, attempts: readonly Attempt[]): boolean {
  const row = rowOn(records.WorkoutLog, day);
  return OPERATIONS.every((op) => {
    const own = resultOf(
      day,
      attempts.filter((attempt) => attempt.op === op)
    );
    const logged = row ? resultsIn([row], op) : [];
    return logged.some(
      ({ level, right, paceMs }) =>
        level === own?.level && right === own.right && paceMs === own.paceMs
    );
  });
}

/** Answers that lost their Session were a finished workout if the log has their very results. */
export function impliedWorkouts(records: Records, now: Moment): Session[] {
  const ids = new Set(records.Attempt.map((attempt) => attempt.sessionId));
  for (const { id } of records.Session) ids.delete(id);
  return [...ids].flatMap((id): Session[] => {
    const attempts = attemptsIn(records, id);
    const [first, last] = [attempts[0], attempts.at(-1)];
    if (!first || !last) return [];
    const endDay = attemptDay(last, now);
    const day = [endDay, shiftDay(endDay, -1)].find((one) => isLoggedOn(records, one, attempts));
    if (!day) return [];
    return [
      {
        id,
        kind: 'daily',
        op: 'mix',
        startedAt: first.createdAt,
        endedAt: last.createdAt,
        status: 'finished',
        rightCount: attempts.filter((attempt) => attempt.correct).length,
        totalCount: attempts.length,
        day,
      },
    ];
  });
}
