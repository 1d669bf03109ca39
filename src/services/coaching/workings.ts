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

/** Each line costs this on top of its effort, so that the shorter working wins a near tie. */
const LINE_COST = 0.5;
/** A working that costs this much more than the easiest is still a good one. */
const NEARLY_AS_EASY = 0.5;

/** A step of three operands is two tasks, read once. */
export function stepEffort({ op, operands: [first = 0, ...rest] }: Step): number {
  let [a, effort] = [first, 1];
  for (const b of rest) [a, effort] = [calculate(op, a, b), effort + effortOf({ op, a, b }) - 1];
  return effort;
}

const costOf = ({ steps, glanceSteps }: Working) =>
  total(steps.map((line) => LINE_COST + (glanceSteps?.includes(line) ? 0 : stepEffort(line))));

/** A trick's own task is worked by that trick, wherever it applies. */
function offersFor({ op, a, b, trickId }: Problem): Working[] {
  const byTrick = trickId && TRICK_METHODS[trickId](a, b);
  return byTrick ? [byTrick] : METHODS[op].flatMap((method) => method(a, b) || []);
}

const easiestFirst = (workings: Working[]) =>
  workings.map((working) => ({ working, cost: costOf(working) })).sort((x, y) => x.cost - y.cost);

/** Every working that suits the task, the easiest first. */
export const workingsFor = (problem: Problem) =>
  easiestFirst(offersFor(problem)).map(({ working }) => working);

/** The task worked by that method, if that is its easiest way or nearly. */
export function goodWorkingBy(problem: Problem, methodId: string): Working | undefined {
  const offers = offersFor(problem);
  if (!offers.some((offer) => offer.methodId === methodId)) return undefined;
  const ranked = easiestFirst(offers);
  const limit = (ranked[0]?.cost ?? 0) + NEARLY_AS_EASY;
  return ranked.find(({ working, cost }) => working.methodId === methodId && cost <= limit)
    ?.working;
}
