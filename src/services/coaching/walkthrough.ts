import type { Problem } from '@/services/tasks/task';
import { CUES } from './cueWords';
import { explain, explainBy, type Explanation } from './explain';
import { nameSlip, type Slip } from './slips';
import type { Step } from './steps';
import { goodWorkingBy } from './workings';

/** A working as the learner does it on the pad, one result after the other. */
export interface Walkthrough {
  /** Equal for tasks that are done the same way. */
  methodId: string;
  /** The method in one line that gives no result away. */
  cue: string;
  steps: Step[];
}

const onThePad = ({ methodId, steps }: Explanation): Walkthrough | undefined =>
  methodId && methodId !== 'one-line' ? { methodId, cue: CUES[methodId], steps } : undefined;

/** The working that the task's card shows. Nothing for a task that has nothing to take apart. */
export const walkthroughOf = (problem: Problem, slip?: Slip) => onThePad(explain(problem, slip));

/** The same for an answered task, whose slip decides the working. */
export const walkthroughAfter = (problem: Problem, typed?: number | null) =>
  walkthroughOf(problem, typeof typed === 'number' ? nameSlip(problem, typed) : undefined);

/** Nothing unless that method is a good one for the task. */
export function walkthroughBy(problem: Problem, methodId: string): Walkthrough | undefined {
  const working = goodWorkingBy(problem, methodId);
  return working && onThePad(explainBy(problem, working));
}
