import { levelPool } from '@/services/levels/levelTable';
import { isTrivial } from '@/services/skills/skills';
import { drawProblem } from '@/services/tasks/pool';
import type { Random } from '@/services/tasks/random';
import { familyKey, OPERATIONS, taskOf } from '@/services/tasks/task';
import type { Levels, Operation, Problem, Task } from '@/services/tasks/task';
import { effortBands, nearestBand } from './effortBands';

/** Finds a task that one in fifty fits all but certainly, and gives up within a frame. */
const TRIES = 400;

export type WorkoutDraft = ReturnType<typeof workoutDraft>;

/** A workout being put together: each task takes one band of its operation, and its family. */
export function workoutDraft(levels: Levels, random: Random) {
  const tasks: Task[] = [];
  const families = new Set<string>();
  const freeBands = new Map(OPERATIONS.map((op) => [op, [...effortBands(op, levels[op])]]));
  const bandsLeft = (op: Operation) => freeBands.get(op) ?? [];
  const hasRoom = (op: Operation) => bandsLeft(op).length > 0;

  const isOneTrivialTooMany = (problem: Problem) =>
    levels[problem.op] > 1 &&
    isTrivial(problem) &&
    tasks.some((task) => task.op === problem.op && isTrivial(task));

  const admits = (problem: Problem) =>
    hasRoom(problem.op) && !families.has(familyKey(problem)) && !isOneTrivialTooMany(problem);

  function add(problem: Problem) {
    const bands = bandsLeft(problem.op);
    bands.splice(nearestBand(bands, problem).index, 1);
    families.add(familyKey(problem));
    tasks.push(taskOf({ ...problem, level: levels[problem.op] }));
  }

  /** Adds any accepted task of a free band, or else the nearest to one. */
  function draw(op: Operation, accepts: (problem: Problem) => boolean): boolean {
    if (!hasRoom(op)) return false;
    let nearest: { problem: Problem; gap: number } | undefined;
    function isInFreeBand(problem: Problem) {
      if (!accepts(problem) || !admits(problem)) return false;
      const { gap } = nearestBand(bandsLeft(op), problem);
      if (!nearest || gap < nearest.gap) nearest = { problem, gap };
      return gap === 0;
    }
    drawProblem(levelPool(op, levels[op]), random, isInFreeBand, TRIES);
    if (nearest) add(nearest.problem);
    return nearest !== undefined;
  }

  return { tasks: tasks as readonly Task[], hasRoom, admits, add, draw };
}
