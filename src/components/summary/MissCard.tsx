import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Spread } from '@/components/shared/Spread';
import { Tappable } from '@/components/shared/Tappable';
import { MathText, Text } from '@/components/shared/Text';
import { WorkedSteps } from '@/components/working/WorkedSteps';
import type { Attempt } from '@/services/records/records';
import { NO_FIGURE } from '@/services/statistics/times';
import { spokenTask, writtenTask } from '@/services/tasks/taskWords';
import { SPACE, themedStyles } from '@/theme';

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
      {open && (
        <View style={styles.working}>
          <WorkedSteps problem={miss} typed={miss.typed} />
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
