import { levelPool } from '@/services/levels/levelTable';
import type { SkillId } from '@/services/skills/skillIds';
import { isTrivial, SKILLS, usesSkill } from '@/services/skills/skills';
import { effortOf } from '@/services/tasks/effort';
import { drawProblems } from '@/services/tasks/pool';
import type { Random } from '@/services/tasks/random';
import { LEVELS, type Level, type Levels, type Operation, type Task } from '@/services/tasks/task';

/** The share of the round that is spent at the learner's own level, at least. */
const AT_THE_TOP = 0.4;

/** The level of each of `count` tasks, from the lowest to the highest in even steps. */
function climb(lowest: Level, highest: Level, count: number): Level[] {
  const rungs = LEVELS.filter((level) => level >= lowest && level < highest);
  const below = Math.round(count * Math.min(1 - AT_THE_TOP, rungs.length / (rungs.length + 1)));
  return Array.from(
    { length: count },
    (_, at) => rungs[Math.floor((at * rungs.length) / below)] ?? highest
  );
}

/** Tasks that all use the skill, from its simplest form up to the learner's level. */
export function drawSkillPractice(
  skill: SkillId,
  levels: Levels,
  count: number,
  random: Random
): Task[] {
  const { ops, firstLevel } = SKILLS[skill];

  function tasksFor(op: Operation): Task[] {
    const highest = levels[op] > firstLevel ? levels[op] : firstLevel;
    const steps = climb(firstLevel, highest, count / ops.length);
    return LEVELS.flatMap((level) =>
      drawProblems(
        levelPool(op, level),
        steps.filter((step) => step === level).length,
        random,
        (problem) => usesSkill(problem, skill) && !isTrivial(problem)
      ).map((problem) => ({ ...problem, level }))
    );
  }

  return ops
    .flatMap(tasksFor)
    .map((task) => ({ task, effort: effortOf(task) }))
    .sort((x, y) => x.task.level - y.task.level || x.effort - y.effort)
    .map(({ task }) => task);
}
