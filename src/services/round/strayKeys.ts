import type { PadKey } from '@/services/pad/padGrid';

/** No question is read and answered sooner, so an earlier key was meant for the one before. */
export const READING_MS = 250;
/** A learner who types into the red flash is correcting the miss, and takes longer to stop. */
const CORRECTING_MS = 500;
export const REPEAT_MS = 500;

/** The key that decided the question before. */
export interface DecidingKey {
  key: PadKey;
  at: number;
  /** When the red flash that it caused is over; `at`, if it caused none. */
  flashEndsAt: number;
  wasFlashTypedInto: boolean;
}

/** The moment from which `key` counts, for a question that was drawn at `drawnAt`. */
export function keyCountsFrom(key: PadKey, drawnAt: number, last: DecidingKey | null): number {
  const readAt = drawnAt + (last?.wasFlashTypedInto ? CORRECTING_MS : READING_MS);
  return key === last?.key ? Math.max(readAt, last.at + REPEAT_MS) : readAt;
}

/** All that an ignored key can change. */
export const afterIgnoredKey = (last: DecidingKey | null, at: number) =>
  last && at >= last.at && at < last.flashEndsAt ? { ...last, wasFlashTypedInto: true } : last;
