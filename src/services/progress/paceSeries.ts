import { shiftDay, type Day } from '@/services/calendar/days';
import { rowsUpTo } from '@/services/records/datedRows';
import type { Records } from '@/services/records/records';
import { MAX_DAYS_AHEAD } from '@/services/streak/streak';
import type { Level, Operation } from '@/services/tasks/task';
import { loggedOperations, type LoggedOperation } from './workoutLog';

/** Comparisons look back over this many days with a workout. */
const RECENT_DAYS = 60;
/** How far one workout's pace usually strays, until a learner's own workouts say. */
const ASSUMED_SCATTER = { share: 0.17, weight: 4 };

export type Paced = LoggedOperation & { paceMs: number };

export const recentResults = (log: Records['WorkoutLog'], op: Operation, today: Day) =>
  loggedOperations(rowsUpTo(log, shiftDay(today, MAX_DAYS_AHEAD), RECENT_DAYS), op);

export const pacedAt = (results: readonly LoggedOperation[], level: Level) =>
  results.filter((result): result is Paced => result.level === level && result.paceMs !== null);

export const sumOf = <Item>(items: readonly Item[], value: (item: Item, at: number) => number) =>
  items.reduce((sum, item, at) => sum + value(item, at), 0);

/** The geometric mean, in which each right answer has one vote. */
export const meanPace = (results: readonly Paced[]) =>
  Math.exp(
    sumOf(results, ({ right, paceMs }) => right * Math.log(paceMs)) /
      sumOf(results, ({ right }) => right)
  );

/** Runs of neighbours that have the same key. */
export function runsOf<Item>(
  items: readonly Item[],
  keyOf: (item: Item, at: number) => unknown
): Item[][] {
  const runs: Item[][] = [];
  let runKey: unknown;
  for (const [at, item] of items.entries()) {
    const key = keyOf(item, at);
    if (runs.length > 0 && key === runKey) runs.at(-1)?.push(item);
    else runs.push([item]);
    runKey = key;
  }
  return runs;
}

/** The standard deviation of log paces. A few that happen to agree do not make it small. */
export function scatter(sumOfSquares: number, freedom: number): number {
  const { share, weight } = ASSUMED_SCATTER;
  return Math.sqrt((sumOfSquares + weight * share ** 2) / (Math.max(0, freedom) + weight));
}

export type Change = 'faster' | 'slower' | 'steady';

/** `shift` is in standard errors. Bad news has to be surer than good. */
export const changeOf = (shift: number, sure: { faster: number; slower: number }): Change =>
  shift <= -sure.faster ? 'faster' : shift >= sure.slower ? 'slower' : 'steady';
