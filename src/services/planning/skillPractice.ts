import { shiftedLevel } from '@/services/levels/levelRule';
import { levelPool } from '@/services/levels/levelTable';
import { sortedBy } from '@/services/numbers/groups';
import type { SkillId } from '@/services/skills/skillIds';
import { isTrivial, SKILLS, usesSkill } from '@/services/skills/skills';
import { drawProblems } from '@/services/tasks/pool';
import { shuffled, type Random } from '@/services/tasks/random';
import { isSum, type Level, type Levels, type Operation, type Task } from '@/services/tasks/task';

const TASKS = { warmUp: 4, atOwnLevel: 6 };
const TABLES_LEVEL = 2;

/** Tasks that all use the skill: a few easier ones, and then those of the learner's level. */
export function drawSkillPractice(skill: SkillId, levels: Levels, random: Random): Task[] {
  const { ops, firstLevel } = SKILLS[skill];
  const withSkill = (level: Level = 1) => (level > firstLevel ? level : firstLevel);
  const ownLevel = (op: Operation) => withSkill(levels[op]);
  const warmUpLevel = (op: Operation) =>
    isSum(op) || levels[op] < TABLES_LEVEL ? withSkill(shiftedLevel(levels[op], -1)) : TABLES_LEVEL;

  const draw = (op: Operation, level: Level, count: number) =>
    drawProblems(
      levelPool(op, level),
      count / ops.length,
      random,
      (problem) => usesSkill(problem, skill) && !isTrivial(problem)
    ).map((problem) => ({ ...problem, level }));

  // One draw where the two levels are the same, so that no fact comes twice.
  const tasks = ops.flatMap((op) =>
    warmUpLevel(op) === ownLevel(op)
      ? draw(op, ownLevel(op), TASKS.warmUp + TASKS.atOwnLevel)
      : [...draw(op, warmUpLevel(op), TASKS.warmUp), ...draw(op, ownLevel(op), TASKS.atOwnLevel)]
  );
  return sortedBy(shuffled(tasks, random), ({ op, level }) => Number(level === ownLevel(op)));
}
