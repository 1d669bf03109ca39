import { View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Group } from '@/components/shared/Group';
import { Spread } from '@/components/shared/Spread';
import { Heading, Text } from '@/components/shared/Text';
import { dayInWords, shortMonth, spanInWords, weekdayInitial } from '@/services/calendar/dayNames';
import type { Day } from '@/services/calendar/days';
import { counted } from '@/services/numbers/numberWords';
import type { CalendarOverview } from '@/services/overviews/calendarOverview';
import type { DayStat } from '@/services/records/records';
import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';

const MARKS = { done: 'Workout done', trained: 'Other training' };

function DayCell({ stat, isToday }: { stat: DayStat; isToday: boolean }) {
  const styles = useStyles();
  const mark = stat.dailyDone ? 'done' : stat.totalCount > 0 ? 'trained' : undefined;
  const dayOfMonth = Number(stat.date.slice(8));
  return (
    <Group
      style={styles.cell}
      sentence={`${dayInWords(stat.date)}${isToday ? ', today' : ''}. ${mark ? MARKS[mark] : ''}`.trim()}
    >
      <View style={[styles.day, mark && styles[mark]]}>
        <Text
          preset={mark || isToday ? 'label' : 'small'}
          fixedSize={dayOfMonth === 1 ? 12 : 14}
          tone={mark || isToday ? 'text' : 'quietText'}
          style={mark === 'done' && styles.onFlame}
        >
          {dayOfMonth === 1 ? shortMonth(stat.date) : dayOfMonth}
        </Text>
      </View>
      {isToday && <View style={styles.today} />}
    </Group>
  );
}

interface Props {
  calendar: CalendarOverview;
  today: Day;
  onTurn(pagesBack: number): void;
}

export function CalendarCard({ calendar, today, onTurn }: Props) {
  const { from, to, weeks, workoutDays, hasEarlier } = calendar;
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <View style={styles.turn}>
          {hasEarlier && <IconButton icon="back" label="Earlier weeks" onPress={() => onTurn(1)} />}
        </View>
        <Heading preset="strong" centered aria-live="polite" style={styles.title}>
          {spanInWords(from, to, today)}
        </Heading>
        <View style={styles.turn}>
          {to < today && (
            <IconButton icon="forward" label="Later weeks" onPress={() => onTurn(-1)} />
          )}
        </View>
      </View>
      <View style={styles.week} aria-hidden>
        {weeks[0]?.map(({ date }) => (
          <Text key={date} fixedSize={12} tone="quietText" centered style={styles.title}>
            {weekdayInitial(date)}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((stat, at) =>
            stat.date <= today || stat.dailyDone ? (
              <DayCell key={at} stat={stat} isToday={stat.date === today} />
            ) : (
              <View key={at} style={styles.cell} />
            )
          )}
        </View>
      ))}
      <Text preset="label" centered style={styles.count}>
        {counted(workoutDays, 'day')} with a workout
      </Text>
      <Spread style={styles.legend} aria-hidden>
        {(['done', 'trained'] as const).map((mark) => (
          <View key={mark} style={styles.key}>
            <View style={[styles.swatch, styles[mark]]} />
            <Text preset="caption" tone="quietText">
              {MARKS[mark]}
            </Text>
          </View>
        ))}
      </Spread>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.sm },
  head: { flexDirection: 'row', alignItems: 'center' },
  turn: { width: SIZE.touch, minHeight: SIZE.touch },
  title: { flex: 1 },
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
  day: {
    width: 34,
    height: 34,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.flame },
  trained: { borderWidth: 2, borderColor: colors.mark },
  onFlame: { color: colors.onFlame },
  today: {
    position: 'absolute',
    bottom: -6,
    width: 18,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
  count: { marginTop: SPACE.sm },
  legend: { justifyContent: 'center', columnGap: SPACE.md },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: 12, height: 12, borderRadius: RADIUS.pill },
}));
