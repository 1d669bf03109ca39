import { View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Spread } from '@/components/shared/Spread';
import { Text } from '@/components/shared/Text';
import type { Day } from '@/services/calendar/days';
import type { Milestone } from '@/services/progress/milestones';
import { milestoneState, milestoneTitle } from '@/services/progress/milestoneWords';
import { RADIUS, SPACE, themedStyles } from '@/theme';

export function MilestoneRow({ milestone, today }: { milestone: Milestone; today: Day }) {
  const styles = useStyles();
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
        {way && (
          <View style={styles.track}>
            <View style={[styles.done, { width: `${(100 * way.count) / way.of}%` }]} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.xs },
  words: { flex: 1, gap: 6 },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.hairline },
  done: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
