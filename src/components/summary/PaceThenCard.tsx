import { Card } from '@/components/shared/Card';
import { ComparisonBars } from '@/components/shared/ComparisonBars';
import { Heading } from '@/components/shared/Text';
import { shortDate } from '@/services/calendar/dayNames';
import { inSeconds } from '@/services/numbers/numberWords';
import type { PaceThen } from '@/services/progress/paceThen';

const bar = (label: string, ms: number) => ({ label, value: ms, text: inSeconds(ms) });

export const PaceThenCard = ({ day, thenMs, today, todayMs }: PaceThen) => (
  <Card testID="pace-then">
    <Heading preset="strong">Time per task at this level</Heading>
    <ComparisonBars
      bars={[bar(`Back on ${shortDate(day, today)}`, thenMs), bar('This round', todayMs)]}
    />
  </Card>
);
