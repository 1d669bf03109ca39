import type { Moment } from '@/services/calendar/days';
import { skillNews, type SkillNews } from '@/services/focus/skillNews';
import { slowAnswers } from '@/services/learner/slowAnswers';
import { meanMs } from '@/services/numbers/times';
import { bestSprint } from '@/services/progress/sprintBest';
import type { Attempt, Records, Session } from '@/services/records/records';
import { rulesOf } from '@/services/records/roundKinds';
import { attemptsIn, findSession, isMiss } from '@/services/records/rows';
import { trickProgressOf } from '@/services/tricks/trickProgress';
import { suggestionAfter, type Suggestion } from './suggestion';
import { summarizeWorkout, type WorkoutSummary } from './workoutSummary';

export interface RoundSummary extends Omit<SkillNews, 'weak'> {
  session: Session;
  /** Empty if some were lost, as the mean time is then null. */
  answered: Attempt[];
  meanMs: number | null;
  skipped: number;
  misses: Attempt[];
  slow: Attempt[];
  suggestion: Suggestion | undefined;
  workout?: WorkoutSummary;
  sprint?: { best: number; isNewBest: boolean };
  trick?: { mastered: boolean };
}

/** Every figure on a summary, from stored records alone, so that it can be reopened. */
export function summarizeRound(
  records: Records,
  sessionId: string,
  now: Moment
): RoundSummary | undefined {
  const session = findSession(records, sessionId);
  if (session?.status !== 'finished') return undefined;
  const rules = rulesOf(session);
  const attempts = attemptsIn(records, sessionId);
  const answered = attempts.filter((attempt) => !attempt.skipped);
  const whole = answered.length === session.totalCount ? answered : [];
  const workout = rules.isWorkout ? summarizeWorkout(records, session, answered, now) : undefined;
  const { weak, ...skillNotes } = skillNews(records, session);
  const best = bestSprint(records.SprintBest, session);
  return {
    session,
    answered: whole,
    meanMs: meanMs(whole),
    skipped: attempts.length - answered.length,
    misses: answered.filter(isMiss),
    slow: rules.listsSlowAnswers ? slowAnswers(whole) : [],
    suggestion: suggestionAfter(session, workout?.levels ?? [], weak),
    workout,
    ...skillNotes,
    ...(rules.isSprint && {
      sprint: { best: best?.score ?? 0, isNewBest: best?.achievedAt === session.endedAt },
    }),
    ...(session.trickId && { trick: trickProgressOf(records.TrickProgress, session.trickId) }),
  };
}
