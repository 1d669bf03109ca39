import { DRAWING_WIDTH, LABEL_SIZE, widthOf } from '@/services/coaching/pictures/drawing';

const APPLY = {
  add: (x, y) => x + y,
  sub: (x, y) => x - y,
  mul: (x, y) => x * y,
  div: (x, y) => x / y,
};

export const isTrue = ({ op, operands, result }) =>
  operands.length > 1 && operands.reduce(APPLY[op]) === result;

export const isPointless = ({ op, operands }) =>
  operands.includes(0) ||
  (['mul', 'div'].includes(op) && operands.includes(1)) ||
  (['sub', 'div'].includes(op) && operands[0] === operands[1]);

const changedDigits = (from: number, to: number) =>
  [...String(to)].filter((digit, at) => digit !== String(from)[at]).length;

export function faultInSteps(problem, steps, openedStep): string | undefined {
  const { op, a, b, answer } = problem;
  if (steps.at(-1)?.result !== answer || /leaves/.test(steps.at(-1).note)) return 'ends elsewhere';
  for (const [index, line] of steps.entries()) {
    const { operands, result, note } = line;
    if (!isTrue(line)) return 'untrue';
    if (![...operands, result].every((n) => Number.isInteger(n) && n > 0))
      return 'a zero or a fraction';
    if (isPointless(line)) return 'a pointless step';
    // An opened step stands above its lines, as their name.
    const later = steps.slice(index + 1);
    if (later.includes(openedStep?.lines[0])) later.push(openedStep.step);
    const isUsed =
      later.some((next) => next.operands.includes(result)) ||
      (op === 'div' && result === a) ||
      /^the tens$|goes between/.test(note);
    if (index < steps.length - 1 && !isUsed) return 'leads nowhere';
  }
  const isSmallFact = Math.min(a, b) <= 10 || answer < 10;
  const isRound = a === 100 && (op === 'mul' || b % 10 === 0);
  const isOneDigit = [a, b].some((start) => changedDigits(start, answer) === 1);
  return steps.length > 1 || isSmallFact || isRound || isOneDigit
    ? undefined
    : 'as hard as the task';
}

const numbersIn = (words: string) => (words.match(/\d+/g) ?? []).map(Number);
const sumOf = (values: number[]) => values.reduce((x, y) => x + y, 0);
const signedJump = ({ op, operands }) => (op === 'add' ? operands[1] : -operands[1]);
const followOn = (lines) =>
  lines.slice(1).every((line, at) => line.operands[0] === lines[at].result);

/** The jumps that a heading promises, read from its words. */
function promisedJumps(heading: string, op: string): number[] | undefined {
  const sign = op === 'add' ? 1 : -1;
  const [, parts] = /(?:in parts:|Split \d+ into)(.+?)(?:, to go through.*)?$/.exec(heading) ?? [];
  if (parts) return numbersIn(parts).map((part) => sign * part);
  const [, out, back] = /(?:Add|Take away) (\d+).*, then (?:take|give) (\d+)/.exec(heading) ?? [];
  return out ? [sign * +out, -sign * +back] : undefined;
}

/** A working keeps to the method in its heading, and an opened step goes the way of its parent. */
export function changeOfMethod(problem, { method, steps, openedStep }): string | undefined {
  const { step: parent, lines = [] } = openedStep ?? {};
  const outer = [...new Set(steps.map((line) => (lines.includes(line) ? parent : line)))];
  const promised = ['add', 'sub'].includes(problem.op) && promisedJumps(method, problem.op);
  if (promised && (`${outer.map(signedJump)}` !== `${promised}` || !followOn(outer)))
    return 'other jumps than the heading names';
  const [, pieces = '', side] = /into (.+), and multiply each by (\d+)/.exec(method) ?? [];
  const products = numbersIn(pieces).filter((piece) => piece > 1);
  if (products.some((piece, at) => `${outer[at].operands}` !== `${piece},${side}`))
    return 'other products than the heading names';
  if (lines.length < 2) return undefined;
  if (['add', 'sub'].includes(parent.op)) {
    const goesOneWay = lines.every(({ op }) => op === parent.op) && followOn(lines);
    return goesOneWay && lines[0].operands[0] === parent.operands[0] ? undefined : 'turns back';
  }
  const parts = lines.filter(
    ({ op, operands }) => op === parent.op && operands[1] === parent.operands[1]
  );
  // One of a number needs no line.
  const missing = parent.operands[0] - sumOf(parts.map(({ operands }) => operands[0]));
  return [0, 1].includes(missing) && parts.length === lines.length - 1
    ? undefined
    : 'another method';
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
