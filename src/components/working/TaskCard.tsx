import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Spread } from '@/components/shared/Spread';
import { Tappable } from '@/components/shared/Tappable';
import { MathText } from '@/components/shared/Text';
import type { Problem } from '@/services/tasks/task';
import { spokenTask, writtenTask } from '@/services/tasks/taskWords';
import { SPACE, themedStyles } from '@/theme';
import { WorkedSteps } from './WorkedSteps';

interface Props {
  problem: Problem;
  /** The wrong answer, if there was one. */
  typed?: number | null;
  /** Shown at the right of the task, one under the other. */
  facts: ReactNode;
  spokenFacts: string;
  startsOpen: boolean;
  testID: string;
}

/** A task that opens into its worked steps. */
export function TaskCard({ problem, typed, facts, spokenFacts, startsOpen, testID }: Props) {
  const styles = useStyles();
  const [open, setOpen] = useState(startsOpen);
  return (
    <Card style={styles.card} testID={testID}>
      <Tappable
        label={`${spokenTask(problem)}, ${spokenFacts}. Worked steps`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <Spread style={styles.headWords}>
          <MathText preset="heading">{writtenTask(problem)}</MathText>
          <View style={styles.facts}>{facts}</View>
        </Spread>
        <Icon name={open ? 'collapse' : 'expand'} size={20} tone="quietText" />
      </Tappable>
      {open && (
        <View style={styles.working}>
          <WorkedSteps problem={problem} typed={typed} />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 0, gap: 0, marginTop: -SPACE.sm },
  head: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  headWords: { flex: 1 },
  facts: { alignItems: 'flex-end', flexShrink: 1 },
  working: {
    marginHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
