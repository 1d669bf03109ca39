import { Button } from '@/components/shared/Button';
import { WeakSkillCard } from '@/components/skill/WeakSkillCard';
import type { Suggestion } from '@/services/overviews/suggestion';
import type { RoundRequest } from '@/services/planning/roundPlan';
import type { SkillId } from '@/services/skills/skillIds';

interface Props {
  suggestion: Suggestion;
  /** Nothing else on the summary asks to be done. */
  isMain: boolean;
  onStart(request: RoundRequest): void;
  onOpenSkill(skill: SkillId): void;
}

export function NextStep({ suggestion, isMain, onStart, onOpenSkill }: Props) {
  switch (suggestion.kind) {
    case 'weakSkill': {
      const { finding } = suggestion;
      return <WeakSkillCard finding={finding} onOpen={() => onOpenSkill(finding.skill)} />;
    }
    case 'anotherWorkout':
      return (
        <Button
          label="Train again"
          look={isMain ? 'primary' : 'tinted'}
          onPress={() => onStart({ kind: 'daily' })}
        />
      );
    case 'again':
      return (
        <Button label="Go again" look="secondary" onPress={() => onStart(suggestion.request)} />
      );
  }
}
