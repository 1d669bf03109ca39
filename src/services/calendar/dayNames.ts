import { weekdayOf, type Day } from './days';

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' '
  );

const weekday = (day: Day) => WEEKDAYS[weekdayOf(day)] ?? '';

export const weekdayInitial = (day: Day) => weekday(day).charAt(0);

const monthName = (day: Day) => MONTHS[new Date(day).getUTCMonth()] ?? '';

/** "Sunday 3 January" */
export const dayInWords = (day: Day) => `${weekday(day)} ${Number(day.slice(8))} ${monthName(day)}`;

export const shortMonth = (day: Day) => monthName(day).slice(0, 3);

/** "3 Jan", with the year if it is not that of `today`. */
export const shortDate = (day: Day, today: Day) =>
  `${Number(day.slice(8))} ${shortMonth(day)}` +
  (day.slice(0, 4) === today.slice(0, 4) ? '' : ` ${day.slice(0, 4)}`);

/** "28 Dec 2026 – 3 Jan" */
export const spanInWords = (from: Day, to: Day, today: Day) =>
  from === to ? shortDate(to, today) : `${shortDate(from, to)} – ${shortDate(to, today)}`;
