import { nameSlip } from '@/services/coaching/slips';
import { problemOf } from '@/services/tasks/task';
import type { Row } from './tables';

/** The wrong products that stand in one of their factors' tables, and how many get a name. */
export function namedTableSlips(rows: readonly Row[]) {
  const slips = rows.filter(
    ({ a, b, typed }) =>
      typed !== a * b &&
      `${typed}`.length === `${a * b}`.length &&
      [a, b].some((factor) => typed % factor === 0 && typed <= 10 * factor)
  );
  const named = slips.filter(({ a, b, typed }) => nameSlip(problemOf('mul', a, b), typed));
  return { named: named.length, of: slips.length };
}
