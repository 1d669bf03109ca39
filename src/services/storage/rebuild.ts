import { daysEnding, type Moment } from '@/services/calendar/days';
import { tallied } from '@/services/history/bookkeeping';
import { withWorkoutLogged } from '@/services/history/workoutLog';
import { judgeWorkout } from '@/services/levels/levelRule';
import { inDateOrder, rowOn } from '@/services/records/datedRows';
import type { DayStat, Records, RecordType, Session } from '@/services/records/records';
import { attemptDay, attemptsIn, sessionDay, withRow } from '@/services/records/rows';
import { withSprintScore } from '@/services/round/sprintBest';
import { OPERATIONS, type Level, type Operation } from '@/services/tasks/task';
import { withLessonSeen, withTrickScore } from '@/services/tricks/trickProgress';
import { streakFromDays } from '@/services/workout/streak';
import { unfinishedWorkout } from '@/services/workout/workoutDay';

/** The damaged record types, by whether the intact records gave anything back. */
export interface Damage {
  rebuilt: RecordType[];
  lost: RecordType[];
}

const finished = (records: Records, kind: Session['kind']) =>
  records.Session.filter((session) => session.kind === kind && session.status === 'finished');

const endOf = (session: Session) => session.endedAt ?? session.startedAt;

/** Logs the finished workouts of each date that the log lacks. */
export function filledLog(records: Records, now: Moment): Records['WorkoutLog'] {
  return finished(records, 'daily').reduce((log, workout) => {
    const day = sessionDay(workout, now);
    if (rowOn(records.WorkoutLog, day)) return log;
    return withWorkoutLogged(log, day, attemptsIn(records, workout.id));
  }, records.WorkoutLog);
}

/** Each date that the other records speak of. Its counts fall short where answers were trimmed. */
function impliedDays(records: Records, now: Moment): DayStat[] {
  const days = new Map<string, DayStat>();
  const on = (date: string) =>
    days.get(date) ?? { date, rightCount: 0, totalCount: 0, dailyDone: false };

  const underWay = records.Session.filter((s) => s.status === 'active' && s.kind !== 'daily');
  for (const attempt of records.Attempt) {
    if (attempt.skipped || underWay.some(({ id }) => id === attempt.sessionId)) continue;
    const date = attemptDay(attempt, now);
    days.set(date, tallied(on(date), attempt));
  }

  const { lastDay, current } = records.Streak;
  const doneDays = [
    ...finished(records, 'daily').map((workout) => sessionDay(workout, now)),
    ...records.WorkoutLog.map((row) => row.date),
    ...(lastDay ? daysEnding(lastDay, current) : []),
  ];
  for (const date of doneDays) days.set(date, { ...on(date), dailyDone: true });
  return [...days.values()];
}

/** Workouts, tricks and rounds without a chosen level are set at the learner's own. */
const showsOwnLevel = ({ kind, level, skill }: Session) =>
  kind === 'daily' || (kind !== 'review' && !level && !skill);

function impliedLevel(records: Records, op: Operation): { level: Level; updatedAt: string } | null {
  for (const session of records.Session.filter(showsOwnLevel).reverse()) {
    const own = attemptsIn(records, session.id).filter((attempt) => attempt.op === op);
    const movedLevels = session.kind === 'daily' && session.status === 'finished';
    const level = movedLevels ? judgeWorkout(own)[0]?.to : own[0]?.level;
    if (level) return { level, updatedAt: endOf(session) };
    if (movedLevels) break;
  }
  return null;
}

/** In this order, since the streak is read from the days. Intact rows always stand. */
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
      return implied ? [...rows, { op, ...implied }] : rows;
    }, records.OperationLevel),

  SprintBest: (records) =>
    finished(records, 'sprint').reduce(
      (next, sprint) => withSprintScore(next, sprint, endOf(sprint)),
      records
    ).SprintBest,

  TrickProgress: (records) =>
    finished(records, 'trick').reduce(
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

/** Restores what the intact records imply of the damaged ones. */
export function withLossesRebuilt(
  stored: Records,
  damaged: readonly RecordType[],
  now: Moment
): { records: Records; damage: Damage | null } {
  let records = withWorkoutRecounted(stored);
  if (damaged.length === 0) return { records, damage: null };
  for (const [type, rebuild] of Object.entries(REBUILDERS)) {
    if (damaged.some((one) => one === type))
      records = { ...records, [type]: rebuild(records, now) };
  }
  const isRebuilt = (type: RecordType) =>
    type in REBUILDERS && JSON.stringify(records[type]) !== JSON.stringify(stored[type]);
  const rebuilt = damaged.filter(isRebuilt);
  return { records, damage: { rebuilt, lost: damaged.filter((type) => !rebuilt.includes(type)) } };
}
