import AsyncStorage from '@react-native-async-storage/async-storage';
import { EMPTY_RECORDS, RECORD_TYPES } from '@/services/records/records';
import type { Records, RecordType } from '@/services/records/records';
import { createDamagedCopies } from './damagedCopies';
import { storageKey } from './format';
import { FORMAT_VERSION } from './migrations';
import type { StoredRecords } from './recordsFromTexts';
import { patchBetween } from './redo';

export interface RecordWriter {
  /** Stores what changed, all or nothing. Calls must not overlap; a failed one may be repeated. */
  write(records: Records): Promise<void>;
  /** Like `write`, and deletes the copies of damaged values. True if a start would now find `records`. */
  reset(records: Records): Promise<boolean>;
}

const isDefault = (type: RecordType, data: unknown) =>
  data === EMPTY_RECORDS[type] || (Array.isArray(data) && data.length === 0);

const storeValue = (type: RecordType, data: unknown, redo?: object) =>
  isDefault(type, data) && !redo
    ? AsyncStorage.removeItem(storageKey(type))
    : AsyncStorage.setItem(
        storageKey(type),
        JSON.stringify({ version: FORMAT_VERSION, data, redo })
      );

/**
 * Only Android can write several keys at once. So a change to several goes into the Session value
 * first, as `redo`: that one write commits it, and a start after a kill finishes the rest.
 */
export function createRecordWriter(stored: StoredRecords): RecordWriter {
  const onDisk: Record<RecordType, unknown> = { ...stored.onDisk };
  const stale = new Set(stored.stale);
  const copies = createDamagedCopies(stored.damagedTexts);
  let committed = stored.records;

  async function writeChanges(records: Records) {
    let changed = RECORD_TYPES.filter((type) => records[type] !== onDisk[type] || stale.has(type));
    if (changed.length > 1) {
      const others = changed.filter((type) => type !== 'Session');
      const patches = others.map((type) => [type, patchBetween(type, onDisk[type], records[type])]);
      stale.add('Session');
      await storeValue('Session', records.Session, Object.fromEntries(patches));
      committed = records;
      changed = [...others, 'Session'];
    }
    for (const type of changed) {
      await storeValue(type, records[type]);
      onDisk[type] = records[type];
      stale.delete(type);
    }
    committed = records;
  }

  return {
    async write(records) {
      await copies.storeIfRoom();
      try {
        await writeChanges(records);
      } catch (error) {
        if (!(await copies.makeRoom())) throw error;
        await writeChanges(records);
      }
      copies.dropWaiting();
    },

    async reset(records) {
      try {
        await copies.remove();
        await writeChanges(records);
      } catch {
        // The write that commits it may still have gone through.
      }
      return committed === records;
    },
  };
}
