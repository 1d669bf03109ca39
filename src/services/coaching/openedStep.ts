import type { Working } from '@/services/coaching/methods/method';
import { effortOf } from '@/services/tasks/effort';
import { factKey, isSum, type Problem } from '@/services/tasks/task';
import { crossingPlaces, isOnePlace, roundUnit } from './places';
import type { Slip } from './slips';
import { askedIn, isAwkward, writtenOperands, type Step } from './steps';
import { stepEffort, workingsFor } from './workings';

const MOST_LINES = 5;
/** A step of more effort than this is too much for one line. */
const HARD = 4.7;

/** One step of a working that is picked out, and the lines that stand for it. */
export interface OpenedStep {
  step: Step;
  /** The smaller steps that it was opened into, or the step itself. */
  lines: Step[];
  /** Names an opened step, and how it is done. */
  caption?: string;
  isSlip: boolean;
  /** The working has a round number where the slip had a carry or a borrow. */
  avoidsSlip?: boolean;
}

/** The working of a task such as 32 − 7 is already that one step, opened. */
const isOneJump = ({ op, a, b }: Problem) => isSum(op) && isOnePlace(Math.min(a, b));

/** A carry or borrow that is more than a fact, or is one under further digits, as in 106 − 20. */
function hidesCrossing(step: Step): boolean {
  const { op, a, b } = askedIn(step);
  const isCovered = isSum(op) && a % roundUnit(b) > 0 && crossingPlaces(op, a, b).length > 0;
  return b > 2 && (isCovered || isAwkward(step));
}

const factIn = (step: Step) => factKey(askedIn(step));

const shut = (step: Step) => ({ step, lines: [step] });

/** The step worked in easier ones, if there is room for them under its name. */
function opened(step: Step, { steps, roundStep }: Working): Omit<OpenedStep, 'isSlip'> {
  const limit = Math.min(stepEffort(step), HARD);
  const shown = steps.map(factIn);
  // Going too far and back loses the thread with two parts still to come, or off the running total.
  const mayRound = ({ isOnLine, steps: [first] }: Working) =>
    step !== roundStep &&
    steps.slice(-2).includes(step) &&
    (!isOnLine || first?.operands[0] === step.operands[0]);
  const fits = (inner: Working) =>
    inner.steps.length > 1 &&
    steps.length + inner.steps.length <= MOST_LINES &&
    (!inner.roundStep || mayRound(inner)) &&
    inner.steps.every((part) => stepEffort(part) < limit && !shown.includes(factIn(part)));
  const canOpen = steps.length > 1 && step.operands.length === 2 && !step.note;
  const inner = canOpen && workingsFor(askedIn(step)).find(fits);
  if (!inner) return shut(step);
  const caption = `${writtenOperands(step)}, ${inner.hint ?? 'step by step'}`;
  return { step, lines: inner.steps, caption };
}

/** The hardest step that needs opening, and can be opened. */
export function openHardestStep(task: Problem, working: Working): OpenedStep | undefined {
  const limit = Math.min(effortOf(task), HARD);
  const goesByPlace = isSum(task.op) && !isOneJump(task) && !working.roundStep;
  const needsOpening = (step: Step) =>
    stepEffort(step) > limit || (goesByPlace && hidesCrossing(step));
  return working.steps
    .filter(needsOpening)
    .sort((x, y) => stepEffort(y) - stepEffort(x))
    .map((step) => ({ ...opened(step, working), isSlip: false }))
    .find(({ caption }) => caption);
}

/** The step where the slip happened, or else the round number that avoids it. */
export function openSlipStep(task: Problem, working: Working, slip?: Slip): OpenedStep | undefined {
  if (!slip || working.steps.length === 1) return undefined;
  const step = slip.stepIn?.(working);
  if (step) {
    const { op, a, b } = askedIn(step);
    const isPlain =
      isSum(op) && (b === 1 || (isOnePlace(b) && crossingPlaces(op, a, b).length === 0));
    return { ...(isPlain || isOneJump(task) ? shut(step) : opened(step, working)), isSlip: true };
  }
  if (!slip.isAvoidable || !working.roundStep) return undefined;
  const openedStep = openHardestStep(task, working) ?? { ...shut(working.roundStep), isSlip: true };
  return { ...openedStep, avoidsSlip: true };
}
