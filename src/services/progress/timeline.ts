import { daysBetween, shiftDay, type Day } from '@/services/calendar/days';
import { total } from '@/services/numbers/averages';
import { rowsUpTo } from '@/services/records/datedRows';
import type { Level, Operation } from '@/services/tasks/task';
import { MONTH_DAYS, sinceStart } from './periods';
import { loggedOperations, type Log, type LoggedOperation } from './workoutLog';

const SPAN_DAYS = { month: MONTH_DAYS, year: 364, all: Infinity };
const MOST_SLOTS = 52;
/** So that a first workout does not fill the chart. */
const LEAST_DAYS = 7;

export type TimeSpan = keyof typeof SPAN_DAYS;

/** A day, or several: the level of its last workout, and the pace of those at that level. */
export interface Stretch {
  slot: number;
  from: Day;
  to: Day;
  level: Level;
  paceMs: number | null;
}

export interface Timeline {
  from: Day;
  to: Day;
  slots: number;
  /** Only those with a workout. */
  stretches: Stretch[];
}

/** The geometric mean of the paces at one level, in which each right answer has one vote. */
export function meanPace(results: readonly LoggedOperation[], level: Level): number | null {
  const paced = results.filter((result) => result.level === level && result.paceMs !== null);
  const logs = total(paced.map(({ right, paceMs }) => right * Math.log(paceMs ?? 1)));
  return paced.length ? Math.exp(logs / total(paced.map(({ right }) => right))) : null;
}

/** Level and pace up to today. It starts no earlier than the learner did. */
export function timelineOf(log: Log, op: Operation, span: TimeSpan, today: Day): Timeline {
  const daysSinceFirst = daysBetween(sinceStart(log, today)[0]?.date ?? today, today) + 1;
  const days = Math.min(SPAN_DAYS[span], Math.max(LEAST_DAYS, daysSinceFirst));
  const slotDays = Math.ceil(days / MOST_SLOTS);
  const slots = Math.ceil(days / slotDays);
  const start = shiftDay(today, 1 - slots * slotDays);
  const stretches = Array.from({ length: slots }, (_, slot): Stretch[] => {
    const from = shiftDay(start, slot * slotDays);
    const to = shiftDay(from, slotDays - 1);
    const rows = rowsUpTo(log, to, slotDays).filter(({ date }) => date >= from);
    const results = loggedOperations(rows, op);
    const level = results.at(-1)?.level;
    return level ? [{ slot, from, to, level, paceMs: meanPace(results, level) }] : [];
  });
  return { from: start, to: today, slots, stretches: stretches.flat() };
}
