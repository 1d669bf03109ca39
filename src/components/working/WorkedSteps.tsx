import { View } from 'react-native';
import { StepLine } from '@/components/shared/StepLine';
import { Text } from '@/components/shared/Text';
import { explain } from '@/services/coaching/explain';
import { nameSlip } from '@/services/coaching/slips';
import type { Problem } from '@/services/tasks/task';
import { SPACE } from '@/theme';

interface Props {
  problem: Problem;
  /** The wrong answer, if there was one. */
  typed?: number | null;
}

export function WorkedSteps({ problem, typed }: Props) {
  const { method, steps } = explain(problem);
  const slip = typeof typed === 'number' ? nameSlip(problem, typed) : undefined;
  return (
    <View style={{ gap: SPACE.xs }}>
      {slip && <Text preset="small">{slip.words}</Text>}
      <Text preset="small" tone="accent">
        {method}
      </Text>
      <View testID="worked-steps">
        {steps.map((step, index) => (
          <StepLine key={index} step={step} preset="strong" />
        ))}
      </View>
    </View>
  );
}
