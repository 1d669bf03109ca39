import { total } from '@/services/numbers/averages';
import { crossingPlaces, isOnePlace, placeParts, roundUnit } from '../places';
import { chain, step, type Move, type Step } from '../steps';
import {
  bothWays,
  doublingCarries,
  FACT_ANCHORS,
  fromAnchor,
  fromRoundAbove,
  oneLine,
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
export const timesEachPiece = (side: number, pieces: number[]): Step[] => [
  ...pieces.map(Math.abs).flatMap((piece) => (piece > 1 ? [partOf(piece, side)] : [])),
  ...addedUp(pieces.map((piece) => piece * side)),
];

function fromNearby(side: number, pieces: number[]): Working {
  const [near = 0, rest = 0] = pieces;
  const lots = Math.abs(rest) === 1 ? `one ${side}` : `${Math.abs(rest)} × ${side}`;
  const then = rest < 0 ? `take ${lots} off` : `add ${lots}`;
  const start = `${total(pieces)} is ${near} ${rest < 0 ? '−' : '+'} ${Math.abs(rest)}`;
  return {
    methodId: rest < 0 ? 'mul-rounded' : 'mul-building-up',
    method: `${start}. Find ${near} × ${side}, then ${then}`,
    steps: timesEachPiece(side, pieces),
    area: { side, pieces },
    avoidsCrossing: rest < 0 && rest / roundUnit(-rest) > -5,
  };
}

export const timesNine = (n: number): Working => ({
  ...fromNearby(n, [10, -1]),
  methodId: 'mul-by-9',
  trickId: 'times-9',
});

export const timesFive = (n: number): Working => ({
  methodId: 'mul-by-5',
  method: '5 is half of 10. Multiply by 10, then halve',
  steps: chain(n, ['mul', 10], ['div', 2]),
  avoidsCrossing: true,
  trickId: 'times-5',
});

/** Beyond the 4 times table, the 4s are found by halving twice. */
export function timesTwentyFive(n: number): Working {
  const spare = n % 4;
  const fours = n - spare;
  const divisors = fours > 48 ? [2, 2] : [4];
  const moves = [...divisors.map((by): Move => ['div', by]), ['mul', 100] as const];
  const find = fours > 48 ? `halve ${fours} twice to count its 4s` : `count the 4s in ${fours}`;
  const then = spare ? `. Then add the other ${spare > 1 ? `${spare} × ` : ''}25` : '';
  return {
    methodId: 'mul-by-25',
    method: `Four 25s make 100, so ${find}${then}`,
    steps: spare ? chain(fours, ...moves, ['add', 25 * spare]) : chain(fours, ...moves),
    trickId: 'times-25',
  };
}

export function squareEndingInFive(n: number): Working {
  const tens = (n - 5) / 10;
  const steps = chain(tens, ['mul', tens + 1], ['mul', 100], ['add', 25]);
  return {
    methodId: 'mul-square',
    method: `The first digit times the next number, ${tens} × ${tens + 1}, gives the hundreds. Then add 25`,
    steps: tens > 1 ? steps : steps.slice(1),
    trickId: 'square-ending-5',
  };
}

const double: Method = (n, by) => {
  if (by !== 2 || crossingPlaces('add', n, n).length > 1) return false;
  const doubles = placeParts(n).map((part) => 2 * part);
  const how = isOnePlace(n) ? `it: ${n} + ${n}` : `each part: ${doubles.join(' + ')}`;
  return oneLine(`Double ${how}`, step('mul', n, 2));
};

const elevenTimesADigit: Method = (n, by) =>
  n === 11 &&
  by < 10 &&
  oneLine(`Ten ${by}s and one more, so the ${by} is written twice`, step('mul', n, by));

const shiftPlaces: Method = (n, by) =>
  (by === 10 || by === 100) &&
  oneLine(
    `Times ${by} moves each digit up ${by === 10 ? 'one place' : 'two places'}`,
    step('mul', n, by)
  );

const zerosLast: Method = (n, by) => {
  const unit = roundUnit(n);
  if (unit === 1 || n === unit || !isOnePlace(n)) return false;
  return {
    methodId: 'mul-zeros-last',
    method: `${n} is ${n / unit} × ${unit}. Leave the ${unit} for last`,
    steps: chain(n / unit, ['mul', by], ['mul', unit]),
  };
};

const keepDoubling: Method = (n, by) => {
  if ((by !== 4 && by !== 8) || n % 10 === 0) return false;
  const steps = chain(n, ...Array<Move>(Math.log2(by)).fill(['mul', 2]));
  return (
    total(steps.map(({ result }) => doublingCarries(result / 2))) <= 1 && {
      methodId: 'mul-doubling',
      method: by === 4 ? 'Times 4 is doubling twice' : 'Times 8 is doubling three times',
      steps,
    }
  );
};

/** Goes on until the factor that ends in 5 is round. */
const doubleAndHalve: Method = (n, by) => {
  if (n % 5 > 0) return false;
  const steps: Step[] = [];
  let [up, down] = [n, by];
  for (; !isOnePlace(up) && down % 2 === 0 && steps.length < 4; up *= 2, down /= 2) {
    const note = `now it is ${2 * up} × ${down / 2}`;
    steps.push(step('mul', up, 2), { ...step('div', down, 2), note });
  }
  if (up === n || down === 1 || !isOnePlace(up)) return false;
  return {
    methodId: 'mul-double-and-halve',
    method: 'Double one number and halve the other, and the product stays the same',
    steps: [...steps, step('mul', up, down)],
    glanceSteps: steps.filter(({ op }) => op === 'div'),
  };
};

const eitherSideOfRound: Method = (a, b) => {
  const [middle, off] = [(a + b) / 2, Math.abs(a - b) / 2];
  if (middle % 10 > 0 || off === 0 || off > 2 || middle < 20) return false;
  const offSquared = off > 1 ? [step('mul', off, off)] : [];
  return {
    methodId: 'mul-either-side',
    method: `Both are ${off} away from ${middle}. Square ${middle}, then take off ${off} × ${off}`,
    steps: [step('mul', middle, middle), ...offSquared, step('sub', middle ** 2, off ** 2)],
    glanceSteps: offSquared,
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
  return {
    methodId: 'mul-in-parts',
    method: `Split ${n} into ${pieces.join(' + ')}, and multiply each by ${by}`,
    steps: timesEachPiece(by, pieces),
    area: { side: by, pieces },
  };
};

/** 70 × 9 is best done as 7 × 9, so the tricks leave round numbers alone. */
const nineTimes: Method = (n, by) => by === 9 && n % 10 > 0 && timesNine(n);

const fiveTimes: Method = (n, by) =>
  by === 5 && (n < 10 || !isOnePlace(n)) && doublingCarries(5 * n) <= 1 && timesFive(n);

const twentyFiveTimes: Method = (n, by) => by === 25 && n > 4 && n % 4 === 0 && timesTwentyFive(n);

const squareOfAFive: Method = (n, by) =>
  n === by && n > 10 && n % 10 === 5 && squareEndingInFive(n);

export const MULTIPLICATION: Method[] = [
  shiftPlaces,
  double,
  elevenTimesADigit,
  zerosLast,
  twentyFiveTimes,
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
