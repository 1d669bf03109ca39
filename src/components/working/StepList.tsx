import { View } from 'react-native';
import { StepLine } from '@/components/shared/StepLine';
import type { Explanation } from '@/services/coaching/explain';
import type { OpenedStep } from '@/services/coaching/openedStep';
import { SPACE, themedStyles } from '@/theme';
import { MathSentence } from './MathSentence';

export const SIDE_BAR = { paddingLeft: SPACE.sm, borderLeftWidth: 3 };

function OpenedLines({ openedStep: { caption, lines, isSlip } }: { openedStep: OpenedStep }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.openedStep, isSlip && styles.slip]}
      testID={isSlip ? 'slip-step' : undefined}
    >
      {caption && <MathSentence tone="quietText">{`${caption}:`}</MathSentence>}
      {lines.map((line, index) => (
        <StepLine key={index} step={line} preset="strong" isMarked={isSlip} />
      ))}
    </View>
  );
}

export function StepList({ steps, openedStep }: Pick<Explanation, 'steps' | 'openedStep'>) {
  return (
    <View testID="worked-steps">
      {steps.map((line, index) =>
        openedStep?.lines.includes(line) ? (
          line === openedStep.lines[0] && <OpenedLines key={index} openedStep={openedStep} />
        ) : (
          <StepLine key={index} step={line} preset="strong" />
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  openedStep: {
    marginVertical: SPACE.xs,
    ...SIDE_BAR,
    borderLeftColor: colors.hairline,
  },
  slip: { paddingVertical: SPACE.xs, borderLeftColor: colors.wrong, backgroundColor: colors.page },
}));
