import { isKeySlip, nameSlip } from '@/services/coaching/slips';
import { typedDigits } from '@/services/tasks/taskWords';
import { trickProblem } from '@/services/tricks/trickTasks';
import { seededRandom } from '../support/seeded';
import { slipFigures } from '../support/slipFigures';
import { LEVEL_POOLS, problemFrom, problemsOf } from '../support/taskSamples';
import { typo } from '../support/wrongAnswers';

test.each([
  ['12 − 7', 1, 'borrow', 'Looks like a missed borrow, on the way to 15'],
  ['108 − 57', 15, 'borrow', 'a missed borrow, on the way to 151'],
  ['3 × 3', 1, 'row', 'on the way to 12'],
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
  ['7 × 8', 48, 'row', '6 × 8 is 48: that is one 8 too few.'],
  ['7 × 8', 42, 'row', '7 × 6 is 42: that is two 7s too few.'],
  ['6 × 9', 36, 'row', '4 × 9 is 36: that is two 9s too few.'],
  ['6 × 8', 72, 'row', '9 × 8 is 72: that is three 8s too many.'],
  ['56 ÷ 7', 9, 'row', '7 × 9 is 63: that is one 7 too many.'],
  ['56 ÷ 7', 6, 'row', '7 × 6 is 42: that is two 7s too few.'],
  ['13 × 14', 169, 'row', '13 × 13 is 169: that is one 13 too few.'],
  ['47 × 8', 368, 'neighbour', '7 × 8 is 56, not 48'],
  ['82 × 7', 656, 'row', '82 × 8 is 656: that is one 82 too many.'],
  ['376 ÷ 8', 46, 'row', 'one 8 too few'],
  ['376 ÷ 8', 48, 'row', 'one 8 too many'],
  ['376 ÷ 8', 49, 'row', '8 × 49 is 392: that is two 8s too many.'],
  ['52 ÷ 2', 21, 'remainder', 'a dropped remainder'],
  ['13 × 14', 112, 'parts', '10 × 4 and 3 × 10'],
  ['52 − 28', 20, 'correction', '2 has to go back on'],
  ['42 + 3', 72, 'place', 'belongs with the ones'],
  ['7 × 8', 15, 'operation', 'Looks like the wrong operation: 7 + 8 is 15.'],
  ['28 ÷ 7', 2, 'row', '7 × 2 is 14'],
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
  ['756 ÷ 9', 74, 'nobody was on the way to 756 − 9'],
  ['10 − 3', 1, 'nobody was on the way to 10 + 3'],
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
  ['42 + 35', 87, false],
  ['234 + 152', 286, false],
  ['234 + 152', 385, false],
  ['41 × 3', 126, false],
  ['7 × 3', 24, false],
  ['376 ÷ 8', 48, false],
  ['3 + 4', 4, false],
])('%s typed %i is only a neighbouring key: %s', (task, typed, expected) => {
  expect(isKeySlip(problemFrom(task), typed)).toBe(expected);
});

test.each(LEVEL_POOLS)(
  '%s: the card and the learner model agree on a thumb, never 10 or a row out',
  (_, pool) => {
    const random = seededRandom(1);
    for (const problem of problemsOf(pool, 60)) {
      const { op, a, b, answer } = problem;
      const typed = typo(problem, random);
      const isThumb = isKeySlip(problem, typed);
      expect(isThumb).toBe(nameSlip(problem, typed)?.kind === 'key');
      const rows = { mul: [a, b], div: [1] }[op] ?? [];
      if (isThumb) expect([10, ...rows]).not.toContain(Math.abs(typed - answer));
    }
  }
);

test('the typed value keeps its leading 0', () => {
  expect(typedDigits(problemFrom('7 + 8'), 5)).toBe('05');
  expect(typedDigits(problemFrom('54 + 48'), 0)).toBe('000');
});

test('known slips are named, whole or cut, and guesses and typos get no diagnosis', () => {
  const figures = slipFigures(Number(process.env.SLIPS ?? 200));
  if (process.env.SLIPS) console.table(figures);
  expect(figures.namedRightlyWhenWhole).toBeGreaterThanOrEqual(85);
  expect(figures.namedRightlyWhenCut).toBeGreaterThanOrEqual(85);
  expect(figures.rareSlipsReadFromFirstDigits).toBe(0);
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
