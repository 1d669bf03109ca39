import { currentLevels } from '@/services/levels/levelRule';
import { levelPool } from '@/services/levels/levelTable';
import { SHORT_ROUND_LENGTH } from '@/services/levels/untimedLevels';
import type { Records } from '@/services/records/records';
import { attemptsIn, isMiss } from '@/services/records/rows';
import { alone, type Question } from '@/services/round/questions';
import { FEEDBACK_MS, SPRINT_MS } from '@/services/round/roundMachine';
import { SKILLS } from '@/services/skills/skills';
import { drawProblems, type Pool } from '@/services/tasks/pool';
import { interleaved, shuffled } from '@/services/tasks/random';
import { spaced } from '@/services/tasks/spacing';
import {
  factKey,
  OPERATIONS,
  taskOf,
  type Level,
  type Operation,
  type Task,
} from '@/services/tasks/task';
import { TRICK_ROUND_LENGTH, trickOperation, trickPool } from '@/services/tricks/trickTasks';
import { newSession, type PlanSources, type RoundPlan } from './newSession';
import type { RoundRequest } from './roundRequest';
import { drawSkillPractice } from './skillPractice';
import { OPENING_TASKS_IN_STEPS, openingInSteps, planStepByStep } from './stepByStep';
import { planWorkout } from './workoutPlan';

const LENGTHS = {
  practice: 20,
  // As many tasks as the pauses alone leave room for, so a sprint never runs out.
  sprint: SPRINT_MS / FEEDBACK_MS.right + OPERATIONS.length,
};

const allAlone = (tasks: readonly Task[]) => spaced(tasks).map(alone);

function operationAmong(ops: readonly Operation[]) {
  const [first, second] = new Set(ops);
  return first && !second ? first : 'mix';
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
  const drawAt = (op: Operation, level: Level, count: number) =>
    draw(levelPool(op, level), count, level);
  const newPlan = (questions: Question[], about: Parameters<typeof newSession>[0]): RoundPlan => ({
    questions,
    answeredBefore: 0,
    session: newSession(about, sources),
  });

  switch (request.kind) {
    case 'daily':
      return planWorkout(records, sources);
    case 'practice':
    case 'sprint': {
      const ops = request.op === 'mix' ? OPERATIONS : [request.op];
      const each = LENGTHS[request.kind] / ops.length;
      const queues = ops.map((op) => drawAt(op, request.level ?? levels[op], each));
      return newPlan(allAlone(interleaved(queues, random)), request);
    }
    case 'nextLevel':
    case 'catchUp': {
      const count = OPENING_TASKS_IN_STEPS + SHORT_ROUND_LENGTH;
      return newPlan(openingInSteps(drawAt(request.op, request.level, count)), request);
    }
    case 'passedLevel':
      return newPlan(allAlone(drawAt(request.op, request.level, SHORT_ROUND_LENGTH)), request);
    case 'skill': {
      const tasks = drawSkillPractice(request.skill, levels, random);
      const op = operationAmong(SKILLS[request.skill].ops);
      return newPlan(openingInSteps(tasks), { ...request, op });
    }
    case 'trick': {
      const op = trickOperation(request.trickId);
      const tasks = draw(trickPool(request.trickId), TRICK_ROUND_LENGTH, levels[op]);
      return newPlan(allAlone(tasks), { ...request, op });
    }
    case 'review': {
      const { kind, sessionId, attemptIds } = request;
      const chosen = attemptsIn(records, sessionId).filter(
        (attempt) => attemptIds?.includes(attempt.id) ?? isMiss(attempt)
      );
      const once = new Map(chosen.map((attempt) => [factKey(attempt), taskOf(attempt)]));
      const op = operationAmong(chosen.map((attempt) => attempt.op));
      return newPlan(allAlone(shuffled([...once.values()], random)), { kind, op });
    }
    case 'stepByStep': {
      const { kind, task, attempt } = request;
      return newPlan(planStepByStep(request, random), {
        kind,
        op: task.op,
        attemptId: attempt?.id,
      });
    }
  }
}
