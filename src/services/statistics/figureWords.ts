import { dayInWords } from '@/services/calendar/dayNames';
import type { DayStat } from '@/services/records/records';
import type { Fortnight } from './dayFigures';

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const dayResultWords = ({ rightCount, totalCount, dailyDone }: DayStat) =>
  `${totalCount ? `${rightCount} right of ${totalCount}` : '0 right'}, ` +
  (dailyDone ? 'workout done' : 'no workout');

export const daySentence = (stat: DayStat) => `${dayInWords(stat.date)}: ${dayResultWords(stat)}`;

export function comparisonWords({ rightCount, rightCountBefore }: Fortnight): string | null {
  if (rightCountBefore === null) return null;
  const gain = rightCount - rightCountBefore;
  if (gain === 0) return 'The same as the two weeks before';
  return `${gain > 0 ? 'Up' : 'Down'} from ${rightCountBefore} the two weeks before`;
}
