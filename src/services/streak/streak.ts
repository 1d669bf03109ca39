import { daysBetween, shiftDay, type Day } from '@/services/calendar/days';
import { rowOn } from '@/services/records/datedRows';
import type { Records, Streak } from '@/services/records/records';

/** How far a flight west can put the last trained date ahead of the local one. */
export const MAX_DAYS_AHEAD = 2;

type Calendar = Pick<Records, 'Streak' | 'DayStat'>;

export interface StreakFigures {
  current: number;
  longest: number;
}

const daysAhead = ({ lastDay }: Streak, day: Day) =>
  lastDay ? daysBetween(day, lastDay) : -Infinity;

function countsAsToday(streak: Streak, day: Day): boolean {
  const ahead = daysAhead(streak, day);
  return ahead >= 0 && ahead <= MAX_DAYS_AHEAD;
}

/** How many days up to `day` are known to be done in one look. The record spares a walk of years. */
function doneUpTo({ Streak, DayStat }: Calendar, day: Day): number {
  const recorded = countsAsToday(Streak, day) ? Streak.current - daysAhead(Streak, day) : 0;
  return Math.max(recorded, rowOn(DayStat, day)?.dailyDone ? 1 : 0);
}

export const isDayDone = (calendar: Calendar, day: Day) => doneUpTo(calendar, day) > 0;

function runEnding(calendar: Calendar, last: Day): number {
  let run = 0;
  for (let step; (step = doneUpTo(calendar, shiftDay(last, -run)));) run += step;
  return run;
}

/** A clock that ran fast leaves done days ahead. They lengthen the run as their dates come. */
function recordedRunBy(calendar: Calendar, today: Day): number {
  let last = calendar.Streak.lastDay;
  if (!last) return 0;
  while (last < today && isDayDone(calendar, shiftDay(last, 1))) last = shiftDay(last, 1);
  return runEnding(calendar, last);
}

/** A lapsed streak shows 0, while its record waits for the next workout. */
const recordedStreak = (streak: Streak, today: Day) =>
  daysAhead(streak, today) < -1 ? 0 : streak.current;

/** Never less than the run of done days, which a wrong clock cannot reset. */
export function streakOn(calendar: Calendar, today: Day): StreakFigures {
  const run = runEnding(calendar, today) || runEnding(calendar, shiftDay(today, -1));
  const current = Math.max(recordedStreak(calendar.Streak, today), run);
  const longest = Math.max(calendar.Streak.longest, current, recordedRunBy(calendar, today));
  return { current, longest };
}

/** The record after a workout for `day`, which DayStat already has as done. */
export function streakAfterWorkout(calendar: Calendar, day: Day): Streak {
  const { Streak } = calendar;
  const lastDay = (countsAsToday(Streak, day) && Streak.lastDay) || day;
  const current = runEnding(calendar, lastDay);
  return { current, longest: Math.max(streakOn(calendar, day).longest, current), lastDay };
}

export function streakFromDays(DayStat: Calendar['DayStat']): Streak {
  let streak: Streak = { current: 0, longest: 0 };
  for (const { date, dailyDone } of DayStat) {
    if (!dailyDone) continue;
    const current = daysAhead(streak, date) === -1 ? streak.current + 1 : 1;
    streak = { current, longest: Math.max(streak.longest, current), lastDay: date };
  }
  return streak;
}
