import type { Day } from '@/services/calendar/days';
import { TASKS_PER_OPERATION, TOP_LEVEL } from '@/services/levels/levelRule';
import type { Attempt, Records } from '@/services/records/records';
import { OPERATIONS, type Operation } from '@/services/tasks/task';
import { changeOf, meanPace, pacedAt, recentResults, scatter, sumOf } from './paceSeries';
import type { Change } from './paceSeries';
import { bestLogged, resultOf, type LoggedOperation } from './workoutLog';

const USUAL_WORKOUTS = { least: 4, most: 10 };
const SURE = { faster: 1.8, slower: 2.3 };
/** The part of a pace's variance that is the day's form, and so common to all operations. */
const SHARED_FORM = 0.3;
const LEAST_RIGHT = 3;
const HELD_BACK_WORKOUTS = 3;

/** How one operation of a workout stands against the learner's earlier ones at its level. */
export interface OperationPace {
  op: Operation;
  paceMs: number | null;
  /** The best before this workout, where it is the goal or was beaten. */
  bestMs: number | null;
  isNewBest: boolean;
  /** Every answer was right, and the level did not rise, several workouts running. */
  isHeldBack: boolean;
}

export interface WorkoutPace {
  /** `share` is the time saved or lost. Unset until there is a usual pace. */
  usual?: { change: Change; share: number };
  standings: OperationPace[];
}

interface Gap {
  /** The log of this pace over the usual one. */
  size: number;
  noise: number;
}

function gapToUsual(
  { level, right, paceMs }: LoggedOperation,
  earlier: readonly LoggedOperation[]
): Gap | undefined {
  const usual = pacedAt(earlier, level).slice(-USUAL_WORKOUTS.most);
  if (!paceMs || right < LEAST_RIGHT || usual.length < USUAL_WORKOUTS.least) return undefined;
  const usualMs = meanPace(usual);
  const squares = sumOf(usual, (result) => Math.log(result.paceMs / usualMs) ** 2);
  return {
    size: Math.log(paceMs / usualMs),
    noise: scatter(squares, usual.length - 1) * Math.sqrt(1 + 1 / usual.length),
  };
}

function againstUsual(gaps: readonly Gap[]): WorkoutPace['usual'] {
  if (gaps.length === 0) return undefined;
  const size = sumOf(gaps, (gap) => gap.size) / gaps.length;
  const noise = sumOf(gaps, (gap) => gap.noise) / gaps.length;
  const pooled = noise * Math.sqrt(SHARED_FORM + (1 - SHARED_FORM) / gaps.length);
  return { change: changeOf(size / pooled, SURE), share: Math.abs(Math.expm1(size)) };
}

const isAllRight = (result: LoggedOperation) => result.right === TASKS_PER_OPERATION;
const tenths = (ms: number) => Math.round(ms / 100);

/** Compares a finished workout with those before it, like for like. */
export function workoutPace(
  before: Records['WorkoutLog'],
  day: Day,
  attempts: readonly Attempt[]
): WorkoutPace {
  const gaps: Gap[] = [];
  const standings = OPERATIONS.flatMap((op): OperationPace[] => {
    const own = attempts.filter((attempt) => attempt.op === op);
    const result = resultOf(day, own);
    if (!result) return [];
    const { level, paceMs } = result;
    const earlier = recentResults(before, op, day);
    const gap = gapToUsual(result, earlier);
    if (gap) gaps.push(gap);

    const isFaster = isAllRight(result) && !!gap && againstUsual([gap])?.change === 'faster';
    const bestMs =
      isFaster || level === TOP_LEVEL ? (bestLogged(before, op, level)?.paceMs ?? null) : null;
    const running = [...earlier, result].slice(-HELD_BACK_WORKOUTS);
    return [
      {
        op,
        paceMs,
        bestMs,
        isNewBest: isFaster && !!paceMs && !!bestMs && tenths(paceMs) < tenths(bestMs),
        isHeldBack:
          running.length === HELD_BACK_WORKOUTS &&
          running.every((one) => one.level === level && isAllRight(one)),
      },
    ];
  });
  return { usual: againstUsual(gaps), standings };
}
