import type { Problem } from '@/services/tasks/task';
import { explain } from './explain';
import type { Slip } from './slips';
import type { Step } from './steps';

/** A working as the learner does it on the pad, one result after the other. */
export interface Walkthrough {
  /** Equal for tasks that are done the same way. */
  methodId: string;
  /** The method in one line that gives no result away. */
  cue: string;
  steps: Step[];
}

/** Nothing for a task that has nothing to take apart. */
export function walkthroughOf(problem: Problem, slip?: Slip): Walkthrough | undefined {
  const { method, steps } = explain(problem, slip);
  return steps.length > 1 ? { methodId: method.replace(/\d/g, ''), cue: method, steps } : undefined;
}

/** Nothing unless that method is a good one for the task. */
export function walkthroughBy(problem: Problem, methodId: string): Walkthrough | undefined {
  const walkthrough = walkthroughOf(problem);
  return walkthrough?.methodId === methodId ? walkthrough : undefined;
}
