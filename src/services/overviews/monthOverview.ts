import { daysBetween, shiftDay, type Day } from '@/services/calendar/days';
import { statsEnding, wasTrained } from '@/services/progress/dayFigures';
import type { DayStat } from '@/services/records/records';

const firstOfMonth = (day: Day) => `${day.slice(0, 8)}01`;

export interface MonthOverview {
  first: Day;
  /** Monday to Sunday; null outside the month. */
  weeks: (DayStat | null)[][];
  workoutDays: number;
  /** A day of the month before and of the month after, while the history reaches them. */
  before?: Day;
  after?: Day;
}

/** The calendar of the month in which `day` lies. */
export function monthOverview(stats: readonly DayStat[], day: Day, today: Day): MonthOverview {
  const first = firstOfMonth(day);
  const next = firstOfMonth(shiftDay(first, 31));
  const days = statsEnding(stats, shiftDay(next, -1), daysBetween(first, next));
  const blanks = (new Date(first).getUTCDay() + 6) % 7;
  const began = stats.find(wasTrained)?.date ?? today;
  return {
    first,
    weeks: Array.from({ length: Math.ceil((blanks + days.length) / 7) }, (_, week) =>
      Array.from({ length: 7 }, (_, weekday) => days[7 * week + weekday - blanks] ?? null)
    ),
    workoutDays: days.filter((stat) => stat.dailyDone).length,
    ...(began < first && { before: shiftDay(first, -1) }),
    ...(next <= today && { after: next }),
  };
}
