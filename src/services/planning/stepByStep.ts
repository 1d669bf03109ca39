import {
  walkthroughAfter,
  walkthroughBy,
  walkthroughOf,
  type Walkthrough,
} from '@/services/coaching/walkthrough';
import { levelPool } from '@/services/levels/levelTable';
import { sortedBy } from '@/services/numbers/groups';
import { alone, inSteps, type Question } from '@/services/round/questions';
import { isTrivial, skillsOf, usesSkill } from '@/services/skills/skills';
import { shuffledProblems } from '@/services/tasks/pool';
import type { Random } from '@/services/tasks/random';
import { spaced } from '@/services/tasks/spacing';
import { familyKey, isSum, partsOf, taskOf, type Problem, type Task } from '@/services/tasks/task';
import { trickPool } from '@/services/tricks/trickTasks';
import type { StepByStepRequest } from './roundRequest';

export const OPENING_TASKS_IN_STEPS = 2;
/** One with help and one alone, and one more after each of two misses. */
const MOST_TASKS = 4;
const MOST_TRIES = 300;

interface WorkedTask {
  task: Task;
  walkthrough: Walkthrough;
}

const stepsOf = ({ task, walkthrough }: WorkedTask) => inSteps(task, walkthrough);

/** The first tasks that `work` can take apart, one of each family. */
function firstWorkable(
  tasks: readonly Task[],
  count: number,
  work: (task: Task) => Walkthrough | undefined
): WorkedTask[] {
  const found = new Map<string, WorkedTask>();
  for (const task of tasks) {
    if (found.size === count) break;
    const walkthrough = !found.has(familyKey(task)) && work(task);
    if (walkthrough) found.set(familyKey(task), { task, walkthrough });
  }
  return [...found.values()];
}

/** The first task alone. If it is missed, it is done in steps and the next one follows. */
function untilRight([first, ...rest]: readonly WorkedTask[]): Question[] {
  if (!first) return [];
  const ifMissed = rest.length > 0 ? [...stepsOf(first), ...untilRight(rest)] : [];
  return [{ ...alone(first.task), followsSteps: true, ifMissed }];
}

const isBasicFact = (problem: Problem) => partsOf(problem).every((part) => part < 10);

/** How many rows and columns of the table lie between two facts. */
function factDistance(one: Problem, other: Problem): number {
  const [[a, b], [x, y]] = [partsOf(one), partsOf(other)];
  return Math.abs(a - x) + Math.abs(b - y);
}

/** A fact has to be known itself, so it is asked again once a neighbour has come between. */
function teachFact(fact: WorkedTask, others: readonly Task[]): Question[] {
  const nearestFirst = sortedBy(others, (task) => factDistance(task, fact.task));
  const neighbour = firstWorkable(nearestFirst, 1, walkthroughOf);
  return [...[fact, ...neighbour].flatMap(stepsOf), ...untilRight([fact, ...neighbour, fact])];
}

const crossingSkills = (task: Task) => (isSum(task.op) ? skillsOf(task).length : 0);

function teachMethod(model: WorkedTask, candidates: readonly Task[]): Question[] {
  const { methodId } = model.walkthrough;
  // After a task that borrows twice, those that do so too come first.
  const unlikeness = (task: Task) => Math.abs(crossingSkills(task) - crossingSkills(model.task));
  const others = sortedBy(candidates, unlikeness);
  const alike = firstWorkable(others, MOST_TASKS, (task) => walkthroughBy(task, methodId));
  // A rare method has too few tasks. The model then comes first, and tasks of any method last.
  const chosen = alike.length >= 2 ? alike : [model, ...alike];
  const unused = others.filter((task) =>
    chosen.every((one) => familyKey(one.task) !== familyKey(task))
  );
  const [helped = model, ...tries] = [
    ...chosen,
    ...firstWorkable(unused, MOST_TASKS - chosen.length, walkthroughOf),
  ];
  return [...stepsOf(helped), ...untilRight(tries)];
}

/** A task's method with help, and then alone. */
export function planStepByStep(
  { task, attempt, skill }: StepByStepRequest,
  random: Random
): Question[] {
  const { op, level, trickId } = task;
  const walkthrough = walkthroughAfter(task, attempt?.typed);
  if (!walkthrough) throw new Error('The task has no steps');
  const pool = trickId ? trickPool(trickId) : levelPool(op, level);
  const others = [...shuffledProblems(pool, random, MOST_TRIES)]
    .filter((other) => familyKey(other) !== familyKey(task) && (!skill || usesSkill(other, skill)))
    .filter((other) => isTrivial(task) || !isTrivial(other))
    .map((other) => ({ ...other, level }));
  const model = { task: taskOf(task), walkthrough };
  return isBasicFact(task) ? teachFact(model, others) : teachMethod(model, others);
}

/** A round that opens with its first tasks that can be done in steps. The rest are done alone. */
export function openingInSteps(tasks: readonly Task[]): Question[] {
  const opening = firstWorkable(tasks, OPENING_TASKS_IN_STEPS, walkthroughOf);
  const helped = opening.map(({ task }) => task);
  const rest = spaced(
    tasks.filter((task) => !helped.includes(task)),
    helped
  );
  return [
    ...opening.flatMap(stepsOf),
    ...rest.map((task, at): Question =>
      at === 0 ? { ...alone(task), followsSteps: true } : alone(task)
    ),
  ];
}
