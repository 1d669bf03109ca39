import { isPackedWorkouts } from '@/services/progress/workoutLog';
import {
  ACCESS_STATUSES,
  EMPTY_RECORDS,
  FOCUS_DAYS,
  FOCUS_REASONS,
  PRACTICE_MODES,
  SESSION_KINDS,
  SESSION_STATUSES,
  SESSION_VARIANTS,
  STEP_KINDS,
} from '@/services/records/records';
import type { Attempt, DayStat, Records, RecordType, Session } from '@/services/records/records';
import { SKILL_IDS } from '@/services/skills/skillIds';
import { calculate, LEVELS, OPERATIONS, TRICK_IDS } from '@/services/tasks/task';
import { TRICK_ROUND_LENGTH, trickProblem } from '@/services/tricks/trickTasks';
import { hasFields, ROW_KEYS, type Fields } from './format';

type Check = (value: unknown) => boolean;
type RowOf<Data> = Data extends readonly (infer Row)[] ? Row : Data;

const DAY = /^\d\d\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const DAY_MINUTES = 24 * 60;
/** Longer than a life, and short enough to count back from any date. */
const MAX_STREAK = 100_000;
/** The pauses after this many answers fill a whole sprint. */
const MAX_SPRINT_SCORE = 400;

const text: Check = (value) => typeof value === 'string';
const flag: Check = (value) => typeof value === 'boolean';
const within =
  (min: number, max: number): Check =>
  (value) =>
    Number.isInteger(value) && Number(value) >= min && Number(value) <= max;
const count = within(0, Number.MAX_SAFE_INTEGER);
const dayCount = within(0, MAX_STREAK);
const amount: Check = (value) => Number.isFinite(value) && Number(value) >= 0;
/** Only a month's last days are parsed: 31 February comes out as no date, or as 3 March. */
const day: Check = (value) =>
  typeof value === 'string' &&
  DAY.test(value) &&
  (value.slice(-2) <= '28' || new Date(value).getUTCDate() > 28);
const timestamp: Check = (value) =>
  typeof value === 'string' && day(value.slice(0, 10)) && !Number.isNaN(Date.parse(value));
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
const skill = oneOf(SKILL_IDS);
const roundSubject = {
  op: opChoice,
  level: optional(level),
  trickId: optional(trickId),
  skill: optional(skill),
};

const CHECKS: { [Type in RecordType]: Record<keyof RowOf<Records[Type]>, Check> } = {
  OperationLevel: { op, level, updatedAt: timestamp },
  Session: {
    id: text,
    kind: oneOf(SESSION_KINDS),
    variant: optional(oneOf(SESSION_VARIANTS)),
    ...roundSubject,
    attemptId: optional(text),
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
    ms: amount,
    trickId: optional(trickId),
    createdAt: timestamp,
    day: optional(day),
  },
  DayStat: { date: day, rightCount: count, totalCount: count, dailyDone: flag },
  WorkoutLog: { date: day, workouts: isPackedWorkouts },
  SprintBest: { key: text, score: within(0, MAX_SPRINT_SCORE), achievedAt: timestamp },
  TrickProgress: {
    trickId,
    lessonSeen: flag,
    bestRight: within(0, TRICK_ROUND_LENGTH),
    mastered: flag,
  },
  Focus: {
    skill,
    startedAt: timestamp,
    reason: oneOf(FOCUS_REASONS),
    own: amount,
    others: amount,
    daysDone: within(0, FOCUS_DAYS),
    lastDay: day,
    isOver: flag,
    endedBy: optional(text),
  },
  NextStep: { turn: count, date: day, kind: oneOf(STEP_KINDS), ...roundSubject, done: flag },
  UntimedLevel: { op, level },
  Streak: { current: dayCount, longest: dayCount, lastDay: optional(day) },
  Entitlement: {
    status: oneOf(ACCESS_STATUSES),
    expiresAt: optional(timestamp),
    checkedAt: timestamp,
    orderedTrial: optional(text),
    boughtAt: optional(timestamp),
    unlistedSince: optional(timestamp),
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

function isTrueAttempt({ op, a, b, answer, trickId, typed, correct, skipped }: Attempt) {
  if (correct && skipped) return false;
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

/** The row without its bad optional fields, or null if a field that it needs is bad. */
function intactRow(stored: Fields, checks: ReturnType<typeof checksOf>): Fields | null {
  let row = stored;
  for (const { field, check } of checks) {
    if (check(row[field])) continue;
    if (!check(undefined)) return null;
    const { [field]: dropped, ...rest } = row;
    row = rest;
  }
  return row;
}

function checkedRows(type: RecordType, key: string, rows: unknown[]): Checked {
  const checks = checksOf(type);
  const makesSense = SENSE[type] ?? (() => true);
  const kept = new Map<unknown, Fields>();
  let lostField = false;
  for (const stored of rows) {
    const row = hasFields(stored) && intactRow(stored, checks);
    if (!row || !makesSense(row as never)) continue;
    kept.set(row[key], row);
    lostField ||= row !== stored;
  }
  return { data: [...kept.values()], damaged: lostField || kept.size < rows.length };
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

/** A list loses its bad and doubled rows. In a single record, a bad field falls back to its default. */
export function checked(type: RecordType, data: unknown): Checked {
  const key = ROW_KEYS[type];
  return key
    ? checkedRows(type, key, Array.isArray(data) ? data : [])
    : checkedFields(type, hasFields(data) ? data : {});
}
