import type { Finding } from '@/services/focus/diagnosis';
import { shiftedLevel } from '@/services/levels/levelRule';
import { requestLike, type RoundRequest } from '@/services/planning/roundPlan';
import type { Session } from '@/services/records/records';
import type { Level, Operation } from '@/services/tasks/task';
import type { LevelResult } from './roundSummary';

export type Suggestion =
  | { kind: 'weakSkill'; finding: Finding }
  | { kind: 'anotherWorkout' }
  | { kind: 'nextLevel'; op: Operation; level: Level }
  | { kind: 'again'; request: RoundRequest };

/** The one next step that a summary offers: the first of these that applies. */
export function suggestionAfter(
  session: Session,
  levels: readonly LevelResult[],
  weak: Finding | undefined
): Suggestion | undefined {
  if (weak) return { kind: 'weakSkill', finding: weak };
  if (levels.some(({ from, to }) => to > from)) return { kind: 'anotherWorkout' };
  for (const { op, from, finding, standing } of levels) {
    const level = shiftedLevel(from, 1);
    if (level && finding === 'slow' && standing?.isHeldBack)
      return { kind: 'nextLevel', op, level };
  }
  const request = requestLike(session);
  return request && { kind: 'again', request };
}
