import type { RecordType } from '@/services/records/records';

export const KEY_PREFIX = 'mental-math/';

export const storageKey = (name: RecordType | 'Damaged') => KEY_PREFIX + name;

/** The field that names a row, for the record types that are lists. */
export const ROW_KEYS: Partial<Record<RecordType, string>> = {
  OperationLevel: 'op',
  Session: 'id',
  Attempt: 'id',
  DayStat: 'date',
  WorkoutLog: 'date',
  SprintBest: 'key',
  TrickProgress: 'trickId',
  Focus: 'skill',
  NextStep: 'turn',
  UntimedLevel: 'op',
};

export type Fields = Record<string, unknown>;

export const hasFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
