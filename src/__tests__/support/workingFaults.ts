import { DRAWING_WIDTH, LABEL_SIZE, widthOf } from '@/services/coaching/pictures/drawing';

const APPLY = {
  add: (x, y) => x + y,
  sub: (x, y) => x - y,
  mul: (x, y) => x * y,
  div: (x, y) => x / y,
};

export const isTrue = ({ op, operands, result }) =>
  operands.length > 1 && operands.reduce(APPLY[op]) === result;

export function faultInSteps(problem, steps, openedStep): string | undefined {
  if (steps.at(-1)?.result !== problem.answer || steps.at(-1).note) return 'ends elsewhere';
  for (const [index, line] of steps.entries()) {
    const { op, operands, result } = line;
    if (!isTrue(line)) return 'untrue';
    if (![...operands, result].every((n) => Number.isInteger(n) && n > 0))
      return 'a zero or a fraction';
    if ((op === 'mul' || op === 'div') && operands.at(-1) === 1) return 'times or divided by 1';
    // An opened step stands above its lines, as their name.
    const later = steps.slice(index + 1);
    if (later.includes(openedStep?.lines[0])) later.push(openedStep.step);
    const isUsed = later.some((next) => next.operands.includes(result));
    if (index < steps.length - 1 && !isUsed) return 'leads nowhere';
  }
  const isSmallFact = Math.min(problem.a, problem.b) <= 10 || problem.answer < 10;
  const isShift = problem.op === 'mul' && problem.a === 100;
  return steps.length === 1 && !isSmallFact && !isShift ? 'as hard as the task' : undefined;
}

export function faultInDrawing({ labels, strokes, height }, steps): string | undefined {
  if (strokes.some(({ path }) => path.includes('NaN'))) return 'a broken path';
  const boxes = labels.map(({ text, x, y }) => ({
    left: x - widthOf(text) / 2,
    right: x + widthOf(text) / 2,
    top: y - LABEL_SIZE / 2,
    bottom: y + LABEL_SIZE / 2,
  }));
  for (const [index, box] of boxes.entries()) {
    if (!(box.left >= 0 && box.right <= DRAWING_WIDTH && box.top >= 0 && box.bottom <= height))
      return 'a label is cut off';
    const touches = (other) =>
      box.left < other.right + 2 &&
      other.left < box.right + 2 &&
      box.top < other.bottom &&
      other.top < box.bottom;
    if (boxes.slice(index + 1).some(touches)) return 'labels overlap';
  }
  const drawn = labels.flatMap(({ text }) => text.match(/\d+/g)).map(Number);
  const { op, operands, result } = steps.at(-1);
  // Counting shows its answer as the number of jumps.
  const isCounted = steps.length === 1 && op !== 'add' && drawn.includes(operands[0]);
  return drawn.includes(result) || isCounted ? undefined : 'the picture lacks the answer';
}
