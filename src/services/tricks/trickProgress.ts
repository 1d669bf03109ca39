import type { Records, TrickProgress } from '@/services/records/records';
import { withRow } from '@/services/records/rows';
import type { TrickId } from '@/services/tasks/task';

export const MASTERED_AT = 9;

export const trickProgressOf = (rows: readonly TrickProgress[], trickId: TrickId): TrickProgress =>
  rows.find((row) => row.trickId === trickId) ?? {
    trickId,
    lessonSeen: false,
    bestRight: 0,
    mastered: false,
  };

function withTrickChanged(records: Records, row: TrickProgress): Records {
  return { ...records, TrickProgress: withRow(records.TrickProgress, 'trickId', row) };
}

export function withLessonSeen(records: Records, trickId: TrickId): Records {
  const row = trickProgressOf(records.TrickProgress, trickId);
  return row.lessonSeen ? records : withTrickChanged(records, { ...row, lessonSeen: true });
}

export function withTrickScore(records: Records, trickId: TrickId, right: number): Records {
  const row = trickProgressOf(records.TrickProgress, trickId);
  const bestRight = Math.max(row.bestRight, right);
  return withTrickChanged(records, { ...row, bestRight, mastered: bestRight >= MASTERED_AT });
}
