import { Text } from '@/components/shared/Text';
import type { Day } from '@/services/calendar/days';
import type { Trend } from '@/services/progress/trend';
import { trendWords } from '@/services/progress/trendWords';

const isGain = (trend: Trend) =>
  trend.kind === 'climb' || (trend.kind === 'pace' && trend.comparison.change === 'faster');

export const TrendLine = (props: { trend: Trend; today: Day; testID?: string }) => (
  <Text preset="label" tone={isGain(props.trend) ? 'right' : 'quietText'} testID={props.testID}>
    {trendWords(props.trend, props.today)}
  </Text>
);
