import type { Attempt, OperationChoice } from '@/services/records/records';
import type { RoundSubject } from '@/services/records/roundKinds';
import type { SkillId } from '@/services/skills/skillIds';
import type { Level, Operation, Task, TrickId } from '@/services/tasks/task';

export interface StepByStepRequest {
  kind: 'stepByStep';
  /** The task whose method is taught. */
  task: Task;
  /** The learner's answer to it, if it stands in a summary. */
  attempt?: Pick<Attempt, 'id' | 'typed'>;
  /** The skill that the other tasks must use too. */
  skill?: SkillId;
}

export type RoundRequest =
  | { kind: 'daily' }
  /** Without a level, each operation uses its own. */
  | { kind: 'practice' | 'sprint'; op: OperationChoice; level?: Level }
  | { kind: 'nextLevel' | 'catchUp' | 'passedLevel'; op: Operation; level: Level }
  | { kind: 'trick'; trickId: TrickId }
  | { kind: 'skill'; skill: SkillId }
  /** A round's misses, or else those of its attempts that are listed. */
  | { kind: 'review'; sessionId: string; attemptIds?: readonly string[] }
  | StepByStepRequest;

/** Nothing for a round that is built from particular answers. */
export function requestFor(subject: RoundSubject): RoundRequest | undefined {
  const { kind, op, level, trickId, skill } = subject;
  switch (kind) {
    case 'daily':
      return { kind };
    case 'practice':
    case 'sprint':
      return { kind, op, level: level ?? undefined };
    case 'nextLevel':
    case 'catchUp':
    case 'passedLevel':
      return op !== 'mix' && level ? { kind, op, level } : undefined;
    case 'trick':
      return trickId ? { kind, trickId } : undefined;
    case 'skill':
      return skill ? { kind, skill } : undefined;
    case 'review':
    case 'stepByStep':
      return undefined;
  }
}

/** Equal for rounds that are asked for in the same way. */
export const requestKey = (subject: RoundSubject) => JSON.stringify(requestFor(subject));
