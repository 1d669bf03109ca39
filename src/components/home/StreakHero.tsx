import { View } from 'react-native';
import { Group } from '@/components/shared/Group';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { useIsTall } from '@/hooks/useIsTall';
import { weekdayInitial } from '@/services/calendar/dayNames';
import { counted } from '@/services/numbers/numberWords';
import type { HomeOverview } from '@/services/overviews/homeOverview';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Flame } from './Flame';

export function StreakHero({ streak, workout, week, inView }: HomeOverview & { inView: boolean }) {
  const styles = useStyles();
  const isTall = useIsTall();
  const trained = week.filter((day) => day.dailyDone).length;
  const best = streak.current === 0 && streak.longest > 0 && counted(streak.longest, 'day');
  return (
    <Group
      style={styles.hero}
      sentence={`Streak: ${counted(streak.current, 'day')}. ${best ? `Your best is ${best}. ` : ''}Workout done on ${trained} of the last 7 days.`}
    >
      <View style={isTall ? styles.stacked : styles.sideBySide}>
        <View style={isTall && styles.halo}>
          <Flame lit={workout.done} height={isTall ? 88 : 52} moving={inView} />
        </View>
        <View style={isTall ? styles.stacked : styles.sideBySide}>
          <Text preset="hero" testID="streak-count">
            {streak.current}
          </Text>
          <View style={isTall && styles.stacked}>
            <Text tone="quietText">day streak</Text>
            {best && (
              <Text preset="label" tone="accent">
                Best: {best}
              </Text>
            )}
          </View>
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
  halo: {
    width: 136,
    height: 136,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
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
