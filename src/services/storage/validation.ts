import { isPackedWorkouts } from '@/services/progress/workoutLog';
import {
  ACCESS_STATUSES,
  EMPTY_RECORDS,
  PRACTICE_MODES,
  SESSION_KINDS,
  SESSION_STATUSES,
} from '@/services/records/records';
import type { Attempt, DayStat, Records, RecordType, Session } from '@/services/records/records';
import { SKILL_IDS } from '@/services/skills/skillIds';
import { calculate, LEVELS, OPERATIONS, TRICK_IDS } from '@/services/tasks/task';
import { trickProblem } from '@/services/tricks/trickTasks';
import { hasFields, ROW_KEYS, type Fields } from './format';

type Check = (value: unknown) => boolean;
type RowOf<Data> = Data extends readonly (infer Row)[] ? Row : Data;

const DAY = /^\d\d\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const DAY_MINUTES = 24 * 60;
/** Longer than a life, and short enough to count back from any date. */
const MAX_STREAK = 100_000;

const text: Check = (value) => typeof value === 'string';
const flag: Check = (value) => typeof value === 'boolean';
const within =
  (min: number, max: number): Check =>
  (value) =>
    Number.isInteger(value) && Number(value) >= min && Number(value) <= max;
const count = within(0, Number.MAX_SAFE_INTEGER);
const dayCount = within(0, MAX_STREAK);
const duration: Check = (value) => typeof value === 'number' && value >= 0;
const day: Check = (value) => typeof value === 'string' && DAY.test(value);
const timestamp: Check = (value) =>
  typeof value === 'string' && value[4] === '-' && !Number.isNaN(Date.parse(value));
const oneOf =
  (choices: readonly unknown[]): Check =>
  (value) =>
    choices.includes(value);
const optional =
  (check: Check): Check =>
  (value) =>
    value === undefined || value === null || check(value);

const op = oneOf(OPERATIONS);
const opChoice = oneOf([...OPERATIONS, 'mix']);
const level = oneOf(LEVELS);
const trickId = oneOf(TRICK_IDS);

const CHECKS: { [Type in RecordType]: Record<keyof RowOf<Records[Type]>, Check> } = {
  OperationLevel: { op, level, updatedAt: timestamp },
  Session: {
    id: text,
    kind: oneOf(SESSION_KINDS),
    op: opChoice,
    level: optional(level),
    trickId: optional(trickId),
    skill: optional(oneOf(SKILL_IDS)),
    startedAt: timestamp,
    endedAt: optional(timestamp),
    status: oneOf(SESSION_STATUSES),
    rightCount: count,
    totalCount: count,
    day: optional(day),
    utcOffsetMinutes: optional(within(-DAY_MINUTES, DAY_MINUTES)),
    plan: optional(text),
  },
  Attempt: {
    id: text,
    sessionId: text,
    op,
    level,
    a: count,
    b: (value) => count(value) && value !== 0,
    answer: count,
    typed: optional(count),
    correct: flag,
    skipped: flag,
    ms: duration,
    trickId: optional(trickId),
    createdAt: timestamp,
    day: optional(day),
  },
  DayStat: { date: day, rightCount: count, totalCount: count, dailyDone: flag },
  WorkoutLog: { date: day, workouts: isPackedWorkouts },
  SprintBest: { key: text, score: count, achievedAt: timestamp },
  TrickProgress: { trickId, lessonSeen: flag, bestRight: count, mastered: flag },
  Streak: { current: dayCount, longest: dayCount, lastDay: optional(day) },
  Entitlement: {
    status: oneOf(ACCESS_STATUSES),
    expiresAt: optional(timestamp),
    checkedAt: timestamp,
    orderedTrial: optional(text),
    boughtAt: optional(timestamp),
  },
  Settings: {
    sound: flag,
    haptics: flag,
    practiceOp: opChoice,
    practiceMode: oneOf(PRACTICE_MODES),
    practiceLevel: optional(level),
  },
};

const hasTrueCounts = (row: Session | DayStat) => row.rightCount <= row.totalCount;

function isTrueAttempt({ op, a, b, answer, trickId, typed, correct }: Attempt): boolean {
  const isSolved = answer === (trickId ? trickProblem(trickId, a, b).answer : calculate(op, a, b));
  return isSolved && (typeof typed !== 'number' || correct === (typed === answer));
}

/** What must hold between the fields of a row, once each of them has passed. */
const SENSE: Partial<Record<RecordType, (row: never) => boolean>> = {
  Attempt: isTrueAttempt,
  Session: hasTrueCounts,
  DayStat: hasTrueCounts,
};

export interface Checked {
  data: unknown;
  damaged: boolean;
}

const checksOf = (type: RecordType) =>
  Object.entries<Check>(CHECKS[type]).map(([field, check]) => ({ field, check }));

function checkedRows(type: RecordType, rows: unknown[]): Checked {
  const checks = checksOf(type);
  const makesSense = SENSE[type] ?? (() => true);
  const data = rows.filter((row) => {
    if (!hasFields(row)) return false;
    for (const { field, check } of checks) if (!check(row[field])) return false;
    return makesSense(row as never);
  });
  return { data, damaged: data.length < rows.length };
}

function checkedFields(type: RecordType, stored: Fields): Checked {
  const data: Fields = { ...EMPTY_RECORDS[type] };
  let damaged = false;
  for (const { field, check } of checksOf(type)) {
    const value = stored[field];
    // A setting that was added since the value was saved is no loss.
    if (!check(value)) damaged ||= value !== undefined || type !== 'Settings';
    else if (value !== undefined) data[field] = value;
  }
  return { data, damaged };
}

/** A list loses its bad rows. In a single record, each bad field falls back to its default. */
export const checked = (type: RecordType, data: unknown): Checked =>
  type in ROW_KEYS
    ? checkedRows(type, Array.isArray(data) ? data : [])
    : checkedFields(type, hasFields(data) ? data : {});
