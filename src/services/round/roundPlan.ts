import { currentLevels } from '@/services/levels/levelRule';
import { levelPool } from '@/services/levels/levelTable';
import { interleaved, shuffled } from '@/services/tasks/random';
import type { OperationChoice, Records, Session } from '@/services/records/records';
import { attemptsIn, isMiss } from '@/services/records/rows';
import { drawProblems, type Pool } from '@/services/tasks/pool';
import { factKey, OPERATIONS, taskOf } from '@/services/tasks/task';
import type { Level, Task, TrickId } from '@/services/tasks/task';
import { TRICK_ROUND_LENGTH, trickOperation, trickPool } from '@/services/tricks/trickTasks';
import { planWorkout } from '@/services/workout/workoutPlan';
import { newSession, type PlanSources, type RoundPlan } from './newSession';
import { PAUSE_MS, SPRINT_MS } from './roundMachine';

const PRACTICE_LENGTH = 20;
/** As many tasks as the pauses alone leave room for, so a sprint never runs out. */
const SPRINT_LENGTH = SPRINT_MS / PAUSE_MS.right + OPERATIONS.length;

export type RoundRequest =
  | { kind: 'daily' }
  /** Without a level, each operation uses its own. */
  | { kind: 'practice' | 'sprint'; op: OperationChoice; level?: Level }
  | { kind: 'trick'; trickId: TrickId }
  | { kind: 'review'; sessionId: string };

/** Another round like a finished one. Home offers the workout; a review has nothing to repeat. */
export function requestLike({ kind, op, level, trickId }: Session): RoundRequest | undefined {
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
  const newPlan = (tasks: Task[], about: Pick<Session, 'op' | 'level' | 'trickId'>): RoundPlan => ({
    tasks,
    answeredBefore: 0,
    session: newSession({ kind: request.kind, ...about }, sources),
  });

  switch (request.kind) {
    case 'daily':
      return planWorkout(records, sources);
    case 'practice':
    case 'sprint': {
      const ops = request.op === 'mix' ? OPERATIONS : [request.op];
      const each = (request.kind === 'sprint' ? SPRINT_LENGTH : PRACTICE_LENGTH) / ops.length;
      const queues = ops.map((op) => {
        const level = request.level ?? levels[op];
        return draw(levelPool(op, level), each, level);
      });
      return newPlan(interleaved(queues, random), { op: request.op, level: request.level });
    }
    case 'trick': {
      const { trickId } = request;
      const op = trickOperation(trickId);
      return newPlan(draw(trickPool(trickId), TRICK_ROUND_LENGTH, levels[op]), { op, trickId });
    }
    case 'review': {
      const misses = attemptsIn(records, request.sessionId).filter(isMiss);
      const once = new Map(misses.map((miss) => [factKey(miss), taskOf(miss)]));
      const [op = 'mix', secondOp] = new Set(misses.map((miss) => miss.op));
      return newPlan(shuffled([...once.values()], random), { op: secondOp ? 'mix' : op });
    }
  }
}
