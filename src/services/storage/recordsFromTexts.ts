import type { Moment } from '@/services/calendar/days';
import { inDateOrder } from '@/services/records/datedRows';
import { EMPTY_RECORDS, RECORD_TYPES } from '@/services/records/records';
import type { Records, RecordType } from '@/services/records/records';
import { decodeValue, migrationsFrom, type Decoded } from './decode';
import { hasFields } from './format';
import { FORMAT_VERSION } from './migrations';
import { filledLog, withLossesRebuilt, type Damage } from './rebuild';
import { patched } from './redo';

/** What each record type's key holds. */
export type Texts = Partial<Record<RecordType, string | null>>;

export interface StoredRecords {
  records: Records;
  damage: Damage | null;
  /** The text of each damaged value. */
  damagedTexts: Texts;
  /** The intact part of what each key holds, without the rest of an interrupted save. */
  onDisk: Records;
  /** Keys to write even if their records do not change. */
  stale: RecordType[];
}

const byType = <Value>(valueOf: (type: RecordType) => Value) =>
  Object.fromEntries(RECORD_TYPES.map((t) => [t, valueOf(t)])) as Record<RecordType, Value>;

/** Sound as a cast, because each value has passed its type's checks. */
const recordsOf = (valueOf: (type: RecordType) => unknown) => byType(valueOf) as Records;

function withSaveFinished(onDisk: Records, { redo, version }: Decoded): Records {
  const patches = hasFields(redo) ? redo : {};
  const records = recordsOf((type) => patched(type, onDisk[type], patches[type], version));
  const { DayStat, WorkoutLog } = records;
  return { ...records, DayStat: inDateOrder(DayStat), WorkoutLog: inDateOrder(WorkoutLog) };
}

/** A key that is absent means the default, unless there is a log of workouts or ought to be one. */
function missingTypes(texts: Texts, records: Records, now: Moment): RecordType[] {
  // What an interrupted save or a migration has supplied is not absent.
  const absent = RECORD_TYPES.filter((type) => records[type] === EMPTY_RECORDS[type]);
  const isLogMissing = absent.includes('WorkoutLog') && filledLog(records, now).length > 0;
  return typeof texts.WorkoutLog === 'string' || isLogMissing ? absent : [];
}

/**
 * All of reading: parse, migrate and check each value, finish an interrupted save, and rebuild.
 * Each value and the save go by their own version, since a kill can leave keys of two formats.
 * Throws `NewerFormatError`.
 */
export function recordsFromTexts(texts: Texts, now: Moment): StoredRecords {
  const values = byType((type) => decodeValue(type, texts[type] ?? null));
  const onDisk = recordsOf((type) => values[type].data);
  const oldest = Math.min(...RECORD_TYPES.map((type) => values[type].version));
  const migrated = migrationsFrom(oldest).reduce(
    (records, { derive }) => derive?.(records, now) ?? records,
    withSaveFinished(onDisk, values.Session)
  );
  const damaged = RECORD_TYPES.filter((type) => values[type].damaged);
  return {
    ...withLossesRebuilt(migrated, { damaged, missing: missingTypes(texts, migrated, now) }, now),
    damagedTexts: Object.fromEntries(damaged.map((type) => [type, texts[type]])),
    onDisk,
    stale: RECORD_TYPES.filter((type) => {
      const { damaged, version, redo } = values[type];
      return damaged || version < FORMAT_VERSION || redo !== undefined;
    }),
  };
}
