import { View } from 'react-native';
import { StepLine } from '@/components/shared/StepLine';
import type { Explanation } from '@/services/coaching/explain';
import type { Focus } from '@/services/coaching/openedStep';
import { SPACE, themedStyles } from '@/theme';
import { MathSentence } from './MathSentence';

export const SIDE_BAR = { paddingLeft: SPACE.sm, borderLeftWidth: 3 };

function FocusedLines({ focus: { caption, lines, isSlip } }: { focus: Focus }) {
  const styles = useStyles();
  return (
    <View style={[styles.focus, isSlip && styles.slip]} testID={isSlip ? 'slip-step' : undefined}>
      {caption && <MathSentence tone="quietText">{`${caption}:`}</MathSentence>}
      {lines.map((line, index) => (
        <StepLine key={index} step={line} preset="strong" isMarked={isSlip} />
      ))}
    </View>
  );
}

export function StepList({ steps, focus }: Pick<Explanation, 'steps' | 'focus'>) {
  return (
    <View testID="worked-steps">
      {steps.map((line, index) =>
        focus?.lines.includes(line) ? (
          line === focus.lines[0] && <FocusedLines key={index} focus={focus} />
        ) : (
          <StepLine key={index} step={line} preset="strong" />
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  focus: {
    marginVertical: SPACE.xs,
    ...SIDE_BAR,
    borderLeftColor: colors.hairline,
  },
  slip: { paddingVertical: SPACE.xs, borderLeftColor: colors.wrong, backgroundColor: colors.page },
}));
