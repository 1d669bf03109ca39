import AsyncStorage from '@react-native-async-storage/async-storage';
import { RECORD_TYPES, type Records, type RecordType } from '@/services/records/records';
import { decodeValue } from './decode';
import { hasFields, storageKey } from './format';
import { withLossesRebuilt } from './rebuild';
import { patched } from './redo';

export interface StoredRecords {
  /** With an interrupted save completed and what can be rebuilt restored. */
  records: Records;
  /** The intact part of what each key holds. */
  onDisk: Records;
  /** The text of each damaged value. */
  damaged: Map<RecordType, string>;
  saveWasInterrupted: boolean;
}

/** Sound as a cast, because each value has passed its type's checks. */
const recordsFrom = (valueOf: (type: RecordType) => unknown) =>
  Object.fromEntries(RECORD_TYPES.map((type) => [type, valueOf(type)])) as unknown as Records;

function inDateOrder(stats: Records['DayStat']) {
  const isOrdered = stats.every((row, at) => (stats[at - 1]?.date ?? '') <= row.date);
  return isOrdered ? stats : [...stats].sort((x, y) => (x.date < y.date ? -1 : 1));
}

/** Writes nothing. Rejects if a read fails, or with `NewerFormatError`. */
export async function readRecords(): Promise<StoredRecords> {
  const texts = new Map(await AsyncStorage.multiGet(RECORD_TYPES.map(storageKey)));
  const damaged = new Map<RecordType, string>();
  let redo: unknown;

  const onDisk = recordsFrom((type) => {
    const text = texts.get(storageKey(type)) ?? null;
    const decoded = decodeValue(type, text);
    if (decoded.damaged) damaged.set(type, text ?? '');
    if (type === 'Session') redo = decoded.redo;
    return decoded.data;
  });

  const patches = hasFields(redo) ? redo : {};
  const records = recordsFrom((type) => patched(type, onDisk[type], patches[type]));
  records.DayStat = inDateOrder(records.DayStat);
  return {
    records: withLossesRebuilt(records, (type) => damaged.has(type)),
    onDisk,
    damaged,
    saveWasInterrupted: redo !== undefined,
  };
}
