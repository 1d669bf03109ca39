import { judgeWorkout, type Verdict } from '@/services/levels/levelRule';
import type { Attempt, Records, Session } from '@/services/records/records';
import { attemptsIn, findSession, isMiss } from '@/services/records/rows';
import { meanMs } from '@/services/statistics/times';
import { trickProgressOf } from '@/services/tricks/trickProgress';
import { bestSprint } from './sprintBest';

export interface RoundSummary {
  session: Session;
  meanMs: number | null;
  skipped: number;
  misses: Attempt[];
  verdicts: Verdict[];
  sprint?: { best: number; isNewBest: boolean };
  trick?: { mastered: boolean };
}

/** Built from stored records alone, so that a summary can be reopened. */
export function summarizeRound(records: Records, sessionId: string): RoundSummary | undefined {
  const session = findSession(records, sessionId);
  const attempts = attemptsIn(records, sessionId);
  const answered = attempts.filter((attempt) => !attempt.skipped);
  if (session?.status !== 'finished') return undefined;
  const best = bestSprint(records.SprintBest, session);
  return {
    session,
    meanMs: meanMs(answered),
    skipped: attempts.length - answered.length,
    misses: answered.filter(isMiss),
    verdicts: session.kind === 'daily' ? judgeWorkout(answered) : [],
    ...(session.kind === 'sprint' && {
      sprint: { best: best?.score ?? 0, isNewBest: best?.achievedAt === session.endedAt },
    }),
    ...(session.trickId && { trick: trickProgressOf(records.TrickProgress, session.trickId) }),
  };
}
