import { useWindowDimensions, View } from 'react-native';
import { Group } from '@/components/shared/Group';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { weekdayInitial } from '@/services/calendar/dayNames';
import type { DayStat } from '@/services/records/records';
import { counted } from '@/services/statistics/figureWords';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Flame } from './Flame';

interface Props {
  streak: number;
  doneToday: boolean;
  /** The last seven days, ending with today. */
  week: readonly DayStat[];
  inView: boolean;
}

export function StreakHero({ streak, doneToday, week, inView }: Props) {
  const styles = useStyles();
  const isTall = useWindowDimensions().height >= 720;
  const trained = week.filter((day) => day.dailyDone).length;
  return (
    <Group
      style={styles.hero}
      sentence={`Streak: ${counted(streak, 'day')}. Workout done on ${trained} of the last 7 days.`}
    >
      <View style={isTall ? styles.stacked : styles.sideBySide}>
        <Flame lit={doneToday} height={isTall ? 112 : 56} moving={inView} />
        <View style={isTall ? styles.stacked : styles.sideBySide}>
          <Text preset="hero" testID="streak-count">
            {streak}
          </Text>
          <Text tone="quietText">day streak</Text>
        </View>
      </View>
      <View style={styles.week}>
        {week.map((day) => {
          const isToday = day === week.at(-1);
          return (
            <View key={day.date} style={styles.day}>
              <View style={[styles.dot, isToday && styles.today, day.dailyDone && styles.done]}>
                {day.dailyDone && <Icon name="check" size={14} tone="page" />}
              </View>
              <Text preset="caption" tone={isToday ? 'text' : 'quietText'}>
                {weekdayInitial(day.date)}
              </Text>
            </View>
          );
        })}
      </View>
    </Group>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  stacked: { alignItems: 'center' },
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.sm,
  },
  week: { flexDirection: 'row' },
  day: { width: 38, alignItems: 'center', gap: SPACE.xs },
  dot: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.hairline,
  },
  today: { borderWidth: 2, borderColor: colors.accent },
  done: { backgroundColor: colors.flame, borderWidth: 0 },
}));
