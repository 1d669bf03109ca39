/** A local calendar date as YYYY-MM-DD. Such keys sort in date order. */
export type Day = string;

/** A point in time together with the zone that the device was in. */
export interface Moment {
  epochMs: number;
  utcOffsetMinutes: number;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

// Dates are counted on the UTC calendar, whose days all have the same length.
const dayAt = (utcMs: number): Day => new Date(utcMs).toISOString().slice(0, 10);
const wallClockMs = (moment: Moment) => moment.epochMs + moment.utcOffsetMinutes * MINUTE_MS;

export const dayOf = (moment: Moment): Day => dayAt(wallClockMs(moment));
export const msSinceEndOf = (day: Day, moment: Moment) =>
  wallClockMs(moment) - Date.parse(day) - DAY_MS;
export const timestampOf = (moment: Moment) => new Date(moment.epochMs).toISOString();

export const shiftDay = (day: Day, by: number): Day => dayAt(Date.parse(day) + by * DAY_MS);
export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Sunday is 0. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay();

/** The `count` days that end with `last`, oldest first. */
export const daysEnding = (last: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => shiftDay(last, index + 1 - count));

/** The date of a stored timestamp in the zone that the device is in now. */
export const dayOfTimestamp = (timestamp: string, now: Moment): Day =>
  dayOf({ ...now, epochMs: Date.parse(timestamp) });
