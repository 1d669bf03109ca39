import { medianMs } from '@/services/numbers/times';
import type { Attempt } from '@/services/records/records';
import { newestAnswered } from '@/services/records/rows';
import type { Operation } from '@/services/tasks/task';

export const FIGURES_WINDOW = 100;

export interface OperationFigures {
  answered: number;
  /** Whole percent; 100 only without a miss. */
  accuracy: number | null;
  medianMs: number | null;
}

export function operationFigures(attempts: readonly Attempt[], op: Operation): OperationFigures {
  const answered = newestAnswered(attempts, op, FIGURES_WINDOW);
  const right = answered.filter((attempt) => attempt.correct);
  return {
    answered: answered.length,
    accuracy: answered.length ? Math.round((100 * right.length) / answered.length) : null,
    medianMs: medianMs(right),
  };
}
