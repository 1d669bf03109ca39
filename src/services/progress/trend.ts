import { daysBetween, type Day } from '@/services/calendar/days';
import { groupsOf } from '@/services/numbers/groups';
import type { Level, Operation } from '@/services/tasks/task';
import { BEYOND_NOISE, comparePace, thenAndNow, type Comparison } from './comparison';
import { FIRST_LEVEL } from './journey';
import { presentStay } from './logScans';
import { lastDays, MONTH_DAYS, RECENT_DAYS, sinceStart } from './periods';
import { meanPace } from './timeline';
import { loggedOperations, type Log } from './workoutLog';

const CHART_POINTS = { pace: 10, level: 30 };
/** One level down is the usual to and fro. */
const LEAST_FALL = 2;

export interface TrendChart {
  of: 'pace' | 'level';
  points: number[];
}

/** The one thing that is said of an operation, and a chart of the same days. */
export type Trend = { level: Level; chart?: TrendChart } & (
  | { kind: 'none' | 'climb' }
  | { kind: 'away' | 'stay'; since: Day }
  | { kind: 'fall'; from: Level; since: Day }
  | { kind: 'pace'; comparison: Comparison }
);

function paceChart(days: Log, op: Operation, level: Level): TrendChart {
  const parts = groupsOf(days, (_, at) => Math.floor((at * CHART_POINTS.pace) / days.length));
  const paces = [...parts.values()].map((part) => meanPace(loggedOperations(part, op), level));
  return { of: 'pace', points: paces.filter((pace) => pace !== null) };
}

function levelChart(days: Log, op: Operation, level: Level): TrendChart {
  const step = Math.ceil(days.length / CHART_POINTS.level);
  const sample = days.filter((_, at) => at % step === 0);
  return { of: 'level', points: [...loggedOperations(sample, op).map((one) => one.level), level] };
}

function fallWithin(days: Log, op: Operation, level: Level) {
  const results = loggedOperations(days, op);
  const highest = Math.max(...results.map((result) => result.level));
  const peak = results.findLast((result) => result.level === highest);
  return highest - level >= LEAST_FALL && peak && { from: peak.level, since: peak.day };
}

/** The first that applies: an absence, a fall, a change of pace, a new level, or the stay. */
export function trendOf(wholeLog: Log, op: Operation, level: Level, today: Day): Trend {
  const log = sinceStart(wholeLog, today);
  const lastDay = log.at(-1)?.date;
  if (!lastDay) return { kind: 'none', level };
  if (daysBetween(lastDay, today) >= RECENT_DAYS) return { kind: 'away', level, since: lastDay };

  const month = lastDays(log, MONTH_DAYS, today);
  const fall = fallWithin(month, op, level);
  if (fall) return { kind: 'fall', level, ...fall, chart: levelChart(month, op, level) };

  const stay = presentStay(log, op, level);
  const compared = stay.slice(-month.length);
  const chart = paceChart(compared, op, level);
  const sides = thenAndNow(compared, { [op]: level }, today);
  const comparison = comparePace(sides, BEYOND_NOISE.oneOperation);
  if (comparison && comparison.change !== 'unclear') {
    return { kind: 'pace', level, comparison, chart };
  }

  const isNewLevel = level > FIRST_LEVEL && stay.length < month.length;
  if (isNewLevel) return { kind: 'climb', level, chart: levelChart(log, op, level) };
  return { kind: 'stay', level, since: stay[0]?.date ?? lastDay, chart };
}
