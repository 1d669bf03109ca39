import { columnsOf } from '@/services/tasks/columns';
import { isSum, OPERATIONS, partsOf } from '@/services/tasks/task';
import type { Level, Levels, Operation, Problem } from '@/services/tasks/task';
import { SKILL_IDS, type SkillId } from './skillIds';

interface Skill {
  ops: readonly [Operation, ...Operation[]];
  /** The lowest level that has tasks with it. */
  firstLevel: Level;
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
  ops: ['mul', 'div'],
  firstLevel: 1,
  isIn(problem) {
    const meets = (x: number, y: number) => `${x}`.includes(`${digit}`) && TABLE_DIGIT.test(`${y}`);
    const [x, y] = partsOf(problem);
    return meets(x, y) || meets(y, x);
  },
});

export const SKILLS: Record<SkillId, Skill> = {
  carrying: { ops: ['add'], firstLevel: 1, isIn: carriesOrBorrows },
  'carrying-twice': { ops: ['add'], firstLevel: 3, isIn: crossesTwice },
  borrowing: { ops: ['sub'], firstLevel: 1, isIn: carriesOrBorrows },
  'borrowing-twice': { ops: ['sub'], firstLevel: 3, isIn: crossesTwice },
  'borrowing-across-zero': { ops: ['sub'], firstLevel: 2, isIn: borrowsFromZero },
  'table-3': table(3),
  'table-4': table(4),
  'table-5': table(5),
  'table-6': table(6),
  'table-7': table(7),
  'table-8': table(8),
  'table-9': table(9),
  'hard-facts': {
    ops: ['mul', 'div'],
    firstLevel: 2,
    isIn: (problem) => partsOf(problem).every((part) => /[6-9]/.test(`${part}`)),
  },
};

export const skillsAt = (levels: Levels) =>
  SKILL_IDS.filter((id) => SKILLS[id].ops.some((op) => levels[op] >= SKILLS[id].firstLevel));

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
