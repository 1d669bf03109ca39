import { useState } from 'react';
import { View } from 'react-native';
import { TouchChart } from '@/components/charts/TouchChart';
import { TrendLine } from '@/components/progress/TrendLine';
import { Card } from '@/components/shared/Card';
import { Choices } from '@/components/shared/Choices';
import { Group } from '@/components/shared/Group';
import { Text } from '@/components/shared/Text';
import type { Day } from '@/services/calendar/days';
import type { Timeline, TimeSpan } from '@/services/progress/timeline';
import type { Trend } from '@/services/progress/trend';
import { spokenTrend, stretchDates, stretchWords } from '@/services/progress/trendWords';
import type { Operation } from '@/services/tasks/task';
import { PLOT_HEIGHT, TimelinePlot } from './TimelinePlot';

const SPANS = [
  { value: 'month', text: 'Month' },
  { value: 'year', text: 'Year' },
  { value: 'all', text: 'All' },
] as const;

function TimelineChart({ op, timeline }: { op: Operation; timeline: Timeline }) {
  const { slots, stretches, to } = timeline;
  const [chosen, choose] = useState<Day>();
  const selected = stretches.find(({ from }) => from === chosen) ?? stretches.at(-1);
  if (!selected) {
    return (
      <Text preset="small" tone="quietText">
        No workout in this time. Each one adds a point here.
      </Text>
    );
  }
  return (
    <>
      <Text preset="caption" tone="quietText">
        Time per task in workouts
      </Text>
      <TouchChart
        height={PLOT_HEIGHT}
        slots={slots}
        readings={stretches.map((stretch) => ({
          slot: stretch.slot,
          sentence: `${stretchDates(stretch, to)}: ${stretchWords(stretch)}`,
        }))}
        onChoose={(index) => choose(stretches[index]?.from)}
      >
        {(columns) => (
          <TimelinePlot op={op} timeline={timeline} selected={selected} columns={columns} />
        )}
      </TouchChart>
      <View testID="timeline-reading">
        <Text preset="label">{stretchDates(selected, to)}</Text>
        <Text preset="small" tone="quietText">
          {stretchWords(selected)}
        </Text>
      </View>
    </>
  );
}

interface Props {
  op: Operation;
  trend: Trend;
  timeline: Timeline;
  span: TimeSpan;
  onSpan(span: TimeSpan): void;
}

export const TimelineCard = ({ op, trend, timeline, span, onSpan }: Props) => (
  <Card>
    <Group sentence={spokenTrend(trend, timeline.to)}>
      <TrendLine trend={trend} today={timeline.to} />
    </Group>
    <Choices options={SPANS} chosen={span} onChoose={onSpan} onCard />
    <TimelineChart key={span} op={op} timeline={timeline} />
  </Card>
);
