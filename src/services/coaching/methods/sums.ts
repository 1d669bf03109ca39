import type { SumOperation } from '@/services/tasks/task';
import { countedInWords, inWords, PLACE_NAMES } from '../countWords';
import {
  crossesAwkwardly,
  crossingPlaces,
  gapUpTo,
  headAndRest,
  isOnePlace,
  placeParts,
  roundUnit,
} from '../places';
import { askedIn, chain, step, writtenOperands, type Move, type Step } from '../steps';
import { bothWays, countFrom, oneLine, type Method, type SumMethod } from './method';
import { moveAcross, ROUNDINGS } from './rounding';

const VERBS = { add: 'Add', sub: 'Take away' };

const nameOf = (unit: number) => PLACE_NAMES[String(unit).length - 1] ?? '';

/** A jump of tens or hundreds that carries or borrows says which small sum it rests on. */
function jump(op: SumOperation, a: number, b: number): Step {
  const unit = roundUnit(b);
  const crossings = unit > 1 ? crossingPlaces(op, a, b).length : 0;
  if (crossings === 0) return step(op, a, b);
  const changingDigits = Math.floor(a / unit) % 10 ** (crossings + 1);
  const small = writtenOperands(step(op, changingDigits, b / unit));
  return { ...step(op, a, b), note: `in ${nameOf(unit)}s: ${small}` };
}

/** Not across 10: those facts are learnt by going through it. */
const count: SumMethod = (op, a, b) => {
  const line = step(op, a, b);
  const isFew = b <= 2 || (op === 'add' && line.result < 10);
  if (!isFew || (a - 10) * (line.result - 10) < 0) return false;
  const way = `${op === 'add' ? 'on' : 'back'} ${inWords(b)}`;
  const stops = countFrom(a, op === 'add' ? 1 : -1, b);
  return {
    ...oneLine(`Start at ${a} and count ${way}: ${stops.slice(1).join(', ')}`, line),
    stops,
  };
};

const countUp: Method = (a, b) => {
  if (a > 10 || a - b > 3 || a - b >= b) return false;
  const stops = countFrom(b, 1, a - b);
  const words = `Count up from ${b}: ${stops.slice(1).join(', ')}. That is ${inWords(a - b)} more`;
  return { ...oneLine(words, step('sub', a, b)), stops };
};

const oneDigitChanges: SumMethod = (op, a, b) => {
  const unit = roundUnit(b);
  if (unit === 1 || a < unit || !isOnePlace(b) || crossingPlaces(op, a, b).length > 0) return false;
  const what = `${VERBS[op]} ${countedInWords(b / unit, nameOf(unit))}`;
  return oneLine(`${what}: only the ${nameOf(unit)}s digit of ${a} changes`, step(op, a, b));
};

const pairOfTen: Method = (a, b) =>
  a + b === 10 && oneLine(`${a} and ${b} are a pair that makes 10`, step('add', a, b));

const smallDouble: Method = (a, b) =>
  a === b && a < 5 && oneLine(`Double ${a}: one to know by heart`, step('add', a, b));

const fillTheZero: Method = (a, b) =>
  b < 10 && a % 10 === 0 && oneLine(`The ${b} takes the place of the last 0`, step('add', a, b));

const undoASum: Method = (a, b) =>
  (a <= 10 || (a === 100 && b % 10 === 0)) &&
  oneLine(`Think of adding: ${b} and ${a - b} make ${a}`, step('sub', a, b));

const onesCancel: Method = (a, b) =>
  b > 1 &&
  a > 10 &&
  a % 10 === b &&
  oneLine(`Take away all ${b} ones, and ${a - b} stays`, step('sub', a, b));

/** Works on the ones of `a` alone, or on its last ten, then puts the rest back. */
const onesAlone: SumMethod = (op, a, b) => {
  const tail = a % 10 || 10;
  const ones = step(op, tail, b);
  if (b >= 10 || a <= 10 || ones.result <= 0 || ones.result > 10) return false;
  return {
    methodId: `${op}-ones`,
    method:
      tail === 10
        ? `${a} is ${a - 10} and 10. Take the ${b} from the 10`
        : `Keep the ${a - tail}, and work on the ones`,
    steps: [ones, step('add', a - tail, ones.result)],
  };
};

/** One jump as two, which meet at the ten, hundred or thousand that it crosses. */
export function jumpsThrough(op: SumOperation, a: number, b: number) {
  const above = 10 * roundUnit(b);
  const first = op === 'add' ? gapUpTo(a, above) : a % above;
  if (!isOnePlace(b) || first === 0 || first >= b) return undefined;
  const steps = chain(a, [op, first], [op, b - first]);
  return { steps, first, through: step(op, a, first).result };
}

const bridge: SumMethod = (op, a, b) => {
  const suits = b < 10 || (a % roundUnit(b) === 0 && crossesAwkwardly(op, a, b));
  const jumps = suits && jumpsThrough(op, a, b);
  if (!jumps) return false;
  const { steps, first, through } = jumps;
  return {
    methodId: `${op}-through`,
    method: `Start at ${a}. Split ${b} into ${first} and ${b - first}, to go through ${through}`,
    steps,
    isOnLine: true,
  };
};

const wholeUnits: SumMethod = (op, a, b) => {
  const unit = roundUnit(b);
  if (b < 10 || !isOnePlace(b) || a % unit > 0 || step(op, a, b).result === unit) return false;
  return {
    methodId: `${op}-zeros-last`,
    method: `Count in ${nameOf(unit)}s, then put the ${unit > 10 ? 'zeros' : 'zero'} back`,
    steps: chain(a / unit, [op, b / unit], ['mul', unit]),
  };
};

const setAside: SumMethod = (op, a, b) => {
  const rest = a % roundUnit(b);
  if (!isOnePlace(b) || rest === 0 || a - rest <= (op === 'sub' ? b : 0)) return false;
  const round = jump(op, a - rest, b);
  return {
    methodId: `${op}-setting-aside`,
    method: `Set the ${rest} aside, and put it back at the end`,
    steps: [round, step('add', round.result, rest)],
  };
};

/** The largest part goes first, unless the ones cancel. */
export const inParts: SumMethod = (op, a, b) => {
  if (isOnePlace(b)) return false;
  const parts = placeParts(b);
  if (op === 'sub' && b % 10 > 0 && a % 10 === b % 10) parts.unshift(...parts.splice(-1));
  const jumps = chain(a, ...parts.map((part): Move => [op, part])).map(askedIn);
  return {
    methodId: `${op}-in-parts`,
    method: `${VERBS[op]} ${b} in parts: ${parts.join(', then ')}`,
    steps: jumps.map((each) => jump(op, each.a, each.b)),
    isOnLine: true,
  };
};

/** When the first digits carry, they are easier to add with nothing behind them. */
const likeParts: Method = (a, b) => {
  const [[headA, restA], [headB, restB]] = [headAndRest(a), headAndRest(b)];
  const [heads, rests] = [step('add', headA, headB), step('add', restA, restB)];
  const carries = crossingPlaces('add', headA, headB).length > 0;
  if (!carries || restA * restB === 0 || rests.result > 100) return false;
  const isAtAGlance = Math.min(restA, restB) < 10 && (a % 10) + (b % 10) <= 10;
  return {
    methodId: 'add-like-parts',
    method: `Add ${headA} and ${headB}, then ${restA} and ${restB}, and put the two together`,
    steps: [heads, rests, step('add', heads.result, rests.result)],
    glanceSteps: isAtAGlance ? [rests] : [],
  };
};

const FROM_THE_LARGER = [count, onesAlone, bridge, wholeUnits, inParts];
const FROM_EITHER = [oneDigitChanges, setAside, ...ROUNDINGS];

const adding = (method: SumMethod) => (a: number, b: number) => method('add', a, b);
const takingAway = (method: SumMethod) => (a: number, b: number) => method('sub', a, b);
const fromLarger = (method: Method) => (a: number, b: number) =>
  method(Math.max(a, b), Math.min(a, b));

export const ADDITION: Method[] = [
  ...[pairOfTen, smallDouble, fillTheZero, ...FROM_THE_LARGER.map(adding)].map(fromLarger),
  moveAcross,
  likeParts,
  ...FROM_EITHER.map(adding).flatMap(bothWays),
];

export const SUBTRACTION: Method[] = [
  onesCancel,
  countUp,
  ...[...FROM_THE_LARGER, ...FROM_EITHER].map(takingAway),
  undoASum,
];
