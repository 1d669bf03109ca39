import { shortDate, spanInWords } from '@/services/calendar/dayNames';
import type { Day } from '@/services/calendar/days';
import { inSeconds } from '@/services/numbers/numberWords';
import { toTenths } from '@/services/numbers/times';
import type { Comparison } from './comparison';
import { FIRST_LEVEL } from './journey';
import type { Stretch } from './timeline';
import type { Trend } from './trend';

/** From the times as they are shown: these learners will check the sum. */
export const percentChanged = ({ earlierMs, laterMs }: Comparison) =>
  `${Math.round(100 * Math.abs(toTenths(laterMs) / toTenths(earlierMs) - 1))}%`;

/** "18% faster" */
export const changeWords = (comparison: Comparison) =>
  `${percentChanged(comparison)} ${comparison.change}`;

export function trendWords(trend: Trend, today: Day): string {
  const since = (day: Day) => (day >= today ? 'today' : `since ${shortDate(day, today)}`);
  switch (trend.kind) {
    case 'none':
      return 'No workout yet';
    case 'away':
      return `Last workout on ${shortDate(trend.since, today)}`;
    case 'fall':
      return `Down from level ${trend.from} to ${trend.level} ${since(trend.since)}`;
    case 'pace':
      return `${changeWords(trend.comparison)} ${since(trend.comparison.since)}`;
    case 'climb':
      return `Level ${FIRST_LEVEL} → ${trend.level} since you started`;
    case 'stay':
      return `At level ${trend.level} ${since(trend.since)}`;
  }
}

/** Screen readers name the arrow, or skip it. */
export const spokenTrend = (trend: Trend, today: Day) =>
  trendWords(trend, today).replace('→', 'to');

export const stretchDates = ({ from, to }: Stretch, today: Day) => spanInWords(from, to, today);

export const stretchWords = ({ level, paceMs }: Stretch) =>
  `Level ${level}, ${paceMs ? `${inSeconds(paceMs)} a task` : 'none right'}`;
