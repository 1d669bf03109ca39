import type { Problem, TrickId } from '@/services/tasks/task';
import { gapUpTo, isOnePlace, placeParts } from '../places';
import { chain, step } from '../steps';
import { oneLine, type Method } from './method';
import { squareEndingInFive, timesFive, timesNine, timesTwentyFive } from './products';
import { roundAndCorrect } from './rounding';

const roundTheNearer: Method = (a, b) =>
  a % 10 > b % 10 ? roundTheNearer(b, a) : roundAndCorrect('add', a, b, gapUpTo(b, 10));

const fromHundred: Method = (_, b) => {
  const ones = b % 10;
  if (ones === 0 || b > 90) return false;
  const [tensLeft, onesLeft] = [step('sub', 90, b - ones), step('sub', 10, ones)];
  return {
    methodId: 'sub-from-hundred',
    method: '100 is 90 and 10. Take the tens from 90 and the ones from 10',
    steps: [tensLeft, onesLeft, step('add', tensLeft.result, onesLeft.result)],
    glanceSteps: [onesLeft],
    avoidsCrossing: true,
  };
};

const digitSumBetween: Method = (n) => {
  const [tens, ones] = [Math.floor(n / 10), n % 10];
  if (ones === 0) return false;
  const sum = step('add', tens, ones);
  const carrying = [
    { ...sum, note: `${sum.result % 10} goes between, 1 carries` },
    step('add', 100 * tens, 100),
  ];
  return {
    methodId: 'mul-by-11',
    method: `Add the digits, and put their sum between the ${tens} and the ${ones}`,
    steps: [
      ...(sum.result > 9 ? carrying : [{ ...sum, note: 'the tens' }]),
      step('add', ...placeParts(11 * n)),
    ],
  };
};

const percentViaTen: Method = (percent, base) =>
  percent === 10
    ? oneLine('10% is one tenth', step('div', base, 10))
    : {
        methodId: 'mul-percent',
        method: `Find 10%, then take ${percent / 10} times that`,
        steps: chain(base, ['div', 10], ['mul', percent / 10]),
      };

/** How each trick works its own tasks. */
export const TRICK_METHODS: Record<TrickId, Method> = {
  'add-rounding': roundTheNearer,
  'subtract-from-100': fromHundred,
  'times-9': timesNine,
  'times-11': digitSumBetween,
  'times-5': (n) => !isOnePlace(n) && timesFive(n),
  'times-25': (n) => n !== 100 && timesTwentyFive(n),
  'square-ending-5': squareEndingInFive,
  percent: percentViaTen,
};

const FACTOR_TRICKS = [
  [11, 'times-11'],
  [9, 'times-9'],
  [25, 'times-25'],
  [5, 'times-5'],
] as const;

/** The trick that was made for numbers like these, whichever method is easiest for them. */
export function trickFor({ op, a, b }: Problem): TrickId | undefined {
  if (op === 'sub') return a === 100 && b > 10 ? 'subtract-from-100' : undefined;
  if (op === 'add') {
    return [a, b].every((n) => n > 10 && n < 100 && n % 10 >= 7) ? 'add-rounding' : undefined;
  }
  const fits = (factor: number) => (a === factor && b > 10) || (b === factor && a > 10);
  return op === 'mul' ? FACTOR_TRICKS.find(([factor]) => fits(factor))?.[1] : undefined;
}
