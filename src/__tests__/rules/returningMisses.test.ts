import * as fc from 'fast-check';
import { DAY_MS, daysBetween } from '@/services/calendar/days';
import { EMPTY_RECORDS } from '@/services/records/records';
import { factKey, OPERATIONS } from '@/services/tasks/task';
import { at, played } from '../support/histories';
import { seededRandom } from '../support/seeded';
import { isInSpecRange } from '../support/specRanges';

const start = at('2027-01-06T10:00:00+01:00');

/** Workouts at a set level, slow enough never to rise. Returns each one's attempts. */
function trainee(seed = 1) {
  const random = seededRandom(seed);
  let records = EMPTY_RECORDS;
  return (
    day: number,
    misses = (_task, _index) => false,
    { level = 5, stopAfter = undefined, kind = 'daily' } = {}
  ) => {
    const before = new Set(records.Attempt);
    const OperationLevel = OPERATIONS.map((op) => ({ op, level, updatedAt: '' }));
    records = played(
      { ...records, OperationLevel },
      { kind, op: 'mix' },
      { ...start, epochMs: start.epochMs + day * DAY_MS },
      {
        random,
        stopAfter,
        answer: (task, index) => ({ outcome: misses(task, index) ? 'wrong' : 'right', ms: 20_000 }),
      }
    );
    return records.Attempt.filter((attempt) => !before.has(attempt));
  };
}

function withOneMiss(options = {}) {
  const train = trainee();
  let fact;
  train(0, (task) => task.op === 'add' && (fact ??= factKey(task)) === factKey(task), options);
  const isIt = (task) => factKey(task) === fact;
  return { train, isIt };
}

test('a miss returns on a later day, and not once it is answered right', () => {
  const { train, isIt } = withOneMiss();
  expect([0, 1, 2].map((day) => train(day).some(isIt))).toEqual([false, true, false]);
});

test('a miss returns twice at most, even when the first miss has left the week', () => {
  const { train, isIt } = withOneMiss();
  const asked = [6, 6, 12, 13, 14, 19, 21].map((day) => train(day, isIt).some(isIt));
  expect(asked).toEqual([true, false, true, false, false, false, false]);
});

test.each([
  [7, true],
  [8, false],
])('after %i days, whether it returns is %s', (day, returns) => {
  const { train, isIt } = withOneMiss();
  expect(train(day).some(isIt)).toBe(returns);
});

test('it waits while it lies outside the level', () => {
  const { train, isIt } = withOneMiss();
  expect(train(1, undefined, { level: 4 }).some(isIt)).toBe(false);
  expect(train(2).some(isIt)).toBe(true);
});

test('a miss in practice does not return', () => {
  const { train, isIt } = withOneMiss({ kind: 'practice' });
  expect(train(1).some(isIt)).toBe(false);
});

test('over random weeks: one return per operation at most, in level, never the same day or a third time', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: 2, max: 5 }), (seed, level) => {
      const random = seededRandom(seed + 1);
      const train = trainee(seed);
      const misses = () => random() < 0.15;
      const open = new Map();
      for (let day = 0; day < 24; day += Math.floor(random() * 3)) {
        const options = { level: level + Math.floor(random() * 2) };
        const firstPart = train(day, misses, { ...options, stopAfter: Math.floor(random() * 19) });
        const asked = [...firstPart, ...train(day, misses, options)];
        const earlier = (attempt) => {
          const miss = open.get(factKey(attempt));
          return miss && daysBetween(miss.day, attempt.day) <= 7 ? miss : undefined;
        };
        const returned = asked.filter(earlier);
        expect(new Set(returned.map((attempt) => attempt.op)).size).toBe(returned.length);
        expect(returned.filter((a) => earlier(a).day === a.day || earlier(a).times > 2)).toEqual(
          []
        );
        expect(asked.every((attempt) => isInSpecRange(attempt, options.level))).toBe(true);
        for (const attempt of asked) {
          const times = (earlier(attempt)?.times ?? 0) + 1;
          open.set(factKey(attempt), attempt.correct ? undefined : { day: attempt.day, times });
        }
      }
    }),
    { numRuns: 30 }
  );
});
