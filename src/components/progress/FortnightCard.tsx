import { useState } from 'react';
import { View } from 'react-native';
import { TouchChart } from '@/components/charts/TouchChart';
import { Card } from '@/components/shared/Card';
import { Heading, Text } from '@/components/shared/Text';
import { dayInWords } from '@/services/calendar/dayNames';
import type { Day } from '@/services/calendar/days';
import { counted } from '@/services/numbers/numberWords';
import { dayResultWords, daySentence } from '@/services/progress/figureWords';
import type { Fortnight } from '@/services/progress/fortnight';
import { BARS_HEIGHT, DayBars } from './DayBars';

export function FortnightCard({ days, rightCount, daysTrained }: Fortnight) {
  const [chosen, choose] = useState<Day>();
  const selected = days.find(({ date }) => date === chosen) ?? days.at(-1);
  if (!selected) return null;

  return (
    <Card>
      <View>
        <Heading>{counted(rightCount, 'right answer')}</Heading>
        <Text preset="small" tone="quietText">
          Trained on {daysTrained} of the last {days.length} days
        </Text>
      </View>
      <TouchChart
        height={BARS_HEIGHT}
        slots={days.length}
        readings={days.map((day, slot) => ({
          slot,
          sentence: daySentence(day),
          testID: `day-bar-${day.date}`,
        }))}
        onChoose={(index) => choose(days[index]?.date)}
      >
        {(columns) => <DayBars days={days} selected={selected} columns={columns} />}
      </TouchChart>
      <View>
        <Text preset="label">
          {selected === days.at(-1) && 'Today, '}
          {dayInWords(selected.date)}
        </Text>
        <Text preset="small" tone="quietText">
          {dayResultWords(selected)}
        </Text>
      </View>
    </Card>
  );
}
