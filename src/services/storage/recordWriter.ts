import AsyncStorage from '@react-native-async-storage/async-storage';
import { EMPTY_RECORDS, RECORD_TYPES } from '@/services/records/records';
import type { Records, RecordType } from '@/services/records/records';
import { copyAside, removeCopies } from './damagedCopies';
import { FORMAT_VERSION, storageKey } from './format';
import type { StoredRecords } from './readRecords';
import { patchBetween } from './redo';

export interface RecordWriter {
  /** Stores what changed, all or nothing. Calls must not overlap; a failed one may be repeated. */
  write(records: Records): Promise<void>;
  /** Makes the next write delete the copies of damaged values too. */
  forgetDamage(): void;
}

function storeValue(type: RecordType, data: unknown, redo?: object) {
  const isDefault = data === EMPTY_RECORDS[type] || (Array.isArray(data) && data.length === 0);
  return isDefault && !redo
    ? AsyncStorage.removeItem(storageKey(type))
    : AsyncStorage.setItem(
        storageKey(type),
        JSON.stringify({ version: FORMAT_VERSION, data, redo })
      );
}

/**
 * Only Android can write several keys at once. So a change to several goes into the Session value
 * first, as `redo`: that one write commits it, and a start after a kill finishes the rest.
 */
export function createRecordWriter(stored: StoredRecords): RecordWriter {
  const onDisk: Record<RecordType, unknown> = { ...stored.onDisk };
  const needsRewrite = new Set(stored.damaged.keys());
  if (stored.saveWasInterrupted) needsRewrite.add('Session');
  let firstOfAll = stored.damaged.size ? () => copyAside(stored.damaged) : undefined;

  async function write(records: Records) {
    const chore = firstOfAll;
    await chore?.();
    if (firstOfAll === chore) firstOfAll = undefined;

    const changed = RECORD_TYPES.filter((t) => records[t] !== onDisk[t] || needsRewrite.has(t));
    let order = changed;
    if (changed.length > 1) {
      const others = changed.filter((type) => type !== 'Session');
      const patches = others.map((type) => [type, patchBetween(type, onDisk[type], records[type])]);
      needsRewrite.add('Session');
      await storeValue('Session', records.Session, Object.fromEntries(patches));
      order = [...others, 'Session'];
    }
    for (const type of order) {
      await storeValue(type, records[type]);
      onDisk[type] = records[type];
      needsRewrite.delete(type);
    }
  }

  return {
    write,
    forgetDamage() {
      firstOfAll = removeCopies;
    },
  };
}
