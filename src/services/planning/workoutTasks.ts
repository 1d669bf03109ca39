import { dayOf, type Moment } from '@/services/calendar/days';
import { diagnose } from '@/services/focus/diagnosis';
import { currentLevels } from '@/services/levels/levelRule';
import { liesInLevel } from '@/services/levels/levelTable';
import type { Attempt, Records } from '@/services/records/records';
import type { SkillId } from '@/services/skills/skillIds';
import { shuffled, type Random } from '@/services/tasks/random';
import { spaced } from '@/services/tasks/spacing';
import { factKey, OPERATIONS, type Problem, type Task } from '@/services/tasks/task';
import { aimAtDoubts, aimAtWeakness } from './aim';
import { isDue, openMisses } from './returningMisses';
import { workoutDraft } from './workoutDraft';

/** The tasks that complete a workout in which `answered` are already done, and its weak skill. */
export function drawWorkout(
  records: Records,
  answered: readonly Attempt[],
  now: Moment,
  random: Random
): { tasks: Task[]; skill?: SkillId } {
  const today = dayOf(now);
  const levels = currentLevels(records.OperationLevel);
  // As they stood when the workout began, so that resuming brings no second return.
  const before = answered.length
    ? { ...records, Attempt: records.Attempt.filter((attempt) => !answered.includes(attempt)) }
    : records;
  const misses = openMisses(before, now);
  const isFresh = (problem: Problem) => !misses.has(factKey(problem));
  const { weak, inDoubt } = diagnose(before);

  const draft = workoutDraft(levels, random);
  answered.forEach(draft.add);

  for (const miss of misses.values()) {
    const { latest } = miss;
    const isWanted = isDue(miss, today) && liesInLevel(latest, levels[latest.op]);
    const isFirst = draft.tasks.every((task) => task.op !== latest.op || isFresh(task));
    if (isWanted && isFirst && draft.admits(latest)) draft.add(latest);
  }

  if (weak) aimAtWeakness(draft, weak.skill, isFresh);
  aimAtDoubts(draft, shuffled(inDoubt, random), isFresh);

  for (const op of shuffled(OPERATIONS, random)) {
    while (draft.hasRoom(op)) {
      // The second draw is for a small level in which nearly every fact is an open miss.
      const isDrawn = draft.draw(op, isFresh) || draft.draw(op, () => true);
      if (!isDrawn) throw new Error(`Level ${levels[op]} has too few tasks`);
    }
  }

  const toAsk = shuffled(draft.tasks.slice(answered.length), random);
  return { tasks: spaced<Task>(toAsk, answered), skill: weak?.skill };
}
