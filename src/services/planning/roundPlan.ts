import { currentLevels } from '@/services/levels/levelRule';
import { levelPool } from '@/services/levels/levelTable';
import type { OperationChoice, Records, Session } from '@/services/records/records';
import { attemptsIn, isMiss } from '@/services/records/rows';
import { FEEDBACK_MS, SPRINT_MS } from '@/services/round/roundMachine';
import type { SkillId } from '@/services/skills/skillIds';
import { SKILLS } from '@/services/skills/skills';
import { drawProblems, type Pool } from '@/services/tasks/pool';
import { interleaved, shuffled } from '@/services/tasks/random';
import { spaced } from '@/services/tasks/spacing';
import { factKey, OPERATIONS, taskOf } from '@/services/tasks/task';
import type { Level, Task, TrickId } from '@/services/tasks/task';
import { TRICK_ROUND_LENGTH, trickOperation, trickPool } from '@/services/tricks/trickTasks';
import { newSession, type PlanSources, type RoundPlan } from './newSession';
import { drawSkillPractice } from './skillPractice';
import { planWorkout } from './workoutPlan';

const PRACTICE_LENGTH = 20;
/** As many tasks as the pauses alone leave room for, so a sprint never runs out. */
const SPRINT_LENGTH = SPRINT_MS / FEEDBACK_MS.right + OPERATIONS.length;

export type RoundRequest =
  | { kind: 'daily' }
  /** Without a level, each operation uses its own. */
  | { kind: 'practice' | 'sprint'; op: OperationChoice; level?: Level }
  | { kind: 'trick'; trickId: TrickId }
  /** A practice round on one skill. */
  | { kind: 'skill'; skill: SkillId }
  /** A round's misses, or else those of its attempts that are listed. */
  | { kind: 'review'; sessionId: string; attemptIds?: readonly string[] };

/** Another round like a finished one. Home offers the workout; a review has nothing to repeat. */
export function requestLike(session: Session): RoundRequest | undefined {
  const { kind, op, level, trickId, skill } = session;
  if (kind === 'practice' && skill) return { kind: 'skill', skill };
  if (kind === 'practice' || kind === 'sprint') return { kind, op, level: level ?? undefined };
  return kind === 'trick' && trickId ? { kind, trickId } : undefined;
}

export function planRound(
  records: Records,
  request: RoundRequest,
  sources: PlanSources
): RoundPlan {
  const { random } = sources;
  const levels = currentLevels(records.OperationLevel);
  const draw = (pool: Pool, count: number, level: Level): Task[] =>
    drawProblems(pool, count, random).map((problem) => ({ ...problem, level }));
  const newPlan = (tasks: Task[], about: Parameters<typeof newSession>[0]): RoundPlan => ({
    tasks: spaced(tasks),
    answeredBefore: 0,
    session: newSession(about, sources),
  });

  switch (request.kind) {
    case 'daily':
      return planWorkout(records, sources);
    case 'practice':
    case 'sprint': {
      const { kind, op: choice, level: chosen } = request;
      const ops = choice === 'mix' ? OPERATIONS : [choice];
      const each = (kind === 'sprint' ? SPRINT_LENGTH : PRACTICE_LENGTH) / ops.length;
      const queues = ops.map((op) => {
        const level = chosen ?? levels[op];
        return draw(levelPool(op, level), each, level);
      });
      return newPlan(interleaved(queues, random), { kind, op: choice, level: chosen });
    }
    case 'skill': {
      const { skill } = request;
      const [op, secondOp] = SKILLS[skill].ops;
      const tasks = drawSkillPractice(skill, levels, PRACTICE_LENGTH, random);
      return newPlan(tasks, { kind: 'practice', op: secondOp ? 'mix' : op, skill });
    }
    case 'trick': {
      const { kind, trickId } = request;
      const op = trickOperation(trickId);
      return newPlan(draw(trickPool(trickId), TRICK_ROUND_LENGTH, levels[op]), {
        kind,
        op,
        trickId,
      });
    }
    case 'review': {
      const { kind, sessionId, attemptIds } = request;
      const chosen = attemptsIn(records, sessionId).filter(
        (attempt) => attemptIds?.includes(attempt.id) ?? isMiss(attempt)
      );
      const once = new Map(chosen.map((attempt) => [factKey(attempt), taskOf(attempt)]));
      const [op = 'mix', secondOp] = new Set(chosen.map((attempt) => attempt.op));
      return newPlan(shuffled([...once.values()], random), { kind, op: secondOp ? 'mix' : op });
    }
  }
}
