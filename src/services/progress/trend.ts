import { daysBetween, type Day } from '@/services/calendar/days';
import type { Records } from '@/services/records/records';
import type { Level, Operation } from '@/services/tasks/task';
import { changeOf, meanPace, pacedAt, recentResults, runsOf, scatter, sumOf } from './paceSeries';
import type { Change, Paced } from './paceSeries';
import type { LoggedOperation } from './workoutLog';

export const WORKOUTS_FOR_A_TREND = 6;
/**
 * In standard errors. The bar is lowest at about a month: in a few days little can have changed,
 * and in many a real gain stands out.
 */
const sureAfter = (days: number) => ({
  faster: Math.max(1.08 + 8 / days, Math.sqrt(days / 16.5)),
  slower: 2.6,
});
/** A change that is told must also show in the two times that are told with it. */
const LEAST_CHANGE = { share: 0.075, ms: 100 };
/** For how many days with a workout one new level is news, and a climb of several. */
const NEWS_DAYS = { level: 14, climb: 30 };
const LINE_POINTS = 10;

/** `line` is what the small chart draws: the paces over time or, for a climb, the levels. */
export type Trend = { level: Level; line: number[] } & (
  | { kind: Change; paceMs: number; earlierMs: number }
  | { kind: 'climb'; from: Level; days: number }
  | { kind: 'early'; workoutsNeeded: number }
);

/** The slope of a least-squares line through the log paces, in standard errors. */
function slopeShift(days: readonly Paced[][]): number {
  const points = days.map((results, x) => ({
    x,
    y: Math.log(meanPace(results)),
    // Misses leave less to go by; a second workout shares the day's form, so it adds nothing.
    weight:
      Math.min(
        5,
        sumOf(results, ({ right }) => right)
      ) / 5,
  }));
  const total = sumOf(points, ({ weight }) => weight);
  const meanX = sumOf(points, ({ x, weight }) => weight * x) / total;
  const meanY = sumOf(points, ({ y, weight }) => weight * y) / total;
  const xx = sumOf(points, ({ x, weight }) => weight * (x - meanX) ** 2);
  const xy = sumOf(points, ({ x, y, weight }) => weight * (x - meanX) * (y - meanY));
  const yy = sumOf(points, ({ y, weight }) => weight * (y - meanY) ** 2);
  return xx > 0 ? xy / Math.sqrt(xx) / scatter(yy - xy ** 2 / xx, points.length - 2) : 0;
}

function paceTrend(results: readonly LoggedOperation[], level: Level): Trend {
  const paced = pacedAt(results, level);
  const days = runsOf(paced, ({ day }) => day);
  const stretches = runsOf(days, (_, at) => Math.floor((at * LINE_POINTS) / days.length));
  const line = stretches.map((stretch) => meanPace(stretch.flat()));
  const workoutsNeeded = WORKOUTS_FOR_A_TREND - paced.length;
  if (workoutsNeeded > 0) return { kind: 'early', level, line, workoutsNeeded };

  const third = Math.ceil(days.length / 3);
  const earlierMs = meanPace(days.slice(0, third).flat());
  const paceMs = meanPace(days.slice(-third).flat());
  const change = changeOf(slopeShift(days), sureAfter(days.length));
  const gainMs = change === 'faster' ? earlierMs - paceMs : paceMs - earlierMs;
  const shows = gainMs >= Math.max(LEAST_CHANGE.ms, LEAST_CHANGE.share * earlierMs);
  return { kind: shows ? change : 'steady', level, line, paceMs, earlierMs };
}

function climbTo(results: readonly LoggedOperation[], level: Level, today: Day): Trend | undefined {
  const days = runsOf(results, ({ day }) => day);
  const climb = days.slice(-NEWS_DAYS.climb).flat();
  const [first, last] = [climb[0], climb.at(-1)];
  if (!first || !last || climb.some((result) => result.level > level)) return undefined;
  const isNew = days.slice(0, -NEWS_DAYS.level).every((day) => day.every((r) => r.level < level));
  if (level - first.level < (isNew ? 1 : 2)) return undefined;
  return {
    kind: 'climb',
    level,
    line: [...climb.map((result) => result.level), level],
    from: first.level,
    // After a flight west, the last workout can be dated after today.
    days: daysBetween(first.day, last.day > today ? last.day : today) + 1,
  };
}

/** Whether the learner is getting faster, from workouts at their level alone. */
export function trendOf(
  log: Records['WorkoutLog'],
  op: Operation,
  level: Level,
  today: Day
): Trend {
  const results = recentResults(log, op, today);
  const pace = paceTrend(results, level);
  if (pace.kind === 'faster' || pace.kind === 'slower') return pace;
  return climbTo(results, level, today) ?? pace;
}
