import type { Moment } from '@/services/calendar/days';
import { withSprintScore } from '@/services/progress/sprintBest';
import { withWorkoutLogged } from '@/services/progress/workoutLog';
import { inDateOrder, rowOn } from '@/services/records/datedRows';
import { RECORD_TYPES, type Records, type RecordType } from '@/services/records/records';
import {
  attemptsIn,
  endOf,
  finishedRounds,
  sessionDay,
  tallied,
  withRow,
} from '@/services/records/rows';
import { streakFromDays } from '@/services/streak/streak';
import { unfinishedWorkout } from '@/services/streak/workoutDay';
import { OPERATIONS } from '@/services/tasks/task';
import { withLessonSeen, withTrickScore } from '@/services/tricks/trickProgress';
import { impliedDays } from './impliedDays';
import { impliedLevel } from './impliedLevel';

/** The damaged or missing record types, by whether the intact records gave anything back. */
export interface Damage {
  rebuilt: RecordType[];
  lost: RecordType[];
}

/** Logs the finished workouts of each date that the log lacks. */
export function filledLog(records: Records, now: Moment): Records['WorkoutLog'] {
  return finishedRounds(records, 'daily').reduce((log, workout) => {
    const day = sessionDay(workout, now);
    if (rowOn(records.WorkoutLog, day)) return log;
    return withWorkoutLogged(log, day, attemptsIn(records, workout.id));
  }, records.WorkoutLog);
}

/** Each may read what those before it have rebuilt. */
const REBUILDERS: { [Type in RecordType]?: (records: Records, now: Moment) => Records[Type] } = {
  WorkoutLog: filledLog,

  DayStat: (records, now) =>
    inDateOrder([
      ...records.DayStat,
      ...impliedDays(records, now).filter(({ date }) => !rowOn(records.DayStat, date)),
    ]),

  Streak({ Streak, DayStat }) {
    const implied = streakFromDays(DayStat);
    const run = Streak.lastDay && Streak.current ? Streak : implied;
    return { ...run, longest: Math.max(Streak.longest, implied.longest, run.current) };
  },

  OperationLevel: (records) =>
    OPERATIONS.reduce((rows, op) => {
      const implied = rows.some((row) => row.op === op) ? null : impliedLevel(records, op);
      return implied ? [...rows, implied] : rows;
    }, records.OperationLevel),

  SprintBest: (records) =>
    finishedRounds(records, 'sprint').reduce(
      (next, sprint) => withSprintScore(next, sprint, endOf(sprint)),
      records
    ).SprintBest,

  TrickProgress: (records) =>
    finishedRounds(records, 'trick').reduce(
      (next, { trickId, rightCount }) =>
        trickId ? withTrickScore(withLessonSeen(next, trickId), trickId, rightCount) : next,
      records
    ).TrickProgress,
};

/** A paused workout asks again what it has no answer to, so that its score is still out of 20. */
function withWorkoutRecounted(records: Records): Records {
  const workout = unfinishedWorkout(records);
  if (!workout) return records;
  const none = { ...workout, rightCount: 0, totalCount: 0 };
  const counted = attemptsIn(records, workout.id).reduce(tallied, none);
  if (counted.totalCount === workout.totalCount) return records;
  return { ...records, Session: withRow(records.Session, 'id', counted) };
}

/** Restores what the intact records imply of the damaged and the missing ones. */
export function withLossesRebuilt(
  stored: Records,
  { damaged, missing }: Record<'damaged' | 'missing', readonly RecordType[]>,
  now: Moment
): { records: Records; damage: Damage | null } {
  const wanted = RECORD_TYPES.filter((type) => damaged.includes(type) || missing.includes(type));
  let records = withWorkoutRecounted(stored);
  for (const [type, rebuild] of Object.entries(REBUILDERS)) {
    if (wanted.some((one) => one === type)) records = { ...records, [type]: rebuild(records, now) };
  }
  const rebuilt = wanted.filter(
    (type) => type in REBUILDERS && JSON.stringify(records[type]) !== JSON.stringify(stored[type])
  );
  // An empty list has no key, so a missing one that nothing speaks of is no loss.
  const lost = damaged.filter((type) => !rebuilt.includes(type));
  return { records, damage: rebuilt.length + lost.length > 0 ? { rebuilt, lost } : null };
}
