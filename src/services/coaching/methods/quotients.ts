import { total } from '@/services/numbers/averages';
import { isOnePlace, placeParts, roundUnit } from '../places';
import { chain, step, type Move } from '../steps';
import {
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

/** How to see that a few of a two-digit number fit, since nobody knows its table. */
function seenBy(count: number, b: number): string | false {
  if (b < 12) return false;
  if (count === 5) return `half of ${10 * b}`;
  return count > 2 && count < 5 && `count ${countFrom(b, b, count - 1).join(', ')}`;
}

/** Takes so many of `b` out of `a` for each piece. A negative piece puts some back. */
function inChunks(method: string, a: number, b: number, pieces: number[]): Working {
  let left = a;
  const chunks = pieces.map((piece) => {
    const count = Math.abs(piece);
    left -= piece * b;
    const notes = [seenBy(count, b), left > 0 && `leaves ${left}`, left < 0 && `${-left} too much`];
    return { ...step('div', count * b, b), note: notes.filter(Boolean).join(', ') || undefined };
  });
  const join = step(Math.min(...pieces) < 0 ? 'sub' : 'add', ...pieces.map(Math.abs));
  return { method, steps: [...chunks, join], area: { side: b, pieces } };
}

function fromNearby(a: number, b: number, pieces: number[]): Working {
  const [near = 0] = pieces;
  const fact = `${b} × ${near} = ${b * near}`;
  const method =
    near * b > a
      ? `${a} is a little under an easy fact, ${fact}`
      : `Start from an easy fact, ${fact}`;
  return inChunks(method, a, b, pieces);
}

const halve: Method = (a, b) => {
  if (b !== 2 || doublingCarries(a / 2) > 0) return false;
  const parts = placeParts(a / 2);
  return {
    method:
      parts.length === 1
        ? `Halve it: ${a / 2} + ${a / 2} is ${a}`
        : `Halve each part of ${parts.map((part) => 2 * part).join(' + ')}`,
    steps: [step('div', a, b)],
  };
};

const twoFit: Method = (a, b) =>
  a === 2 * b && { method: `${b} + ${b} is ${a}, so two ${b}s fit`, steps: [step('div', a, b)] };

const countInSteps: Method = (a, b) =>
  (b === 3 || b === 5) &&
  a <= 5 * b &&
  counting(`Count the ${b}s up to ${a}`, step('div', a, b), countFrom(0, b, a / b));

const shiftPlaces: Method = (a, b) =>
  b === 10 && { method: 'Each digit moves down one place', steps: [step('div', a, b)] };

const halfOfTen: Method = (a, b) =>
  a === 5 * b && {
    method: `${a} is half of ${10 * b}, so half as many ${b}s fit`,
    steps: chain(10 * b, ['div', b], ['div', 2]),
  };

const zerosLast: Method = (a, b) => {
  const unit = roundUnit(a / b);
  if (unit === 1 || !isOnePlace(a / b)) return false;
  return {
    method: `${a} is ${a / unit} × ${unit}. Leave the ${unit} for last`,
    steps: chain(a / unit, ['div', b], ['mul', unit]),
  };
};

const keepHalving: Method = (a, b) => {
  if (b !== 4 && b !== 8) return false;
  const steps = chain(a, ...Array<Move>(Math.log2(b)).fill(['div', 2]));
  return (
    total(steps.map(({ result }) => doublingCarries(result))) <= 1 && {
      method: `Dividing by ${b} is halving ${b === 4 ? 'twice' : 'three times'}`,
      steps,
    }
  );
};

const byFive: Method = (a, b) =>
  b === 5 &&
  doublingCarries(a) <= 1 && {
    method: `Double both: ${a} ÷ 5 is the same as ${2 * a} ÷ 10`,
    steps: chain(a, ['mul', 2], ['div', 10]),
  };

const byTwenty: Method = (a, b) =>
  b === 20 && {
    method: '20 is 10 × 2. Divide by 10, then halve',
    steps: chain(a, ['div', 10], ['div', 2]),
  };

const fourToAHundred: Method = (a, b) =>
  b === 25 &&
  a % 100 === 0 && {
    method: 'Four 25s make 100, so count the hundreds and take four for each',
    steps: chain(a, ['div', 100], ['mul', 4]),
  };

const fromAnEasierFact =
  (anchor: number): Method =>
  (a, b) => {
    const pieces = fromAnchor(a / b, anchor);
    return pieces && fromNearby(a, b, pieces);
  };

const overshoot: Method = (a, b) => {
  const pieces = fromRoundAbove(a / b, b);
  return pieces && fromNearby(a, b, pieces);
};

/** The first digits of `a` show the first chunk, as in written division. */
const byPlace: Method = (a, b) => {
  const pieces = withFiveApart(placeParts(a / b), b);
  const [first = 0] = pieces;
  if (pieces.length === 1) return false;
  if (b === 2) {
    const parts = pieces.map((piece) => 2 * piece).join(' + ');
    return inChunks(`Split ${a} into parts that are easy to halve: ${parts}`, a, b, pieces);
  }
  if (first === 10 || first === 100 || b > 10) return fromNearby(a, b, pieces);
  const unit = roundUnit(first);
  const [head, fitting] = [Math.floor(a / unit), (first * b) / unit];
  const found =
    head === fitting
      ? `${head} is in the ${b} times table`
      : `In the ${b} times table, ${fitting} is the nearest below ${head}`;
  return inChunks(`${found}, so start with ${first * b}`, a, b, pieces);
};

export const DIVISION: Method[] = [
  shiftPlaces,
  halve,
  twoFit,
  countInSteps,
  halfOfTen,
  zerosLast,
  keepHalving,
  byFive,
  byTwenty,
  fourToAHundred,
  ...FACT_ANCHORS.map(fromAnEasierFact),
  byPlace,
  overshoot,
];
