import { medianMs } from '@/services/numbers/times';
import type { Attempt, OperationLevel } from '@/services/records/records';
import { LEVELS, OPERATIONS, type Level, type Levels, type Operation } from '@/services/tasks/task';
import { targetMsOf } from './levelTable';

export const TASKS_PER_OPERATION = 5;
export const WORKOUT_LENGTH = TASKS_PER_OPERATION * OPERATIONS.length;
export const TOP_LEVEL = LEVELS.length;
const FALLS_AT_OR_BELOW = 2;

export interface LevelOutcome {
  op: Operation;
  from: Level;
  to: Level;
  /** What the five answers showed, before the level is clamped. */
  finding: 'quick' | 'slow' | 'mixed' | 'hard';
  right: number;
  medianMs: number;
}

export function currentLevels(rows: readonly OperationLevel[]): Levels {
  const levels: Levels = { add: 1, sub: 1, mul: 1, div: 1 };
  for (const { op, level } of rows) levels[op] = level;
  return levels;
}

/** The level that lies `steps` higher, if there is one. */
export const shiftedLevel = (level: Level, steps: number): Level | undefined =>
  LEVELS[level - 1 + steps];

function findingOf(right: number, median: number, level: Level): LevelOutcome['finding'] {
  if (right <= FALLS_AT_OR_BELOW) return 'hard';
  if (right < TASKS_PER_OPERATION) return 'mixed';
  return median <= targetMsOf(level) ? 'quick' : 'slow';
}

export const levelAfter = (from: Level, right: number, median: number): Level =>
  shiftedLevel(from, { quick: 1, slow: 0, mixed: 0, hard: -1 }[findingOf(right, median, from)]) ??
  from;

/** The level rule, for each operation of a finished workout. */
export function judgeWorkout(attempts: readonly Attempt[]): LevelOutcome[] {
  return OPERATIONS.flatMap((op) => {
    const own = attempts.filter((attempt) => attempt.op === op);
    const from = own.at(-1)?.level;
    const median = medianMs(own);
    // Answers that were lost are not wrong ones.
    if (own.length !== TASKS_PER_OPERATION || !from || median === null) return [];
    const right = own.filter((attempt) => attempt.correct).length;
    const finding = findingOf(right, median, from);
    const to = levelAfter(from, right, median);
    return [{ op, from, to, finding, right, medianMs: median }];
  });
}
