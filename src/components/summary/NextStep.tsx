import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Text } from '@/components/shared/Text';
import { WeakSkillCard } from '@/components/skill/WeakSkillCard';
import { exampleWords } from '@/services/levels/levelWords';
import type { Suggestion } from '@/services/overviews/suggestion';
import type { RoundRequest } from '@/services/planning/roundPlan';
import type { SkillId } from '@/services/skills/skillIds';
import { OPERATION_WORDS } from '@/services/tasks/taskWords';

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
    case 'nextLevel': {
      const { op, level } = suggestion;
      return (
        <Card>
          <Text preset="strong">{OPERATION_WORDS[op].name}: all right, three times running</Text>
          <Text preset="small" tone="quietText">
            Only the clock keeps you at level {level - 1}. Try tasks like {exampleWords(op, level)},
            at your own speed.
          </Text>
          <Button
            label={`Practise level ${level}`}
            look="tinted"
            onPress={() => onStart({ kind: 'practice', op, level })}
          />
        </Card>
      );
    }
  }
}
