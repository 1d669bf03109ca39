import { pairPool, type Pool, type Span } from '@/services/tasks/pool';
import { problemOf, type Operation, type Problem, type TrickId } from '@/services/tasks/task';

export const TRICK_ROUND_LENGTH = 10;

const only = (value: number): Span => ({ min: value, max: value });
const TWO_DIGITS: Span = { min: 10, max: 99 };
const TWO_OR_THREE_DIGITS: Span = { min: 10, max: 999 };
/** Counts through the 27 two-digit numbers that end in 7, 8 or 9. */
const NEAR_TENS: Span = { min: 0, max: 26 };
const nearTen = (index: number) => 17 + 10 * Math.floor(index / 3) + (index % 3);

const TRICK_RANGES: Record<TrickId, [op: Operation, xs: Span, ys: Span]> = {
  'add-rounding': ['add', NEAR_TENS, NEAR_TENS],
  'subtract-from-100': ['sub', only(100), TWO_DIGITS],
  'times-9': ['mul', TWO_DIGITS, only(9)],
  'times-11': ['mul', TWO_DIGITS, only(11)],
  'times-5': ['mul', TWO_OR_THREE_DIGITS, only(5)],
  'times-25': ['mul', TWO_OR_THREE_DIGITS, only(25)],
  'square-ending-5': ['mul', { min: 15, max: 95, step: 10 }, only(0)],
  percent: ['mul', { min: 10, max: 90, step: 10 }, { min: 20, max: 500, step: 10 }],
};

export const trickOperation = (trickId: TrickId) => TRICK_RANGES[trickId][0];

export function trickProblem(trickId: TrickId, a: number, b: number): Problem {
  const problem = { ...problemOf(trickOperation(trickId), a, b), trickId };
  return trickId === 'percent' ? { ...problem, answer: (a * b) / 100 } : problem;
}

/** How many places a factor has in the × 25 pool. The trick is best for small multiples of 4. */
function placesInPool(factor: number): number {
  if (factor < 100) return factor % 4 === 0 ? 100 : 10;
  return factor % 40 === 0 ? 20 : 1;
}

function timesTwentyFivePool({ min, max }: Span): Pool {
  const factors: number[] = [];
  for (let factor = min; factor <= max; factor++) {
    factors.push(...Array<number>(placesInPool(factor)).fill(factor));
  }
  return {
    size: factors.length,
    at: (index) => trickProblem('times-25', factors[index] ?? min, 25),
  };
}

export function trickPool(trickId: TrickId): Pool {
  const [, xs, ys] = TRICK_RANGES[trickId];
  if (trickId === 'times-25') return timesTwentyFivePool(xs);
  return pairPool(xs, ys, (x, y) => {
    if (trickId === 'add-rounding') return trickProblem(trickId, nearTen(x), nearTen(y));
    return trickProblem(trickId, x, trickId === 'square-ending-5' ? x : y);
  });
}
