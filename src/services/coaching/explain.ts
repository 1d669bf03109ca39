import type { Operation, Problem, TrickId } from '@/services/tasks/task';
import * as products from './products';
import { workDivision } from './quotients';
import { gapUpTo, type Working } from './steps';
import * as sums from './sums';

const METHODS: Record<Operation | TrickId, (a: number, b: number) => Working> = {
  add: sums.workAddition,
  sub: sums.workSubtraction,
  mul: products.workMultiplication,
  div: workDivision,
  'add-rounding': (a, b) => sums.roundAndCorrect('add', a, b, gapUpTo(b, 10)),
  'subtract-from-100': (_, b) => sums.subtractFromHundred(b),
  'times-9': products.timesNine,
  'times-11': products.timesEleven,
  'times-5': products.timesFive,
  'times-25': products.timesTwentyFive,
  'square-ending-5': products.squareEndingInFive,
  percent: products.percentViaTen,
};

/** How a good mental calculator would do it; a trick's task is worked by its trick. */
export const explain = ({ op, a, b, trickId }: Problem): Working => METHODS[trickId ?? op](a, b);
