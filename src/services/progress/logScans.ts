import type { Day } from '@/services/calendar/days';
import { TASKS_PER_OPERATION } from '@/services/levels/levelRule';
import { OPERATIONS, type Level, type Levels, type Operation } from '@/services/tasks/task';
import { placeOf, WORKOUT_STRIDE, type Log } from './workoutLog';

// These may read years of the log, so they look at its digits without unpacking them.

export const workoutCount = (log: Log) =>
  log.reduce((count, { workouts }) => count + (workouts.length + 1) / WORKOUT_STRIDE, 0);

/** The days that began at this level. */
export function daysAtLevel(log: Log, op: Operation, level: Level): Log {
  const [place, digit] = [placeOf(op), String(level)];
  return log.filter(({ workouts }) => workouts[place] === digit);
}

/** The highest level that a day began at. */
export function highestLevel(log: Log, op: Operation): number {
  const place = placeOf(op);
  return log.reduce((highest, { workouts }) => Math.max(highest, Number(workouts[place])), 0);
}

/** The days since the last one that began at another level. */
export function presentStay(log: Log, op: Operation, level: Level): Log {
  const [place, sameOrUnknown] = [placeOf(op), `${level}0`];
  const left = log.findLastIndex(({ workouts }) => !sameOrUnknown.includes(workouts.charAt(place)));
  return log.slice(left + 1);
}

/** Matches a workout in which every operation's first two digits are as given. */
const allFour = (levelAndRight: string) =>
  new RegExp(`(?:^| )${`${levelAndRight}....`.repeat(OPERATIONS.length)}`);

export function firstPerfectDay(log: Log): Day | undefined {
  const perfect = allFour(`.${TASKS_PER_OPERATION}`);
  return log.find(({ workouts }) => perfect.test(workouts))?.date;
}

/** The log has the levels that were played, so they were reached one workout earlier. */
export function dayAllReached(log: Log, level: number, present: Levels): Day | undefined {
  const atLevel = allFour(`[${level}-9].`);
  const at = log.findIndex(({ workouts }) => atLevel.test(workouts));
  const played = log[at];
  if (played) return ((played.workouts.search(atLevel) === 0 && log[at - 1]) || played).date;
  return OPERATIONS.every((op) => present[op] >= level) ? log.at(-1)?.date : undefined;
}
