import { dayOf, type Moment } from '@/services/calendar/days';
import { currentFocus } from '@/services/focus/focus';
import { currentLevels } from '@/services/levels/levelRule';
import { liesInLevel } from '@/services/levels/levelTable';
import type { Attempt, Records } from '@/services/records/records';
import type { SkillId } from '@/services/skills/skillIds';
import { isTrivial, SKILLS, usesSkill } from '@/services/skills/skills';
import { shuffled, type Random } from '@/services/tasks/random';
import { spaced } from '@/services/tasks/spacing';
import { factKey, OPERATIONS, type Problem, type Task } from '@/services/tasks/task';
import { isDue, openMisses } from './returningMisses';
import { workoutDraft, type WorkoutDraft } from './workoutDraft';

/** Of an operation's five. */
const FOCUS_TASKS = 2;

function aimAtSkill(draft: WorkoutDraft, skill: SkillId, isFresh: (problem: Problem) => boolean) {
  // Trivial tasks come last. Level 1 needs them, with four facts of a table for two operations.
  for (const mayBeTrivial of [false, true]) {
    for (const op of SKILLS[skill].ops) {
      const uses = (problem: Problem) => problem.op === op && usesSkill(problem, skill);
      const suits = (one: Problem) =>
        uses(one) && isFresh(one) && (mayBeTrivial || !isTrivial(one));
      let count = draft.tasks.filter(uses).length;
      while (count < FOCUS_TASKS && draft.draw(op, suits)) count++;
    }
  }
}

/** The tasks that complete a workout in which `answered` are already done, and its focus. */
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
  const skill = currentFocus(records)?.skill;

  const draft = workoutDraft(levels, random);
  answered.forEach(draft.add);

  for (const miss of misses.values()) {
    const { latest } = miss;
    const isWanted = isDue(miss, today) && liesInLevel(latest, levels[latest.op]);
    const isFirst = draft.tasks.every((task) => task.op !== latest.op || isFresh(task));
    if (isWanted && isFirst && draft.admits(latest)) draft.add(latest);
  }

  if (skill) aimAtSkill(draft, skill, isFresh);

  for (const op of shuffled(OPERATIONS, random)) {
    while (draft.hasRoom(op)) {
      // The second draw is for a small level in which nearly every fact is an open miss.
      const isDrawn = draft.draw(op, isFresh) || draft.draw(op, () => true);
      if (!isDrawn) throw new Error(`Level ${levels[op]} has too few tasks`);
    }
  }

  const toAsk = shuffled(draft.tasks.slice(answered.length), random);
  return { tasks: spaced<Task>(toAsk, answered), skill };
}
