import { pairPool, type Pool, type Span } from '@/services/tasks/pool';
import { problemOf, type Level, type Operation, type Problem } from '@/services/tasks/task';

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

const operandsOf = (op: Operation, level: Level) =>
  op === 'add' || op === 'sub' ? TABLE[level].addends : TABLE[level].factors;

export const targetMsOf = (level: Level) => TABLE[level].targetMs;

/** Subtraction and division undo a sum or product of the table, so they always come out whole. */
export function levelPool(op: Operation, level: Level): Pool {
  return pairPool(...operandsOf(op, level), (x, y) => {
    if (op === 'sub') return problemOf(op, x + y, y);
    if (op === 'div') return problemOf(op, x * y, y);
    return problemOf(op, x, y);
  });
}

export function liesInLevel({ op, a, b, answer }: Problem, level: Level): boolean {
  const [xs, ys] = operandsOf(op, level);
  const x = op === 'sub' || op === 'div' ? answer : a;
  return x >= xs.min && x <= xs.max && b >= ys.min && b <= ys.max;
}

/** What a level asks, such as "2-digit + 2-digit". */
export function levelMeaning(op: Operation, level: Level): string {
  const [xs, ys] = operandsOf(op, level);
  const width = ({ max }: Span) => `${String(max).length}-digit`;
  const range = ({ min, max }: Span) => `${min}–${max}`;
  switch (op) {
    case 'add':
      return `${width(xs)} + ${width(ys)}`;
    case 'sub':
      return `Take away a ${width(ys)} number, ${width(xs)} answer`;
    case 'mul':
      return `${range(xs)} × ${range(ys)}`;
    case 'div':
      return `Divide by ${range(ys)}, answers ${range(xs)}`;
  }
}
