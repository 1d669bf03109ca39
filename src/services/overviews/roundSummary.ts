import { dayOf, type Moment } from '@/services/calendar/days';
import { focusResult, type FocusResult } from '@/services/focus/focusFigures';
import { recentEvidence } from '@/services/learner/evidence';
import { slowAnswers } from '@/services/learner/slowAnswers';
import { meanMs } from '@/services/numbers/times';
import { requestFor, type RoundRequest } from '@/services/planning/roundRequest';
import { paceThen, type PaceThen } from '@/services/progress/paceThen';
import { bestSprint } from '@/services/progress/sprintBest';
import type { Attempt, Records, Session } from '@/services/records/records';
import { rulesOf, subjectOf } from '@/services/records/roundKinds';
import { attemptsIn, findSession, isMiss } from '@/services/records/rows';
import { trickProgressOf } from '@/services/tricks/trickProgress';
import { nextStepOverview, type NextStepOverview } from './nextStepOverview';
import { summarizeWorkout, type WorkoutSummary } from './workoutSummary';

export interface RoundSummary {
  session: Session;
  /** Empty if some were lost, as the mean time is then null. */
  answered: Attempt[];
  meanMs: number | null;
  skipped: number;
  misses: Attempt[];
  slow: Attempt[];
  /** The answers whose method was done step by step, and then right alone. */
  ticked: Attempt[];
  /** The same round once more, where that is worth offering. */
  again: RoundRequest | undefined;
  workout?: WorkoutSummary;
  nextStep?: NextStepOverview;
  focusResult?: FocusResult;
  paceThen?: PaceThen;
  sprint?: { best: number; isNewBest: boolean };
  trick?: { mastered: boolean };
}

/** An answer's latest step-by-step round decides. */
function isTicked(records: Records, { id }: Attempt): boolean {
  const round = records.Session.findLast(
    (one) => one.attemptId === id && one.status === 'finished'
  );
  return round !== undefined && attemptsIn(records, round.id).at(-1)?.correct === true;
}

function workoutParts(records: Records, session: Session, answered: Attempt[], now: Moment) {
  const workout = summarizeWorkout(records, session, answered, now);
  const nextStep = nextStepOverview(records, now);
  const hasRisen = workout.levels.some(({ from, to }) => to > from);
  const parts = { workout, nextStep, focusResult: focusResult(records, session.id) };
  return hasRisen && !nextStep?.offersWorkout ? parts : { ...parts, again: undefined };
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
  const best = bestSprint(records.SprintBest, session);
  return {
    session,
    answered: whole,
    meanMs: meanMs(whole),
    skipped: attempts.length - answered.length,
    misses: answered.filter(isMiss),
    slow: rules.listsSlowAnswers ? slowAnswers(whole, recentEvidence(records)) : [],
    ticked: answered.filter((attempt) => isTicked(records, attempt)),
    again: requestFor(subjectOf(session)),
    ...(rules.isWorkout && workoutParts(records, session, answered, now)),
    ...(rules.comparesPace && { paceThen: paceThen(records.WorkoutLog, whole, dayOf(now)) }),
    ...(rules.isSprint && {
      sprint: { best: best?.score ?? 0, isNewBest: best?.achievedAt === session.endedAt },
    }),
    ...(session.trickId && { trick: trickProgressOf(records.TrickProgress, session.trickId) }),
  };
}
