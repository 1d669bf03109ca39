import type { Records } from '@/services/records/records';
import { attemptsIn } from '@/services/records/rows';
import { newSession, type PlanSources, type RoundPlan } from '@/services/round/newSession';
import { resumableWorkout } from './workoutDay';
import { drawWorkout } from './workoutTasks';

/** The workout that is under way, or a new one. */
export function planWorkout(records: Records, sources: PlanSources): RoundPlan {
  const underWay = resumableWorkout(records, sources.now);
  const answered = underWay ? attemptsIn(records, underWay.id) : [];
  const { tasks, skill } = drawWorkout(records, answered, sources.now, sources.random);
  const session = underWay ?? newSession({ kind: 'daily', op: 'mix', skill }, sources);
  return { session, tasks, answeredBefore: answered.length };
}
