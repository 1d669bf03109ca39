import { dayOf, type Moment } from '@/services/calendar/days';
import type { DayStat, Records } from '@/services/records/records';
import { isWorkout } from '@/services/records/roundKinds';
import { sessionDay } from '@/services/records/rows';
import { statsEnding, wasTrained } from './dayFigures';

const CHART_DAYS = 14;

export interface ChartDay extends DayStat {
  workout: 'done' | 'unfinished' | 'none';
}

export interface Fortnight {
  days: ChartDay[];
  rightCount: number;
  daysTrained: number;
}

export function lastFortnight(records: Records, now: Moment): Fortnight {
  const unfinished = records.Session.filter(
    (session) => isWorkout(session) && session.status !== 'finished' && session.totalCount > 0
  ).map((session) => sessionDay(session, now));
  const days = statsEnding(records.DayStat, dayOf(now), CHART_DAYS).map((stat): ChartDay => ({
    ...stat,
    workout: stat.dailyDone ? 'done' : unfinished.includes(stat.date) ? 'unfinished' : 'none',
  }));
  return {
    days,
    rightCount: days.reduce((sum, day) => sum + day.rightCount, 0),
    daysTrained: days.filter(wasTrained).length,
  };
}
