import { isKeySlip, nameSlip } from '@/services/coaching/slips';
import { typedDigits } from '@/services/tasks/taskWords';
import { trickProblem } from '@/services/tricks/trickTasks';
import { slipFigures } from '../support/slipFigures';
import { LEVEL_POOLS, problemFrom, problemsOf } from '../support/taskSamples';

test.each([
  ['12 − 7', 1, 'borrow', 'Looks like a missed borrow, on the way to 15'],
  ['108 − 57', 15, 'borrow', 'a missed borrow, on the way to 151'],
  ['3 × 3', 1, 'neighbour', 'on the way to 12'],
  ['7 − 1', 7, 'count', 'off by one'],
  ['7 × 8', 54, 'neighbour', 'a nearby table product: 6 × 9 is 54'],
  ['234 + 152', 389, 'key', 'Perhaps just a slip of the thumb: 9 is the key beside 6.'],
  ['47 + 38', 75, 'carry', 'the ones add up to more than 9'],
  ['47 + 38', 71, 'carry', 'on the way to 715'],
  ['478 + 365', 743, 'carry', 'the tens add up to more than 9'],
  ['47 × 8', 326, 'carry', '7 × 8 is 56, and its 50'],
  ['63 − 47', 24, 'borrow', 'too few ones'],
  ['63 − 47', 26, 'borrow', 'too few ones'],
  ['603 − 188', 515, 'borrow', 'too few tens'],
  ['7 × 8', 48, 'neighbour', '6 × 8 is 48'],
  ['56 ÷ 7', 9, 'neighbour', '7 × 9 is 63'],
  ['47 × 8', 368, 'neighbour', '7 × 8 is 56, not 48'],
  ['82 × 7', 656, 'neighbour', 'one 82 too many: 82 × 8 is 656'],
  ['376 ÷ 8', 46, 'count', 'one 8 too few'],
  ['52 ÷ 2', 21, 'remainder', 'a dropped remainder'],
  ['13 × 14', 112, 'parts', '10 × 4 and 3 × 10'],
  ['52 − 28', 20, 'correction', '2 has to go back on'],
  ['42 + 3', 72, 'place', 'belongs with the ones'],
  ['7 × 8', 15, 'operation', 'Looks like the wrong operation: 7 + 8 is 15.'],
  ['28 ÷ 7', 2, 'operation', 'Perhaps the wrong operation, on the way to 21'],
  ['47 + 38', 58, 'swap', 'changed places'],
  ['25 + 15', 4, 'swap', 'changed places'],
])('%s typed %i is read as %s', (task, typed, kind, words) => {
  expect(nameSlip(problemFrom(task), typed)).toMatchObject({
    kind,
    words: expect.stringContaining(words),
  });
});

test.each([
  ['42 + 35', 67, 'there was nothing to carry'],
  ['79 − 47', 42, 'there was nothing to borrow'],
  ['376 ÷ 8', 48, 'one 8 too many and the key beside 7 are about as likely'],
  ['10 − 8', 1, 'a miscount and the start of 10 + 8 are about as likely'],
  ['47 + 38', 85, 'it is right'],
])('%s typed %i gets no name: %s', (task, typed) => {
  expect(nameSlip(problemFrom(task), typed)).toBeUndefined();
});

test('30% of 80 is not read as a product', () => {
  expect(nameSlip(trickProblem('percent', 30, 80), 11)).toBeUndefined();
  expect(nameSlip(trickProblem('percent', 30, 80), 42).kind).toBe('swap');
});

test.each([
  ['234 + 152', 389, true],
  ['15 + 25', 48, true],
  ['234 + 152', 387, false],
  ['234 + 152', 359, false],
  ['47 + 38', 75, false],
  ['47 + 38', 85, false],
])('%s typed %i is only a neighbouring key: %s', (task, typed, expected) => {
  expect(isKeySlip(problemFrom(task), typed)).toBe(expected);
});

test('the typed value keeps its leading 0', () => {
  expect(typedDigits(problemFrom('7 + 8'), 5)).toBe('05');
  expect(typedDigits(problemFrom('54 + 48'), 0)).toBe('000');
});

test('known slips are named, whole or cut, and guesses and typos get no diagnosis', () => {
  const figures = slipFigures(Number(process.env.SLIPS ?? 200));
  if (process.env.SLIPS) console.table(figures);
  expect(figures.namedRightlyWhenWhole).toBeGreaterThanOrEqual(85);
  expect(figures.namedRightlyWhenCut).toBeGreaterThanOrEqual(85);
  expect(figures.guessesDiagnosed).toBeLessThan(3);
  expect(figures.typosDiagnosed).toBeLessThan(5);
});

test.each(LEVEL_POOLS)('%s: whatever is typed, the arithmetic in the words is true', (_, pool) => {
  const SIGNS = { '+': (x, y) => x + y, '−': (x, y) => x - y, '×': (x, y) => x * y };
  const untrue = problemsOf(pool, 4)
    .flatMap((problem) =>
      Array.from({ length: 400 }, (__, i) => Math.abs(problem.answer - 200 + i))
        .filter((typed) => String(typed).length <= String(problem.answer).length)
        .map((typed) => nameSlip(problem, typed)?.words ?? '')
    )
    .filter((words) => {
      const [fact, x, sign, y, result] = /(\d+) ([+−×]) (\d+) is (\d+)/.exec(words) ?? [];
      return /undefined|NaN/.test(words) || (fact && SIGNS[sign](+x, +y) !== +result);
    });
  expect(untrue).toEqual([]);
});
