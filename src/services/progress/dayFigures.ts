import { daysEnding, type Day } from '@/services/calendar/days';
import { rowOn, withDatedRow } from '@/services/records/datedRows';
import type { DayStat } from '@/services/records/records';

const emptyDay = (date: Day): DayStat => ({ date, rightCount: 0, totalCount: 0, dailyDone: false });

const statOn = (stats: readonly DayStat[], day: Day) => rowOn(stats, day) ?? emptyDay(day);

export const withDayChanged = (
  stats: readonly DayStat[],
  day: Day,
  change: (row: DayStat) => DayStat
) => withDatedRow(stats, change(statOn(stats, day)));

export const statsEnding = (stats: readonly DayStat[], last: Day, count: number) =>
  daysEnding(last, count).map((day) => statOn(stats, day));

export const rightInAll = (stats: readonly DayStat[]) =>
  stats.reduce((sum, day) => sum + day.rightCount, 0);

export const wasTrained = (stat: DayStat) => stat.totalCount > 0 || stat.dailyDone;
