import { calculate, OPERATIONS, type Operation, type Problem } from '@/services/tasks/task';
import { OPERATION_WORDS, typedDigits } from '@/services/tasks/taskWords';

export interface Slip {
  kind: 'carry' | 'borrow' | 'neighbour' | 'swap' | 'operation';
  words: string;
}

type Detector = (problem: Problem, typed: number) => Slip | undefined;

/** Every result of working in columns when any of the carries may be forgotten. */
function columnResults(
  column: (place: number) => number,
  places: number,
  place = 0,
  carry = 0
): number[] {
  const total = column(place) + carry;
  if (place === places - 1) return [total];
  const passedOn = Math.floor(total / 10);
  return [...new Set([passedOn, 0])]
    .flatMap((kept) => columnResults(column, places, place + 1, kept))
    .map((rest) => rest * 10 + total - passedOn * 10);
}

const digitAt = (value: number, place: number) => Math.floor(value / 10 ** place) % 10;
const widthOf = (a: number, b: number) => String(Math.max(a, b)).length;

const droppedCarry: Detector = ({ op, a, b }, typed) => {
  if (op !== 'add' && !(op === 'mul' && b < 10)) return undefined;
  const column = (place: number) =>
    op === 'add' ? digitAt(a, place) + digitAt(b, place) : digitAt(a, place) * b;
  return columnResults(column, widthOf(a, b)).includes(typed)
    ? { kind: 'carry', words: 'Looks like a dropped carry.' }
    : undefined;
};

const missedBorrow: Detector = ({ op, a, b }, typed) => {
  if (op !== 'sub') return undefined;
  const column = (place: number) => digitAt(a, place) - digitAt(b, place);
  const smallerFromLarger = (place: number) => Math.abs(column(place));
  return [column, smallerFromLarger].some((way) =>
    columnResults(way, widthOf(a, b)).includes(typed)
  )
    ? { kind: 'borrow', words: 'Looks like a missed borrow.' }
    : undefined;
};

const tableNeighbour: Detector = ({ op, a, b, answer }, typed) => {
  const nextTo = (factor: number) => (factor < 10 ? [factor - 1, factor + 1] : []);
  const named = (x: number, y: number): Slip => ({
    kind: 'neighbour',
    words: `Looks like a neighbour in the table: ${x} × ${y} is ${x * y}.`,
  });
  if (op === 'div') return nextTo(answer).includes(typed) ? named(b, typed) : undefined;
  if (op !== 'mul') return undefined;
  if (nextTo(a).includes(typed / b)) return named(typed / b, b);
  return nextTo(b).includes(typed / a) ? named(a, typed / a) : undefined;
};

const swappedDigits: Detector = ({ answer }, typed) => {
  const digits = String(answer);
  const swaps = [...digits.slice(1)].map(
    (next, at) => digits.slice(0, at) + next + digits.charAt(at) + digits.slice(at + 2)
  );
  return swaps.map(Number).includes(typed)
    ? { kind: 'swap', words: 'Looks like two digits changed places.' }
    : undefined;
};

const wrongOperation: Detector = ({ a, b }, typed) => {
  const used = OPERATIONS.find((op: Operation) => calculate(op, a, b) === typed);
  if (!used) return undefined;
  const { sign } = OPERATION_WORDS[used];
  return {
    kind: 'operation',
    words: `Looks like the wrong operation: ${a} ${sign} ${b} is ${typed}.`,
  };
};

const DETECTORS = [droppedCarry, missedBorrow, tableNeighbour, wrongOperation, swappedDigits];

/** The slip that produces exactly what was typed, if a known one does. */
export function nameSlip(problem: Problem, typed: number): Slip | undefined {
  if (typed === problem.answer) return undefined;
  // A square or a percentage is not shown as `a op b`, so only its digits say anything.
  const isShownPlainly = problem.trickId !== 'percent' && problem.trickId !== 'square-ending-5';
  return (isShownPlainly ? DETECTORS : [swappedDigits])
    .map((detect) => detect(problem, typed))
    .find((slip) => slip !== undefined);
}

/** One digit is off by a key beside it, and no known slip gives exactly that. */
export function isKeySlip(problem: Problem, typed: number): boolean {
  const [keys, wanted] = [typedDigits(problem, typed), String(problem.answer)];
  const wrong = [...wanted].flatMap((digit, at) => (digit === keys[at] ? [] : [at]));
  const beside = ['8', '24', '135', '26', '157', '2468', '359', '48', '5790', '68'];
  return (
    wrong.length === 1 &&
    wrong.every((at) => beside[Number(wanted[at])]?.includes(keys.charAt(at))) &&
    !nameSlip(problem, typed)
  );
}
