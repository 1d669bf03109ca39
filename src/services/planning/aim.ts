import type { Assessment } from '@/services/focus/assessment';
import type { SkillId } from '@/services/skills/skillIds';
import { isTrivial, SKILLS, usesSkill } from '@/services/skills/skills';
import { OPERATIONS, type Operation, type Problem } from '@/services/tasks/task';
import type { WorkoutDraft } from './workoutDraft';

/** Of an operation's five, for each skill that is aimed at. */
const AIMED_TASKS = 2;
const DOUBTS_PER_OPERATION = 4;
/** The share of its effort by which a task that only settles a doubt may miss its band. */
const DOUBT_REACH = 0.2;

type Filter = (problem: Problem) => boolean;

/** Draws tasks with the skill until the operation has enough, or no more are to be had. */
function topUp(
  draft: WorkoutDraft,
  skill: SkillId,
  op: Operation,
  accepts: Filter,
  reach?: number
) {
  const uses: Filter = (problem) => problem.op === op && usesSkill(problem, skill);
  let count = draft.tasks.filter(uses).length;
  while (count < AIMED_TASKS && draft.draw(op, (one) => uses(one) && accepts(one), reach)) count++;
}

export function aimAtWeakness(draft: WorkoutDraft, skill: SkillId, isFresh: Filter) {
  const { ops } = SKILLS[skill];
  for (const op of ops) topUp(draft, skill, op, (one) => isFresh(one) && !isTrivial(one));
  // Level 1 has only four facts of a table for two operations, and one of them is its double.
  for (const op of ops) topUp(draft, skill, op, isFresh);
}

/** Gathers evidence on the skills that are likeliest to turn out weak. */
export function aimAtDoubts(draft: WorkoutDraft, doubts: readonly Assessment[], isFresh: Filter) {
  const likeliestFirst = [...doubts].sort((x, y) => y.chance - x.chance);
  for (const op of OPERATIONS) {
    const own = likeliestFirst.filter(({ skill }) => SKILLS[skill].ops.includes(op));
    for (const { skill } of own.slice(0, DOUBTS_PER_OPERATION)) {
      topUp(draft, skill, op, (one) => isFresh(one) && !isTrivial(one), DOUBT_REACH);
    }
  }
}
