import { dayOf, type Moment } from '@/services/calendar/days';
import { currentLevels } from '@/services/levels/levelRule';
import { rightInAll } from '@/services/progress/dayFigures';
import { milestonesOf, type Milestone } from '@/services/progress/milestones';
import type { Records } from '@/services/records/records';
import { streakToShow } from '@/services/streak/workoutDay';
import { OPERATIONS } from '@/services/tasks/task';

export interface MilestoneOverview {
  /** The newest first. */
  reached: Milestone[];
  /** The nearest first. */
  ahead: Milestone[];
}

/** Training is sure to bring a count nearer. A level or a perfect score may take months. */
const nearness = ({ kind, way }: Milestone) => (way && kind !== 'level' ? way.count / way.of : 0);

export function milestoneOverview(records: Records, now: Moment): MilestoneOverview {
  const levels = currentLevels(records.OperationLevel);
  const { current, longest } = streakToShow(records, now);
  const lasting = { ...records, levels, longestStreak: longest };
  const { reached, ahead } = milestonesOf(lasting, dayOf(now));

  function wayTo({ kind, goal }: Milestone): Milestone['way'] {
    if (kind === 'right') return { count: rightInAll(records.DayStat), of: goal };
    if (kind === 'streak') return { count: current, of: goal };
    if (kind === 'perfect') return undefined;
    return { count: OPERATIONS.filter((op) => levels[op] >= goal).length, of: OPERATIONS.length };
  }

  const ways = ahead.map((milestone) => ({ ...milestone, way: wayTo(milestone) }));
  return { reached, ahead: ways.sort((x, y) => nearness(y) - nearness(x)) };
}
