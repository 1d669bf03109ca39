import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Spread } from '@/components/shared/Spread';
import { Heading, Text } from '@/components/shared/Text';
import { useIsTall } from '@/hooks/useIsTall';
import { shortDate } from '@/services/calendar/dayNames';
import type { Day } from '@/services/calendar/days';
import { plural, withCommas } from '@/services/numbers/numberWords';
import type { Journey } from '@/services/progress/journey';
import { percentChanged } from '@/services/progress/trendWords';
import { SPACE } from '@/theme';
import { ClimbRow } from './ClimbRow';
import { PaceBars } from './PaceBars';

function Total({ value, label, isGain }: { value: string; label: string; isGain?: boolean }) {
  return (
    <View accessible style={styles.total}>
      <Text preset={useIsTall() ? 'title' : 'heading'} tone={isGain ? 'right' : 'text'}>
        {value}
      </Text>
      <Text preset="caption" tone="quietText">
        {label}
      </Text>
    </View>
  );
}

export function JourneyCard({ journey, today }: { journey: Journey; today: Day }) {
  const { firstDay, workouts, rightCount, climbs, levelsGained, pace } = journey;
  return (
    <Card testID="journey" style={styles.card}>
      <View style={styles.part}>
        <Spread>
          <Heading>Since you started</Heading>
          <Text preset="small" tone="quietText">
            {shortDate(firstDay, today)}
          </Text>
        </Spread>
        <Spread>
          {levelsGained > 0 && (
            <Total value={`+${levelsGained}`} label={plural(levelsGained, 'level')} isGain />
          )}
          {pace && (
            <Total
              value={percentChanged(pace)}
              label={pace.change}
              isGain={pace.change === 'faster'}
            />
          )}
          <Total value={withCommas(workouts)} label={plural(workouts, 'workout')} />
          <Total value={withCommas(rightCount)} label={plural(rightCount, 'right answer')} />
        </Spread>
      </View>
      {pace && (
        <View style={styles.pace}>
          <Text preset="tag">Time per task, at your present levels</Text>
          <PaceBars
            comparison={pace}
            earlier={`From ${shortDate(pace.since, today)}`}
            later="Now"
          />
        </View>
      )}
      <View style={styles.part}>
        {climbs.map((climb) => (
          <ClimbRow key={climb.op} {...climb} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md + SPACE.xs },
  part: { gap: SPACE.sm },
  pace: { gap: SPACE.xs },
  total: { flexGrow: 1 },
});
