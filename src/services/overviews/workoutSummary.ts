import { dayOfTimestamp, type Day, type Moment } from '@/services/calendar/days';
import { currentLevels, judgeWorkout, TASKS_PER_OPERATION } from '@/services/levels/levelRule';
import type { LevelOutcome } from '@/services/levels/levelRule';
import { total } from '@/services/numbers/averages';
import { toTenths } from '@/services/numbers/times';
import { comparePace, type Comparison } from '@/services/progress/comparison';
import { withDayChanged } from '@/services/progress/dayFigures';
import { milestonesOf, type LastingRecords, type Milestone } from '@/services/progress/milestones';
import { lastDays, RECENT_DAYS } from '@/services/progress/periods';
import { weekReview, type WeekReview } from '@/services/progress/weekReview';
import { allLogged, bestLogged, logUpTo, withWorkoutLogged } from '@/services/progress/workoutLog';
import { rowOn } from '@/services/records/datedRows';
import type { Attempt, Records, Session } from '@/services/records/records';
import { isWorkout } from '@/services/records/roundKinds';
import { endOf, sessionDay } from '@/services/records/rows';
import { isDayDone } from '@/services/streak/streak';
import { countedForDayBefore, streakToShow } from '@/services/streak/workoutDay';
import type { Operation } from '@/services/tasks/task';

/** Below this score, speed is no news: it may have been bought with the misses. */
const GOOD_SCORE = 16;

export interface LevelResult extends LevelOutcome {
  /** Whether each of the five was right, in the order they were asked. */
  answers: boolean[];
  paceMs: number | null;
  /** The best at this level before this workout. */
  bestMs: number | null;
  isNewBest: boolean;
}

export type News =
  | { kind: 'milestone'; milestone: Milestone }
  | { kind: 'best'; ops: Operation[] }
  | { kind: 'pace'; comparison: Comparison };

export interface WorkoutSummary {
  levels: LevelResult[];
  news: News | undefined;
  week: WeekReview | undefined;
  streak: number;
  /** What became of a workout that was begun before midnight, on a day that still needed one. */
  midnight: 'countedForYesterday' | 'tooLateForYesterday' | undefined;
}

/** The lasting records as they were before these rounds of one day. */
function withoutRounds(records: Records, rounds: readonly Session[], day: Day) {
  const WorkoutLog = logUpTo(records.WorkoutLog, day, rounds.filter(isWorkout).length);
  const DayStat = withDayChanged(records.DayStat, day, (row) => ({
    ...row,
    rightCount: row.rightCount - total(rounds.map((round) => round.rightCount)),
    dailyDone: rowOn(WorkoutLog, day) !== undefined,
  }));
  return { WorkoutLog, DayStat, levels: currentLevels(records.OperationLevel) };
}

/** The lasting records on either side of a workout, so that later rounds change no summary. */
function recordsAround(records: Records, workout: Session, outcomes: LevelOutcome[], now: Moment) {
  const day = sessionDay(workout, now);
  const ofDay = records.Session.filter(
    (s) => s.status === 'finished' && sessionDay(s, now) === day
  );
  ofDay.sort((x, y) => Date.parse(endOf(x)) - Date.parse(endOf(y)));
  const laterRounds = ofDay.slice(ofDay.indexOf(workout) + 1);
  const before = withoutRounds(records, [workout, ...laterRounds], day);
  const after = withoutRounds(records, laterRounds, day);
  for (const { op, from, to } of outcomes) [before.levels[op], after.levels[op]] = [from, to];
  return { before, after };
}

function newMilestone(before: LastingRecords, after: LastingRecords, day: Day): News | undefined {
  const wasReached = ({ kind, goal }: Milestone) =>
    milestonesOf(before, day).reached.some((one) => one.kind === kind && one.goal === goal);
  const { reached } = milestonesOf(after, day);
  const milestone = reached.find((one) => one.reachedOn >= day && !wasReached(one));
  return milestone && { kind: 'milestone', milestone };
}

function speedNews(levels: LevelResult[], comparison: Comparison | undefined): News | undefined {
  if (total(levels.map(({ right }) => right)) < GOOD_SCORE) return undefined;
  const ops = levels.filter(({ isNewBest }) => isNewBest).map(({ op }) => op);
  if (ops.length > 0) return { kind: 'best', ops };
  return comparison?.change === 'faster' ? { kind: 'pace', comparison } : undefined;
}

function midnightOf(records: Records, workout: Session, now: Moment): WorkoutSummary['midnight'] {
  if (countedForDayBefore(workout, now)) return 'countedForYesterday';
  const { utcOffsetMinutes = now.utcOffsetMinutes } = workout;
  const began = dayOfTimestamp(workout.startedAt, { ...now, utcOffsetMinutes });
  const isTooLate = began < sessionDay(workout, now) && !isDayDone(records, began);
  return isTooLate ? 'tooLateForYesterday' : undefined;
}

export function summarizeWorkout(
  records: Records,
  workout: Session,
  attempts: readonly Attempt[],
  now: Moment
): WorkoutSummary {
  const day = sessionDay(workout, now);
  const outcomes = judgeWorkout(attempts);
  const { before, after } = recordsAround(records, workout, outcomes, now);
  const results = allLogged(withWorkoutLogged([], day, attempts));
  const usual = allLogged(lastDays(before.WorkoutLog, RECENT_DAYS, day));

  const levels = outcomes.map((outcome): LevelResult => {
    const { op, from, right } = outcome;
    const paceMs = results.find((result) => result.op === op)?.paceMs ?? null;
    const bestMs = bestLogged(before.WorkoutLog, op, from)?.paceMs ?? null;
    const isQuicker = !!paceMs && !!bestMs && toTenths(paceMs) < toTenths(bestMs);
    const answers = attempts.filter((one) => one.op === op).map((one) => one.correct);
    const isNewBest = isQuicker && right === TASKS_PER_OPERATION;
    return { ...outcome, answers, paceMs, bestMs, isNewBest };
  });

  return {
    levels,
    news:
      newMilestone(before, after, day) ??
      speedNews(levels, comparePace({ earlier: usual, later: results })),
    week: weekReview(after, day),
    streak: streakToShow(records, now).current,
    midnight: midnightOf(records, workout, now),
  };
}
