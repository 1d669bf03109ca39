import { StyleSheet, View } from 'react-native';
import type { Operation } from '@/services/tasks/task';
import { RADIUS, SPACE, usePalette } from '@/theme';
import { Group } from './Group';
import { Spread } from './Spread';
import { Text } from './Text';

interface Props {
  /** `text` is the value as the learner reads it. The last bar is the one that stands out. */
  bars: readonly { label: string; value: number; text: string }[];
  tone?: 'accent' | 'right' | Operation;
}

export const spokenBars = (bars: Props['bars']) =>
  bars.map(({ label, text }) => `${label}: ${text}`).join('. ');

/** Figures as bars on one scale that starts at zero. */
export function ComparisonBars({ bars, tone = 'accent' }: Props) {
  const colors = usePalette();
  const longest = Math.max(...bars.map(({ value }) => value)) || 1;
  return (
    <Group sentence={spokenBars(bars)} style={styles.bars}>
      {bars.map(({ label, value, text }, at) => {
        const isLast = at === bars.length - 1;
        const backgroundColor = colors[isLast ? tone : 'quietMark'];
        return (
          <View key={at} style={styles.row}>
            <Spread>
              <Text preset="small" tone={isLast ? 'text' : 'quietText'}>
                {label}
              </Text>
              <Text preset="label" tone={isLast ? tone : 'quietText'}>
                {text}
              </Text>
            </Spread>
            <View style={[styles.bar, { backgroundColor, width: `${(100 * value) / longest}%` }]} />
          </View>
        );
      })}
    </Group>
  );
}

const styles = StyleSheet.create({
  bars: { alignSelf: 'stretch', gap: SPACE.xs },
  row: { gap: 2 },
  bar: { height: 8, minWidth: 8, borderRadius: RADIUS.pill },
});
