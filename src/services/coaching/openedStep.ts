import { sortedBy } from '@/services/numbers/groups';
import { isSum } from '@/services/tasks/task';
import type { Working } from './methods/method';
import { timesEachPiece } from './methods/products';
import { inParts, jumpsThrough } from './methods/sums';
import { headAndRest, roundUnit } from './places';
import { askedIn, isAwkward, step, writtenOperands, type Step } from './steps';
import { stepEffort } from './workings';

const MOST_LINES = 5;
/** A step of more effort than this is too much for one line. */
export const HARD = 4.7;

/** One step of a working that is picked out, and the lines that stand for it. */
export interface OpenedStep {
  step: Step;
  /** The smaller steps that it was opened into, or the step itself. */
  lines: Step[];
  /** Names an opened step, and how it is done. */
  caption?: string;
  /** The learner's answer went wrong here. */
  isSlip: boolean;
}

/** The step with one of its numbers cut up. Any other method would lose the working's thread. */
function cutUp(line: Step, isSlip: boolean): { how: string; lines: Step[] } | undefined {
  const { op, a, b } = askedIn(line);
  if (isSum(op)) {
    const parts = inParts(op, a, b);
    if (parts) return { how: 'in parts', lines: parts.steps };
    // Cutting 60 into 37 and 23 is work of its own, and only worth it to show a missed borrow.
    const isWorthIt = a % roundUnit(b) === 0 || (isSlip && op === 'sub' && b < 100);
    const jumps = isWorthIt ? jumpsThrough(op, a, b) : undefined;
    return jumps && { how: `through ${jumps.through}`, lines: jumps.steps };
  }
  const [head, rest] = headAndRest(a);
  if (rest === 0 || b > 9 || (op === 'div' && b !== 2)) return undefined;
  if (op === 'mul') return { how: 'in parts', lines: timesEachPiece(b, [head, rest]) };
  const lines = [step(op, head, b), step(op, rest, b), step('add', head / b, rest / b)];
  return { how: 'in parts', lines };
}

/** The step in smaller ones if there is room for them under its name, and else as it is. */
export function openStep({ steps }: Working, line: Step, isSlip: boolean): OpenedStep {
  const canOpen = line.operands.length === 2 && (isSum(line.op) || !line.note);
  const cut = canOpen ? cutUp(line, isSlip) : undefined;
  return cut && steps.length + cut.lines.length <= MOST_LINES
    ? { step: line, lines: cut.lines, caption: `${writtenOperands(line)}, ${cut.how}`, isSlip }
    : { step: line, lines: [line], isSlip };
}

/** The hardest step that needs it. A sum in two parts also has room to show its carry or borrow. */
export function openHardestStep(working: Working): OpenedStep | undefined {
  const { methodId, steps } = working;
  if (steps.length === 1) return undefined;
  const hasRoom = steps.length === 2 && ['add-in-parts', 'sub-in-parts'].includes(methodId);
  const hard = steps.filter((line) => stepEffort(line) > HARD || (hasRoom && isAwkward(line)));
  return sortedBy(hard, (line) => -stepEffort(line))
    .map((line) => openStep(working, line, false))
    .find(({ caption }) => caption);
}
