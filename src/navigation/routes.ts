import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LegalTopic } from '@/services/billing/legalTexts';
import type { RoundRequest } from '@/services/planning/roundRequest';
import type { SkillId } from '@/services/skills/skillIds';
import type { Operation, TrickId } from '@/services/tasks/task';

export type Routes = {
  Home: undefined;
  Round: undefined;
  /** `afterRound` names a round that has just ended here, so that no press is taken for a moment. */
  Summary: { sessionId: string; afterRound?: string };
  Progress: undefined;
  Operation: { op: Operation };
  Streaks: undefined;
  Milestones: undefined;
  Skill: { skill: SkillId };
  /** Opened for one operation, Practice remembers none of its choices. */
  Practice: { op: Operation } | undefined;
  Tricks: undefined;
  Lesson: { trickId: TrickId };
  Settings: undefined;
  /** `wanted` starts as soon as there is access. */
  Paywall: { wanted?: RoundRequest };
  Legal: { topic: LegalTopic };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's type
    interface RootParamList extends Routes {}
  }
}
