import { columnsOf } from '@/services/tasks/columns';
import type { SumOperation } from '@/services/tasks/task';

/** 407 is [400, 7]. */
export const placeParts = (value: number) =>
  [...String(value)]
    .map((digit, index, all) => Number(digit) * 10 ** (all.length - 1 - index))
    .filter((part) => part > 0);

/** The largest power of ten that divides `value`: 100 for 4500. */
export const roundUnit = (value: number): number =>
  value > 0 && value % 10 === 0 ? 10 * roundUnit(value / 10) : 1;

/** One digit and then only zeros, as 7, 40 and 300 are. */
export const isOnePlace = (value: number) => value < 10 * roundUnit(value);

/** 915 is [900, 15]. */
export function headAndRest(value: number): [number, number] {
  const rest = value % 10 ** (String(value).length - 1);
  return [value - rest, rest];
}

/** How far `value` lies below the next multiple of `unit`. */
export const gapUpTo = (value: number, unit: number) => unit - (value % unit);

/** The ones are place 0. */
export const digitAt = (value: number, place: number) => Math.floor(value / 10 ** place) % 10;

/** The places that pass a carry on, or that borrow. */
export const crossingPlaces = (op: SumOperation, a: number, b: number) =>
  columnsOf(op, a, b).flatMap(({ crosses }, place) => (crosses ? [place] : []));

/**
 * A carry or borrow that is more than a basic fact. 70 + 50 and 160 − 70 are facts in tens, and
 * 46 + 4 and 300 − 20 are pairs of ten.
 */
export const crossesAwkwardly = (op: SumOperation, a: number, b: number) =>
  columnsOf(op, a, b).some(({ top, bottom, crosses }, place) => {
    const above = 10 ** (place + 1);
    if (!crosses || bottom === 0) return false;
    return op === 'add'
      ? top + bottom > 10 && Math.max(a, b) > above
      : a % above > 0 && a > 2 * above;
  });
