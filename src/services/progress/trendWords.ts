import { shortDate } from '@/services/calendar/dayNames';
import type { Day } from '@/services/calendar/days';
import { targetWords } from '@/services/levels/levelWords';
import { counted, inSeconds } from '@/services/numbers/numberWords';
import type { Stretch, Timeline } from './timeline';
import { WORKOUTS_FOR_A_TREND, type Trend } from './trend';
import type { WorkoutPace } from './workoutPace';

function spanWords(days: number): string {
  if (days < 14) return days === 1 ? 'one day' : `the last ${days} days`;
  return `the last ${days < 63 ? `${Math.round(days / 7)} weeks` : `${Math.round(days / 30)} months`}`;
}

export function trendWords(trend: Trend): string {
  switch (trend.kind) {
    case 'faster':
    case 'slower':
      return (
        `${trend.kind === 'faster' ? 'Faster' : 'Slower'} at level ${trend.level}: ` +
        `${inSeconds(trend.paceMs)}, was ${inSeconds(trend.earlierMs)}`
      );
    case 'steady':
      return `Steady at ${inSeconds(trend.paceMs)}`;
    case 'climb':
      return `Level ${trend.from} → ${trend.level} in ${spanWords(trend.days)}`;
    case 'early': {
      const noun = trend.workoutsNeeded < WORKOUTS_FOR_A_TREND ? 'more workout' : 'workout';
      return `A trend needs ${counted(trend.workoutsNeeded, noun)} at level ${trend.level}`;
    }
  }
}

/** Screen readers name the arrow, or skip it. */
export const spokenTrend = (trend: Trend) => trendWords(trend).replace('→', 'to');

export const usualPaceWords = ({ change, share }: NonNullable<WorkoutPace['usual']>) =>
  change === 'steady'
    ? 'About your usual pace'
    : `${Math.round(100 * share)}% ${change} than your usual pace`;

export const stretchDates = ({ from, to }: Stretch, today: Day) =>
  from === to ? shortDate(to, today) : `${shortDate(from, to)} – ${shortDate(to, today)}`;

export const stretchWords = ({ level, paceMs }: Stretch) =>
  `Level ${level}, ${paceMs ? `${inSeconds(paceMs)} a task` : 'none right'}, target ${targetWords(level)}`;

export function timelineWords({ stretches, to }: Timeline): string {
  const ends = new Set([stretches[0], stretches.at(-1)]);
  const parts = [...ends].map((end) => end && `${stretchDates(end, to)}: ${stretchWords(end)}`);
  return `Chart of level and pace. ${parts.join('. ')}.`;
}
