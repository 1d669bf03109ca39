import { total } from '@/services/numbers/averages';
import { effortOf } from '@/services/tasks/effort';
import { calculate, type Operation, type Problem } from '@/services/tasks/task';
import type { Method, Working } from './methods/method';
import { MULTIPLICATION } from './methods/products';
import { DIVISION } from './methods/quotients';
import { ADDITION, SUBTRACTION } from './methods/sums';
import { TRICK_METHODS } from './methods/tricks';
import type { Step } from './steps';

const METHODS: Record<Operation, Method[]> = {
  add: ADDITION,
  sub: SUBTRACTION,
  mul: MULTIPLICATION,
  div: DIVISION,
};

/** A step of three operands is two tasks, read once. */
export function stepEffort({ op, operands: [first = 0, ...rest] }: Step): number {
  let [a, effort] = [first, 1];
  for (const b of rest) [a, effort] = [calculate(op, a, b), effort + effortOf({ op, a, b }) - 1];
  return effort;
}

const workingEffort = ({ steps, rewrites }: Working) =>
  total(steps.filter((line) => !rewrites?.includes(line)).map(stepEffort));

/** Every working that suits the task, the easiest first. A trick's task starts with its trick. */
export function workingsFor({ op, a, b, trickId }: Omit<Problem, 'answer'>): Working[] {
  const byTrick = trickId && TRICK_METHODS[trickId](a, b);
  const others = (trickId === 'percent' ? [] : METHODS[op])
    .flatMap((method) => method(a, b) || [])
    .map((working) => ({ working, effort: workingEffort(working) }))
    .sort((x, y) => x.effort - y.effort)
    .map(({ working }) => working);
  return byTrick ? [byTrick, ...others] : others;
}
