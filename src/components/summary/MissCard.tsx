import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Spread } from '@/components/shared/Spread';
import { StepLine } from '@/components/shared/StepLine';
import { Tappable } from '@/components/shared/Tappable';
import { MathText, Text } from '@/components/shared/Text';
import { explain } from '@/services/coaching/explain';
import { nameSlip } from '@/services/coaching/slips';
import type { Attempt } from '@/services/records/records';
import { NO_FIGURE } from '@/services/statistics/times';
import { spokenTask, writtenTask } from '@/services/tasks/taskWords';
import { SPACE, themedStyles } from '@/theme';

function WorkedSteps({ miss }: { miss: Attempt }) {
  const styles = useStyles();
  const { method, steps } = explain(miss);
  const slip = typeof miss.typed === 'number' ? nameSlip(miss, miss.typed) : undefined;
  return (
    <View style={styles.working}>
      {slip && <Text preset="small">{slip.words}</Text>}
      <Text preset="small" tone="accent">
        {method}
      </Text>
      <View testID="worked-steps">
        {steps.map((step, index) => (
          <StepLine key={index} step={step} preset="strong" />
        ))}
      </View>
    </View>
  );
}

export function MissCard({ miss, startsOpen }: { miss: Attempt; startsOpen: boolean }) {
  const styles = useStyles();
  const [open, setOpen] = useState(startsOpen);
  const typed = `typed ${miss.typed ?? NO_FIGURE}`;
  const correct = `correct ${miss.answer}`;
  return (
    <Card style={styles.card} testID="missed-task">
      <Tappable
        label={`${spokenTask(miss)}, ${typed}, ${correct}. Worked steps`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <Spread style={styles.facts}>
          <MathText preset="heading">{writtenTask(miss)}</MathText>
          <View style={styles.values}>
            <Text preset="small" tone="wrong">
              {typed}
            </Text>
            <Text preset="label" tone="right">
              {correct}
            </Text>
          </View>
        </Spread>
        <Icon name={open ? 'collapse' : 'expand'} size={20} tone="quietText" />
      </Tappable>
      {open && <WorkedSteps miss={miss} />}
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
  facts: { flex: 1 },
  values: { alignItems: 'flex-end', flexShrink: 1 },
  working: {
    marginHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    gap: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
