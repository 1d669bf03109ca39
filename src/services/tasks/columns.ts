import type { SumOperation } from './task';

/** One place of a written sum or difference. */
export interface Column {
  top: number;
  bottom: number;
  /** It passes a carry on to the next place, or borrows from it. */
  crosses: boolean;
}

/** The places of `a + b` or `a − b`, ones first. */
export function columnsOf(op: SumOperation, a: number, b: number): Column[] {
  const columns: Column[] = [];
  for (let x = a, y = b, owed = 0; x > 0 || y > 0; x = Math.floor(x / 10), y = Math.floor(y / 10)) {
    const top = x % 10;
    const bottom = y % 10;
    const crosses = op === 'add' ? top + bottom + owed > 9 : top - bottom - owed < 0;
    columns.push({ top, bottom, crosses });
    owed = Number(crosses);
  }
  return columns;
}
