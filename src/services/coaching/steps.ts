import { calculate, isSum, type Operation } from '@/services/tasks/task';
import { OPERATION_WORDS } from '@/services/tasks/taskWords';
import { crossesAwkwardly } from './places';

/** One line of working: the operands joined by one operation. */
export interface Step {
  op: Operation;
  operands: number[];
  result: number;
  /** A few words beside the line. */
  note?: string;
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

/** A step as the task of its first two operands. */
export const askedIn = ({ op, operands: [a = 0, b = 0] }: Step) => ({ op, a, b });

export function isAwkward(line: Step): boolean {
  const { op, a, b } = askedIn(line);
  return isSum(op) && crossesAwkwardly(op, a, b);
}

export const writtenOperands = ({ op, operands }: Step) =>
  operands.join(` ${OPERATION_WORDS[op].sign} `);

export const writtenStep = (line: Step) => `${writtenOperands(line)} = ${line.result}`;
