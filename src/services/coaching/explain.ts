import type { Problem, TrickId } from '@/services/tasks/task';
import type { Working } from './methods/method';
import { trickFor } from './methods/tricks';
import { openHardestStep, openStep, type OpenedStep } from './openedStep';
import type { Drawing } from './pictures/drawing';
import { pictureOf } from './pictures/picture';
import type { Slip } from './slips';
import { step, type Step } from './steps';
import { workingsFor } from './workings';

/** Numbers that no level or trick asks may have no method, and get only their result. */
export interface Explanation extends Partial<Pick<Working, 'methodId' | 'method'>> {
  /** The lines to show, with those of the opened step in its place. */
  steps: Step[];
  openedStep?: OpenedStep;
  /** The working has a round number where the slip had a carry or a borrow. */
  avoidsSlip?: boolean;
  picture?: Drawing;
  /** A trick that fits the task. */
  trickId?: TrickId;
}

export function explainBy(
  problem: Problem,
  working: Working,
  openedStep = openHardestStep(working)
): Explanation {
  const steps = working.steps.flatMap((line) =>
    line === openedStep?.step ? openedStep.lines : [line]
  );
  return {
    methodId: working.methodId,
    method: working.method,
    steps,
    openedStep,
    picture: pictureOf(working, steps, openedStep?.isSlip ? openedStep.lines : []),
    trickId:
      problem.trickId ?? working.trickId ?? (steps.length > 1 ? trickFor(problem) : undefined),
  };
}

/** The easiest working. After a slip, the easiest that has the slip's step or avoids it. */
export function explain(problem: Problem, slip?: Slip): Explanation {
  const workings = workingsFor(problem);
  for (const working of workings) {
    const slipStep = working.steps.length > 1 && slip?.stepIn?.(working);
    if (slipStep) return explainBy(problem, working, openStep(working, slipStep, true));
    if (slip?.isAvoidable && working.avoidsCrossing) {
      return { ...explainBy(problem, working), avoidsSlip: true };
    }
  }
  const [easiest] = workings;
  return easiest
    ? explainBy(problem, easiest)
    : { steps: [step(problem.op, problem.a, problem.b)] };
}
