import {
  crossesAwkwardly,
  crossingPlaces,
  gapUpTo,
  isOnePlace,
  placeParts,
  roundUnit,
} from '../places';
import { chain, step, type Move, type Step } from '../steps';
import { bothWays, countFrom, counting, type Method, type Working } from './method';

type SumOperation = 'add' | 'sub';
type SumMethod = (op: SumOperation, a: number, b: number) => Working | false;

const VERB = { add: 'Add', sub: 'Take away' };
const COUNTS = ['none', 'one', 'two', 'three', 'four'];
const UNIT_NAMES: Record<number, string> = { 10: 'tens', 100: 'hundreds', 1000: 'thousands' };

const movesByPlace = (op: SumOperation, amount: number) =>
  placeParts(amount).map((part): Move => [op, part]);

const listed = (parts: number[]) => parts.join(', then ');

const count: SumMethod = (op, a, b) => {
  if (b > 2 && (op === 'sub' || a + b >= 10)) return false;
  const way = `${op === 'add' ? 'on' : 'back'} ${COUNTS[b]}`;
  const stops = countFrom(a, op === 'add' ? 1 : -1, b);
  return counting(`Start at ${a} and count ${way}`, step(op, a, b), stops);
};

const pairOfTen: Method = (a, b) =>
  a + b === 10 && { method: `${a} and ${b} are a pair that makes 10`, steps: [step('add', a, b)] };

const smallDouble: Method = (a, b) =>
  a === b && a < 5 && { method: `Double ${a}: one to know by heart`, steps: [step('add', a, b)] };

const fillTheZero: Method = (a, b) =>
  b < 10 &&
  a % 10 === 0 && { method: `The ${b} takes the place of the last 0`, steps: [step('add', a, b)] };

const countUp: Method = (a, b) =>
  a - b <= 3 &&
  a - b < b &&
  b < 10 &&
  counting(`Count the steps from ${b} up to ${a}`, step('sub', a, b), countFrom(b, 1, a - b));

const undoASum: Method = (a, b) =>
  a <= 10 && { method: `Think of adding: ${b} and ${a - b} make ${a}`, steps: [step('sub', a, b)] };

const onesCancel: Method = (a, b) =>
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
    steps: [ones, step('add', a - tail, ones.result)],
  };
};

/** Splits one place's amount where it crosses a ten, a hundred or a thousand. */
const bridge: SumMethod = (op, a, b) => {
  const unit = roundUnit(b);
  const below = a - (a % unit);
  const first = op === 'add' ? gapUpTo(below, 10 * unit) : below % (10 * unit);
  if (!isOnePlace(b) || first === 0 || first >= b) return false;
  if (b > 9 && !crossesAwkwardly(op, a, b)) return false;
  const through = step(op, a, first).result;
  return {
    method: `Start at ${a}. Split ${b} into ${first} and ${b - first}, to go through ${through}`,
    steps: chain(a, [op, first], [op, b - first]),
  };
};

const wholeUnits: SumMethod = (op, a, b) => {
  const unit = roundUnit(b);
  if (b < 10 || !isOnePlace(b) || a % unit > 0) return false;
  return {
    method: `Count in ${UNIT_NAMES[unit]}, then put the ${unit > 10 ? 'zeros' : 'zero'} back`,
    steps: chain(a / unit, [op, b / unit], ['mul', unit]),
  };
};

const setAside: SumMethod = (op, a, b) => {
  const rest = a % roundUnit(b);
  if (!isOnePlace(b) || rest === 0 || a - rest <= (op === 'sub' ? b : 0)) return false;
  if (crossesAwkwardly(op, a - rest, b)) return false;
  return {
    method: `Set the ${rest} aside, and put it back at the end`,
    steps: chain(a - rest, [op, b], ['add', rest]),
  };
};

const byPlace: SumMethod = (op, a, b) =>
  !isOnePlace(b) && {
    method: `${VERB[op]} ${b} in parts: ${listed(placeParts(b))}`,
    steps: chain(a, ...movesByPlace(op, b)),
  };

export function roundAndCorrect(op: SumOperation, a: number, b: number, gap: number): Working {
  const steps = chain(a, ...movesByPlace(op, b + gap), [op === 'add' ? 'sub' : 'add', gap]);
  const correct = op === 'add' ? `take ${gap} off` : `give ${gap} back`;
  return {
    method: `${b} is ${gap} short of ${b + gap}. ${VERB[op]} ${b + gap}, then ${correct}`,
    steps,
    roundStep: steps.at(-2),
    ...(op === 'add' && { trickId: 'add-rounding' }),
  };
}

/** Worth it when the gap is plain to see, and it saves a carry or a borrow. */
const roundUpTo =
  (unit: number): SumMethod =>
  (op, a, b) => {
    const gap = gapUpTo(b, unit);
    const round = b + gap;
    const isNear = gap <= Math.min(unit / 5, 15) || (gap <= unit / 5 && isOnePlace(gap));
    // Taking 60 as 100 less 40 is the borrow itself, done in the open.
    const isBorrow = op === 'sub' && round === unit && b >= 50 && isOnePlace(b) && isOnePlace(gap);
    const saves = crossingPlaces(op, a, b).some((place) => 10 ** place < unit);
    const fits =
      op === 'sub' ? round < a : a > 10 && (isOnePlace(round) || round < 10 ** String(a).length);
    if (!(isNear || isBorrow) || !saves || !fits) return false;
    const working = roundAndCorrect(op, a, b, gap);
    const [back, from] =
      op === 'add' ? (['sub', a + round] as const) : (['add', a - round] as const);
    return (gap < 10 || !crossesAwkwardly(back, from, gap)) && working;
  };

const moveAcross: Method = (a, b) => {
  const gap = Math.min(a % 10, b % 10);
  if (gap === 0 || gap > 2 || (a + b) % 10 > 0 || Math.min(a, b) < 10) return false;
  const [from, to] = a % 10 === gap ? [a, b] : [b, a];
  const [x, y] = [a, b].map((n) => step(n === from ? 'sub' : 'add', n, gap)) as [Step, Step];
  const roundStep = step('add', x.result, y.result);
  return {
    method: `Move ${gap} from ${from} to ${to}, and both are round`,
    steps: [x, y, roundStep],
    rewrites: [x, y],
    roundStep,
  };
};

const ROUNDINGS = [10, 100, 1000].map(roundUpTo);
const EITHER_OPERATION = [count, onesAlone, bridge, wholeUnits, byPlace];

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
