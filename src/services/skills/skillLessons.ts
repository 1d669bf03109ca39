import { problemOf, type Problem } from '@/services/tasks/task';
import type { SkillId } from './skillIds';

interface SkillLesson {
  /** A task in which the skill is the hard step. */
  example: Problem;
  facts?: Problem[];
}

const FACTORS = [2, 3, 4, 5, 6, 7, 8, 9];
const HARD_FACTORS = [6, 7, 8, 9];

const table = (digit: number, exampleFactor: number): SkillLesson => ({
  example: problemOf('mul', exampleFactor, digit),
  facts: FACTORS.map((factor) => problemOf('mul', factor, digit)),
});

export const SKILL_LESSONS: Record<SkillId, SkillLesson> = {
  carrying: { example: problemOf('add', 47, 6) },
  'carrying-twice': { example: problemOf('add', 76, 55) },
  borrowing: { example: problemOf('sub', 52, 6) },
  'borrowing-twice': { example: problemOf('sub', 123, 45) },
  'borrowing-across-zero': { example: problemOf('sub', 103, 7) },
  'table-3': table(3, 7),
  'table-4': table(4, 7),
  'table-5': table(5, 8),
  'table-6': table(6, 8),
  'table-7': table(7, 6),
  'table-8': table(8, 6),
  'table-9': table(9, 7),
  'hard-facts': {
    example: problemOf('mul', 7, 8),
    facts: HARD_FACTORS.flatMap((a, at) =>
      HARD_FACTORS.slice(at).map((b) => problemOf('mul', a, b))
    ),
  },
};
