import { shiftDay, weekdayOf, type Day } from '@/services/calendar/days';
import { statsEnding } from '@/services/progress/dayFigures';
import { sinceStart } from '@/services/progress/periods';
import type { DayStat } from '@/services/records/records';

/** Enough to hold a 30-day streak on any day of the week. */
const PAGE_WEEKS = 6;
const PAGE_DAYS = 7 * PAGE_WEEKS;

export interface CalendarOverview {
  from: Day;
  /** No later than today. */
  to: Day;
  weeks: DayStat[][];
  workoutDays: number;
  hasEarlier: boolean;
}

/** Page 0 ends with this week, and page 1 is the one before. Sunday is weekday 0. */
export function calendarOverview(
  stats: readonly DayStat[],
  page: number,
  today: Day,
  firstWeekday: number
): CalendarOverview {
  const daysLeft = (firstWeekday + 6 - weekdayOf(today)) % 7;
  const last = shiftDay(today, daysLeft - page * PAGE_DAYS);
  const from = shiftDay(last, 1 - PAGE_DAYS);
  const days = statsEnding(stats, last, PAGE_DAYS);
  return {
    from,
    to: page === 0 ? today : last,
    weeks: Array.from({ length: PAGE_WEEKS }, (_, week) => days.slice(7 * week, 7 * week + 7)),
    workoutDays: days.filter((stat) => stat.dailyDone).length,
    hasEarlier: (sinceStart(stats, today)[0]?.date ?? today) < from,
  };
}
