import { View } from 'react-native';
import { explain } from '@/services/coaching/explain';
import { nameSlip } from '@/services/coaching/slips';
import type { Problem } from '@/services/tasks/task';
import { SPACE, themedStyles } from '@/theme';
import { LessonLink } from './LessonLink';
import { MathSentence } from './MathSentence';
import { MethodPicture } from './MethodPicture';
import { SIDE_BAR, StepList } from './StepList';

interface Props {
  problem: Problem;
  /** The wrong answer, if there was one. */
  typed?: number | null;
}

export function WorkedSteps({ problem, typed }: Props) {
  const styles = useStyles();
  const slip = typeof typed === 'number' ? nameSlip(problem, typed) : undefined;
  const { method, steps, openedStep, avoidsSlip, picture, trickId } = explain(problem, slip);
  return (
    <View style={styles.parts}>
      {slip && (
        <View style={openedStep?.isSlip && styles.linkedToMark}>
          <MathSentence>
            {avoidsSlip ? `${slip.words} This way avoids that.` : slip.words}
          </MathSentence>
        </View>
      )}
      {method && <MathSentence tone="accent">{`${method}.`}</MathSentence>}
      <StepList steps={steps} openedStep={openedStep} />
      {picture && <MethodPicture drawing={picture} op={problem.op} />}
      {trickId && <LessonLink trickId={trickId} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  parts: { gap: SPACE.sm },
  linkedToMark: { ...SIDE_BAR, borderLeftColor: colors.wrong },
}));
