import { writtenStep, type Step } from '@/services/coaching/steps';
import { spokenMath } from '@/services/tasks/taskWords';
import { Group } from './Group';
import { MathText } from './Text';

export function StepLine({ step, preset }: { step: Step; preset: 'strong' | 'title' }) {
  const written = writtenStep(step);
  return (
    <Group sentence={spokenMath(written)}>
      <MathText preset={preset}>{written}</MathText>
    </Group>
  );
}
