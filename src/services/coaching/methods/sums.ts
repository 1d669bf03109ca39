import type { SumOperation } from '@/services/tasks/task';
import {
  crossesAwkwardly,
  crossingPlaces,
  gapUpTo,
  isOnePlace,
  placeParts,
  roundUnit,
} from '../places';
import { chain, isAwkward, step, type Move } from '../steps';
import { bothWays, countFrom, counting } from './method';
import type { Method, SumMethod } from './method';
import { moveAcross, ROUNDINGS } from './rounding';

const COUNTS = ['none', 'one', 'two', 'three', 'four'];
const UNIT_NAMES: Record<number, string> = { 10: 'tens', 100: 'hundreds', 1000: 'thousands' };

const count: SumMethod = (op, a, b) => {
  if (b > 2 && (op === 'sub' || a + b >= 10)) return false;
  const way = `${op === 'add' ? 'on' : 'back'} ${COUNTS[b]}`;
  const stops = countFrom(a, op === 'add' ? 1 : -1, b);
  return counting(`Start at ${a} and count ${way}`, step(op, a, b), stops);
};

const oneTen: SumMethod = (op, a, b) =>
  b === 10 &&
  crossingPlaces(op, a, b).length === 0 && {
    method: `One ten ${op === 'add' ? 'more' : 'less'}: only the tens digit changes`,
    steps: [step(op, a, b)],
  };

const pairOfTen: Method = (a, b) =>
  a + b === 10 && { method: `${a} and ${b} are a pair that makes 10`, steps: [step('add', a, b)] };

const smallDouble: Method = (a, b) =>
  a === b && a < 5 && { method: `Double ${a}: one to know by heart`, steps: [step('add', a, b)] };

const fillTheZero: Method = (a, b) =>
  b < 10 &&
  a % 10 === 0 && { method: `The ${b} takes the place of the last 0`, steps: [step('add', a, b)] };

const countUp: Method = (a, b) => {
  if (b >= 10 || a - b > 3 || a - b >= b) return false;
  const working = counting(`Count up from ${b}`, step('sub', a, b), countFrom(b, 1, a - b));
  return { ...working, method: `${working.method}. That is ${COUNTS[a - b]} more` };
};

const undoASum: Method = (a, b) =>
  a <= 10 && { method: `Think of adding: ${b} and ${a - b} make ${a}`, steps: [step('sub', a, b)] };

const onesCancel: Method = (a, b) =>
  b > 1 &&
  a > 10 &&
  a % 10 === b && {
    method: `Take away all ${b} ones, and ${a - b} stays`,
    steps: [step('sub', a, b)],
  };

/** Works on the ones of `a` alone, or on its last ten, then puts the rest back. */
const onesAlone: SumMethod = (op, a, b) => {
  const tail = a % 10 || 10;
  const ones = step(op, tail, b);
  if (b >= 10 || a <= 10 || ones.result <= 0 || ones.result > 10) return false;
  return {
    method:
      tail === 10
        ? `${a} is ${a - 10} and 10. Take the ${b} from the 10`
        : `Keep the ${a - tail}, and work on the ones`,
    hint: tail === 10 ? 'from the last ten' : 'ones first',
    steps: [ones, step('add', a - tail, ones.result)],
  };
};

/** `b` cut in two where it crosses a ten, a hundred or a thousand. */
function cutAtCrossing(op: SumOperation, a: number, b: number) {
  const above = 10 * roundUnit(b);
  const first = op === 'add' ? gapUpTo(a, above) : a % above;
  return { first, through: step(op, a, first).result, second: b - first };
}

/** Only through a round number: after 3672 − 600, the borrow in 3072 − 300 is as hard as before. */
const bridge: SumMethod = (op, a, b) => {
  const { first, through, second } = cutAtCrossing(op, a, b);
  if (!isOnePlace(b) || a % roundUnit(b) > 0 || first === 0 || second <= 0) return false;
  if (b > 9 && !crossesAwkwardly(op, a, b)) return false;
  return {
    method: `Start at ${a}. Split ${b} into ${first} and ${second}, to go through ${through}`,
    hint: `through ${through}`,
    steps: chain(a, [op, first], [op, second]),
    isOnLine: true,
  };
};

const wholeUnits: SumMethod = (op, a, b) => {
  const unit = roundUnit(b);
  if (b < 10 || !isOnePlace(b) || a % unit > 0) return false;
  return {
    method: `Count in ${UNIT_NAMES[unit]}, then put the ${unit > 10 ? 'zeros' : 'zero'} back`,
    hint: `in ${UNIT_NAMES[unit]}`,
    steps: chain(a / unit, [op, b / unit], ['mul', unit]),
  };
};

const setAside: SumMethod = (op, a, b) => {
  const rest = a % roundUnit(b);
  if (!isOnePlace(b) || rest === 0 || a - rest <= (op === 'sub' ? b : 0)) return false;
  const round = step(op, a - rest, b);
  const { first, through, second } = cutAtCrossing(op, a - rest, b);
  const note = `${first} ${op === 'add' ? 'up' : 'down'} to ${through}, then ${second} more`;
  return {
    method: `Set the ${rest} aside, and put it back at the end`,
    hint: `with the ${rest} set aside`,
    steps: [isAwkward(round) ? { ...round, note } : round, step('add', round.result, rest)],
  };
};

/** The largest part goes first, unless the ones cancel. */
const byPlace: SumMethod = (op, a, b) => {
  const parts = placeParts(b);
  if (parts.length === 1) return false;
  if (op === 'sub' && b % 10 > 0 && a % 10 === b % 10) parts.unshift(...parts.splice(-1));
  return {
    method: `${op === 'add' ? 'Add' : 'Take away'} ${b} in parts: ${parts.join(', then ')}`,
    steps: chain(a, ...parts.map((part): Move => [op, part])),
    isOnLine: true,
  };
};

const EITHER_OPERATION = [count, oneTen, onesAlone, bridge, wholeUnits, byPlace];

const adding = (method: SumMethod) => (a: number, b: number) => method('add', a, b);
const fromLarger = (method: Method) => (a: number, b: number) =>
  method(Math.max(a, b), Math.min(a, b));

export const ADDITION: Method[] = [
  ...[pairOfTen, smallDouble, fillTheZero, ...EITHER_OPERATION.map(adding)].map(fromLarger),
  moveAcross,
  ...[setAside, ...ROUNDINGS].map(adding).flatMap(bothWays),
];

export const SUBTRACTION: Method[] = [
  onesCancel,
  countUp,
  ...[...EITHER_OPERATION, setAside, ...ROUNDINGS].map(
    (method) => (a: number, b: number) => method('sub', a, b)
  ),
  undoASum,
];
