import { DAY_MS, dayOf, daysEnding } from '@/services/calendar/days';
import { EMPTY_RECORDS } from '@/services/records/records';
import { OPERATIONS } from '@/services/tasks/task';
import { at, played, SUBSCRIBED } from './histories';
import { seededRandom } from './seeded';

export const rightIn = (ms: number) => ({ outcome: 'right', ms: Math.round(ms) });

const now = at('2027-01-06T09:00:00+01:00');

const atLevel = (records, level) => ({
  ...records,
  OperationLevel: OPERATIONS.map((op) => ({ op, level, updatedAt: SUBSCRIBED.checkedAt })),
});

/** Workouts on the days that end with 6 January 2027. `heldAt` overrules the level rule. */
export function course({ days, answer, from = 1, heldAt = 0, workoutsOn = (_) => 1, seed = 1 }) {
  const random = seededRandom(seed);
  let records = atLevel({ ...EMPTY_RECORDS, Entitlement: SUBSCRIBED }, heldAt || from);
  for (let day = 0; day < days; day++) {
    const then = { ...now, epochMs: now.epochMs - (days - 1 - day) * DAY_MS };
    for (let left = workoutsOn(day); left > 0; left--) {
      records = played(records, { kind: 'daily' }, then, {
        random,
        answer: (task, index) => answer(task, day, index),
      });
      if (heldAt) records = atLevel(records, heldAt);
    }
  }
  return { records, now };
}

/** One workout as the log holds it, the same in every operation. */
export const loggedWorkout = (level: number, paceMs: number, right = 5) =>
  `${level}${right}${String(Math.round(paceMs / 10)).padStart(4, '0')}`.repeat(4);

/** Lasting records written directly: one entry a day up to `last`, or null for a day off. */
export function loggedCourse(days: (string | null)[], level: number, last = dayOf(now)) {
  const WorkoutLog = daysEnding(last, days.length)
    .map((date, day) => ({ date, workouts: days[day] }))
    .filter(({ workouts }) => workouts);
  const DayStat = WorkoutLog.map(({ date, workouts }) => {
    const rights = workouts.match(/\d{6}/g).map((result) => Number(result[1]));
    const rightCount = rights.reduce((sum, right) => sum + right);
    return { date, rightCount, totalCount: 5 * rights.length, dailyDone: true };
  });
  const records = { ...EMPTY_RECORDS, Entitlement: SUBSCRIBED, WorkoutLog, DayStat };
  return { records: atLevel(records, level), now };
}

export const repeated = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));
