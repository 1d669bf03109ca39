import { shiftDay, type Day } from '@/services/calendar/days';
import { paceMs } from '@/services/learner/pace';
import { TASKS_PER_OPERATION } from '@/services/levels/levelRule';
import { rowOn, rowsUpTo, withDatedRow } from '@/services/records/datedRows';
import type { Attempt, Records } from '@/services/records/records';
import { LEVELS, OPERATIONS, type Level, type Operation } from '@/services/tasks/task';

// A workout is six digits for each operation: its level, its right answers, and four for the pace
// in hundredths of a second. Zeros stand for what is unknown. Spaces part a day's workouts.
// An operation has a pace exactly if it has a right answer. The digits are spelled out, because
// without a JIT counted repeats take several times as long.
const WORKOUT = '(?:[1-6][1-5](?!0000)\\d\\d\\d\\d|[0-6]00000)'.repeat(OPERATIONS.length);
const PACKED = new RegExp(`^${WORKOUT}(?: ${WORKOUT})*$`);
const UNKNOWN = '000000';
export const WORKOUT_STRIDE = UNKNOWN.length * OPERATIONS.length + 1;
const PACE_UNIT_MS = 10;
const MAX_PACE = 9999;

export type Log = Records['WorkoutLog'];

/** How one operation went in one workout. */
export interface LoggedOperation {
  day: Day;
  op: Operation;
  level: Level;
  right: number;
  /** Null without a right answer. */
  paceMs: number | null;
}

export const isPackedWorkouts = (value: unknown) => typeof value === 'string' && PACKED.test(value);

function packedResult(own: readonly Attempt[]): string {
  if (own.length !== TASKS_PER_OPERATION) return UNKNOWN;
  const pace = Math.min(MAX_PACE, Math.round((paceMs(own) ?? 0) / PACE_UNIT_MS));
  const right = own.filter((attempt) => attempt.correct).length;
  if (right > 0 && pace === 0) return UNKNOWN;
  return `${own.at(-1)?.level}${right}${String(pace).padStart(4, '0')}`;
}

const packedWorkout = (attempts: readonly Attempt[]) =>
  OPERATIONS.map((op) => packedResult(attempts.filter((attempt) => attempt.op === op))).join('');

/** Adds a finished workout. An operation that lacks any of its five answers is left unknown. */
export function withWorkoutLogged(log: Log, date: Day, attempts: readonly Attempt[]): Log {
  const workout = packedWorkout(attempts);
  if (workout === UNKNOWN.repeat(OPERATIONS.length)) return log;
  const earlier = rowOn(log, date)?.workouts;
  return withDatedRow(log, { date, workouts: earlier ? `${earlier} ${workout}` : workout });
}

/** The log up to `date`, without the newest `dropped` workouts of that day. */
export function logUpTo(log: Log, date: Day, dropped: number): Log {
  const ofDay = rowOn(log, date)?.workouts.split(' ') ?? [];
  const kept = ofDay.slice(0, Math.max(0, ofDay.length - dropped));
  const earlier = rowsUpTo(log, shiftDay(date, -1), Infinity);
  return kept.length ? [...earlier, { date, workouts: kept.join(' ') }] : earlier;
}

function unpacked(day: Day, op: Operation, workouts: string, at: number) {
  const level = LEVELS[Number(workouts[at]) - 1];
  const paceMs = Number(workouts.slice(at + 2, at + UNKNOWN.length)) * PACE_UNIT_MS || null;
  return level && { day, op, level, right: Number(workouts[at + 1]), paceMs };
}

export const placeOf = (op: Operation) => OPERATIONS.indexOf(op) * UNKNOWN.length;

/** One operation's results, oldest first. */
export function loggedOperations(log: Log, op: Operation): LoggedOperation[] {
  const results: LoggedOperation[] = [];
  for (const { date, workouts } of log) {
    for (let at = placeOf(op); at < workouts.length; at += WORKOUT_STRIDE) {
      const result = unpacked(date, op, workouts, at);
      if (result) results.push(result);
    }
  }
  return results;
}

export const allLogged = (log: Log) => OPERATIONS.flatMap((op) => loggedOperations(log, op));

/** The quickest workout with every answer right. Unpacks only that one, since it reads all years. */
export function bestLogged(log: Log, op: Operation, level: Level): LoggedOperation | undefined {
  const place = placeOf(op);
  const allRight = `${level}${TASKS_PER_OPERATION}`;
  let best = { date: '', packed: `${allRight}~` };
  for (const { date, workouts } of log) {
    for (let at = place; at < workouts.length; at += WORKOUT_STRIDE) {
      if (!workouts.startsWith(allRight, at)) continue;
      const packed = workouts.slice(at, at + UNKNOWN.length);
      if (packed < best.packed) best = { date, packed };
    }
  }
  return best.date ? unpacked(best.date, op, best.packed, 0) : undefined;
}
