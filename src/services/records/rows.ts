import { dayOfTimestamp, type Day, type Moment } from '@/services/calendar/days';
import type { Operation } from '@/services/tasks/task';
import type { Attempt, Records, Session } from './records';
import { isWorkout } from './roundKinds';

/** Replaces the row that has the same `field`, or appends. */
export function withRow<Row>(rows: readonly Row[], field: keyof Row, row: Row): Row[] {
  const index = rows.findLastIndex((other) => other[field] === row[field]);
  return index < 0 ? [...rows, row] : rows.map((other, at) => (at === index ? row : other));
}

export const findSession = (records: Records, id: string) =>
  records.Session.findLast((session) => session.id === id);

export const finishedRounds = (records: Records, kind: Session['kind']) =>
  records.Session.filter((session) => session.kind === kind && session.status === 'finished');

export const attemptsIn = (records: Records, sessionId: string) =>
  records.Attempt.filter((attempt) => attempt.sessionId === sessionId);

/** The answers given in daily workouts, finished or not. */
export function workoutAnswers(records: Records): Attempt[] {
  const workouts = new Set(records.Session.filter(isWorkout).map((s) => s.id));
  return records.Attempt.filter((attempt) => workouts.has(attempt.sessionId));
}

export const newestAnswered = (attempts: readonly Attempt[], op: Operation, count: number) =>
  attempts.filter((attempt) => attempt.op === op && !attempt.skipped).slice(-count);

export const isMiss = (attempt: Attempt) => !attempt.correct && !attempt.skipped;

export const tallied = <Row extends { rightCount: number; totalCount: number }>(
  row: Row,
  { correct, skipped }: Attempt
): Row => ({
  ...row,
  rightCount: row.rightCount + Number(correct),
  totalCount: row.totalCount + Number(!skipped),
});

export const attemptDay = (attempt: Attempt, now: Moment): Day =>
  attempt.day ?? dayOfTimestamp(attempt.createdAt, now);

export const endOf = (session: Session) => session.endedAt ?? session.startedAt;

export const sessionDay = (session: Session, now: Moment): Day =>
  session.day ?? dayOfTimestamp(endOf(session), now);

export const hasTrained = ({ DayStat, Attempt, Streak }: Records) =>
  Streak.longest > 0 ||
  DayStat.some((day) => day.totalCount > 0) ||
  Attempt.some((a) => !a.skipped);
