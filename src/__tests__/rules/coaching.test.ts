import { explain } from '@/services/coaching/explain';
import { nameSlip } from '@/services/coaching/slips';
import { writtenStep } from '@/services/coaching/steps';
import { levelPool } from '@/services/levels/levelTable';
import { LEVELS, OPERATIONS, problemOf, TRICK_IDS } from '@/services/tasks/task';
import { writtenTask } from '@/services/tasks/taskWords';
import { lessonFor } from '@/services/tricks/lessons';
import { trickPool } from '@/services/tricks/trickTasks';
import { seededRandom } from '../support/seeded';

/** All of a pool's problems, or a seeded sample of a large one. */
function problemsOf(pool, most: number) {
  const random = seededRandom(pool.size);
  return Array.from({ length: Math.min(pool.size, most) }, (_, i) =>
    pool.at(pool.size <= most ? i : Math.floor(random() * pool.size))
  );
}

const POOLS = [
  ...OPERATIONS.flatMap((op) =>
    LEVELS.map((level) => [`${op} ${level}`, levelPool(op, level)] as const)
  ),
  ...TRICK_IDS.map((trickId) => [trickId, trickPool(trickId)] as const),
];

const APPLY = {
  add: (x, y) => x + y,
  sub: (x, y) => x - y,
  mul: (x, y) => x * y,
  div: (x, y) => x / y,
};

function faultIn(problem): string | undefined {
  const { steps } = explain(problem);
  if (steps.length < 1 || steps.length > 4) return 'too many or too few lines';
  if (steps.at(-1).result !== problem.answer) return 'ends elsewhere';
  for (const [index, { op, operands, result }] of steps.entries()) {
    if (operands.length < 2 || operands.reduce(APPLY[op]) !== result) return 'untrue';
    if (![...operands, result].every((n) => Number.isInteger(n) && n > 0))
      return 'a zero or a fraction';
    if ((op === 'mul' || op === 'div') && operands.at(-1) === 1) return 'times or divided by 1';
    const isUsed = steps.slice(index + 1).some((later) => later.operands.includes(result));
    if (index < steps.length - 1 && !isUsed) return 'leads nowhere';
  }
  const isSmallFact = Math.min(problem.a, problem.b) <= 10 || problem.answer < 10;
  return steps.length === 1 && !isSmallFact ? 'as hard as the task' : undefined;
}

test.each(POOLS)('%s: the steps are true, follow on and end at the answer', (_, pool) => {
  const faults = problemsOf(pool, 20_000).filter(faultIn);
  expect(
    faults.slice(0, 5).map((problem) => `${writtenTask(problem)}: ${faultIn(problem)}`)
  ).toEqual([]);
});

test.each([
  ['add', 47, 38, '47 + 40 = 87, 87 − 2 = 85'],
  ['add', 8, 7, '8 + 2 = 10, 10 + 5 = 15'],
  ['add', 99, 61, '61 + 100 = 161, 161 − 1 = 160'],
  ['add', 456, 235, '456 + 200 = 656, 656 + 30 = 686, 686 + 5 = 691'],
  ['sub', 13, 6, '13 − 3 = 10, 10 − 3 = 7'],
  ['sub', 63, 47, '50 − 47 = 3, 63 − 50 = 13, 3 + 13 = 16'],
  ['sub', 734, 298, '734 − 300 = 434, 434 + 2 = 436'],
  ['add', 974, 308, '974 + 300 = 1274, 1274 + 8 = 1282'],
  ['mul', 18, 17, '20 × 17 = 340, 2 × 17 = 34, 340 − 34 = 306'],
  ['div', 5958, 6, '6000 ÷ 6 = 1000, 42 ÷ 6 = 7, 1000 − 7 = 993'],
  ['mul', 7, 8, '5 × 8 = 40, 2 × 8 = 16, 40 + 16 = 56'],
  ['mul', 49, 6, '50 × 6 = 300, 300 − 6 = 294'],
  ['mul', 15, 15, '1 × 2 = 2, 2 × 100 = 200, 200 + 25 = 225'],
  ['div', 376, 8, '320 ÷ 8 = 40, 56 ÷ 8 = 7, 40 + 7 = 47'],
] as const)('%s %i, %i is worked as %s', (op, a, b, lines) => {
  expect(
    explain(problemOf(op, a, b))
      .steps.map(writtenStep)
      .join(', ')
  ).toBe(lines);
});

test.each(TRICK_IDS)('the %s lesson has 3 to 5 cards of true arithmetic', (trickId) => {
  const { example, steps } = lessonFor(trickId);
  expect(faultIn(example)).toBeUndefined();
  expect([3, 4, 5]).toContain(1 + steps.length);
  expect(steps.filter(({ remark }) => !remark)).toEqual([]);
});

test.each([
  ['add', 47, 38, 75, 'carry'],
  ['add', 478, 365, 743, 'carry'],
  ['mul', 47, 8, 326, 'carry'],
  ['sub', 63, 47, 24, 'borrow'],
  ['sub', 63, 47, 26, 'borrow'],
  ['mul', 7, 8, 48, 'neighbour'],
  ['div', 56, 7, 9, 'neighbour'],
  ['add', 47, 38, 58, 'swap'],
  ['mul', 7, 8, 15, 'operation'],
  ['add', 47, 38, 86, undefined],
  ['add', 42, 35, 67, undefined],
  ['sub', 68, 47, 31, undefined],
  ['mul', 7, 8, 54, undefined],
] as const)('%s %i, %i typed %i looks like: %s', (op, a, b, typed, kind) => {
  const slip = nameSlip(problemOf(op, a, b), typed);
  expect(slip?.kind).toBe(kind);
  expect(slip?.words.startsWith('Looks like') ?? false).toBe(kind !== undefined);
});

describe('a slip is named only when it produces the typed value', () => {
  const digit = (n, place) => Math.floor(n / 10 ** place) % 10;
  const places = (n) => [...String(n)].map((_, place) => place);

  /** Written working, in which the carries out of the places in `forgotten` are lost. */
  function written(a, b, column, forgotten: number) {
    let [result, carry] = [0, 0];
    const all = places(Math.max(a, b));
    for (const place of all) {
      const total = column(place) + carry;
      const kept = place === all.at(-1) ? total : ((total % 10) + 10) % 10;
      result += kept * 10 ** place;
      carry = forgotten & (1 << place) ? 0 : (total - kept) / 10;
    }
    return result;
  }
  const withLostCarries = (a, b, column) =>
    Array.from({ length: 16 }, (_, mask) => written(a, b, column, mask));

  const PRODUCED_BY = {
    carry: ({ op, a, b }) =>
      withLostCarries(a, b, (p) => (op === 'add' ? digit(a, p) + digit(b, p) : digit(a, p) * b)),
    borrow: ({ a, b }) => [
      ...withLostCarries(a, b, (p) => digit(a, p) - digit(b, p)),
      written(a, b, (p) => Math.abs(digit(a, p) - digit(b, p)), 0),
    ],
    neighbour: ({ op, a, b, answer }) =>
      (op === 'div' ? [1] : [a, b]).flatMap((by) => [answer - by, answer + by]),
    operation: ({ a, b }) => [a + b, a - b, a * b, a / b],
    swap: ({ answer }) =>
      places(answer)
        .slice(1)
        .map((p) => answer + 9 * 10 ** (p - 1) * (digit(answer, p - 1) - digit(answer, p))),
  };

  test.each(POOLS)('%s', (_, pool) => {
    const unfounded = problemsOf(pool, 12).flatMap((problem) =>
      Array.from(
        { length: Math.min(11_000, 10 ** String(problem.answer).length) },
        (_, typed) => typed
      )
        .map((typed) => ({ problem, typed, kind: nameSlip(problem, typed)?.kind }))
        .filter(
          ({ typed, kind }) =>
            kind && (typed === problem.answer || !PRODUCED_BY[kind](problem).includes(typed))
        )
    );
    expect(unfounded).toEqual([]);
  });
});
