import { daysEnding, type Day, type Moment } from '@/services/calendar/days';
import { TASKS_PER_OPERATION } from '@/services/levels/levelRule';
import { loggedOperations } from '@/services/progress/workoutLog';
import type { DayStat, Records } from '@/services/records/records';
import { isWorkout } from '@/services/records/roundKinds';
import { attemptDay, finishedRounds, sessionDay, tallied } from '@/services/records/rows';
import { OPERATIONS } from '@/services/tasks/task';

/** Each date that the other records speak of. Its counts fall short where answers were trimmed. */
export function impliedDays(records: Records, now: Moment): DayStat[] {
  const days = new Map<Day, DayStat>();
  const on = (date: Day) =>
    days.get(date) ?? { date, rightCount: 0, totalCount: 0, dailyDone: false };

  // Rounds other than workouts count only once they are finished.
  const underWay = records.Session.filter((s) => s.status === 'active' && !isWorkout(s));
  for (const attempt of records.Attempt) {
    if (attempt.skipped || underWay.some(({ id }) => id === attempt.sessionId)) continue;
    const date = attemptDay(attempt, now);
    days.set(date, tallied(on(date), attempt));
  }

  const answeredOn = new Set(days.keys());
  for (const { day, right } of OPERATIONS.flatMap((op) =>
    loggedOperations(records.WorkoutLog, op)
  )) {
    if (answeredOn.has(day)) continue;
    const row = on(day);
    const totalCount = row.totalCount + TASKS_PER_OPERATION;
    days.set(day, { ...row, rightCount: row.rightCount + right, totalCount });
  }

  const { lastDay, current } = records.Streak;
  const doneDays = [
    ...finishedRounds(records, 'daily').map((workout) => sessionDay(workout, now)),
    ...records.WorkoutLog.map((row) => row.date),
    ...(lastDay ? daysEnding(lastDay, current) : []),
  ];
  for (const date of doneDays) days.set(date, { ...on(date), dailyDone: true });
  return [...days.values()];
}
