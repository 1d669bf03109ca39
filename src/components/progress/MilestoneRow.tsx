import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Spread } from '@/components/shared/Spread';
import { Text } from '@/components/shared/Text';
import type { Day } from '@/services/calendar/days';
import type { Milestone } from '@/services/progress/milestones';
import { milestoneState, milestoneTitle } from '@/services/progress/milestoneWords';
import { SPACE } from '@/theme';

export function MilestoneRow({ milestone, today }: { milestone: Milestone; today: Day }) {
  const { reachedOn, way } = milestone;
  return (
    <View accessible style={styles.row}>
      <Icon name={reachedOn ? 'check' : 'flag'} size={20} tone={reachedOn ? 'right' : 'accent'} />
      <View style={styles.words}>
        <Spread>
          <Text preset="label">{milestoneTitle(milestone)}</Text>
          <Text preset="caption" tone="quietText">
            {milestoneState(milestone, today)}
          </Text>
        </Spread>
        {way && <ProgressBar fraction={way.count / way.of} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.xs },
  words: { flex: 1, gap: 6 },
});
