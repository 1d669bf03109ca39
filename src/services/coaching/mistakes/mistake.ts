import type { Problem } from '@/services/tasks/task';
import type { Working } from '../methods/method';
import type { Step } from '../steps';

/** One wrong answer that a slip gives, whole: the pad may cut it short. */
export interface Mistake {
  value: number;
  /** What it is called, as in "Looks like …". */
  name: string;
  /** The fact that shows what went wrong. */
  reason?: string;
  /** The step of a working where it happens, if the working has one. */
  stepIn?(working: Working): Step | undefined;
  /** A working with a round number gives it no chance to happen. */
  isAvoidable?: boolean;
}

export type Mistakes = (problem: Problem) => Mistake[];
