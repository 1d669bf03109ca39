import { total } from '@/services/numbers/averages';
import { crossingPlaces, isOnePlace, placeParts, roundUnit } from '../places';
import { chain, step, type Move, type Step } from '../steps';
import {
  bothWays,
  countFrom,
  counting,
  doublingCarries,
  FACT_ANCHORS,
  fromAnchor,
  fromRoundAbove,
  withFiveApart,
  type Method,
  type Working,
} from './method';

/** One line if nothing carries, and a running total otherwise. */
function addedUp([first = 0, ...rest]: number[]): Step[] {
  const running = chain(
    first,
    ...rest.map((part): Move => [part < 0 ? 'sub' : 'add', Math.abs(part)])
  );
  const carries = running.some(
    ({ operands: [a = 0, b = 0] }) => crossingPlaces('add', a, b).length
  );
  return rest.length > 1 && !carries ? [step('add', first, ...rest)] : running;
}

function partOf(piece: number, side: number): Step {
  const notes: Record<number, string> = { 4: `double ${2 * side}`, 5: `half of ${10 * side}` };
  return { ...step('mul', piece, side), note: side > 11 ? notes[piece] : undefined };
}

/** Multiplies `side` by each piece, and joins the results. One of it needs no line. */
const inPieces = (method: string, side: number, pieces: number[]): Working => ({
  method,
  steps: [
    ...pieces.map(Math.abs).flatMap((piece) => (piece > 1 ? [partOf(piece, side)] : [])),
    ...addedUp(pieces.map((piece) => piece * side)),
  ],
  area: { side, pieces },
});

function fromNearby(side: number, pieces: number[]): Working {
  const [near = 0, rest = 0] = pieces;
  const lots = Math.abs(rest) === 1 ? `one ${side}` : `${Math.abs(rest)} × ${side}`;
  const then = rest < 0 ? `take ${lots} off` : `add ${lots}`;
  const start = `${total(pieces)} is ${near} ${rest < 0 ? '−' : '+'} ${Math.abs(rest)}`;
  const working = inPieces(`${start}. Find ${near} × ${side}, then ${then}`, side, pieces);
  const roundStep = rest < 0 && rest > -5 ? working.steps[0] : undefined;
  return { ...working, hint: `from ${near} × ${side}`, roundStep };
}

export const timesNine = (n: number): Working => ({
  ...fromNearby(n, [10, -1]),
  trickId: 'times-9',
});

export const timesFive = (n: number): Working => ({
  method: '5 is half of 10. Multiply by 10, then halve',
  hint: 'as half of ten times',
  steps: chain(n, ['mul', 10], ['div', 2]),
  trickId: 'times-5',
});

export const quarterOfHundreds: Method = (n, by) =>
  by === 25 &&
  n > 4 &&
  n % 4 === 0 && {
    method: `Four 25s make 100, so find how many 4s are in ${n}`,
    steps: chain(n, ['div', 4], ['mul', 100]),
    trickId: 'times-25',
  };

export function squareEndingInFive(n: number): Working {
  const tens = (n - 5) / 10;
  return {
    method: 'The first digit times the next number gives the hundreds. Then add 25',
    steps: chain(tens, ['mul', tens + 1], ['mul', 100], ['add', 25]),
    trickId: 'square-ending-5',
  };
}

const double: Method = (n, by) =>
  by === 2 &&
  crossingPlaces('add', n, n).length <= 1 && {
    method: isOnePlace(n)
      ? `Double it: ${n} + ${n}`
      : `Double each part: ${placeParts(n)
          .map((part) => 2 * part)
          .join(' + ')}`,
    steps: [step('mul', n, 2)],
  };

const elevenTimesADigit: Method = (n, by) =>
  n === 11 &&
  by < 10 && {
    method: `Ten ${by}s and one more, so the ${by} is written twice`,
    steps: [step('mul', n, by)],
  };

const shiftPlaces: Method = (n, by) =>
  (by === 10 || by === 100) && {
    method: `Times ${by} moves each digit up ${by === 10 ? 'one place' : 'two places'}`,
    steps: [step('mul', n, by)],
  };

const countInSteps: Method = (n, by) =>
  [3, 5].includes(n) &&
  [n, 5].includes(by) &&
  counting(`Count in ${by}s`, step('mul', n, by), countFrom(0, by, n));

const zerosLast: Method = (n, by) => {
  const unit = roundUnit(n);
  if (unit === 1 || n === unit || !isOnePlace(n)) return false;
  return {
    method: `${n} is ${n / unit} × ${unit}. Leave the ${unit} for last`,
    hint: `with the ${unit} left for last`,
    steps: chain(n / unit, ['mul', by], ['mul', unit]),
  };
};

const keepDoubling: Method = (n, by) => {
  if ((by !== 4 && by !== 8) || n % 10 === 0) return false;
  const steps = chain(n, ...Array<Move>(Math.log2(by)).fill(['mul', 2]));
  return (
    total(steps.map(({ result }) => doublingCarries(result / 2))) <= 1 && {
      method: by === 4 ? 'Times 4 is doubling twice' : 'Times 8 is doubling three times',
      hint: 'by doubling',
      steps,
    }
  );
};

/** Goes on until the factor that ends in 5 is round. */
const doubleAndHalve: Method = (n, by) => {
  const steps: Step[] = [];
  let [up, down] = [n, by];
  for (; !isOnePlace(up) && down % 2 === 0 && steps.length < 4; up *= 2, down /= 2) {
    const note = `now it is ${2 * up} × ${down / 2}`;
    steps.push(step('mul', up, 2), { ...step('div', down, 2), note });
  }
  if (n % 5 > 0 || up === n || down === 1 || !isOnePlace(up)) return false;
  return {
    method: 'Double one number and halve the other, and the product stays the same',
    steps: [...steps, step('mul', up, down)],
    rewrites: steps.filter(({ op }) => op === 'div'),
  };
};

const eitherSideOfRound: Method = (a, b) => {
  const [middle, off] = [(a + b) / 2, Math.abs(a - b) / 2];
  if (middle % 10 > 0 || off === 0 || off > 2 || middle < 20) return false;
  const offSquared = off > 1 ? [step('mul', off, off)] : [];
  return {
    method: `Both are ${off} away from ${middle}. Square ${middle}, then take off ${off} × ${off}`,
    steps: [step('mul', middle, middle), ...offSquared, step('sub', middle ** 2, off ** 2)],
    rewrites: offSquared,
  };
};

const fromAnEasierFact =
  (anchor: number): Method =>
  (n, by) => {
    const pieces = by < 10 && fromAnchor(n, anchor);
    return pieces && fromNearby(by, pieces);
  };

const roundUp: Method = (n, by) => {
  const pieces = by < 100 && fromRoundAbove(n, by);
  return pieces && fromNearby(by, pieces);
};

const byPlace: Method = (n, by) => {
  if (isOnePlace(n) || by >= 100) return false;
  const pieces = withFiveApart(placeParts(n), by);
  return inPieces(`Split ${n} into ${pieces.join(' + ')}, and multiply each by ${by}`, by, pieces);
};

/** 70 × 9 is best done as 7 × 9, so the tricks leave round numbers alone. */
const nineTimes: Method = (n, by) => by === 9 && n % 10 > 0 && timesNine(n);

const fiveTimes: Method = (n, by) =>
  by === 5 && (n < 10 || !isOnePlace(n)) && doublingCarries(5 * n) <= 1 && timesFive(n);

const squareOfAFive: Method = (n, by) =>
  n === by && n > 10 && n % 10 === 5 && squareEndingInFive(n);

export const MULTIPLICATION: Method[] = [
  shiftPlaces,
  double,
  elevenTimesADigit,
  countInSteps,
  zerosLast,
  quarterOfHundreds,
  doubleAndHalve,
  keepDoubling,
  nineTimes,
  fiveTimes,
  squareOfAFive,
  eitherSideOfRound,
  ...FACT_ANCHORS.map(fromAnEasierFact),
  byPlace,
  roundUp,
].flatMap(bothWays);
