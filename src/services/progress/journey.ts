import type { Day } from '@/services/calendar/days';
import { currentLevels } from '@/services/levels/levelRule';
import { reachedLevels } from '@/services/levels/untimedLevels';
import { total } from '@/services/numbers/averages';
import type { Records } from '@/services/records/records';
import { LEVELS, OPERATIONS, type Level, type Operation } from '@/services/tasks/task';
import { comparePace, thenAndNow, type Comparison } from './comparison';
import { rightInAll } from './dayFigures';
import { highestLevel, workoutCount } from './logScans';
import { sinceStart } from './periods';

/** Everyone starts here, also those whose first workouts are older than the log. */
export const [FIRST_LEVEL] = LEVELS;

export interface Climb {
  op: Operation;
  level: Level;
  highest: number;
  /** The highest level was passed without the clock, and never reached in a workout. */
  isUntimed: boolean;
}

export interface Journey {
  firstDay: Day;
  workouts: number;
  rightCount: number;
  climbs: Climb[];
  levelsGained: number;
  /** Over all four operations, and only when it is beyond noise. */
  pace: Comparison | undefined;
}

function climbIn(records: Records, op: Operation, level: Level): Climb {
  const inWorkouts = Math.max(level, highestLevel(records.WorkoutLog, op));
  const highest = Math.max(inWorkouts, reachedLevels(records)[op]);
  return { op, level, highest, isUntimed: highest > inWorkouts };
}

/** How far the learner has come since their first day. */
export function journeyOf(records: Records, today: Day): Journey {
  const { DayStat, WorkoutLog } = records;
  const levels = currentLevels(records.OperationLevel);
  const pace = comparePace(thenAndNow(sinceStart(WorkoutLog, today), levels, today));
  const unloggedDays = DayStat.filter((day) => day.dailyDone).length - WorkoutLog.length;
  return {
    firstDay: sinceStart(DayStat, today)[0]?.date ?? today,
    workouts: workoutCount(WorkoutLog) + Math.max(0, unloggedDays),
    rightCount: rightInAll(DayStat),
    climbs: OPERATIONS.map((op) => climbIn(records, op, levels[op])),
    levelsGained: total(Object.values(levels).map((level) => level - FIRST_LEVEL)),
    pace: pace?.change === 'unclear' ? undefined : pace,
  };
}
