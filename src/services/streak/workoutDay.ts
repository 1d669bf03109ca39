import { dayOf, MINUTE_MS, msSinceEndOf, shiftDay } from '@/services/calendar/days';
import type { Day, Moment } from '@/services/calendar/days';
import { WORKOUT_LENGTH } from '@/services/levels/levelRule';
import type { Records, Session } from '@/services/records/records';
import { isWorkout } from '@/services/records/roundKinds';
import { attemptDay, attemptsIn, sessionDay } from '@/services/records/rows';
import { isDayDone, streakOn, type StreakFigures } from './streak';

export const MIDNIGHT_GRACE_MINUTES = 15;
export const MIDNIGHT_GRACE_MS = MIDNIGHT_GRACE_MINUTES * MINUTE_MS;

const yesterdayOf = (now: Moment) => shiftDay(dayOf(now), -1);

const inZoneOf = (session: Session, moment: Moment): Moment => ({
  ...moment,
  utcOffsetMinutes: session.utcOffsetMinutes ?? moment.utcOffsetMinutes,
});

/** The date it began on, and the date of each answer. */
const daysUnderWay = (records: Records, workout: Session, now: Moment): Day[] => [
  sessionDay(workout, now),
  ...attemptsIn(records, workout.id).map((attempt) => attemptDay(attempt, now)),
];

/** The workout was under way yesterday, and yesterday has only just ended. */
function isInGrace(records: Records, workout: Session, now: Moment): boolean {
  const yesterday = yesterdayOf(now);
  // Where clocks jump at midnight, only the offset from before tells how long ago that was.
  const hasJustEnded = [now, inZoneOf(workout, now)]
    .map((moment) => msSinceEndOf(yesterday, moment))
    .some((ms) => ms >= 0 && ms < MIDNIGHT_GRACE_MS);
  return hasJustEnded && daysUnderWay(records, workout, now).includes(yesterday);
}

const savesYesterday = (records: Records, workout: Session, now: Moment) =>
  isInGrace(records, workout, now) && !isDayDone(records, yesterdayOf(now));

/** The date that a workout finished now counts for. */
export const creditedDay = (records: Records, workout: Session, now: Moment): Day =>
  savesYesterday(records, workout, now) ? yesterdayOf(now) : dayOf(now);

export const unfinishedWorkout = (records: Records) =>
  records.Session.findLast((s) => isWorkout(s) && s.status === 'active');

export interface WorkoutOutlook {
  /** How long the workout can be taken up again once it is left. */
  resumes: 'today' | 'inGrace' | 'never';
  canCountForYesterday: boolean;
}

/** What can still become of the unfinished workout. */
export function workoutOutlook(records: Records, now: Moment): WorkoutOutlook {
  const workout = unfinishedWorkout(records);
  if (!workout || workout.totalCount >= WORKOUT_LENGTH) {
    return { resumes: 'never', canCountForYesterday: false };
  }
  const lastActive = daysUnderWay(records, workout, now).at(-1) ?? '';
  const fromEarlier = isInGrace(records, workout, now) ? 'inGrace' : 'never';
  return {
    resumes: lastActive >= dayOf(now) ? 'today' : fromEarlier,
    canCountForYesterday: savesYesterday(records, workout, now),
  };
}

export const resumableWorkout = (records: Records, now: Moment) =>
  workoutOutlook(records, now).resumes === 'never' ? undefined : unfinishedWorkout(records);

/** The newest workout that was finished for `day`. */
export const finishedWorkoutOn = (records: Records, day: Day, now: Moment) =>
  records.Session.findLast(
    (s) => isWorkout(s) && s.status === 'finished' && sessionDay(s, now) === day
  );

/** Whether this is a workout that ended just after midnight and counted for the day before. */
export function countedForDayBefore(session: Session, now: Moment): boolean {
  const { status, endedAt } = session;
  if (!isWorkout(session) || status !== 'finished' || !endedAt) return false;
  const end = inZoneOf(session, { ...now, epochMs: Date.parse(endedAt) });
  return session.day === yesterdayOf(end);
}

export interface WorkoutToday {
  done: boolean;
  /** Answers in the workout that is under way. */
  answered: number;
  /** The workout under way, if finished now, counts for yesterday. */
  canCountForYesterday: boolean;
  /** The newest workout that ended today. */
  finished: Session | undefined;
  finishedForYesterday: boolean;
}

export function workoutToday(records: Records, now: Moment): WorkoutToday {
  const today = dayOf(now);
  const forToday = finishedWorkoutOn(records, today, now);
  const earlier = forToday ? undefined : finishedWorkoutOn(records, yesterdayOf(now), now);
  const late = earlier && countedForDayBefore(earlier, now) ? earlier : undefined;
  return {
    done: isDayDone(records, today),
    answered: resumableWorkout(records, now)?.totalCount ?? 0,
    canCountForYesterday: workoutOutlook(records, now).canCountForYesterday,
    finished: forToday ?? late,
    finishedForYesterday: late !== undefined,
  };
}

/** A streak has not lapsed while a workout can still count for yesterday. */
export function streakToShow(records: Records, now: Moment): StreakFigures {
  const today = dayOf(now);
  const isYesterdayOpen =
    workoutOutlook(records, now).canCountForYesterday && !isDayDone(records, today);
  return streakOn(records, isYesterdayOpen ? yesterdayOf(now) : today);
}
