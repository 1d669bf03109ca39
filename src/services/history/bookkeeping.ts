import { dayOf, timestampOf, type Moment } from '@/services/calendar/days';
import { withFocusMovedOn } from '@/services/focus/focus';
import { judgeWorkout } from '@/services/levels/levelRule';
import { withUntimedScore } from '@/services/levels/untimedLevels';
import { requestKey } from '@/services/planning/roundRequest';
import { withDayChanged } from '@/services/progress/dayFigures';
import { withSprintScore } from '@/services/progress/sprintBest';
import { withWorkoutLogged } from '@/services/progress/workoutLog';
import type { Attempt, Records, Session } from '@/services/records/records';
import { isWorkout, rulesOf, subjectOf } from '@/services/records/roundKinds';
import {
  attemptDay,
  attemptsIn,
  findSession,
  sessionDay,
  tallied,
  withRow,
} from '@/services/records/rows';
import type { Decision } from '@/services/round/roundMachine';
import { streakAfterWorkout } from '@/services/streak/streak';
import { creditedDay, resumableWorkout } from '@/services/streak/workoutDay';
import { withTrickScore } from '@/services/tricks/trickProgress';
import { trimHistory } from './trimming';

export const withSession = (records: Records, session: Session): Records => ({
  ...records,
  Session: withRow(records.Session, 'id', session),
});

function sessionOf(records: Records, id: string): Session {
  const session = findSession(records, id);
  if (!session) throw new Error(`No session ${id}`);
  return session;
}

const ended = ({ plan, ...session }: Session, status: Session['status'], now: Moment): Session => ({
  ...session,
  status,
  endedAt: timestampOf(now),
});

function withDayCounts(records: Records, attempts: readonly Attempt[], now: Moment): Records {
  const DayStat = attempts
    .filter((attempt) => !attempt.skipped)
    .reduce(
      (stats, attempt) =>
        withDayChanged(stats, attemptDay(attempt, now), (row) => tallied(row, attempt)),
      records.DayStat
    );
  return { ...records, DayStat };
}

/** A workout's answers count at once; those of other rounds only when the round is finished. */
export function withAnswer(
  records: Records,
  ids: Pick<Attempt, 'id' | 'sessionId'>,
  { task, outcome, typed, ms }: Decision,
  now: Moment
): Records {
  const attempt: Attempt = {
    ...ids,
    ...task,
    ...(typed !== null && { typed }),
    correct: outcome === 'right',
    skipped: outcome === 'skipped',
    ms,
    createdAt: timestampOf(now),
    day: dayOf(now),
  };
  const session = tallied(sessionOf(records, ids.sessionId), attempt);
  const next = withSession({ ...records, Attempt: [...records.Attempt, attempt] }, session);
  return isWorkout(session) ? withDayCounts(next, [attempt], now) : next;
}

function withWorkoutCredited(records: Records, workout: Session, now: Moment): Records {
  const day = creditedDay(records, workout, now);
  const attempts = attemptsIn(records, workout.id);
  const OperationLevel = judgeWorkout(attempts).reduce(
    (rows, { op, to }) => withRow(rows, 'op', { op, level: to, updatedAt: timestampOf(now) }),
    records.OperationLevel
  );
  const DayStat = withDayChanged(records.DayStat, day, (row) => ({ ...row, dailyDone: true }));
  const { utcOffsetMinutes } = now;
  const credited = {
    ...withSession(records, { ...sessionOf(records, workout.id), day, utcOffsetMinutes }),
    OperationLevel,
    DayStat,
    WorkoutLog: withWorkoutLogged(records.WorkoutLog, day, attempts),
    Streak: streakAfterWorkout({ ...records, DayStat }, day),
  };
  return withFocusMovedOn(credited, workout.id, day, now);
}

/** The day's next step is done with any round like it, wherever that was begun. */
function withStepTicked(records: Records, session: Session, now: Moment): Records {
  const step = records.NextStep.at(-1);
  const isIt =
    step?.date === sessionDay(session, now) && requestKey(step) === requestKey(subjectOf(session));
  if (!isIt || step.done) return records;
  return { ...records, NextStep: withRow(records.NextStep, 'turn', { ...step, done: true }) };
}

export function withRoundFinished(records: Records, sessionId: string, now: Moment): Records {
  const session = sessionOf(records, sessionId);
  let next = withSession(records, ended(session, 'finished', now));
  if (isWorkout(session)) next = withWorkoutCredited(next, session, now);
  else next = withDayCounts(next, attemptsIn(next, sessionId), now);
  if (rulesOf(session).isSprint) next = withSprintScore(next, session, timestampOf(now));
  if (session.trickId) next = withTrickScore(next, session.trickId, session.rightCount);
  if (rulesOf(session).opensLevel) next = withUntimedScore(next, session);
  return trimHistory(withStepTicked(next, session, now), now);
}

/**
 * Abandons every round that cannot go on: all but a workout that can be resumed. An abandoned workout keeps its
 * answers, and other rounds lose theirs. For when no round is on screen.
 */
export function withLeftRoundsClosed(records: Records, now: Moment): Records {
  const resumable = resumableWorkout(records, now);
  const left = records.Session.filter((s) => s.status === 'active' && s !== resumable);
  if (left.length === 0) return records;
  const discarded = new Set(left.filter((s) => !isWorkout(s)).map((s) => s.id));
  const closed = left.reduce<Records>(
    (next, session) => withSession(next, ended(session, 'abandoned', now)),
    { ...records, Attempt: records.Attempt.filter((a) => !discarded.has(a.sessionId)) }
  );
  return trimHistory(closed, now);
}
