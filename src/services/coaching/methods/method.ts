import { total } from '@/services/numbers/averages';
import type { SumOperation, TrickId } from '@/services/tasks/task';
import type { CUES } from '../cueWords';
import { crossingPlaces } from '../places';
import type { Step } from '../steps';

/** A rectangle of height `side`, cut along its length. A negative piece is taken off again. */
export interface Area {
  side: number;
  pieces: number[];
}

export interface Working {
  /** Equal for tasks that are done the same way. */
  methodId: keyof typeof CUES | 'one-line';
  /** What to do, in a sentence. */
  method: string;
  steps: Step[];
  /** The steps that are seen at a glance. They cost no effort, and no slip happens in them. */
  glanceSteps?: Step[];
  /** A round number stands in for a carry or a borrow. */
  avoidsCrossing?: boolean;
  /** The steps are jumps along a number line. */
  isOnLine?: boolean;
  area?: Area;
  /** The numbers passed when counting. */
  stops?: number[];
  trickId?: TrickId;
}

/** Offers a working for `a` and `b`, if it suits them. */
export type Method = (a: number, b: number) => Working | false;

/** A method that serves for adding and for taking away. */
export type SumMethod = (op: SumOperation, a: number, b: number) => Working | false;

/** For a sum or product, where either number can play either part. */
export const bothWays = (method: Method): Method[] => [method, (a, b) => method(b, a)];

export const countFrom = (start: number, by: number, times: number) =>
  Array.from({ length: times + 1 }, (_, count) => start + count * by);

/** For a task that has nothing to take apart. */
export const oneLine = (method: string, line: Step): Working => ({
  methodId: 'one-line',
  method,
  steps: [line],
});

/** The carries in doubling `value`, or in halving down to it, but for that of its first digit. */
export const doublingCarries = (value: number) =>
  crossingPlaces('add', value, value).filter((place) => 10 ** (place + 1) <= value).length;

/** The 2, 5 and 10 times tables are the ones that everyone keeps. */
export const FACT_ANCHORS = [2, 5, 10];

/** A number of one digit as an anchor and a little more or less: 7 is [5, 2], and 9 is [10, −1]. */
export function fromAnchor(count: number, anchor: number): number[] | false {
  const rest = count - anchor;
  const isNear = rest !== 0 && Math.abs(rest) <= 2 && rest < anchor;
  return count < 10 && count > 2 && isNear && [anchor, rest];
}

/** Six or seven of a two-digit number is too much at once, so five of it come first. */
export function withFiveApart(pieces: number[], side: number): number[] {
  const ones = total(pieces) % 10;
  return side > 11 && ones > 5 ? [...pieces.slice(0, -1), 5, ones - 5] : pieces;
}

/** A number as a round one less a little, if it is that near: 96 is [100, −4]. */
export function fromRoundAbove(count: number, side: number): number[] | false {
  const unit = count > 90 ? 100 : 10;
  const gap = unit - (count % unit);
  const mostGap = unit === 100 ? 10 : side > 10 ? 3 : 2;
  return count > 10 && gap <= mostGap && [count + gap, -gap];
}
