import { StyleSheet, View } from 'react-native';
import { Sparkline } from '@/components/charts/Sparkline';
import { TappableCard } from '@/components/shared/Card';
import { Figure } from '@/components/shared/Figure';
import { Icon } from '@/components/shared/Icon';
import { OperationBadge } from '@/components/shared/OperationBadge';
import { Spread } from '@/components/shared/Spread';
import { Text } from '@/components/shared/Text';
import type { Day } from '@/services/calendar/days';
import { TOP_LEVEL } from '@/services/levels/levelRule';
import { counted, inSeconds, NO_FIGURE } from '@/services/numbers/numberWords';
import type { OperationRow } from '@/services/overviews/progressOverview';
import { spokenTrend } from '@/services/progress/trendWords';
import { OPERATION_WORDS } from '@/services/tasks/taskWords';
import { SPACE } from '@/theme';
import { TrendLine } from './TrendLine';

interface Props {
  row: OperationRow;
  today: Day;
  onPress(): void;
}

export function OperationCard({ row, today, onPress }: Props) {
  const { op, level, figures, trend } = row;
  const { name } = OPERATION_WORDS[op];
  const standing = `Level ${level} of ${TOP_LEVEL}`;
  const accuracy = figures.accuracy === null ? NO_FIGURE : `${figures.accuracy}%`;
  const speed = inSeconds(figures.medianMs);
  const record = figures.answered
    ? `Accuracy ${accuracy} over ${counted(figures.answered, 'answer')}` +
      (figures.medianMs === null ? '' : `, speed ${speed} over all levels`)
    : 'No answers yet';

  return (
    <TappableCard
      testID={`op-card-${op}`}
      label={`${name}. ${standing}. ${spokenTrend(trend, today)}. ${record}`}
      onPress={onPress}
    >
      <View style={styles.head}>
        <OperationBadge op={op} />
        <Spread style={styles.title}>
          <Text preset="strong">{name}</Text>
          <Text preset="label" tone={op}>
            {standing}
          </Text>
        </Spread>
      </View>
      <View style={styles.line}>
        <TrendLine trend={trend} today={today} testID={`op-trend-${op}`} />
        <Icon name="forward" size={20} tone="quietText" />
      </View>
      <Spread style={styles.figures}>
        <Figure value={accuracy} label="accuracy" />
        <Figure value={speed} label="speed, all levels" style={styles.title} />
        {trend.chart && <Sparkline op={op} chart={trend.chart} />}
      </Spread>
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
  figures: { alignItems: 'flex-end', columnGap: SPACE.md - SPACE.xs },
});
