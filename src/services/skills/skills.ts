import { columnsOf } from '@/services/tasks/columns';
import { isSum, OPERATIONS, partsOf, problemOf } from '@/services/tasks/task';
import type { Level, Operation, Problem } from '@/services/tasks/task';
import { SKILL_IDS, type SkillId } from './skillIds';

interface Skill {
  name: string;
  /** Which tasks use it, in a learner's words. */
  meaning: string;
  ops: readonly [Operation, ...Operation[]];
  /** Its simplest form, and the level whose range holds that. */
  example: Problem;
  firstLevel: Level;
  /** Its tasks are the hard ones of other skills. */
  isHardForm?: true;
  /** Asked only about tasks of its operations. */
  isIn(problem: Problem): boolean;
}

const columns = ({ op, a, b }: Problem) => (isSum(op) ? columnsOf(op, a, b) : []);

export const carriesOrBorrows = (problem: Problem) =>
  columns(problem).some((column) => column.crosses);

/** A carry that only runs on through a 9, or a borrow through a 0, is still the first one. */
const crossesTwice = (problem: Problem) =>
  columns(problem).filter((column) => column.crosses && column.bottom > 0).length >= 2;

const borrowsFromZero = (problem: Problem) =>
  columns(problem).some((column, place, all) => column.crosses && all[place + 1]?.top === 0);

/** Times 0 or 1 takes no table. */
const TABLE_DIGIT = /[2-9]/;

const table = (digit: number): Skill => ({
  name: `The ${digit} times table`,
  meaning: `Multiplying and dividing by ${digit}, also inside longer tasks such as 38\u00a0×\u00a0${digit}.`,
  ops: ['mul', 'div'],
  example: problemOf('mul', digit === 8 ? 7 : 8, digit),
  firstLevel: 2,
  isIn(problem) {
    const meets = (x: number, y: number) => `${x}`.includes(`${digit}`) && TABLE_DIGIT.test(`${y}`);
    const [x, y] = partsOf(problem);
    return meets(x, y) || meets(y, x);
  },
});

export const SKILLS: Record<SkillId, Skill> = {
  carrying: {
    name: 'Carrying',
    meaning: 'Additions in which a place adds up to 10 or more.',
    ops: ['add'],
    example: problemOf('add', 8, 5),
    firstLevel: 1,
    isIn: carriesOrBorrows,
  },
  'carrying-twice': {
    name: 'Carrying twice',
    meaning: 'Additions in which two or more places add up to 10 or more.',
    ops: ['add'],
    example: problemOf('add', 68, 57),
    firstLevel: 3,
    isHardForm: true,
    isIn: crossesTwice,
  },
  borrowing: {
    name: 'Borrowing',
    meaning: 'Subtractions in which a digit is too small for the one taken from it.',
    ops: ['sub'],
    example: problemOf('sub', 13, 7),
    firstLevel: 1,
    isIn: carriesOrBorrows,
  },
  'borrowing-twice': {
    name: 'Borrowing twice',
    meaning: 'Subtractions in which two or more places have to borrow.',
    ops: ['sub'],
    example: problemOf('sub', 132, 57),
    firstLevel: 3,
    isHardForm: true,
    isIn: crossesTwice,
  },
  'borrowing-across-zero': {
    name: 'Borrowing across a zero',
    meaning: 'Subtractions in which the place to borrow from holds a 0.',
    ops: ['sub'],
    example: problemOf('sub', 103, 7),
    firstLevel: 2,
    isHardForm: true,
    isIn: borrowsFromZero,
  },
  'table-3': table(3),
  'table-4': table(4),
  'table-5': table(5),
  'table-6': table(6),
  'table-7': table(7),
  'table-8': table(8),
  'table-9': table(9),
  'hard-facts': {
    name: 'The hard table facts',
    meaning: 'Products of 6, 7, 8 and 9 with each other, also in longer tasks and in division.',
    ops: ['mul', 'div'],
    example: problemOf('mul', 7, 8),
    firstLevel: 2,
    isHardForm: true,
    isIn: (problem) => partsOf(problem).every((part) => /[6-9]/.test(`${part}`)),
  },
};

const BY_OPERATION = new Map(
  OPERATIONS.map((op) => [op, SKILL_IDS.filter((id) => SKILLS[id].ops.includes(op))])
);
export const skillsIn = (op: Operation): readonly SkillId[] => BY_OPERATION.get(op) ?? [];

/** A trick's task is done by its trick, and so uses none. */
export const usesSkill = (problem: Problem, skill: SkillId) =>
  !problem.trickId && SKILLS[skill].ops.includes(problem.op) && SKILLS[skill].isIn(problem);

export const skillsOf = (problem: Problem) =>
  skillsIn(problem.op).filter((id) => usesSkill(problem, id));

/** Answered at a glance: adding 1 or a round number without a carry, doubling, or moving a zero. */
export function isTrivial(problem: Problem): boolean {
  const hasRoundPartOr = (easy: number) =>
    partsOf(problem).some((part) => part === easy || part % 10 === 0);
  if (!isSum(problem.op)) return hasRoundPartOr(2);
  return hasRoundPartOr(1) && !carriesOrBorrows(problem);
}
