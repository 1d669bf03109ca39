import { daysBetween, type Day } from '@/services/calendar/days';
import { EMPTY_RECORDS, type DayStat, type Streak } from '@/services/records/records';

/** How far a flight west can put the last trained date ahead of the local one. */
export const MAX_DAYS_AHEAD = 2;

const daysSinceLast = ({ lastDay }: Streak, day: Day) =>
  lastDay ? daysBetween(lastDay, day) : Infinity;

export function streakCovers(streak: Streak, day: Day): boolean {
  const gap = daysSinceLast(streak, day);
  return gap <= 0 && gap >= -MAX_DAYS_AHEAD;
}

export function streakAfterWorkout(streak: Streak, day: Day): Streak {
  if (streakCovers(streak, day)) return streak;
  const current = daysSinceLast(streak, day) === 1 ? streak.current + 1 : 1;
  return { current, longest: Math.max(streak.longest, current), lastDay: day };
}

/** A lapsed streak shows 0, while its record waits for the next workout. */
export const shownStreak = (streak: Streak, today: Day) =>
  daysSinceLast(streak, today) > 1 ? 0 : streak.current;

export const streakFromDays = (stats: readonly DayStat[]): Streak =>
  stats
    .filter((row) => row.dailyDone)
    .reduce((streak, row) => streakAfterWorkout(streak, row.date), EMPTY_RECORDS.Streak);
