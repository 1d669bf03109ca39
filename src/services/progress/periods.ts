import { daysBetween, shiftDay, type Day } from '@/services/calendar/days';
import { rowsUpTo } from '@/services/records/datedRows';
import { MAX_DAYS_AHEAD } from '@/services/streak/streak';

/** What is said of the learner's present has to rest on these last days. */
export const RECENT_DAYS = 14;
export const MONTH_DAYS = 30;
/** A few days that lie years before all the others were dated by a wrong clock. */
const STRAY = { mostDays: 7, leastGapDays: 730 };

type Dated = { date: Day };

/** The rows from the learner's real start until today, which after a flight west is a later date. */
export function sinceStart<Row extends Dated>(rows: readonly Row[], today: Day): Row[] {
  const past = rowsUpTo(rows, shiftDay(today, MAX_DAYS_AHEAD), Infinity);
  const followsGap = ({ date }: Row, at: number) =>
    daysBetween(past[at - 1]?.date ?? date, date) > STRAY.leastGapDays;
  return past.slice(Math.max(0, past.slice(0, STRAY.mostDays + 1).findLastIndex(followsGap)));
}

/** The rows of the `count` days that end with `last`, and any later ones. */
export function lastDays<Row extends Dated>(rows: readonly Row[], count: number, last: Day): Row[] {
  const before = shiftDay(last, -count);
  return rows.slice(rows.findLastIndex(({ date }) => date <= before) + 1);
}
