import { calculate, type Operation } from '@/services/tasks/task';
import { OPERATION_WORDS } from '@/services/tasks/taskWords';

/** One line of working: the operands joined by one operation. */
export interface Step {
  op: Operation;
  operands: number[];
  result: number;
}

export interface Working {
  method: string;
  steps: Step[];
}

export const step = (op: Operation, ...operands: number[]): Step => ({
  op,
  operands,
  result: operands.reduce((left, right) => calculate(op, left, right)),
});

export type Move = readonly [op: Operation, by: number];

/** Steps in which each takes up the result of the one before. */
export function chain(start: number, ...moves: Move[]): Step[] {
  const steps: Step[] = [];
  for (const [op, by] of moves) steps.push(step(op, steps.at(-1)?.result ?? start, by));
  return steps;
}

/** The partial results, then a step that joins them and any plain numbers. */
export function joined(op: Operation, ...parts: (Step | number)[]): Step[] {
  const values = parts.map((part) => (typeof part === 'number' ? part : part.result));
  return [...parts.filter((part) => typeof part !== 'number'), step(op, ...values)];
}

/** 407 is [400, 7]. */
export const placeParts = (value: number) =>
  [...String(value)]
    .map((digit, index, all) => Number(digit) * 10 ** (all.length - 1 - index))
    .filter((part) => part > 0);

/** The largest power of ten that divides `value`: 100 for 4500. */
export const roundUnit = (value: number): number =>
  value > 0 && value % 10 === 0 ? 10 * roundUnit(value / 10) : 1;

/** How far `value` lies below the next multiple of `unit`. */
export const gapUpTo = (value: number, unit: number) => unit - (value % unit);

export const writtenStep = ({ op, operands, result }: Step) =>
  `${operands.join(` ${OPERATION_WORDS[op].sign} `)} = ${result}`;
