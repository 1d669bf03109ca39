import { effortOf } from '@/services/skills/effort';
import type { Operation, Problem } from '@/services/tasks/task';
import type { Working } from './methods/method';
import { crossesAwkwardly, crossingPlaces, isOnePlace } from './places';
import type { Slip } from './slips';
import { askedIn, type Step } from './steps';
import { stepEffort, workingsFor } from './workings';

const MOST_LINES = 5;
/** A step of more effort than this is too much for one line. */
const HARD = 4.7;

/** One step of a working that is picked out, and the lines that stand for it. */
export interface Focus {
  step: Step;
  /** The smaller steps that it was opened into, or the step itself. */
  lines: Step[];
  isSlip: boolean;
  /** It has a round number where the slip had a carry or a borrow. */
  avoidsSlip?: boolean;
}

const isSum = (op: Operation) => op === 'add' || op === 'sub';

/** The working of a task such as 32 − 7 is already that one step, opened. */
const isOneJump = ({ op, a, b }: Problem) => isSum(op) && isOnePlace(Math.min(a, b));

/** The step worked in easier ones, if there is room for them under its name. */
function opened(step: Step, { steps }: Working): Step[] {
  const limit = Math.min(stepEffort(step), HARD);
  const fits = (inner: Working) =>
    inner.steps.length > 1 &&
    steps.length + inner.steps.length <= MOST_LINES &&
    inner.steps.every((part) => stepEffort(part) < limit);
  const canOpen = steps.length > 1 && step.operands.length === 2 && !step.note;
  return (canOpen && workingsFor(askedIn(step)).find(fits)?.steps) || [step];
}

export function focusOnSlip(task: Problem, working: Working, slip?: Slip): Focus | undefined {
  const step = working.steps.length > 1 ? slip?.stepIn?.(working) : undefined;
  if (!step) return undefined;
  const { op, a, b } = askedIn(step);
  const crossesNothing = isSum(op) && crossingPlaces(op, a, b).length === 0;
  const staysShut = isOneJump(task) || (crossesNothing && isOnePlace(b));
  return {
    step,
    lines: staysShut ? [step] : opened(step, working),
    isSlip: true,
    avoidsSlip: crossesNothing && step === working.roundStep,
  };
}

/** The hardest step that needs opening, and can be opened. */
export function focusOnHardest(task: Problem, working: Working): Focus | undefined {
  const limit = Math.min(effortOf(task), HARD);
  const goesByPlace = isSum(task.op) && !isOneJump(task) && !working.roundStep;
  const needsOpening = (step: Step) => {
    const { op, a, b } = askedIn(step);
    return stepEffort(step) > limit || (goesByPlace && isSum(op) && crossesAwkwardly(op, a, b));
  };
  return working.steps
    .filter(needsOpening)
    .sort((x, y) => stepEffort(y) - stepEffort(x))
    .map((step) => ({ step, lines: opened(step, working), isSlip: false }))
    .find(({ lines }) => lines.length > 1);
}
