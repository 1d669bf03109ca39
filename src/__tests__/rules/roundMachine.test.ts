import * as fc from 'fast-check';
import { alone } from '@/services/round/questions';
import { msUntilTick, openRound, stepRound } from '@/services/round/roundMachine';
import { problemOf } from '@/services/tasks/task';

const task = (op, a, b) => ({ ...problemOf(op, a, b), level: 1 as const });

/** Sends each event at its time, with the ticks that fall due before it and their drawing. */
function run(kind, tasks, events: [at: number, keyOrType: string][]) {
  let round = openRound({ sessionId: 's', kind, decided: 0 }, tasks.map(alone));
  let time = 0;
  const decisions = [];
  const send = (event) => {
    const result = stepRound(round, event);
    round = result.round;
    if (result.decision) decisions.push(result.decision);
  };
  for (const [at, name] of [[0, 'drawn'], ...events] as typeof events) {
    while (time + msUntilTick(round, time) <= at) {
      time += msUntilTick(round, time);
      send({ type: 'tick', at: time });
      send({ type: 'drawn', at: time });
    }
    time = at;
    const isKey = /^(\d|skip|backspace)$/.test(name);
    send(
      isKey
        ? { type: 'key', key: name, at }
        : { type: name, at, epochMs: at, awayLimitMs: Infinity }
    );
  }
  return { round, decisions };
}

const SUMS = [task('add', 7, 8), task('add', 2, 2), task('add', 3, 3)];

test('13 − 6, typed 1 and 100 ms later 3: one miss, and the next answer is empty', () => {
  const { round, decisions } = run(
    'daily',
    [task('sub', 13, 6), ...SUMS],
    [
      [500, '1'],
      [600, '3'],
      [1100, 'tick'],
    ]
  );
  expect(decisions).toMatchObject([{ outcome: 'wrong', typed: 1 }]);
  expect(round).toMatchObject({ phase: 'asking', typed: '', question: { task: SUMS[0] } });
});

test('11 × 9, two 9s 50 ms apart: right', () => {
  const { decisions } = run(
    'daily',
    [task('mul', 11, 9)],
    [
      [500, '9'],
      [550, '9'],
    ]
  );
  expect(decisions).toMatchObject([{ outcome: 'right', typed: 99, ms: 550 }]);
});

test.each([
  ['5', 150, 'right'],
  ['4', 600, 'wrong'],
])('after 1 and %s, the pause is %i ms', (digit, pause, outcome) => {
  const phaseAfter = (ms) =>
    run('daily', SUMS, [
      [500, '1'],
      [510, digit],
      [510 + ms, 'tick'],
    ]).round.phase;
  expect([phaseAfter(pause - 1), phaseAfter(pause)]).toEqual([outcome, 'asking']);
});

test('a leading 0 counts as a digit, and Backspace takes one back', () => {
  expect(
    run('daily', SUMS, [
      [501, '0'],
      [502, '1'],
    ]).decisions
  ).toMatchObject([{ outcome: 'wrong' }]);
  const { decisions } = run('daily', SUMS, [
    [501, 'backspace'],
    [502, '9'],
    [503, 'backspace'],
    [504, '1'],
    [505, '5'],
  ]);
  expect(decisions).toMatchObject([{ outcome: 'right' }]);
});

test('a task is timed from when it is first drawn, less the time in the background', () => {
  const events = [
    [40, 'drawn'],
    [1000, 'left'],
    [2000, 'left'],
    [91_000, 'returned'],
    [91_500, '1'],
    [92_000, '5'],
  ];
  expect(run('daily', SUMS, events).decisions).toMatchObject([{ ms: 2000 }]);
});

test('Skip works in sprints only, and a double tap skips one task', () => {
  const taps = [
    [500, 'skip'],
    [600, 'skip'],
    [900, 'tick'],
  ];
  expect(run('practice', SUMS, taps).decisions).toEqual([]);
  const { round, decisions } = run('sprint', SUMS, taps);
  expect(decisions).toMatchObject([{ outcome: 'skipped', typed: null }]);
  expect(round.question.task).toBe(SUMS[1]);
});

test('a sprint key after second 60 does not count, even if the timer is late', () => {
  const { round } = run('sprint', SUMS, [[59_000, '1']]);
  expect(stepRound(round, { type: 'key', key: '5', at: 59_999 }).decision.outcome).toBe('right');
  expect(stepRound(round, { type: 'key', key: '5', at: 60_000 })).toEqual({
    round: { ...round, phase: 'over' },
    finished: true,
  });
});

test('a short answer stalls after 3 s without a key, background time aside', () => {
  const stalledAfter = (...events) => run('daily', SUMS, [[500, '1'], ...events]).round.isStalled;
  expect(stalledAfter([3499, 'tick'])).toBe(false);
  expect(stalledAfter([3500, 'tick'])).toBe(true);
  expect(stalledAfter([3500, 'tick'], [3600, 'backspace'], [9000, 'tick'])).toBe(false);
  expect(stalledAfter([600, 'left'], [9000, 'returned'], [9100, 'tick'])).toBe(false);
});

test.each([
  ['in the pause', { 1149: '1' }, ''],
  ['in the next task’s first 250 ms', { 1399: '1' }, ''],
  ['after them', { 1400: '1' }, '1'],
  ['after an ignored one', { 1250: '4', 1520: '2', 1680: '3' }, '23'],
  ['that repeats the deciding one', { 1430: '4', 1499: '4' }, ''],
  ['that repeats it after 500 ms', { 1430: '4', 1500: '4', 1550: '4' }, '44'],
  ['after a tap on the empty Skip cell', { 1399: 'skip', 1400: '1' }, '1'],
])('20 ÷ 5 answered at 1,000 ms, then a key %s: %j types "%s"', (_, keys, typed) => {
  const events = Object.entries({ 1000: '4', ...keys, 2000: 'tick' }).map(([at, key]) => [
    +at,
    key,
  ]);
  const tasks = [task('div', 20, 5), task('add', 500, 500)];
  expect(run('daily', tasks, events).round).toMatchObject({ decided: 1, typed });
});

test.each([
  ['untouched', { 1850: '1' }, '1'],
  ['typed into', { 1500: 'backspace', 1850: '1', 2099: '2', 2100: '3' }, '3'],
  ['over when the first key comes', { 1700: 'backspace', 1850: '1' }, '1'],
])('20 ÷ 5 missed at 1,000 ms, and its red flash %s: %j types "%s"', (_, keys, typed) => {
  const events = Object.entries({ 1000: '5', ...keys }).map(([at, key]) => [+at, key]);
  const tasks = [task('div', 20, 5), task('add', 500, 500)];
  expect(run('daily', tasks, events).round).toMatchObject({ decided: 1, typed });
});

test('a key that came down in the red flash counts as such, however late it is handled', () => {
  const { round } = run(
    'daily',
    [task('div', 20, 5), ...SUMS],
    [
      [1000, '5'],
      [1700, 'tick'],
    ]
  );
  const late = stepRound(round, { type: 'key', key: '4', at: 1550 }).round;
  expect(stepRound(late, { type: 'key', key: '1', at: 2000 }).round.typed).toBe('');
});

test('ten Skips 250 ms apart skip five tasks', () => {
  const taps = Array.from({ length: 10 }, (_, count) => [500 + 250 * count, 'skip']);
  expect(run('sprint', [...SUMS, ...SUMS, ...SUMS], taps).decisions).toHaveLength(5);
});

test('a learner who reads each task for 250 ms loses no key, however fast they type', () => {
  const pace = fc.record({
    reading: fc.integer({ min: 250, max: 900 }),
    between: fc.integer({ min: 0, max: 400 }),
  });
  fc.assert(
    fc.property(fc.array(pace, { minLength: 1, maxLength: 20 }), (paces) => {
      let time = -150;
      const keys = paces.flatMap(({ reading, between }, at) => [
        [(time += 150 + reading), '98'[at % 2]],
        [(time += between), '98'[at % 2]],
      ]);
      const { decisions } = run(
        'daily',
        paces.map((_, at) => task('mul', 11, 9 - (at % 2))),
        keys
      );
      expect(decisions).toMatchObject(
        paces.map(({ reading, between }) => ({ outcome: 'right', ms: reading + between }))
      );
    })
  );
});

test('whatever is pressed, no task is decided in its first 250 ms', () => {
  const press = fc.tuple(fc.nat(700), fc.constantFrom(...'1456', 'backspace', 'skip'));
  fc.assert(
    fc.property(fc.array(press, { maxLength: 40 }), (presses) => {
      let time = 0;
      const { decisions } = run(
        'sprint',
        SUMS,
        presses.map(([gap, key]) => [(time += gap), key])
      );
      expect(decisions.filter(({ ms }) => ms < 250)).toEqual([]);
    })
  );
});
