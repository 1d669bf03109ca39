import { dayInWords } from '@/services/calendar/dayNames';
import type { ChartDay } from './fortnight';

const WORKOUT_WORDS = {
  done: 'workout done',
  unfinished: 'workout unfinished',
  none: 'no workout',
};

export const dayResultWords = ({ rightCount, totalCount, workout }: ChartDay) =>
  `${totalCount ? `${rightCount} right of ${totalCount}` : '0 right'}, ${WORKOUT_WORDS[workout]}`;

export const daySentence = (day: ChartDay) => `${dayInWords(day.date)}: ${dayResultWords(day)}`;
