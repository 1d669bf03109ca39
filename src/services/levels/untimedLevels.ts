import type { Records, Session } from '@/services/records/records';
import { withRow } from '@/services/records/rows';
import type { Levels } from '@/services/tasks/task';
import { currentLevels } from './levelRule';

/** The tasks that a next step on one level asks without help. */
export const SHORT_ROUND_LENGTH = 10;
export const RIGHT_TO_PASS = 9;

/** How far the learner has come, by the level rule or without the clock. */
export function reachedLevels(records: Records): Levels {
  const levels = currentLevels(records.OperationLevel);
  for (const { op, level } of records.UntimedLevel) if (level > levels[op]) levels[op] = level;
  return levels;
}

export function withUntimedScore(records: Records, { op, level, rightCount }: Session): Records {
  const isNewPass =
    op !== 'mix' && level && rightCount >= RIGHT_TO_PASS && level > reachedLevels(records)[op];
  if (!isNewPass) return records;
  return { ...records, UntimedLevel: withRow(records.UntimedLevel, 'op', { op, level }) };
}
