import { daysBetween, type Day } from '@/services/calendar/days';
import { WORKOUT_LENGTH } from '@/services/levels/levelRule';
import type { Records } from '@/services/records/records';
import type { Levels } from '@/services/tasks/task';
import { dayAllReached, firstPerfectDay } from './logScans';
import { sinceStart } from './periods';

/** Stands for the date of a streak whose days were lost, and sorts before any other. */
export const UNDATED: Day = '0001-01-01';

export type MilestoneKind = 'right' | 'streak' | 'level' | 'perfect';

/** What milestones are worked out from. It is all kept for good, so none needs storing. */
export interface LastingRecords extends Pick<Records, 'DayStat' | 'WorkoutLog'> {
  levels: Levels;
  longestStreak?: number;
}

export interface Milestone {
  kind: MilestoneKind;
  goal: number;
  /** Unset while it lies ahead. */
  reachedOn?: Day;
  /** How much of one that lies ahead is done. */
  way?: { count: number; of: number };
}

interface Series {
  kind: MilestoneKind;
  goals: readonly number[];
  /** The day on which each goal was reached, as far as they were. */
  daysReached(records: LastingRecords, goals: readonly number[]): (Day | undefined)[];
}

function rightAnswerDays({ DayStat }: LastingRecords, goals: readonly number[]) {
  const days: Day[] = [];
  let count = 0;
  for (const { date, rightCount } of DayStat) {
    count += rightCount;
    while (count >= (goals[days.length] ?? Infinity)) days.push(date);
  }
  return days;
}

function streakDays({ DayStat, longestStreak = 0 }: LastingRecords, goals: readonly number[]) {
  const days: Day[] = [];
  const done = DayStat.filter((day) => day.dailyDone);
  done.forEach(({ date }, at) => {
    const goal = goals[days.length] ?? Infinity;
    const first = done[at + 1 - goal];
    if (first && daysBetween(first.date, date) + 1 === goal) days.push(date);
  });
  return goals.map((goal, at) => days[at] ?? (goal <= longestStreak ? UNDATED : undefined));
}

/** Of two that are reached on one day, the later in this list is told first. */
const MILESTONES: readonly Series[] = [
  {
    kind: 'right',
    goals: [100, 250, 500, 1000, 2500, 5000, 10_000, 25_000, 50_000, 100_000],
    daysReached: rightAnswerDays,
  },
  { kind: 'streak', goals: [3, 7, 14, 30, 60, 100, 200, 365, 730, 1000], daysReached: streakDays },
  {
    kind: 'level',
    goals: [2, 3, 4, 5, 6],
    daysReached: ({ WorkoutLog, levels }, goals) =>
      goals.map((goal) => dayAllReached(WorkoutLog, goal, levels)),
  },
  {
    kind: 'perfect',
    goals: [WORKOUT_LENGTH],
    daysReached: ({ WorkoutLog }) => [firstPerfectDay(WorkoutLog)],
  },
];

/** Those that were reached, the newest first, and the next one of each kind. */
export function milestonesOf(lasting: LastingRecords, today: Day) {
  const records = { ...lasting, WorkoutLog: sinceStart(lasting.WorkoutLog, today) };
  const reached: (Milestone & { reachedOn: Day })[] = [];
  const ahead: Milestone[] = [];
  for (const { kind, goals, daysReached } of MILESTONES) {
    const days = daysReached(records, goals);
    goals.forEach((goal, at) => {
      const reachedOn = days[at];
      if (reachedOn) reached.push({ kind, goal, reachedOn });
      else if (at === 0 || days[at - 1]) ahead.push({ kind, goal });
    });
  }
  reached.sort((x, y) => daysBetween(y.reachedOn, x.reachedOn)).reverse();
  return { reached, ahead };
}
