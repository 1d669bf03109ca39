import type { Finding } from '@/services/focus/diagnosis';
import type { LevelOutcome } from '@/services/levels/levelRule';
import { requestLike, type RoundRequest } from '@/services/planning/roundPlan';
import type { Session } from '@/services/records/records';

export type Suggestion =
  | { kind: 'weakSkill'; finding: Finding }
  | { kind: 'anotherWorkout' }
  | { kind: 'again'; request: RoundRequest };

/** The one next step that a summary offers: the first of these that applies. */
export function suggestionAfter(
  session: Session,
  levels: readonly LevelOutcome[],
  weak: Finding | undefined
): Suggestion | undefined {
  if (weak) return { kind: 'weakSkill', finding: weak };
  if (levels.some(({ from, to }) => to > from)) return { kind: 'anotherWorkout' };
  const request = requestLike(session);
  return request && { kind: 'again', request };
}
