import { dayOf, type Moment } from '@/services/calendar/days';
import { currentLevels } from '@/services/levels/levelRule';
import { statsEnding } from '@/services/progress/dayFigures';
import type { DayStat, Records } from '@/services/records/records';
import type { StreakFigures } from '@/services/streak/streak';
import { streakToShow, workoutToday, type WorkoutToday } from '@/services/streak/workoutDay';
import type { Levels } from '@/services/tasks/task';
import { nextStepOverview, type NextStepOverview } from './nextStepOverview';

export interface HomeOverview {
  streak: StreakFigures;
  /** The last seven days, ending with today. */
  week: DayStat[];
  workout: WorkoutToday;
  levels: Levels;
  nextStep: NextStepOverview | undefined;
  /** No workout was ever finished, so Home says what one is. */
  isNewcomer: boolean;
}

/** Every figure on Home. */
export function homeOverview(records: Records, now: Moment): HomeOverview {
  const streak = streakToShow(records, now);
  const workout = workoutToday(records, now);
  return {
    streak,
    week: statsEnding(records.DayStat, dayOf(now), 7),
    workout,
    nextStep: workout.done ? nextStepOverview(records, now) : undefined,
    levels: currentLevels(records.OperationLevel),
    isNewcomer: streak.longest === 0,
  };
}
