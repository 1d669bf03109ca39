import { columnsOf } from '@/services/tasks/columns';
import type { Problem } from '@/services/tasks/task';

// The unit is one easy fact, such as 3 + 4.
const READ_AND_ANSWER = 1;
const DIGIT_KEPT = 0.15;
const COUNT_BY_ONE = 0.4;
/** For each result that has to be held while the next is worked out. */
const HOLDING = 0.3;
const CROSSING = { add: 0.8, sub: 1.2 };
const ACROSS_A_ZERO = 0.6;
const ZERO_MOVED = 0.1;
/** Subtraction and division take longer than the sum or product that they undo. */
const UNDOING = 1.15;
/** How hard each digit's table is; a fact costs the product of its two. */
const TABLE_WEIGHTS = [0, 0.2, 0.65, 0.95, 1, 0.8, 1.2, 1.35, 1.35, 1.15];

function columnWork(op: 'add' | 'sub', a: number, b: number): number {
  let work = 0;
  let facts = 0;
  let owed = false;
  for (const { top, bottom, crosses } of columnsOf(op, a, b)) {
    if (bottom > 0 && (top > 0 || op === 'sub')) {
      const isCounting = bottom === 1 || (op === 'add' ? top === 1 : top === bottom);
      work += (isCounting ? COUNT_BY_ONE : 0.7 + 0.06 * Math.min(top, bottom)) + HOLDING * facts++;
    } else if (top + bottom > 0) work += DIGIT_KEPT;
    if (crosses) work += CROSSING[op];
    if (op === 'sub' && owed && top === 0) work += ACROSS_A_ZERO;
    owed = crosses;
  }
  return op === 'sub' ? work * UNDOING : work;
}

const withoutZeros = (value: number): number =>
  value > 0 && value % 10 === 0 ? withoutZeros(value / 10) : value;

/** Each digit by each digit, and the partial products added up. */
function productWork(a: number, b: number): number {
  const [x, y] = [withoutZeros(a), withoutZeros(b)];
  let work = ZERO_MOVED * Math.log10((a * b) / (x * y) || 1);
  if (x <= 1 || y <= 1) return work + DIGIT_KEPT;
  let total = 0;
  for (let xUnit = 1; xUnit <= x; xUnit *= 10) {
    for (let yUnit = 1; yUnit <= y; yUnit *= 10) {
      const [p, q] = [Math.floor(x / xUnit) % 10, Math.floor(y / yUnit) % 10];
      if (p * q === 0) continue;
      const part = p * q * xUnit * yUnit;
      work += (TABLE_WEIGHTS[p] ?? 0) * (TABLE_WEIGHTS[q] ?? 0);
      if (total > 0) work += HOLDING + columnWork('add', total, part);
      total += part;
    }
  }
  return work;
}

/** How much mental work a task, or one step of it, takes. Time grows about in proportion. */
export function effortOf({ op, a, b }: Pick<Problem, 'op' | 'a' | 'b'>): number {
  if (op === 'add' || op === 'sub') return READ_AND_ANSWER + columnWork(op, a, b);
  return READ_AND_ANSWER + (op === 'mul' ? productWork(a, b) : UNDOING * productWork(a / b, b));
}
