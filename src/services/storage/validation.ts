import { isPackedWorkouts } from '@/services/history/workoutLog';
import { ACCESS_STATUSES, ROUND_KINDS, SESSION_STATUSES } from '@/services/records/records';
import type { Records, RecordType } from '@/services/records/records';
import { SKILL_IDS } from '@/services/skills/skillIds';
import { LEVELS, OPERATIONS, TRICK_IDS } from '@/services/tasks/task';
import { hasFields } from './format';

type Check = (value: unknown) => boolean;
type RowOf<Data> = Data extends readonly (infer Row)[] ? Row : Data;

const DAY = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

const text: Check = (value) => typeof value === 'string';
const flag: Check = (value) => typeof value === 'boolean';
const count: Check = (value) => Number.isSafeInteger(value) && Number(value) >= 0;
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
const level = oneOf(LEVELS);
const trickId = oneOf(TRICK_IDS);

const CHECKS: { [Type in RecordType]: Record<keyof RowOf<Records[Type]>, Check> } = {
  OperationLevel: { op, level, updatedAt: timestamp },
  Session: {
    id: text,
    kind: oneOf(ROUND_KINDS),
    op: oneOf([...OPERATIONS, 'mix']),
    level: optional(level),
    trickId: optional(trickId),
    skill: optional(oneOf(SKILL_IDS)),
    startedAt: timestamp,
    endedAt: optional(timestamp),
    status: oneOf(SESSION_STATUSES),
    rightCount: count,
    totalCount: count,
    day: optional(day),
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
  Streak: { current: count, longest: count, lastDay: optional(day) },
  Entitlement: {
    status: oneOf(ACCESS_STATUSES),
    expiresAt: optional(timestamp),
    checkedAt: timestamp,
  },
  Settings: { sound: flag, haptics: flag },
};

export function rowCheck(type: RecordType): Check {
  const checks = Object.entries<Check>(CHECKS[type]).map(([field, check]) => ({ field, check }));
  return (row) => hasFields(row) && checks.every(({ field, check }) => check(row[field]));
}
