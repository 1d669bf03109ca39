import { dayOf } from '@/services/calendar/days';
import { currentMoment } from '@/services/device/clock';
import { currentLevels } from '@/services/levels/levelRule';
import { hasTrained } from '@/services/records/rows';
import { fortnightEnding } from '@/services/statistics/dayFigures';
import { operationFigures } from '@/services/statistics/operationFigures';
import { shownStreak } from '@/services/workout/streak';
import { OPERATIONS } from '@/services/tasks/task';
import { workoutToday } from '@/services/workout/workoutDay';
import { trainer } from '@/store/trainerStore';

/** Every figure that Home and Progress show. */
export function figures(records = trainer().records) {
  const now = currentMoment();
  const { done, answered, finished } = workoutToday(records, now);
  return {
    hasTrained: hasTrained(records),
    workout: { done, answered, score: finished?.rightCount },
    streak: { current: shownStreak(records.Streak, dayOf(now)), longest: records.Streak.longest },
    levels: currentLevels(records.OperationLevel),
    fortnight: fortnightEnding(records.DayStat, dayOf(now)),
    operations: OPERATIONS.map((op) => operationFigures(records.Attempt, op)),
  };
}
