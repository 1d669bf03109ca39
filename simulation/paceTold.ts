import type { Day } from '@/services/calendar/days';
import { journeyOf } from '@/services/progress/journey';
import { trendOf } from '@/services/progress/trend';
import type { Records } from '@/services/records/records';

/** Every change of pace that Progress tells of: in "Since you started", and on the four cards. */
export function paceChangesTold(records: Records, today: Day) {
  const { pace, climbs } = journeyOf(records, today);
  const onCards = climbs.flatMap(({ op, level }) => {
    const trend = trendOf(records.WorkoutLog, op, level, today);
    return trend.kind === 'pace' ? trend.comparison : [];
  });
  return [pace ?? [], onCards].flat().map(({ change }) => change);
}
