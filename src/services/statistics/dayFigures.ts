import { daysEnding, shiftDay, type Day } from '@/services/calendar/days';
import { rowOn, withDatedRow } from '@/services/records/datedRows';
import type { DayStat } from '@/services/records/records';

const CHART_DAYS = 14;

const emptyDay = (date: Day): DayStat => ({ date, rightCount: 0, totalCount: 0, dailyDone: false });

export const statOn = (stats: readonly DayStat[], day: Day) => rowOn(stats, day) ?? emptyDay(day);

export const withDayChanged = (
  stats: readonly DayStat[],
  day: Day,
  change: (row: DayStat) => DayStat
) => withDatedRow(stats, change(statOn(stats, day)));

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
