import { StyleSheet } from 'react-native';
import { writtenStep, type Step } from '@/services/coaching/steps';
import { SPACE } from '@/theme';
import { Group } from './Group';
import { MathText } from './Text';

interface Props {
  step: Step;
  preset: 'strong' | 'title';
  /** Tells a screen reader of the mark that is drawn around the line. */
  isMarked?: boolean;
}

export function StepLine({ step, preset, isMarked }: Props) {
  const written = writtenStep(step);
  const sentence = [isMarked && 'Marked step', written, step.note].filter(Boolean).join(', ');
  return (
    <Group sentence={sentence} style={styles.line}>
      <MathText preset={preset}>{written}</MathText>
      {step.note && (
        <MathText preset="small" tone="quietText">
          {step.note}
        </MathText>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
});
