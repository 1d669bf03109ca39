import { dayOf, timestampOf, type Moment } from '@/services/calendar/days';
import type { Session } from '@/services/records/records';
import type { Random } from '@/services/tasks/random';
import type { Task } from '@/services/tasks/task';

export interface RoundPlan {
  session: Session;
  /** The tasks still to be asked. */
  tasks: Task[];
  answeredBefore: number;
}

export interface PlanSources {
  now: Moment;
  random: Random;
  newId(): string;
}

export const newSession = (
  about: Pick<Session, 'kind' | 'op' | 'level' | 'trickId' | 'skill'>,
  { now, newId }: PlanSources
): Session => ({
  id: newId(),
  ...about,
  startedAt: timestampOf(now),
  status: 'active',
  rightCount: 0,
  totalCount: 0,
  day: dayOf(now),
});
