import { median } from '@/services/numbers/averages';
import type { SkillId } from '@/services/skills/skillIds';
import { skillsIn } from '@/services/skills/skills';
import { columnsOf } from '@/services/tasks/columns';
import { isSum, OPERATIONS, partsOf, type Operation } from '@/services/tasks/task';
import { oncePerRound, type Answer } from './evidence';
import { meanOf, type Observation } from './leastSquares';

// Times are compared as logarithms, and only within one operation of one round. That cancels the
// learner's speed, their level, a tired day and a month's improvement alike.

/** An answer counts as at most this many times slower or quicker than those beside it. */
const OUTLIER = Math.log(3);
/** How large each digit makes a fact. In a product, a five is as easy as a three. */
const DIGIT_SIZES = {
  sum: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9],
  product: [0, 1, 2, 3, 4, 3, 6, 7, 8, 9],
};
const TYPICAL_SIZE = { sum: 5, product: 20 };

/** One operation's answers in one round. */
export interface Comparison {
  op: Operation;
  /** Each answer, less the mean of them all. */
  answers: Observation[];
  /** A skill's answers less the others, weighted by how many answers that is worth. */
  gaps: Partial<Record<SkillId, Observation>>;
}

const sizeOf = (value: number, sizes: readonly number[]): number =>
  value && (sizes[value % 10] ?? 0) + sizeOf(Math.floor(value / 10), sizes);

/** Learners differ in how much effort, large digits and carries slow them. */
function traitsOf({ attempt, effort }: Answer): number[] {
  const { op, a, b } = attempt;
  const [x, y] = partsOf(attempt);
  if (!isSum(op)) {
    const size = sizeOf(x, DIGIT_SIZES.product) * sizeOf(y, DIGIT_SIZES.product);
    return [Math.log(effort), Math.log1p(size / TYPICAL_SIZE.product)];
  }
  const size = sizeOf(x, DIGIT_SIZES.sum) + sizeOf(y, DIGIT_SIZES.sum);
  const crossings = columnsOf(op, a, b).filter((column) => column.crosses).length;
  return [Math.log(effort), Math.log1p(size / TYPICAL_SIZE.sum), crossings];
}

/** The outcome is the log of the time for each unit of effort. */
function observationsOf(answers: readonly Answer[]): Observation[] {
  const paceOf = ({ attempt, effort }: Answer) => Math.log(Math.max(1, attempt.ms) / effort);
  const usual = median(answers.map(paceOf)) ?? 0;
  return answers.map((answer) => ({
    traits: traitsOf(answer),
    outcome: Math.min(Math.max(paceOf(answer), usual - OUTLIER), usual + OUTLIER),
    weight: 1,
  }));
}

const difference = (x: Observation, y: Observation, weight: number): Observation => ({
  traits: x.traits.map((value, at) => value - (y.traits[at] ?? 0)),
  outcome: x.outcome - y.outcome,
  weight,
});

function compare(op: Operation, answers: readonly Answer[]): Comparison {
  const all = observationsOf(answers);
  const gaps: Comparison['gaps'] = {};
  for (const skill of skillsIn(op)) {
    const [own, others]: [Observation[], Observation[]] = [[], []];
    all.forEach((one, at) => (answers[at]?.skills.includes(skill) ? own : others).push(one));
    const worth = (own.length * others.length) / all.length;
    if (worth > 0) gaps[skill] = difference(meanOf(own), meanOf(others), worth);
  }
  const mean = meanOf(all);
  return { op, answers: all.map((one) => difference(one, mean, 1)), gaps };
}

export const comparisonsIn = oncePerRound((answers): Comparison[] =>
  OPERATIONS.flatMap((op) => {
    const own = answers.filter(({ attempt }) => attempt.op === op);
    return own.length > 1 ? compare(op, own) : [];
  })
);
