import { daysEnding, shiftDay, type Day } from '@/services/calendar/days';
import type { DayStat } from '@/services/records/records';

const CHART_DAYS = 14;

const emptyDay = (date: Day): DayStat => ({ date, rightCount: 0, totalCount: 0, dailyDone: false });

/** Searches from the newest row, so that years of older ones cost nothing. */
const lastIndexUpTo = (stats: readonly DayStat[], day: Day) =>
  stats.findLastIndex((row) => row.date <= day);

export function statOn(stats: readonly DayStat[], day: Day): DayStat {
  const row = stats[lastIndexUpTo(stats, day)];
  return row?.date === day ? row : emptyDay(day);
}

/** Changes one day's row, or inserts it in date order. */
export function withDayChanged(
  stats: readonly DayStat[],
  day: Day,
  change: (row: DayStat) => DayStat
): DayStat[] {
  const index = lastIndexUpTo(stats, day);
  const before = stats[index]?.date === day ? index : index + 1;
  return stats.slice(0, before).concat(change(statOn(stats, day)), stats.slice(index + 1));
}

export const statsEnding = (stats: readonly DayStat[], last: Day, count: number) =>
  daysEnding(last, count).map((day) => statOn(stats, day));

export interface Fortnight {
  days: DayStat[];
  rightCount: number;
  /** Right answers in the two weeks before, or null if nothing was answered then. */
  rightCountBefore: number | null;
}

export function fortnightEnding(stats: readonly DayStat[], today: Day): Fortnight {
  const rightIn = (rows: DayStat[]) => rows.reduce((sum, row) => sum + row.rightCount, 0);
  const days = statsEnding(stats, today, CHART_DAYS);
  const before = statsEnding(stats, shiftDay(today, -CHART_DAYS), CHART_DAYS);
  return {
    days,
    rightCount: rightIn(days),
    rightCountBefore: before.some((row) => row.totalCount > 0) ? rightIn(before) : null,
  };
}
