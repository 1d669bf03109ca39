import { msUntilTick, openRound, stepRound } from '@/services/round/roundMachine';
import { problemOf } from '@/services/tasks/task';

const task = (op, a, b) => ({ ...problemOf(op, a, b), level: 1 as const });

/** Sends each event at its time, with the ticks that fall due before it. */
function run(kind, tasks, events: [at: number, keyOrType: string][]) {
  let round = openRound({ sessionId: 's', kind, decided: 0 }, tasks);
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
  expect(round).toMatchObject({ phase: 'asking', typed: '', task: SUMS[0] });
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
      [0, '1'],
      [10, digit],
      [10 + ms, 'tick'],
    ]).round.phase;
  expect([phaseAfter(pause - 1), phaseAfter(pause)]).toEqual([outcome, 'asking']);
});

test('a leading 0 counts as a digit, and Backspace takes one back', () => {
  expect(
    run('daily', SUMS, [
      [1, '0'],
      [2, '1'],
    ]).decisions
  ).toMatchObject([{ outcome: 'wrong' }]);
  const { decisions } = run('daily', SUMS, [
    [1, 'backspace'],
    [2, '9'],
    [3, 'backspace'],
    [4, '1'],
    [5, '5'],
  ]);
  expect(decisions).toMatchObject([{ outcome: 'right' }]);
});

test('a task is timed from when it is drawn, less the time in the background', () => {
  const events = [
    [40, 'drawn'],
    [1000, 'left'],
    [2000, 'left'],
    [91_000, 'returned'],
    [91_500, '1'],
    [92_040, '5'],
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
  expect(round.task).toBe(SUMS[1]);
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
