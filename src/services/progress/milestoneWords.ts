import { shortDate } from '@/services/calendar/dayNames';
import type { Day } from '@/services/calendar/days';
import { counted, withCommas } from '@/services/numbers/numberWords';
import { UNDATED, type Milestone, type MilestoneKind } from './milestones';

const TITLES: Record<MilestoneKind, (goal: number) => string> = {
  right: (goal) => counted(goal, 'right answer'),
  streak: (goal) => `${withCommas(goal)}-day streak`,
  level: (goal) => `All four at level ${goal}`,
  perfect: (goal) => `First ${goal}/${goal} workout`,
};

export const milestoneTitle = ({ kind, goal }: Milestone) => TITLES[kind](goal);

/** When it was reached, or how much of it is done. */
export function milestoneState({ reachedOn, way }: Milestone, today: Day): string {
  if (reachedOn === UNDATED) return 'Reached';
  if (reachedOn) return reachedOn === today ? 'Today' : shortDate(reachedOn, today);
  return way ? `${withCommas(way.count)} of ${withCommas(way.of)}` : 'Not yet';
}
