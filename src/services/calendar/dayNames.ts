import type { Day } from './days';

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' '
  );

const weekday = (day: Day) => WEEKDAYS[new Date(day).getUTCDay()] ?? '';

export const weekdayInitial = (day: Day) => weekday(day).charAt(0);

const monthName = (day: Day) => MONTHS[new Date(day).getUTCMonth()] ?? '';

/** "Sunday 3 January" */
export const dayInWords = (day: Day) => `${weekday(day)} ${Number(day.slice(8))} ${monthName(day)}`;

/** "January 2027" */
export const monthInWords = (day: Day) => `${monthName(day)} ${day.slice(0, 4)}`;

/** "3 Jan", with the year if it is not that of `today`. */
export const shortDate = (day: Day, today: Day) =>
  `${Number(day.slice(8))} ${monthName(day).slice(0, 3)}` +
  (day.slice(0, 4) === today.slice(0, 4) ? '' : ` ${day.slice(0, 4)}`);
