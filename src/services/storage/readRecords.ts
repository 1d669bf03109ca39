import AsyncStorage from '@react-native-async-storage/async-storage';
import { currentMoment } from '@/services/device/clock';
import { NOT_PROGRESS, RECORD_TYPES, type RecordType } from '@/services/records/records';
import { KEY_PREFIX, storageKey } from './format';
import { recordsFromTexts, type StoredRecords } from './recordsFromTexts';

/** Writes nothing. Rejects if a read fails, or with `NewerFormatError`. */
export async function readRecords(types: readonly RecordType[] = RECORD_TYPES) {
  const texts = new Map(await AsyncStorage.multiGet(types.map(storageKey)));
  const byType = types.map((type) => [type, texts.get(storageKey(type))]);
  return recordsFromTexts(Object.fromEntries(byType), currentMoment());
}

/** Deletes records that cannot be opened. Settings and Entitlement stay, if they can. */
export async function eraseRecords(): Promise<StoredRecords> {
  const kept = await readRecords(NOT_PROGRESS).catch(() => undefined);
  const spared = kept ? NOT_PROGRESS.map(storageKey) : [];
  // All keys, since a newer version may have some that this one does not know.
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && !spared.includes(key)
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  return kept ?? recordsFromTexts({}, currentMoment());
}
