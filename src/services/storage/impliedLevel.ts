import { judgeWorkout, levelAfter } from '@/services/levels/levelRule';
import { loggedOperations } from '@/services/progress/workoutLog';
import type { OperationLevel, Records, Session } from '@/services/records/records';
import { isWorkout, rulesOf } from '@/services/records/roundKinds';
import { attemptsIn, endOf } from '@/services/records/rows';
import type { Operation } from '@/services/tasks/task';

const showsOwnLevel = (session: Session) => rulesOf(session).usesOwnLevels && !session.level;

function fromRounds(records: Records, op: Operation): OperationLevel | undefined {
  for (const session of records.Session.filter(showsOwnLevel).reverse()) {
    const own = attemptsIn(records, session.id).filter((attempt) => attempt.op === op);
    const movedLevels = isWorkout(session) && session.status === 'finished';
    const level = movedLevels ? judgeWorkout(own)[0]?.to : own[0]?.level;
    // What came before a workout whose answers are gone is out of date.
    if (level || movedLevels) return level && { op, level, updatedAt: endOf(session) };
  }
  return undefined;
}

function fromLog(records: Records, op: Operation): OperationLevel | undefined {
  const last = loggedOperations(records.WorkoutLog, op).at(-1);
  if (!last) return undefined;
  // The log has no median time, and its pace comes nearest.
  const level = levelAfter(last.level, last.right, last.paceMs ?? Infinity);
  return { op, level, updatedAt: new Date(last.day).toISOString() };
}

/** The level that the newest rounds show, or else the log of workouts. */
export const impliedLevel = (records: Records, op: Operation) =>
  fromRounds(records, op) ?? fromLog(records, op);
