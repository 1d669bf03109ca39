import { useState } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { Card } from '@/components/shared/Card';
import { Group } from '@/components/shared/Group';
import { Icon } from '@/components/shared/Icon';
import { Heading, Text } from '@/components/shared/Text';
import { dayInWords } from '@/services/calendar/dayNames';
import type { Fortnight } from '@/services/statistics/dayFigures';
import {
  comparisonWords,
  counted,
  dayResultWords,
  daySentence,
} from '@/services/statistics/figureWords';
import { SIZE, SPACE } from '@/theme';
import { BARS_HEIGHT, DayBars } from './DayBars';

export function FortnightCard({ fortnight }: { fortnight: Fortnight }) {
  const { days, rightCount } = fortnight;
  // A first guess, so that the chart is there in the first frame.
  const guess = Math.min(useWindowDimensions().width, SIZE.column) - 3 * SPACE.md;
  const [width, setWidth] = useState(guess);
  const [chosen, choose] = useState<string>();
  const selected = days.find((day) => day.date === chosen) ?? days.at(-1);
  const comparison = comparisonWords(fortnight);
  if (!selected) return null;

  function followFinger({ nativeEvent }: GestureResponderEvent) {
    const day = days[Math.floor((nativeEvent.locationX / width) * days.length)];
    if (day) choose(day.date);
  }

  return (
    <Card>
      <View>
        <Heading preset="small" tone="quietText">
          Last 14 days
        </Heading>
        <Text preset="title">{counted(rightCount, 'right answer')}</Text>
        {comparison && (
          <Text preset="small" tone="quietText">
            {comparison}
          </Text>
        )}
      </View>
      <View
        style={styles.chart}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={followFinger}
        onResponderMove={followFinger}
      >
        <DayBars days={days} selected={selected} width={width} />
        <View style={styles.columns}>
          {days.map((day) => (
            <Group
              key={day.date}
              sentence={daySentence(day)}
              testID={`day-bar-${day.date}`}
              tabIndex={0}
              onFocus={() => choose(day.date)}
              style={styles.column}
            />
          ))}
        </View>
      </View>
      <View>
        <Text preset="label">{dayInWords(selected.date)}</Text>
        <View style={styles.result}>
          <Text preset="small" tone="quietText">
            {dayResultWords(selected)}
          </Text>
          {selected.dailyDone && <Icon name="check" size={16} tone="right" />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: BARS_HEIGHT,
    marginHorizontal: -SPACE.sm,
    ...Platform.select<object>({
      web: { touchAction: 'pan-y', userSelect: 'none' },
      // Phones give a touch's place within the view that it hit, which must be this one.
      default: { pointerEvents: 'box-only' },
    }),
  },
  columns: { position: 'absolute', width: '100%', height: '100%', flexDirection: 'row' },
  column: { flex: 1 },
  result: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
