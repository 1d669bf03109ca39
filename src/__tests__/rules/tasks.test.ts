import * as fc from 'fast-check';
import { levelPool, targetMsOf } from '@/services/levels/levelTable';
import { planRound } from '@/services/planning/roundPlan';
import { EMPTY_RECORDS } from '@/services/records/records';
import { tasksIn } from '@/services/round/questions';
import { drawProblem } from '@/services/tasks/pool';
import { factKey, LEVELS, OPERATIONS, TRICK_IDS } from '@/services/tasks/task';
import { spokenTask, writtenTask } from '@/services/tasks/taskWords';
import { trickProblem } from '@/services/tricks/trickTasks';
import { solve } from '../support/arithmetic';
import { at, played } from '../support/histories';
import { seededRandom } from '../support/seeded';
import { isInSpecRange, specRange, tableOperands } from '../support/specRanges';

const now = at('2027-01-06T10:00:00+01:00');
const plan = (request, seed: number, records = EMPTY_RECORDS) =>
  tasksIn(
    planRound(records, request, { now, random: seededRandom(seed), newId: () => 'id' }).questions
  );
const repeatsInARow = (tasks) =>
  tasks.filter((task, i) => i > 0 && factKey(task) === factKey(tasks[i - 1]));
const perOperation = (tasks) =>
  OPERATIONS.map((op) => tasks.filter((task) => task.op === op).length);
const between = (value, least, most) => value >= least && value <= most;

describe.each(OPERATIONS.flatMap((op) => LEVELS.map((level) => [op, level] as const)))(
  '%s, level %i',
  (op, level) => {
    test('tasks are in range, exact, never negative and never repeated in a row', () => {
      fc.assert(
        fc.property(fc.integer(), (seed) => {
          const tasks = plan({ kind: 'practice', op, level }, seed);
          const faulty = tasks.filter(
            (t) => !isInSpecRange(t, level) || solve(writtenTask(t)) !== t.answer
          );
          expect([...faulty, ...repeatsInARow(tasks)]).toEqual([]);
        })
      );
    });

    test('both ends of each range are reached', () => {
      const ends = [0, 1 - 2 ** -53].map((value) =>
        tableOperands(
          drawProblem(
            levelPool(op, level),
            () => value,
            () => true
          )
        )
      );
      expect([ends[0][0], ends[1][0], ends[0][1], ends[1][1]]).toEqual(specRange(op, level));
    });
  }
);

test('the target times are 3, 4, 5, 6, 8 and 10 s', () => {
  expect(LEVELS.map(targetMsOf)).toEqual([3000, 4000, 5000, 6000, 8000, 10_000]);
});

test('a workout has five different facts per operation at its level, however often it is quit', () => {
  const level = fc.constantFrom(...LEVELS);
  const quits = fc
    .array(fc.nat(9), { maxLength: 3 })
    .filter((all) => all.reduce((x, y) => x + y, 0) < 20);
  fc.assert(
    fc.property(
      fc.integer(),
      fc.tuple(level, level, level, level),
      quits,
      (seed, levels, stops) => {
        const random = seededRandom(seed);
        const OperationLevel = OPERATIONS.map((op, i) => ({ op, level: levels[i], updatedAt: '' }));
        const records = [...stops, undefined].reduce(
          (all, stopAfter) => played(all, { kind: 'daily' }, now, { random, stopAfter }),
          { ...EMPTY_RECORDS, OperationLevel }
        );
        expect(records.Session.map((session) => session.status)).toEqual(['finished']);
        expect(perOperation(records.Attempt)).toEqual([5, 5, 5, 5]);
        expect(new Set(records.Attempt.map(factKey)).size).toBe(20);
        expect(
          records.Attempt.every((a) => isInSpecRange(a, levels[OPERATIONS.indexOf(a.op)]))
        ).toBe(true);
      }
    )
  );
});

test('a workout is shuffled', () => {
  const firsts = Array.from({ length: 40 }, (_, seed) => plan({ kind: 'daily' }, seed)[0].op);
  expect(new Set(firsts).size).toBe(4);
});

test('Mix has five tasks per operation, each at its own level, and its sprint repeats none in a row', () => {
  const records = {
    ...EMPTY_RECORDS,
    OperationLevel: [{ op: 'mul', level: 5, updatedAt: '' } as const],
  };
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const tasks = plan({ kind: 'practice', op: 'mix' }, seed, records);
      expect(perOperation(tasks)).toEqual([5, 5, 5, 5]);
      expect(tasks.every((task) => isInSpecRange(task, task.op === 'mul' ? 5 : 1))).toBe(true);
      expect(repeatsInARow(plan({ kind: 'sprint', op: 'mix' }, seed, records))).toEqual([]);
    })
  );
});

const TRICK_RANGES = {
  'add-rounding': ({ a, b }) => [a, b].every((n) => between(n, 10, 99) && n % 10 >= 7),
  'subtract-from-100': ({ a, b }) => a === 100 && between(b, 10, 99),
  'times-9': ({ a, b }) => between(a, 10, 99) && b === 9,
  'times-11': ({ a, b }) => between(a, 10, 99) && b === 11,
  'times-5': ({ a, b }) => between(a, 10, 999) && b === 5,
  'times-25': ({ a, b }) => between(a, 10, 999) && b === 25,
  'square-ending-5': ({ a, b }) => a === b && between(a, 15, 95) && a % 10 === 5,
  percent: ({ a, b }) => between(a, 10, 90) && between(b, 20, 500) && a % 10 === 0 && b % 10 === 0,
};

test.each(TRICK_IDS)(
  '%s: ten tasks in range, with whole answers and no repeat in a row',
  (trickId) => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const tasks = plan({ kind: 'trick', trickId }, seed);
        const isSound = (t) =>
          TRICK_RANGES[trickId](t) &&
          Number.isInteger(t.answer) &&
          solve(writtenTask(t)) === t.answer;
        expect(tasks.filter(isSound)).toHaveLength(10);
        expect(repeatsInARow(tasks)).toEqual([]);
        expect(new Set(tasks.map(factKey)).size).toBe(trickId === 'square-ending-5' ? 9 : 10);
      })
    );
  }
);

test('squares and percentages are written and spoken as such', () => {
  const tasks = [trickProblem('square-ending-5', 45, 45), trickProblem('percent', 30, 80)];
  expect(tasks.map(writtenTask)).toEqual(['45²', '30% of 80']);
  expect(tasks.map(spokenTask)).toEqual(['45 squared', '30 percent of 80']);
});

test('a review asks each missed task once, as it was asked', () => {
  const records = played(EMPTY_RECORDS, { kind: 'trick', trickId: 'square-ending-5' }, now, {
    answer: () => ({ outcome: 'wrong', ms: 1 }),
  });
  const tasks = plan({ kind: 'review', sessionId: records.Session[0].id }, 1, records);
  expect(tasks.map(writtenTask).sort().join(' ')).toBe('15² 25² 35² 45² 55² 65² 75² 85² 95²');
});

test('a review of listed attempts asks those, right or wrong', () => {
  const records = played(EMPTY_RECORDS, { kind: 'practice', op: 'mix', level: 4 }, now, {
    answer: (_, index) => ({ outcome: index < 2 ? 'wrong' : 'right', ms: 1 }),
  });
  const listed = records.Attempt.slice(1, 4);
  const attemptIds = listed.map((attempt) => attempt.id);
  const tasks = plan({ kind: 'review', sessionId: records.Session[0].id, attemptIds }, 1, records);
  expect(tasks.map(writtenTask).sort()).toEqual(listed.map(writtenTask).sort());
});
