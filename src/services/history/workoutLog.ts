import type { Day } from '@/services/calendar/days';
import { TASKS_PER_OPERATION } from '@/services/levels/levelRule';
import { rowOn, withDatedRow } from '@/services/records/datedRows';
import type { Attempt, Records } from '@/services/records/records';
import { paceMs } from '@/services/statistics/pace';
import { OPERATIONS } from '@/services/tasks/task';

// A workout is six digits for each operation: its level, its right answers, and four for the pace
// in hundredths of a second. Zeros stand for what is unknown. Spaces part a day's workouts.
const PACKED = /^(?:(?:[0-6][0-5]\d{4}){4}(?: (?!$)|$))+$/;
const UNKNOWN = '000000';
const PACE_UNIT_MS = 10;
const MAX_PACE = 9999;

type Log = Records['WorkoutLog'];

export const isPackedWorkouts = (value: unknown) => typeof value === 'string' && PACKED.test(value);

function packedResult(own: readonly Attempt[]): string {
  if (own.length !== TASKS_PER_OPERATION) return UNKNOWN;
  const pace = Math.min(MAX_PACE, Math.round((paceMs(own) ?? 0) / PACE_UNIT_MS));
  const right = own.filter((attempt) => attempt.correct).length;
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
