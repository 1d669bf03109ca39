import { effortOf } from '@/services/tasks/effort';
import type { Problem, TrickId } from '@/services/tasks/task';
import type { Working } from './methods/method';
import { trickFor } from './methods/tricks';
import { openHardestStep, openSlipStep, type OpenedStep } from './openedStep';
import type { Drawing } from './pictures/drawing';
import { pictureOf } from './pictures/picture';
import type { Slip } from './slips';
import { step, type Step } from './steps';
import { stepEffort, workingsFor } from './workings';

/** Equal efforts may differ by a rounding error. */
const SLACK = 1e-9;

export interface Explanation {
  method: string;
  /** The lines to show, with those of the opened step in its place. */
  steps: Step[];
  openedStep?: OpenedStep;
  picture?: Drawing;
  /** A trick that fits the task. */
  trickId?: TrickId;
}

/** Nothing, if one of the lines would be harder than the task. */
function laidOut(
  problem: Problem,
  working: Working,
  openedStep?: OpenedStep
): Explanation | undefined {
  const steps = working.steps.flatMap((line) =>
    line === openedStep?.step ? openedStep.lines : [line]
  );
  if (steps.some((line) => stepEffort(line) > effortOf(problem) + SLACK)) return undefined;
  return {
    method: working.method,
    steps,
    openedStep,
    picture: pictureOf(
      working,
      steps,
      openedStep?.isSlip ? [openedStep.step, ...openedStep.lines] : []
    ),
    trickId:
      problem.trickId ?? working.trickId ?? (steps.length > 1 ? trickFor(problem) : undefined),
  };
}

/** The easiest working. After a slip, the easiest that has the step where the slip happened. */
export function explain(problem: Problem, slip?: Slip): Explanation {
  const workings = workingsFor(problem);
  for (const working of workings) {
    const openedStep = openSlipStep(problem, working, slip);
    const explanation = openedStep && laidOut(problem, working, openedStep);
    if (explanation) return explanation;
  }
  for (const working of workings) {
    const explanation = laidOut(problem, working, openHardestStep(problem, working));
    if (explanation) return explanation;
  }
  // Only for numbers that no level or trick asks.
  return { method: 'Work it out', steps: [step(problem.op, problem.a, problem.b)] };
}
