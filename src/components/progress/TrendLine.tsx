import { StyleSheet, View } from 'react-native';
import { Sparkline } from '@/components/charts/Sparkline';
import { Text } from '@/components/shared/Text';
import type { Trend } from '@/services/progress/trend';
import { trendWords } from '@/services/progress/trendWords';
import type { Operation } from '@/services/tasks/task';
import { SPACE } from '@/theme';

const LOOKS = {
  faster: { preset: 'label', tone: 'right' },
  climb: { preset: 'label', tone: 'right' },
  steady: { preset: 'label' },
  slower: { preset: 'label' },
  early: { preset: 'small', tone: 'quietText' },
} as const;

export const TrendLine = ({
  op,
  trend,
  testID,
}: {
  op: Operation;
  trend: Trend;
  testID?: string;
}) => (
  <View style={styles.trend}>
    <Text {...LOOKS[trend.kind]} style={styles.words} testID={testID}>
      {trendWords(trend)}
    </Text>
    <Sparkline op={op} trend={trend} />
  </View>
);

const styles = StyleSheet.create({
  trend: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
