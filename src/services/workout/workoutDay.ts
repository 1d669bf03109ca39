import {
  dayOf,
  MINUTE_MS,
  msSinceMidnight,
  shiftDay,
  type Day,
  type Moment,
} from '@/services/calendar/days';
import { WORKOUT_LENGTH } from '@/services/levels/levelRule';
import type { Records, Session } from '@/services/records/records';
import { attemptDay, attemptsIn, sessionDay } from '@/services/records/rows';
import { statOn } from '@/services/statistics/dayFigures';
import { streakCovers } from './streak';

export const MIDNIGHT_GRACE_MS = 15 * MINUTE_MS;

export const isDayDone = (records: Records, day: Day) =>
  statOn(records.DayStat, day).dailyDone || streakCovers(records.Streak, day);

/** The date that a workout finished now counts for. */
export function creditedDay(records: Records, workout: Session, now: Moment): Day {
  const today = dayOf(now);
  const began = sessionDay(workout, now);
  const ranOverMidnight =
    began === shiftDay(today, -1) && msSinceMidnight(now) <= MIDNIGHT_GRACE_MS;
  return ranOverMidnight && !isDayDone(records, began) ? began : today;
}

/** The unfinished workout that was begun or last answered today. */
export function resumableWorkout(records: Records, now: Moment): Session | undefined {
  const workout = records.Session.findLast((s) => s.kind === 'daily' && s.status === 'active');
  if (!workout) return undefined;
  const answers = attemptsIn(records, workout.id);
  const last = answers.at(-1);
  const lastActive = last ? attemptDay(last, now) : sessionDay(workout, now);
  return lastActive >= dayOf(now) && answers.length < WORKOUT_LENGTH ? workout : undefined;
}

/** The newest workout that was finished for `day`. */
export const finishedWorkoutOn = (records: Records, day: Day, now: Moment) =>
  records.Session.findLast(
    (s) => s.kind === 'daily' && s.status === 'finished' && sessionDay(s, now) === day
  );

export interface WorkoutToday {
  done: boolean;
  /** Answers in the workout that is under way. */
  answered: number;
  finished: Session | undefined;
}

export function workoutToday(records: Records, now: Moment): WorkoutToday {
  const today = dayOf(now);
  const underWay = resumableWorkout(records, now);
  return {
    done: isDayDone(records, today),
    answered: underWay ? attemptsIn(records, underWay.id).length : 0,
    finished: finishedWorkoutOn(records, today, now),
  };
}
