import { judgeWorkout } from '@/services/levels/levelRule';
import type { Records, RecordType } from '@/services/records/records';
import { attemptsIn, withRow } from '@/services/records/rows';
import { streakFromDays } from '@/services/workout/streak';

/** The levels that the newest finished workout led to, under any rows that are intact. */
function rebuiltLevels(records: Records): Records['OperationLevel'] {
  const workout = records.Session.findLast((s) => s.kind === 'daily' && s.status === 'finished');
  if (!workout) return records.OperationLevel;
  const updatedAt = workout.endedAt ?? workout.startedAt;
  const judged = judgeWorkout(attemptsIn(records, workout.id)).map(({ op, to }) => ({
    op,
    level: to,
    updatedAt,
  }));
  return records.OperationLevel.reduce((rows, row) => withRow(rows, 'op', row), judged);
}

/** Restores the damaged records that the rest of the history implies. */
export function withLossesRebuilt(
  records: Records,
  isDamaged: (type: RecordType) => boolean
): Records {
  return {
    ...records,
    ...(isDamaged('OperationLevel') && { OperationLevel: rebuiltLevels(records) }),
    ...(isDamaged('Streak') &&
      !records.Streak.lastDay && { Streak: streakFromDays(records.DayStat) }),
  };
}
