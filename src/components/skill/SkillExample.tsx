import { Card } from '@/components/shared/Card';
import { Group } from '@/components/shared/Group';
import { MathText, Text } from '@/components/shared/Text';
import { WorkedSteps } from '@/components/working/WorkedSteps';
import type { SkillLesson } from '@/services/focus/skillLesson';
import { inSeconds } from '@/services/numbers/numberWords';
import type { Attempt } from '@/services/records/records';
import { spokenTask, typedDigits, writtenTask } from '@/services/tasks/taskWords';

function outcomeWords(attempt: Attempt): string {
  const { correct, ms, typed, answer } = attempt;
  if (correct) return `You had it right, in ${inSeconds(ms)}.`;
  const given = typeof typed === 'number' ? `typed ${typedDigits(attempt, typed)}` : 'missed it';
  return `You ${given}. It is ${answer}.`;
}

export function SkillExample({ example, attempt }: Pick<SkillLesson, 'example' | 'attempt'>) {
  return (
    <Card>
      <Text preset="label" tone="accent">
        {attempt ? 'One of your tasks' : 'An example'}
      </Text>
      <Group sentence={spokenTask(example)}>
        <MathText preset="figure">{writtenTask(example)}</MathText>
      </Group>
      {attempt && <Text>{outcomeWords(attempt)}</Text>}
      <WorkedSteps problem={example} typed={attempt?.correct ? undefined : attempt?.typed} />
    </Card>
  );
}
