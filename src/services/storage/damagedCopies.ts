import AsyncStorage from '@react-native-async-storage/async-storage';
import type { RecordType } from '@/services/records/records';
import { storageKey } from './format';

const KEY = storageKey('Damaged');
const MAX_LENGTH = 900_000;

/** Adds one line of JSON per value. Earlier copies give way only to keep the key readable. */
export async function copyAside(damaged: ReadonlyMap<RecordType, string>) {
  const fresh = [...damaged].map(([type, text]) => JSON.stringify({ type, text }));
  const earlier = (await AsyncStorage.getItem(KEY))?.split('\n') ?? [];
  const lines = [...earlier.filter((line) => !fresh.includes(line)), ...fresh];
  while (lines.length > fresh.length && lines.join('\n').length > MAX_LENGTH) lines.shift();
  await AsyncStorage.setItem(KEY, lines.join('\n'));
}

export const removeCopies = () => AsyncStorage.removeItem(KEY);
