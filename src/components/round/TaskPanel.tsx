import { useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Announcer } from '@/components/shared/Announcer';
import { SaveWarning } from '@/components/shared/SaveWarning';
import { MathText } from '@/components/shared/Text';
import { useRound } from '@/hooks/useRound';
import { roundAnnouncement } from '@/services/round/roundWords';
import { spokenTask, writtenTask } from '@/services/tasks/taskWords';
import { SPACE } from '@/theme';
import { AnswerNote } from './AnswerNote';
import { AnswerSlot } from './AnswerSlot';
import { WrongFlash } from './WrongFlash';

/** The width of the longest task, 10998 − 999, in font sizes. */
const LONGEST_TASK_EMS = 6.4;

interface Props {
  onTaskDrawn(): void;
}

function TaskText({ size, onTaskDrawn }: Props & { size: number }) {
  const task = useRound((round) => round.task);
  useLayoutEffect(onTaskDrawn, [onTaskDrawn, task]);
  return (
    <MathText
      role="heading"
      aria-label={spokenTask(task)}
      preset="strong"
      fixedSize={size}
      testID="task-text"
    >
      {writtenTask(task)}
    </MathText>
  );
}

function Commentary() {
  const phase = useRound((round) => round.phase);
  const task = useRound((round) => round.task);
  return <Announcer words={roundAnnouncement({ phase, task })} />;
}

export function TaskPanel({ onTaskDrawn }: Props) {
  const { width, height } = useWindowDimensions();
  const room = (width > height ? width / 2 : width) - 2 * SPACE.md;
  const size = Math.floor(Math.min(64, room / LONGEST_TASK_EMS));
  return (
    <View style={styles.panel}>
      <WrongFlash />
      <TaskText size={size} onTaskDrawn={onTaskDrawn} />
      <AnswerSlot size={size} />
      <View style={styles.note}>
        <AnswerNote />
      </View>
      <View style={styles.warning}>
        <SaveWarning />
      </View>
      <Commentary />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingTop: SPACE.md,
  },
  note: { height: 44, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  warning: { position: 'absolute', top: -SPACE.xs },
});
