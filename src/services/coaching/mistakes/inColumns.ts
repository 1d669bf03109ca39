import { isSum, type SumOperation } from '@/services/tasks/task';
import { PLACE_NAMES } from '../countWords';
import type { Working } from '../methods/method';
import { crossingPlaces, digitAt } from '../places';
import { askedIn } from '../steps';
import type { Mistake, Mistakes } from './mistake';

const placesOf = (value: number) => [...String(value)].map((_, place) => place);

/** Every result of working in columns with a carry or more forgotten, and the first of those. */
function withLostCarries(columns: number[]): { value: number; place: number }[] {
  const results = (place: number, carry: number): { value: number; lost: number[] }[] => {
    const sum = (columns[place] ?? 0) + carry;
    if (place === columns.length - 1) return [{ value: sum, lost: [] }];
    const passedOn = Math.floor(sum / 10);
    return [...new Set([passedOn, 0])].flatMap((kept) =>
      results(place + 1, kept).map(({ value, lost }) => ({
        value: value * 10 + sum - passedOn * 10,
        lost: kept === passedOn ? lost : [place, ...lost],
      }))
    );
  };
  return results(0, 0).flatMap(({ value, lost: [place] }) =>
    place === undefined ? [] : [{ value, place }]
  );
}

/** Each column's whole result written beside the next, as 47 + 38 gives 715. */
const sideBySide = (columns: number[]) => Number([...columns].reverse().join(''));

/** With a carry forgotten, or with each one written out instead of carried. */
function withDroppedCarries(columns: number[]) {
  const place = columns.findIndex((column) => column > 9);
  return place < 0 ? [] : [...withLostCarries(columns), { value: sideBySide(columns), place }];
}

function crossingIn(op: SumOperation, place: number) {
  return ({ steps, glanceSteps, avoidsCrossing }: Working) => {
    const crossings = steps
      .filter((line) => line.op === op && !glanceSteps?.includes(line))
      .map((line) => ({ line, places: crossingPlaces(op, askedIn(line).a, askedIn(line).b) }));
    // Left to right, a carry that runs on can turn up in another place.
    const elsewhere = avoidsCrossing
      ? undefined
      : crossings.find(({ places }) => places.length > 0);
    return (crossings.find(({ places }) => places.includes(place)) ?? elsewhere)?.line;
  };
}

export const droppedCarriesInSum: Mistakes = ({ op, a, b }) => {
  if (op !== 'add') return [];
  const columns = placesOf(Math.max(a, b)).map((place) => digitAt(a, place) + digitAt(b, place));
  return withDroppedCarries(columns).map(({ value, place }) => ({
    value,
    name: 'a dropped carry',
    reason: `the ${PLACE_NAMES[place]}s add up to more than 9, so a ${PLACE_NAMES[place + 1]} carries`,
    stepIn: crossingIn(op, place),
    isAvoidable: true,
  }));
};

export const missedBorrows: Mistakes = ({ op, a, b }) => {
  if (op !== 'sub' || a <= 10) return [];
  const columns = placesOf(a).map((place) => digitAt(a, place) - digitAt(b, place));
  const first = columns.findIndex((difference) => difference < 0);
  const smallerFromLarger = { value: sideBySide(columns.map(Math.abs)), place: first };
  return (first < 0 ? [] : [smallerFromLarger, ...withLostCarries(columns)]).map(
    ({ value, place }) => ({
      value,
      name: 'a missed borrow',
      reason: `there are too few ${PLACE_NAMES[place]}s, so a ${PLACE_NAMES[place + 1]} has to be broken up`,
      stepIn: crossingIn(op, place),
      isAvoidable: true,
    })
  );
};

export const droppedCarriesInProduct: Mistakes = ({ op, a, b }) => {
  const [long, by] = [Math.max(a, b), Math.min(a, b)];
  if (op !== 'mul' || by >= 10) return [];
  const columns = placesOf(long).map((place) => digitAt(long, place) * by);
  return withDroppedCarries(columns).map(({ value, place }): Mistake => {
    const piece = digitAt(long, place) * 10 ** place;
    const part = piece * by;
    const carried = part - (part % 10 ** (place + 1));
    return {
      value,
      name: 'a dropped carry',
      reason: carried
        ? `${piece} × ${by} is ${part}, and its ${carried} has to be added too`
        : `the ${PLACE_NAMES[place]}s come to more than 9, so a ${PLACE_NAMES[place + 1]} carries`,
      stepIn: ({ steps, area }) =>
        area?.pieces.includes(piece)
          ? steps.find((line) => line.op === 'add' && line.operands.includes(part))
          : undefined,
      isAvoidable: true,
    };
  });
};

/** Each digit is divided by itself, and what is left over goes no further: 52 ÷ 2 gives 21. */
export const droppedRemainder: Mistakes = ({ op, a, b, answer }) => {
  if (op !== 'div' || b >= 10 || answer < 10) return [];
  const [top = 0, ...lower] = placesOf(answer).reverse();
  const digits = [Math.floor(a / 10 ** top), ...lower.map((place) => digitAt(a, place))];
  const first = digits.findIndex((digit) => digit % b > 0);
  return [
    {
      value: Number(digits.map((digit) => Math.floor(digit / b)).join('')),
      name: 'a dropped remainder',
      reason: 'what one part leaves over goes into the next',
      stepIn: ({ steps, area }) =>
        area?.pieces.every((piece) => piece > 0)
          ? steps.findLast(({ result, note }) => note && result >= 10 ** (top - first))
          : undefined,
    },
  ];
};

/** The ones of a short number are added to the tens of a longer one, or taken from them. */
export const wrongPlace: Mistakes = ({ op, a, b }) =>
  isSum(op) && b < 10 && a >= 20
    ? [
        {
          value: op === 'add' ? a + 10 * b : a - 10 * b,
          name: 'the wrong place',
          reason: `the ${b} belongs with the ones, not the tens`,
        },
      ]
    : [];
