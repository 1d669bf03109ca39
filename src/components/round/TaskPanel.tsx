import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Announcer } from '@/components/shared/Announcer';
import { Icon } from '@/components/shared/Icon';
import { SaveWarning } from '@/components/shared/SaveWarning';
import { MathText, Text } from '@/components/shared/Text';
import type { Outcome } from '@/services/round/roundMachine';
import type { Task } from '@/services/tasks/task';
import { spokenTask, writtenTask } from '@/services/tasks/taskWords';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { WrongFlash } from './WrongFlash';

/** The width of the longest task, 10998 − 999, in font sizes. */
const LONGEST_TASK_EMS = 6.4;

interface Props {
  task: Task;
  typed: string;
  outcome: Outcome | null;
  hint: string | null;
}

function announcement({ task, outcome }: Props): string {
  if (outcome === 'wrong') return `Wrong, it is ${task.answer}`;
  return outcome ? { right: 'Right', skipped: 'Skipped' }[outcome] : spokenTask(task);
}

const TaskText = memo(function TaskText({ task, size }: { task: Task; size: number }) {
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
});

export function TaskPanel(props: Props) {
  const { task, typed, outcome, hint } = props;
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const room = (width > height ? width / 2 : width) - 2 * SPACE.md;
  const size = Math.floor(Math.min(64, room / LONGEST_TASK_EMS));
  const verdict = outcome === 'right' || outcome === 'wrong' ? outcome : null;
  const slotSize = { width: size * 4.75, height: Math.round(size * 1.35) };

  return (
    <View style={styles.panel}>
      {verdict === 'wrong' && <WrongFlash />}
      <TaskText task={task} size={size} />
      <View style={[styles.slot, slotSize, verdict && styles[verdict]]}>
        <Text
          preset="strong"
          fixedSize={Math.round(size * 0.85)}
          tone={verdict ?? 'text'}
          style={verdict === 'wrong' && styles.struck}
          testID="typed-answer"
        >
          {typed}
        </Text>
        {verdict && (
          <View style={styles.sign}>
            <Icon name={verdict === 'right' ? 'check' : 'cross'} tone={verdict} />
          </View>
        )}
      </View>
      <View style={styles.below}>
        {verdict === 'wrong' ? (
          <Text fixedSize={16} style={styles.correction}>
            Correct:{' '}
            <Text preset="strong" fixedSize={32}>
              {task.answer}
            </Text>
          </Text>
        ) : (
          <Text preset="small" tone="quietText" centered style={styles.hint}>
            {hint}
          </Text>
        )}
      </View>
      <View style={styles.warning}>
        <SaveWarning />
      </View>
      <Announcer words={announcement(props)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingTop: SPACE.md,
  },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.mark,
    backgroundColor: colors.dialog,
  },
  right: { borderColor: colors.right },
  wrong: { borderColor: colors.wrong },
  struck: { textDecorationLine: 'line-through' },
  sign: { position: 'absolute', right: SPACE.sm },
  below: { height: 44, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  correction: { lineHeight: 40 },
  hint: { flexShrink: 0 },
  warning: { position: 'absolute', top: -SPACE.xs },
}));
