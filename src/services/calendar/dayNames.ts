import type { Day } from './days';

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' '
  );

const weekday = (day: Day) => WEEKDAYS[new Date(day).getUTCDay()] ?? '';

export const weekdayInitial = (day: Day) => weekday(day).charAt(0);

/** "Sunday 3 January" */
export function dayInWords(day: Day): string {
  const date = new Date(day);
  return `${weekday(day)} ${date.getUTCDate()} ${MONTHS[date.getUTCMonth()]}`;
}
