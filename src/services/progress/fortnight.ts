import { dayOf, shiftDay, type Moment } from '@/services/calendar/days';
import { WORKOUT_LENGTH } from '@/services/levels/levelRule';
import { rowOn } from '@/services/records/datedRows';
import type { DayStat, Records } from '@/services/records/records';
import { isWorkout } from '@/services/records/roundKinds';
import { sessionDay } from '@/services/records/rows';
import { rightInAll, statsEnding, wasTrained } from './dayFigures';

const CHART_DAYS = 14;

export interface ChartDay extends DayStat {
  workout: 'done' | 'doneAfterMidnight' | 'forDayBefore' | 'unfinished' | 'none';
}

export interface Fortnight {
  days: ChartDay[];
  rightCount: number;
  daysTrained: number;
}

/** A done day with less than a workout's answers: the rest were given on the next date. */
const ranPastMidnight = (stat?: DayStat) => !!stat?.dailyDone && stat.totalCount < WORKOUT_LENGTH;

export function lastFortnight(records: Records, now: Moment): Fortnight {
  const unfinished = records.Session.filter(
    (session) => isWorkout(session) && session.status !== 'finished' && session.totalCount > 0
  ).map((session) => sessionDay(session, now));

  function workoutOn(stat: DayStat): ChartDay['workout'] {
    if (stat.dailyDone) return ranPastMidnight(stat) ? 'doneAfterMidnight' : 'done';
    if (unfinished.includes(stat.date)) return 'unfinished';
    const dayBefore = rowOn(records.DayStat, shiftDay(stat.date, -1));
    return stat.totalCount > 0 && ranPastMidnight(dayBefore) ? 'forDayBefore' : 'none';
  }

  const stats = statsEnding(records.DayStat, dayOf(now), CHART_DAYS);
  const days = stats.map((stat) => ({ ...stat, workout: workoutOn(stat) }));
  return {
    days,
    rightCount: rightInAll(days),
    daysTrained: days.filter(wasTrained).length,
  };
}
