import { dayInWords } from '@/services/calendar/dayNames';
import type { ChartDay } from './fortnight';

const WORKOUT_WORDS: Record<ChartDay['workout'], string> = {
  done: 'workout done',
  doneAfterMidnight: 'workout finished after midnight',
  forDayBefore: 'workout counted for the day before',
  unfinished: 'workout unfinished',
  none: 'no workout',
};

export function dayResultWords({ rightCount, totalCount, workout }: ChartDay): string {
  if (!totalCount && workout === 'doneAfterMidnight') return 'Workout done just after midnight';
  const score = totalCount ? `${rightCount} right of ${totalCount}` : '0 right';
  return `${score}, ${WORKOUT_WORDS[workout]}`;
}

export const daySentence = (day: ChartDay) => `${dayInWords(day.date)}: ${dayResultWords(day)}`;
