import { isKeySlip } from '@/services/coaching/slips';
import { currentLevels } from '@/services/levels/levelRule';
import type { Attempt, Records } from '@/services/records/records';
import { rulesOf } from '@/services/records/roundKinds';
import { newestAnswered, workoutAnswers } from '@/services/records/rows';
import { OPERATIONS } from '@/services/tasks/task';

/** For each operation: two weeks of workouts. */
const ANSWERS_READ = 70;

export const isSlipOfThumb = (attempt: Attempt) =>
  !attempt.correct && typeof attempt.typed === 'number' && isKeySlip(attempt, attempt.typed);

/** The answers that show what the learner can do lately, oldest first. */
export function recentEvidence(records: Records): Attempt[] {
  const levels = currentLevels(records.OperationLevel);
  const tests = new Set(
    records.Session.filter((one) => one.status === 'finished' && rulesOf(one).testsLearner).map(
      ({ id }) => id
    )
  );
  const newest = (attempts: readonly Attempt[]) =>
    OPERATIONS.flatMap((op) => newestAnswered(attempts, op, ANSWERS_READ));
  // Practice at the learner's level adds to the workouts, and never pushes them out.
  const read = new Set([
    ...newest(workoutAnswers(records)),
    ...newest(records.Attempt).filter(
      (one) => tests.has(one.sessionId) && one.level === levels[one.op]
    ),
  ]);
  return records.Attempt.filter((attempt) => read.has(attempt) && !isSlipOfThumb(attempt));
}
