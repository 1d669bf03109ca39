import { currentMoment } from '@/services/device/clock';
import { homeOverview } from '@/services/overviews/homeOverview';
import { operationOverview } from '@/services/overviews/operationOverview';
import { progressOverview } from '@/services/overviews/progressOverview';
import { OPERATIONS } from '@/services/tasks/task';
import { trainer } from '@/store/trainerStore';

/** What Home, Progress and the operations' pages show, from the screens' own functions. */
export function figures(records = trainer().records, now = currentMoment()) {
  const { workout, ...home } = homeOverview(records, now);
  const { finished, ...state } = workout;
  const progress = progressOverview(records, now);
  return {
    ...home,
    workout: { ...state, score: finished?.rightCount },
    ...progress,
    hasTrained: !!progress,
    pages: OPERATIONS.map((op) => operationOverview(records, op, 'month', now)),
  };
}
