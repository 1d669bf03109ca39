import { dayOf } from '@/services/calendar/days';
import { currentLevels, TASKS_PER_OPERATION } from '@/services/levels/levelRule';
import { levelPool, liesInLevel } from '@/services/levels/levelTable';
import { newSession, type PlanSources, type RoundPlan } from '@/services/planning/newSession';
import { isDue, openMisses } from '@/services/planning/returningMisses';
import { planRound } from '@/services/planning/roundPlan';
import type { Records } from '@/services/records/records';
import { alone } from '@/services/round/questions';
import { drawProblems } from '@/services/tasks/pool';
import { factKey, OPERATIONS, taskOf } from '@/services/tasks/task';

export type Draw = (records: Records, sources: PlanSources) => RoundPlan;

export const appDraw: Draw = (records, sources) => planRound(records, { kind: 'daily' }, sources);

/** The baseline: any five facts of each level, one of them a returning miss. It aims at nothing. */
export const evenDraw: Draw = (records, sources) => {
  const levels = currentLevels(records.OperationLevel);
  const misses = [...openMisses(records, sources.now).values()]
    .filter((miss) => isDue(miss, dayOf(sources.now)))
    .map((miss) => miss.latest);
  const tasks = OPERATIONS.flatMap((op) => {
    const level = levels[op];
    const returning = misses.find((miss) => miss.op === op && liesInLevel(miss, level));
    const count = TASKS_PER_OPERATION - (returning ? 1 : 0);
    const isNew = (problem) => !returning || factKey(problem) !== factKey(returning);
    return drawProblems(levelPool(op, level), count, sources.random, isNew)
      .concat(returning ?? [])
      .map((problem) => taskOf({ ...problem, level }));
  });
  const session = newSession({ kind: 'daily', op: 'mix' }, sources);
  return { session, questions: tasks.map(alone), answeredBefore: 0 };
};

/** In the order of the tables' columns. */
export const DRAWS = [evenDraw, appDraw];
export const DRAW_COLUMNS = ['even draw', 'the app'];
