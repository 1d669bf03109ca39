import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announcer } from '@/components/shared/Announcer';
import { SaveWarning } from '@/components/shared/SaveWarning';
import { MathText } from '@/components/shared/Text';
import { useRound } from '@/hooks/useRound';
import { writtenOperands } from '@/services/coaching/steps';
import { TASK_EMS, type RoundLayout } from '@/services/pad/roundLayout';
import { stepLayout } from '@/services/pad/stepLayout';
import type { Question } from '@/services/round/questions';
import { roundAnnouncement } from '@/services/round/roundWords';
import { SPACE } from '@/theme';
import { AnswerNote } from './AnswerNote';
import { AnswerSlot } from './AnswerSlot';
import { StepsSoFar } from './StepsSoFar';
import { TaskText } from './TaskText';
import { WrongFlash } from './WrongFlash';

interface Props {
  layout: RoundLayout;
  onTaskDrawn(): void;
}

function Commentary({ question }: { question: Question }) {
  const phase = useRound((round) => round.phase);
  return <Announcer words={roundAnnouncement({ phase, question })} />;
}

export function TaskPanel({ layout: { isTight, panel }, onTaskDrawn }: Props) {
  const question = useRound((round) => round.question);
  useLayoutEffect(onTaskDrawn, [onTaskDrawn, question]);
  const isStep = question.type === 'step';
  const withSteps = isStep
    ? stepLayout(panel, question.walkthrough.steps.map(writtenOperands))
    : null;
  const { size, isOneLine, noteHeight } = withSteps?.panel ?? panel;
  return (
    <View style={[styles.panel, !isTight && !isStep && styles.roomy]}>
      <WrongFlash />
      {isStep && withSteps && <StepsSoFar question={question} layout={withSteps} />}
      <View style={isOneLine ? styles.oneLine : styles.stacked}>
        {/* As wide as the widest task, so that the answer stays in its place. */}
        <View style={[styles.task, { minWidth: size * TASK_EMS.width }]}>
          {isStep ? (
            <MathText preset="strong" fixedSize={size} testID="step-text">
              {writtenOperands(question.step)}
            </MathText>
          ) : (
            <TaskText task={question.task} size={size} />
          )}
        </View>
        <AnswerSlot size={size} />
      </View>
      <View style={[styles.note, { height: noteHeight }]}>
        <AnswerNote height={noteHeight} isTight={isTight} />
      </View>
      {!isTight && (
        <View style={styles.warning}>
          <SaveWarning />
        </View>
      )}
      <Commentary question={question} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  roomy: { paddingTop: SPACE.md },
  stacked: { alignItems: 'center', gap: SPACE.xs, marginBottom: SPACE.xs },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  task: { alignItems: 'center' },
  note: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  warning: { position: 'absolute', top: -SPACE.xs },
});
