import { dayOf, daysEnding, shiftDay, type Moment } from '@/services/calendar/days';
import { ANSWERS_THAT_DECIDE, openMisses } from '@/services/planning/returningMisses';
import type { Attempt, Records } from '@/services/records/records';
import { isWorkout } from '@/services/records/roundKinds';
import { newestAnswered, isMiss, workoutAnswers } from '@/services/records/rows';
import { MAX_DAYS_AHEAD } from '@/services/streak/streak';
import { finishedWorkoutOn } from '@/services/streak/workoutDay';
import { factKey, OPERATIONS } from '@/services/tasks/task';

const KEPT_PER_OPERATION = { answers: 200, ofWorkouts: 150 };
const MAX_ATTEMPTS = 2000;
const RECENT_SESSIONS = 30;
/** About 55 years. */
const MAX_DAYS = 20_000;
const MAX_LOG_LENGTH = 950_000;
const LOG_ROW_LENGTH = '{"date":"2027-01-06","workouts":""},'.length;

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

function keptAttempts(records: Records, whole: Set<unknown>, now: Moment): Set<Attempt> {
  const { answers, ofWorkouts } = KEPT_PER_OPERATION;
  const inWorkouts = workoutAnswers(records);
  const kept = new Set([
    ...OPERATIONS.flatMap((op) => newestAnswered(records.Attempt, op, answers)),
    ...OPERATIONS.flatMap((op) => newestAnswered(inWorkouts, op, ofWorkouts)),
    ...records.Attempt.filter((attempt) => whole.has(attempt.sessionId)),
  ]);

  // A miss in an older round that is kept whole would open again without what became of it.
  const sequels = new Map<string, Attempt[]>();
  for (const attempt of inWorkouts) {
    const fact = factKey(attempt);
    if (sequels.has(fact)) sequels.get(fact)?.push(attempt);
    else if (isMiss(attempt) && whole.has(attempt.sessionId)) sequels.set(fact, []);
  }
  const stories = [
    ...[...sequels.values()].map((later) => later.slice(-ANSWERS_THAT_DECIDE)),
    ...[...openMisses(records, now).values()].map((miss) => miss.attempts).reverse(),
  ];
  // Each in full or not at all, lest a miss come back a third time.
  for (const attempts of stories) {
    if (kept.size + attempts.length > MAX_ATTEMPTS) break;
    for (const attempt of attempts) kept.add(attempt);
  }
  return kept;
}

/** A full log loses its oldest days. */
function boundedLog(log: Records['WorkoutLog']): Records['WorkoutLog'] {
  let length = 0;
  const lastTooMany = log.findLastIndex(({ workouts }) => {
    length += LOG_ROW_LENGTH + workouts.length;
    return length > MAX_LOG_LENGTH;
  });
  return lastTooMany < 0 ? log : log.slice(lastTooMany + 1);
}

/** Drops what no figure needs, since Android cannot read back a value of 2 MB. */
export function trimHistory(records: Records, now: Moment): Records {
  const { Attempt, Session, DayStat, WorkoutLog } = records;
  const whole = sessionsKeptWhole(records, now);
  const kept = keptAttempts(records, whole, now);
  // The chart tells a day with an unfinished workout from a day without one.
  const unfinished = Session.filter((s) => isWorkout(s) && s.status !== 'finished');
  const recent = [Session, unfinished].flatMap((sessions) => sessions.slice(-RECENT_SESSIONS));
  const needed = new Set([
    ...whole,
    ...recent.map((session) => session.id),
    ...[...kept].map((attempt) => attempt.sessionId),
  ]);
  return {
    ...records,
    Attempt: Attempt.filter((attempt) => kept.has(attempt)),
    Session: Session.filter((session) => needed.has(session.id)),
    DayStat: DayStat.length > MAX_DAYS ? DayStat.slice(-MAX_DAYS) : DayStat,
    WorkoutLog: boundedLog(WorkoutLog),
  };
}
