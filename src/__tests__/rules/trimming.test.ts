import * as fc from 'fast-check';
import { DAY_MS, daysEnding } from '@/services/calendar/days';
import { trimHistory } from '@/services/history/trimming';
import { openMisses } from '@/services/planning/returningMisses';
import { EMPTY_RECORDS, type Records } from '@/services/records/records';
import { workoutAnswers } from '@/services/records/rows';
import { factKey, OPERATIONS, TRICK_IDS } from '@/services/tasks/task';
import { figures } from '../support/figures';
import { asStored, at, history, played } from '../support/histories';
import { pick, seededRandom } from '../support/seeded';

const MB = 1_000_000;
const start = at('2027-01-06T10:00:00+01:00');
const on = (day: number) => ({ ...start, epochMs: start.epochMs + day * DAY_MS });
const sizes = (records) => Object.values(asStored(records)).map((text) => text.length);
const atLevel = (records: Records, level): Records => ({
  ...records,
  OperationLevel: OPERATIONS.map((op) => ({ op, level, updatedAt: '2027-01-01T00:00:00.000Z' })),
});

/** Slow enough never to rise. */
const missing = (isMissed) => ({
  answer: (task) => ({
    outcome: isMissed(task) ? ('wrong' as const) : ('right' as const),
    ms: 12_000,
  }),
});

function afterRounds(records: Records, count: number, request, now, play = {}) {
  const random = seededRandom(count);
  return Array.from({ length: count }).reduce<Records>(
    (next) => played(next, request, now, { random, ...missing(() => false), ...play }),
    records
  );
}

test.each([1, 35])(
  'a solved miss stays solved after %i more workouts and much practice',
  (more) => {
    let fact;
    const isIt = (task) => task.op === 'add' && (fact ??= factKey(task)) === factKey(task);
    let records = played(atLevel(EMPTY_RECORDS, 4), { kind: 'daily' }, on(0), missing(isIt));
    expect([...openMisses(records, on(1)).keys()]).toEqual([fact]);
    records = afterRounds(records, 1 + more, { kind: 'daily' }, on(1));
    records = afterRounds(records, 10, { kind: 'practice', op: 'add' }, on(1));
    expect(openMisses(records, on(1)).size).toBe(0);
  }
);

test('however much practice follows, each operation keeps 150 answers from workouts', () => {
  const trained = afterRounds(EMPTY_RECORDS, 32, { kind: 'daily' }, on(0));
  const practised = afterRounds(trained, 45, { kind: 'practice', op: 'mix' }, on(9));
  expect(workoutAnswers(practised)).toEqual(trained.Attempt.slice(-600));
  expect(practised.Attempt).toHaveLength(1400);
});

test('trimming changes neither a figure nor the open misses', () => {
  const withRowsOf = (whole, next) => [
    ...new Map([...whole, ...next].map((row) => [row.id, row])).values(),
  ];
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: 2, max: 5 }), (seed, level) => {
      const random = seededRandom(seed);
      const play = { random, ...missing(() => random() < 0.15) };
      let trimmed = EMPTY_RECORDS;
      let whole = EMPTY_RECORDS;
      let day = 0;
      for (let round = 1; round <= 120; round++) {
        // Short days, and days so long that they outlast what is kept anyway.
        if (round % 60 < 5) day += pick([0, 1, 1, 1, 2, 8], random);
        const request = pick<object>(
          [
            ...Array(8).fill({ kind: 'daily' }),
            { kind: 'practice', op: 'add' },
            { kind: 'sprint', op: 'mix' },
            { kind: 'trick', trickId: pick(TRICK_IDS, random) },
          ],
          random
        );
        const stopAfter = random() < 0.1 ? Math.floor(random() * 9) : undefined;
        trimmed = played(atLevel(trimmed, level), request, on(day), { ...play, stopAfter });
        whole = {
          ...trimmed,
          Session: withRowsOf(whole.Session, trimmed.Session),
          Attempt: withRowsOf(whole.Attempt, trimmed.Attempt),
        };
        if (round % 20 < 19) continue;
        expect(openMisses(trimmed, on(day))).toEqual(openMisses(whole, on(day)));
        expect(figures(trimmed, on(day))).toEqual(figures(whole, on(day)));
      }
      expect(trimmed.Attempt.length).toBeLessThan(whole.Attempt.length);
    }),
    { numRuns: 4, endOnFailure: true }
  );
});

test('ten years of five workouts a day are logged whole, in under 1 MB', () => {
  const { WorkoutLog } = history({ days: 3653, answersPerDay: 20, now: start });
  const log = WorkoutLog.map((row) => ({
    ...row,
    workouts: Array(5).fill(row.workouts).join(' '),
  }));
  expect(log).toHaveLength(3653);
  expect(trimHistory({ ...EMPTY_RECORDS, WorkoutLog: log }, start).WorkoutLog).toBe(log);
  expect(sizes({ WorkoutLog: log })[0]).toBeLessThan(MB);
});

test.each([
  [10, 40],
  [80, 1],
  [80, 5],
])('after %i years of %i workouts a day, every value can be read back', (years, perDay) => {
  const dates = daysEnding('2027-01-05', years * 365);
  const workouts = Array(perDay).fill('650500'.repeat(4)).join(' ');
  const { DayStat, WorkoutLog } = trimHistory(
    {
      ...EMPTY_RECORDS,
      DayStat: dates.map((date) => ({
        date,
        rightCount: 1000,
        totalCount: 1000,
        dailyDone: false,
      })),
      WorkoutLog: dates.map((date) => ({ date, workouts })),
    },
    start
  );
  const [daysSize, logSize] = sizes({ DayStat, WorkoutLog });
  expect(daysSize).toBeLessThan(1.6 * MB);
  expect(logSize).toBeLessThan(MB);
  expect(logSize).toBeGreaterThan(0.9 * MB);
  expect([DayStat.at(-1).date, WorkoutLog.at(-1).date]).toEqual(['2027-01-05', '2027-01-05']);
});
