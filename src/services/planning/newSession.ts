import { dayOf, timestampOf, type Moment } from '@/services/calendar/days';
import { SESSION_VARIANTS, type Session } from '@/services/records/records';
import { ROUND_RULES, type RoundSubject } from '@/services/records/roundKinds';
import type { Question } from '@/services/round/questions';
import type { Random } from '@/services/tasks/random';

export interface RoundPlan {
  session: Session;
  /** What is still to be asked. */
  questions: Question[];
  answeredBefore: number;
}

export interface PlanSources {
  now: Moment;
  random: Random;
  newId(): string;
}

export function newSession(
  { kind, ...about }: RoundSubject & Pick<Session, 'attemptId'>,
  { now, newId }: PlanSources
): Session {
  const variant = SESSION_VARIANTS.find((one) => one === kind);
  return {
    id: newId(),
    kind: ROUND_RULES[kind].storedAs,
    ...(variant && { variant }),
    ...about,
    startedAt: timestampOf(now),
    status: 'active',
    rightCount: 0,
    totalCount: 0,
    day: dayOf(now),
  };
}
