import type { Day } from '@/services/calendar/days';

/** A row of a list that has one for each date, in date order. */
interface Dated {
  date: Day;
}

/** Searches by halves, so that years of rows cost nothing. */
function lastIndexUpTo(rows: readonly Dated[], day: Day): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((rows[middle]?.date ?? '') <= day) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export function rowOn<Row extends Dated>(rows: readonly Row[], day: Day): Row | undefined {
  const row = rows[lastIndexUpTo(rows, day)];
  return row?.date === day ? row : undefined;
}

/** Replaces the row of that date, or inserts it in date order. */
export function withDatedRow<Row extends Dated>(rows: readonly Row[], row: Row): Row[] {
  const index = lastIndexUpTo(rows, row.date);
  const before = rows[index]?.date === row.date ? index : index + 1;
  return rows.slice(0, before).concat(row, rows.slice(index + 1));
}

/** The newest `count` rows that are not later than `day`. */
export function rowsUpTo<Row extends Dated>(rows: readonly Row[], day: Day, count: number): Row[] {
  const end = lastIndexUpTo(rows, day) + 1;
  return rows.slice(Math.max(0, end - count), end);
}

/** The same list if it is in order already. */
export function inDateOrder<Row extends Dated>(rows: readonly Row[]): readonly Row[] {
  const isOrdered = rows.every((row, at) => (rows[at - 1]?.date ?? '') <= row.date);
  return isOrdered ? rows : [...rows].sort((x, y) => (x.date < y.date ? -1 : 1));
}
