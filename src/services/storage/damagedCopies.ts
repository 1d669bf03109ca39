import AsyncStorage from '@react-native-async-storage/async-storage';
import { storageKey } from './format';
import type { Texts } from './recordsFromTexts';

const KEY = storageKey('Damaged');
/** Readable on Android even at three bytes a character. */
const MAX_LENGTH = 650_000;

const storedLines = async () => (await AsyncStorage.getItem(KEY))?.split('\n') ?? [];

/** Keeps damaged values aside, one line of JSON each, for as long as progress does not need the room. */
export function createDamagedCopies(damaged: Texts) {
  let waiting = Object.entries(damaged).map(([type, text]) => JSON.stringify({ type, text }));

  return {
    /** Before a write, which may be the one that replaces the damaged values. */
    async storeIfRoom() {
      if (waiting.length === 0) return;
      try {
        const lines = [...new Set([...(await storedLines()), ...waiting])];
        while (lines.length > 1 && lines.join('\n').length > MAX_LENGTH) lines.shift();
        await AsyncStorage.setItem(KEY, lines.join('\n').slice(0, MAX_LENGTH));
        waiting = [];
      } catch {
        // They wait for the next write.
      }
    },

    /** Takes the copies back into memory. False if that frees nothing. */
    async makeRoom() {
      const lines = await storedLines();
      if (lines.length === 0) return false;
      await AsyncStorage.removeItem(KEY);
      waiting = [...lines, ...waiting];
      return true;
    },

    /** After a write that left no room for them. */
    dropWaiting() {
      waiting = [];
    },

    remove() {
      waiting = [];
      return AsyncStorage.removeItem(KEY);
    },
  };
}
