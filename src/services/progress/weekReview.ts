import { shiftDay, type Day } from '@/services/calendar/days';
import { TASKS_PER_OPERATION } from '@/services/levels/levelRule';
import { mean } from '@/services/numbers/averages';
import { rowsUpTo } from '@/services/records/datedRows';
import { comparePace, type Comparison } from './comparison';
import { workoutCount } from './logScans';
import type { LastingRecords } from './milestones';
import { lastDays } from './periods';
import { allLogged, type LoggedOperation } from './workoutLog';

const WEEK = 7;

export interface WeekReview {
  /** Whole percent of the workouts' answers. */
  accuracy: { earlier: number; later: number };
  /** Unset if the two weeks have no level in common. */
  pace: Comparison | undefined;
}

function percentRight(results: readonly LoggedOperation[]) {
  const share = (mean(results.map(({ right }) => right)) ?? 0) / TASKS_PER_OPERATION;
  return Math.min(share < 1 ? 99 : 100, Math.round(100 * share));
}

/** After the first workout of every seventh workout day: the last seven days, and those before. */
export function weekReview(records: LastingRecords, day: Day): WeekReview | undefined {
  const { DayStat, WorkoutLog: log } = records;
  const workoutDays = DayStat.filter(({ date, dailyDone }) => dailyDone && date <= day).length;
  if (workoutDays % WEEK !== 0 || workoutCount(log.slice(-1)) !== 1) return undefined;
  const weekEnding = (last: Day) => allLogged(lastDays(rowsUpTo(log, last, WEEK), WEEK, last));
  const [earlier, later] = [weekEnding(shiftDay(day, -WEEK)), weekEnding(day)];
  if (earlier.length === 0) return undefined;
  return {
    accuracy: { earlier: percentRight(earlier), later: percentRight(later) },
    pace: comparePace({ earlier, later }),
  };
}
