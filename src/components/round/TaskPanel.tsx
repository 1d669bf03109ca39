import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announcer } from '@/components/shared/Announcer';
import { SaveWarning } from '@/components/shared/SaveWarning';
import { MathText } from '@/components/shared/Text';
import { useRound } from '@/hooks/useRound';
import { TASK_EMS, type RoundLayout } from '@/services/pad/roundLayout';
import { roundAnnouncement } from '@/services/round/roundWords';
import { spokenTask, writtenTask } from '@/services/tasks/taskWords';
import { SPACE } from '@/theme';
import { AnswerNote } from './AnswerNote';
import { AnswerSlot } from './AnswerSlot';
import { WrongFlash } from './WrongFlash';

interface Props {
  layout: RoundLayout;
  onTaskDrawn(): void;
}

function TaskText({ size, onTaskDrawn }: Pick<Props, 'onTaskDrawn'> & { size: number }) {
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

export function TaskPanel({ layout: { isTight, panel }, onTaskDrawn }: Props) {
  const { size, isOneLine, noteHeight } = panel;
  return (
    <View style={[styles.panel, !isTight && styles.roomy]}>
      <WrongFlash />
      <View style={isOneLine ? styles.oneLine : styles.stacked}>
        {/* As wide as the widest task, so that the answer stays in its place. */}
        <View style={[styles.task, { minWidth: size * TASK_EMS.width }]}>
          <TaskText size={size} onTaskDrawn={onTaskDrawn} />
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
      <Commentary />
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
