import { dayOf, type Moment } from '@/services/calendar/days';
import { currentFocus } from '@/services/focus/focus';
import { currentLevels } from '@/services/levels/levelRule';
import { lastFortnight, type Fortnight } from '@/services/progress/fortnight';
import { journeyOf, type Journey } from '@/services/progress/journey';
import { operationFigures, type OperationFigures } from '@/services/progress/operationFigures';
import { trendOf, type Trend } from '@/services/progress/trend';
import type { Focus, Records } from '@/services/records/records';
import { hasTrained } from '@/services/records/rows';
import type { StreakFigures } from '@/services/streak/streak';
import { streakToShow } from '@/services/streak/workoutDay';
import { OPERATIONS, type Level, type Operation } from '@/services/tasks/task';
import { milestoneOverview, type MilestoneOverview } from './milestoneOverview';

export interface OperationRow {
  op: Operation;
  level: Level;
  figures: OperationFigures;
  trend: Trend;
}

export interface ProgressOverview {
  streak: StreakFigures;
  focus: Focus | undefined;
  fortnight: Fortnight;
  journey: Journey;
  milestones: MilestoneOverview;
  operations: OperationRow[];
}

/** Every figure on Progress; nothing before the first kept answer. */
export function progressOverview(records: Records, now: Moment): ProgressOverview | undefined {
  if (!hasTrained(records)) return undefined;
  const levels = currentLevels(records.OperationLevel);
  return {
    streak: streakToShow(records, now),
    focus: currentFocus(records),
    fortnight: lastFortnight(records, now),
    journey: journeyOf(records, dayOf(now)),
    milestones: milestoneOverview(records, now),
    operations: OPERATIONS.map((op) => ({
      op,
      level: levels[op],
      figures: operationFigures(records.Attempt, op),
      trend: trendOf(records.WorkoutLog, op, levels[op], dayOf(now)),
    })),
  };
}
