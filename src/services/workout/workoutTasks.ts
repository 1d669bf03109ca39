import { dayOf, type Moment } from '@/services/calendar/days';
import { currentLevels, TASKS_PER_OPERATION } from '@/services/levels/levelRule';
import { levelPool, liesInLevel } from '@/services/levels/levelTable';
import { interleaved, shuffled, type Random } from '@/services/tasks/random';
import type { Attempt, Records } from '@/services/records/records';
import type { SkillId } from '@/services/skills/skillIds';
import { drawProblem } from '@/services/tasks/pool';
import { factKey, OPERATIONS, taskOf, type Operation, type Task } from '@/services/tasks/task';
import { isDue, openMisses } from './returningMisses';

/** The tasks that complete a workout in which `answered` are already done. */
export function drawWorkout(
  records: Records,
  answered: readonly Attempt[],
  now: Moment,
  random: Random
): { tasks: Task[]; skill?: SkillId } {
  const today = dayOf(now);
  const levels = currentLevels(records.OperationLevel);
  // As they stood when the workout began, so that resuming brings no second return.
  const earlier = records.Attempt.filter((attempt) => !answered.includes(attempt));
  const misses = openMisses({ ...records, Attempt: earlier }, now);

  function tasksFor(op: Operation): Task[] {
    const level = levels[op];
    const pool = levelPool(op, level);
    const done = answered.filter((attempt) => attempt.op === op);
    const used = new Set(done.map(factKey));
    const isNew = (fact: string) => !used.has(fact);

    let returning = done.some((attempt) => misses.has(factKey(attempt)))
      ? undefined
      : [...misses.values()].find(
          (miss) => miss.latest.op === op && isDue(miss, today) && liesInLevel(miss.latest, level)
        )?.latest;

    const tasks: Task[] = [];
    for (let count = done.length; count < TASKS_PER_OPERATION; count++) {
      const problem =
        returning ??
        drawProblem(pool, random, (fact) => isNew(fact) && !misses.has(fact)) ??
        // Only when nearly every fact of a small level is an open miss.
        drawProblem(pool, random, isNew);
      if (!problem) throw new Error(`Level ${level} has too few tasks`);
      returning = undefined;
      used.add(factKey(problem));
      tasks.push(taskOf({ ...problem, level }));
    }
    return shuffled(tasks, random);
  }

  return { tasks: interleaved(OPERATIONS.map(tasksFor), random) };
}
