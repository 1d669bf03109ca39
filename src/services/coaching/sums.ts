import { chain, gapUpTo, joined, placeParts, roundUnit, step } from './steps';
import type { Move, Working } from './steps';

type SumOperation = 'add' | 'sub';

const fact = (op: SumOperation, a: number, b: number): Working => ({
  method: 'One to know by heart',
  steps: [step(op, a, b)],
});

const movesByPlace = (op: SumOperation, amount: number) =>
  placeParts(amount).map((part): Move => [op, part]);

export const roundAndCorrect = (op: SumOperation, a: number, b: number, gap: number): Working => ({
  method: `Round ${b} up to ${b + gap}, then correct`,
  steps: chain(a, ...movesByPlace(op, b + gap), [op === 'add' ? 'sub' : 'add', gap]),
});

/** The gap to a round number that is close enough to be worth using, if there is one. */
function roundingGap(value: number, crossesTen: boolean): number | undefined {
  if (value > 90 && gapUpTo(value, 100) <= 5) return gapUpTo(value, 100);
  return value < 100 && crossesTen && gapUpTo(value, 10) <= 2 ? gapUpTo(value, 10) : undefined;
}

function bridgeTen(op: SumOperation, a: number, b: number): Working {
  const toTen = op === 'add' ? gapUpTo(a, 10) : a % 10;
  return { method: 'Go to the ten first', steps: chain(a, [op, toTen], [op, b - toTen]) };
}

/** Works on the last ten or the ones of `a` alone, then puts the rest back. */
const onesFirst = (op: SumOperation, a: number, b: number, tail: number): Working => ({
  method: tail === 10 ? 'Take it from the last ten' : 'Ones first',
  steps: joined('add', a - tail, step(op, tail, b)),
});

function leftToRight(op: SumOperation, a: number, b: number): Working {
  if (placeParts(b).length > 1) {
    return { method: 'Left to right', steps: chain(a, ...movesByPlace(op, b)) };
  }
  const unit = roundUnit(b);
  const rest = a % unit;
  return rest
    ? { method: 'Round part first', steps: chain(a - rest, [op, b], ['add', rest]) }
    : { method: 'Leave the zeros for last', steps: chain(a / unit, [op, b / unit], ['mul', unit]) };
}

export function workAddition(x: number, y: number): Working {
  const [a, b] = [Math.max(x, y), Math.min(x, y)];
  const ones = a % 10;
  const crossesTen = ones + (b % 10) > 10;
  if (b < 10) {
    if (a < 10 && (!crossesTen || a === b)) return fact('add', x, y);
    if (ones === 0)
      return { method: 'The ones take the place of the 0', steps: [step('add', a, b)] };
    if (!crossesTen) return onesFirst('add', a, b, ones);
    return a > 10 && b === 9 ? roundAndCorrect('add', a, b, 1) : bridgeTen('add', a, b);
  }
  // Either number can be the rounded one, if the other is no shorter.
  const [first, second] = String(x).length === String(y).length ? [x, y] : [a, b];
  const secondGap = first % 10 ? roundingGap(second, crossesTen) : undefined;
  if (secondGap) return roundAndCorrect('add', first, second, secondGap);
  const firstGap = second % 10 ? roundingGap(first, crossesTen) : undefined;
  if (firstGap && first < 10 * roundUnit(first + firstGap)) {
    return roundAndCorrect('add', second, first, firstGap);
  }
  return leftToRight('add', first, second);
}

export function subtractFromHundred(b: number): Working {
  const ones = b % 10;
  if (ones === 0) return leftToRight('sub', 100, b);
  const method = 'Tens from 90, ones from 10';
  if (b > 90)
    return { method: 'The tens use up 90, so ones from 10', steps: [step('sub', 10, ones)] };
  return { method, steps: joined('add', step('sub', 90, b - ones), step('sub', 10, ones)) };
}

export function workSubtraction(a: number, b: number): Working {
  const ones = a % 10;
  const borrows = ones < b % 10;
  if (b < 10) {
    if (a <= 10) return fact('sub', a, b);
    if (ones === b) return { method: 'The ones cancel', steps: [step('sub', a, b)] };
    if (!borrows || ones === 0) return onesFirst('sub', a, b, ones || 10);
    return b === 9 ? roundAndCorrect('sub', a, b, 1) : bridgeTen('sub', a, b);
  }
  if (a === 100) return subtractFromHundred(b);
  const gap = roundingGap(b, borrows);
  if (gap) return roundAndCorrect('sub', a, b, gap);
  if (borrows && a - b < 20) {
    const ten = b + gapUpTo(b, 10);
    return {
      method: `Count up from ${b}, by way of ${ten}`,
      steps: joined('add', step('sub', ten, b), step('sub', a, ten)),
    };
  }
  return leftToRight('sub', a, b);
}
