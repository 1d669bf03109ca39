import { columnsOf } from './columns';
import { isSum, type Problem, type SumOperation } from './task';

// The unit is one easy fact, such as 3 + 4.
const READ_AND_ANSWER = 1;
const DIGIT_KEPT = 0.15;
const COUNT_BY_ONE = 0.4;
/** For each result that has to be held while the next is worked out. */
const HOLDING = 0.3;
const CROSSING = { add: 0.8, sub: 1.2 };
/** The share of that for a pair that makes ten (46 + 4, 600 − 24), or a carry that only runs on. */
const SOFT_CROSSING = 0.4;
const ACROSS_A_ZERO = 0.6;
const ZERO_MOVED = 0.1;
const DOUBLING = { digit: 0.45, carry: 0.55 };
/** Subtraction and division take longer than the sum or product that they undo. */
const UNDOING = 1.15;
// The next three are fitted to real adults' times; `npm run people` checks them.
/** How hard each digit's table is; a fact costs the product of its two. */
const TABLE_WEIGHTS = [0, 0.25, 0.8, 1, 1.25, 1.15, 1.5, 1.7, 1.7, 1.7];
/** Squares such as 7 × 7 come to mind sooner than their neighbours. */
const SQUARE_SHARE = 0.8;
/** Twice the effort takes people only about one and a half times as long. */
export const EFFORT_POWER = 0.6;

function columnWork(op: SumOperation, a: number, b: number): number {
  let work = 0;
  let facts = 0;
  let owed = false;
  let isRound = true;
  for (const { top, bottom, crosses } of columnsOf(op, a, b)) {
    if (bottom > 0 && (top > 0 || op === 'sub')) {
      const isCounting = bottom === 1 || (op === 'add' ? top === 1 : top === bottom);
      work += (isCounting ? COUNT_BY_ONE : 0.7 + 0.06 * Math.min(top, bottom)) + HOLDING * facts++;
    } else if (top + bottom > 0) work += DIGIT_KEPT;
    isRound &&= top === 0;
    const isSoft = bottom === 0 || (op === 'add' ? !owed && top + bottom === 10 : isRound);
    if (crosses) work += CROSSING[op] * (isSoft ? SOFT_CROSSING : 1);
    if (op === 'sub' && owed && top === 0 && !isRound) work += ACROSS_A_ZERO;
    owed = crosses;
  }
  return op === 'sub' ? work * UNDOING : work;
}

const withoutZeros = (value: number): number =>
  value > 0 && value % 10 === 0 ? withoutZeros(value / 10) : value;

const doublingWork = (value: number) =>
  columnsOf('add', value, value).reduce(
    (work, { top, crosses }) =>
      work + (top ? DOUBLING.digit : DIGIT_KEPT) + (crosses ? DOUBLING.carry : 0),
    0
  );

/** Each digit by each digit, and the partial products added up. */
function productWork(a: number, b: number): number {
  const [x, y] = [withoutZeros(a), withoutZeros(b)];
  let work = ZERO_MOVED * Math.log10((a * b) / (x * y) || 1);
  if (x <= 1 || y <= 1) return work + DIGIT_KEPT;
  if (x === 2 || y === 2) return work + doublingWork((x * y) / 2);
  let total = 0;
  for (let xUnit = 1; xUnit <= x; xUnit *= 10) {
    for (let yUnit = 1; yUnit <= y; yUnit *= 10) {
      const [p, q] = [Math.floor(x / xUnit) % 10, Math.floor(y / yUnit) % 10];
      if (p * q === 0) continue;
      const part = p * q * xUnit * yUnit;
      work += (TABLE_WEIGHTS[p] ?? 0) * (TABLE_WEIGHTS[q] ?? 0) * (p === q ? SQUARE_SHARE : 1);
      if (total > 0) work += HOLDING + columnWork('add', total, part);
      total += part;
    }
  }
  return work;
}

/** How much mental work a task, or one step of it, takes. */
export function effortOf({ op, a, b, trickId }: Omit<Problem, 'answer'>): number {
  if (trickId === 'square-ending-5') return READ_AND_ANSWER + HOLDING + productWork(a - 5, a + 5);
  if (isSum(op)) return READ_AND_ANSWER + columnWork(op, a, b);
  return READ_AND_ANSWER + (op === 'mul' ? productWork(a, b) : UNDOING * productWork(a / b, b));
}
