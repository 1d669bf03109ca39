import { pairPool, type Pool, type Span } from '@/services/tasks/pool';
import {
  isSum,
  partsOf,
  problemOf,
  type Level,
  type Operation,
  type Problem,
} from '@/services/tasks/task';

type Operands = readonly [Span, Span];

const span = (min: number, max: number): Span => ({ min, max });
const digits = (count: number) => span(10 ** (count - 1), 10 ** count - 1);

const TABLE: Record<Level, { addends: Operands; factors: Operands; targetMs: number }> = {
  1: { addends: [digits(1), digits(1)], factors: [span(2, 5), span(2, 9)], targetMs: 3000 },
  2: { addends: [digits(2), digits(1)], factors: [span(2, 9), span(2, 9)], targetMs: 4000 },
  3: { addends: [digits(2), digits(2)], factors: [span(11, 19), span(2, 9)], targetMs: 5000 },
  4: { addends: [digits(3), digits(2)], factors: [span(20, 99), span(2, 9)], targetMs: 6000 },
  5: { addends: [digits(3), digits(3)], factors: [span(11, 25), span(11, 25)], targetMs: 8000 },
  6: { addends: [digits(4), digits(3)], factors: [span(100, 999), span(2, 9)], targetMs: 10_000 },
};

const EXAMPLES: Record<Level, Record<'addends' | 'factors', [number, number]>> = {
  1: { addends: [7, 5], factors: [4, 6] },
  2: { addends: [47, 8], factors: [7, 8] },
  3: { addends: [46, 38], factors: [14, 6] },
  4: { addends: [358, 67], factors: [47, 6] },
  5: { addends: [468, 275], factors: [18, 14] },
  6: { addends: [3476, 582], factors: [326, 7] },
};

const operandsOf = (op: Operation, level: Level) => TABLE[level][isSum(op) ? 'addends' : 'factors'];

export const targetMsOf = (level: Level) => TABLE[level].targetMs;

/** Subtraction and division undo a sum or product of the table, so they always come out whole. */
function tableProblem(op: Operation, x: number, y: number): Problem {
  if (op === 'sub') return problemOf(op, x + y, y);
  if (op === 'div') return problemOf(op, x * y, y);
  return problemOf(op, x, y);
}

export const levelPool = (op: Operation, level: Level): Pool =>
  pairPool(...operandsOf(op, level), (x, y) => tableProblem(op, x, y));

export function liesInLevel(problem: Problem, level: Level): boolean {
  const [xs, ys] = operandsOf(problem.op, level);
  const [x, y] = partsOf(problem);
  return x >= xs.min && x <= xs.max && y >= ys.min && y <= ys.max;
}

/** A task that shows what the level asks. */
export const levelExample = (op: Operation, level: Level): Problem =>
  tableProblem(op, ...EXAMPLES[level][isSum(op) ? 'addends' : 'factors']);
