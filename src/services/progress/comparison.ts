import type { Day } from '@/services/calendar/days';
import { mean, total } from '@/services/numbers/averages';
import { groupsOf } from '@/services/numbers/groups';
import { toTenths } from '@/services/numbers/times';
import { OPERATIONS, type Levels } from '@/services/tasks/task';
import { daysAtLevel } from './logScans';
import { lastDays, RECENT_DAYS } from './periods';
import { loggedOperations, type Log, type LoggedOperation } from './workoutLog';

/** With fewer right answers of five, a pace may be luck or guessing. */
const LEAST_RIGHT = 3;
/** How far a day's pace is taken to stray, and as how many days that counts beside the learner's. */
const ASSUMED_SCATTER = { share: 0.12, days: 3 };
const LEAST_CHANGE = 0.05;
const MOST_DAYS_A_SIDE = 10;

/** The standard errors that a change has to exceed. Four cards are four chances of a false one. */
export const BEYOND_NOISE = { allOperations: 2.2, oneOperation: 3.5 };

export interface Comparison {
  change: 'faster' | 'slower' | 'unclear';
  earlierMs: number;
  laterMs: number;
  /** The first day that was compared. */
  since: Day;
}

export type Sides = Record<'earlier' | 'later', readonly LoggedOperation[]>;

const average = (values: readonly number[]) => mean(values) ?? 0;
const logPace = ({ paceMs }: LoggedOperation) => Math.log(paceMs ?? 1);
const kindOfTask = ({ op, level }: LoggedOperation) => op + level;
const isTelling = ({ right, paceMs }: LoggedOperation) => right >= LEAST_RIGHT && paceMs !== null;

/** For each operation and level that both sides have, the log pace midway between them. */
function midpoints({ earlier, later }: Sides): Map<string, number> {
  const middles = new Map<string, number>();
  const before = groupsOf(earlier.filter(isTelling), kindOfTask);
  for (const [kind, after] of groupsOf(later.filter(isTelling), kindOfTask)) {
    const then = before.get(kind);
    if (then) middles.set(kind, (average(then.map(logPace)) + average(after.map(logPace))) / 2);
  }
  return middles;
}

/** One figure a day, since a day's answers share its form: how far it lies off the midpoints. */
function dayOffsets(side: readonly LoggedOperation[], middles: Map<string, number>): number[] {
  const matched = side.filter((result) => isTelling(result) && middles.has(kindOfTask(result)));
  return [...groupsOf(matched, ({ day }) => day).values()].map((results) =>
    average(results.map((result) => logPace(result) - (middles.get(kindOfTask(result)) ?? 0)))
  );
}

/** Of the difference between two sides' means, from how their days scatter. */
function standardError(before: number[], after: number[]): number {
  const squares = [before, after].flatMap((side) => side.map((day) => (day - average(side)) ** 2));
  const { share, days } = ASSUMED_SCATTER;
  const variance = (total(squares) + days * share ** 2) / (squares.length - 2 + days);
  return Math.sqrt(variance * (1 / before.length + 1 / after.length));
}

/** Compares like with like: an operation only with itself at the same level. */
export function comparePace(
  sides: Sides,
  beyondNoise = BEYOND_NOISE.allOperations
): Comparison | undefined {
  const middles = midpoints(sides);
  const compared = sides.earlier.filter((result) => middles.has(kindOfTask(result)));
  const [since] = compared.map(({ day }) => day).sort();
  if (!since) return undefined;

  const [before, after] = [dayOffsets(sides.earlier, middles), dayOffsets(sides.later, middles)];
  const typical = average([...middles.values()]);
  const earlierMs = Math.round(Math.exp(typical + average(before)));
  const laterMs = Math.round(Math.exp(typical + average(after)));
  const noise = Math.max(LEAST_CHANGE, beyondNoise * standardError(before, after));
  const isClear =
    Math.abs(average(after) - average(before)) > noise && toTenths(earlierMs) !== toTenths(laterMs);
  const direction = laterMs < earlierMs ? 'faster' : 'slower';
  return { change: isClear ? direction : 'unclear', earlierMs, laterMs, since };
}

/**
 * Of the days at each of these levels, the first fifth and what is recent of the last third.
 * People gain most in their first days, which a longer first part would hide.
 */
export function thenAndNow(log: Log, levels: Partial<Levels>, today: Day): Sides {
  const sides = OPERATIONS.flatMap((op) => {
    const level = levels[op];
    if (!level) return [];
    const days = daysAtLevel(log, op, level);
    const part = (share: number) => Math.min(MOST_DAYS_A_SIDE, Math.round(share * days.length));
    const resultsOn = (some: Log) => loggedOperations(some, op).filter((r) => r.level === level);
    return {
      earlier: resultsOn(days.slice(0, Math.max(1, part(1 / 5)))),
      later: resultsOn(lastDays(days.slice(days.length - part(1 / 3)), RECENT_DAYS, today)),
    };
  });
  return {
    earlier: sides.flatMap(({ earlier }) => earlier),
    later: sides.flatMap(({ later }) => later),
  };
}
