import { total } from '@/services/numbers/averages';
import { groupsOff } from '../countWords';
import { isOnePlace, placeParts, roundUnit } from '../places';
import { chain, step, type Move } from '../steps';
import {
  countFrom,
  doublingCarries,
  FACT_ANCHORS,
  fromAnchor,
  fromRoundAbove,
  oneLine,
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
    const leaves = `leaves ${left === b ? 'one ' : ''}${left}`;
    const notes = [seenBy(count, b), left > 0 && leaves, left < 0 && `${-left} too much`];
    return { ...step('div', count * b, b), note: notes.filter(Boolean).join(', ') || undefined };
  });
  const isOver = Math.min(...pieces) < 0;
  const join = step(isOver ? 'sub' : 'add', ...pieces.map(Math.abs));
  return {
    methodId: isOver ? 'div-rounded' : 'div-in-parts',
    method,
    steps: [...chunks.filter(({ result }) => result > 1), join],
    area: { side: b, pieces },
  };
}

/** Walks along the table of `b`, from an easy product to `a`. */
function byMultiplying(b: number, pieces: number[]): Working {
  const [near = 0, rest = 0] = pieces;
  const [op, count] = [rest < 0 ? 'sub' : 'add', Math.abs(rest)] as const;
  const walk = chain(b, ['mul', near], ...Array<Move>(count).fill([op, b]));
  return {
    methodId: rest < 0 ? 'div-counting-back' : 'div-counting-on',
    method: `Think of multiplying: ${b} × ${near} is ${groupsOff(b, -rest)}`,
    steps: [...walk, step(op, near, count)],
    area: { side: b, pieces },
  };
}

const halve: Method = (a, b) => {
  if (b !== 2 || doublingCarries(a / 2) > 0) return false;
  const parts = placeParts(a / 2).map((part) => 2 * part);
  const how =
    parts.length === 1 ? `it: ${a / 2} + ${a / 2} is ${a}` : `each part of ${parts.join(' + ')}`;
  return oneLine(`Halve ${how}`, step('div', a, b));
};

const twoFit: Method = (a, b) =>
  a === 2 * b && oneLine(`${b} + ${b} is ${a}, so two ${b}s fit`, step('div', a, b));

const halfOfTen: Method = (a, b) =>
  a === 5 * b && {
    methodId: 'div-twice-as-much',
    method: `${a} is half of ${10 * b}, so half as many ${b}s fit`,
    steps: chain(10 * b, ['div', b], ['div', 2]),
  };

const zerosLast: Method = (a, b) => {
  const unit = roundUnit(a / b);
  if (unit === 1 || !isOnePlace(a / b)) return false;
  if (a === b * unit) return oneLine(`${a} is ${b} × ${unit}`, step('div', a, b));
  return {
    methodId: 'div-zeros-last',
    method: `${a} is ${a / unit} × ${unit}. Leave the ${unit} for last`,
    steps: chain(a / unit, ['div', b], ['mul', unit]),
  };
};

const keepHalving: Method = (a, b) => {
  if (b !== 4 && b !== 8) return false;
  const steps = chain(a, ...Array<Move>(Math.log2(b)).fill(['div', 2]));
  return (
    total(steps.map(({ result }) => doublingCarries(result))) <= 1 && {
      methodId: 'div-halving',
      method: `Dividing by ${b} is halving ${b === 4 ? 'twice' : 'three times'}`,
      steps,
    }
  );
};

const byFive: Method = (a, b) =>
  b === 5 &&
  doublingCarries(a) <= 1 && {
    methodId: 'div-by-5',
    method: `Double both: ${a} ÷ 5 is the same as ${2 * a} ÷ 10`,
    steps: chain(a, ['mul', 2], ['div', 10]),
  };

const byTwenty: Method = (a, b) =>
  b === 20 && {
    methodId: 'div-by-20',
    method: '20 is 10 × 2. Divide by 10, then halve',
    steps: chain(a, ['div', 10], ['div', 2]),
  };

const fourToAHundred: Method = (a, b) =>
  b === 25 &&
  a % 100 === 0 && {
    methodId: 'div-by-25',
    method: 'Four 25s make 100, so count the hundreds and take four for each',
    steps: chain(a, ['div', 100], ['mul', 4]),
  };

const fromAnEasierFact =
  (anchor: number): Method =>
  (a, b) => {
    const pieces = fromAnchor(a / b, anchor);
    return pieces && byMultiplying(b, pieces);
  };

const overshoot: Method = (a, b) => {
  const pieces = fromRoundAbove(a / b, b);
  if (!pieces) return false;
  const [near = 0, rest] = pieces;
  return rest === -1
    ? byMultiplying(b, pieces)
    : inChunks(`${a} is a little under ${near * b}, which is easy to divide`, a, b, pieces);
};

/** The first digits of `a` show the first chunk, as in written division. */
const byPlace: Method = (a, b) => {
  const pieces = withFiveApart(placeParts(a / b), b);
  const [first = 0] = pieces;
  if (pieces.length === 1) return false;
  if (pieces[1] === 1) return byMultiplying(b, pieces);
  if (b === 2 || b > 10 || first === 10 || first === 100) {
    const parts = pieces.map((piece) => b * piece).join(' + ');
    return inChunks(`Split ${a} into parts that are easy to divide: ${parts}`, a, b, pieces);
  }
  const unit = roundUnit(first);
  const [head, fitting] = [Math.floor(a / unit), (first * b) / unit];
  const found =
    head === fitting
      ? `${head} is in the ${b} times table`
      : `In the ${b} times table, ${fitting} is the nearest below ${head}`;
  return inChunks(`${found}, so start with ${first * b}`, a, b, pieces);
};

export const DIVISION: Method[] = [
  halve,
  twoFit,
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
