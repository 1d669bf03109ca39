import { currentMoment } from '@/services/device/clock';
import { summarizeRound } from '@/services/overviews/roundSummary';
import { trainer } from '@/store/trainerStore';
import { disk } from '../support/fakeDisk';
import { figures } from '../support/figures';
import { at, history } from '../support/histories';
import { key, phoneWithSample, sample, textOfValue } from '../support/samples';
import { answerMany, begin, doWorkout, install, pass, reopen } from '../support/storeDriver';

const BROKEN = '{"vers';
const summary = (id = trainer().round.sessionId) =>
  summarizeRound(trainer().records, id, currentMoment());

async function reopenWithBroken(...types: string[]) {
  for (const type of types) disk.values.set(key(type), BROKEN);
  await reopen();
}

async function reopenWithout(...types: string[]) {
  for (const type of types) disk.values.delete(key(type));
  await reopen();
}

const withRowChanged = (type: string, index: number, change: object) =>
  textOfValue(sample(type).with(index, { ...sample(type).at(index), ...change }));

/** A rebuilt pace goes by today's model of effort, so it only comes near the sample's. */
function expectAsInSample(type: string) {
  const comparable = (data, pace) =>
    JSON.parse(JSON.stringify(data), (name, value) => {
      if (name !== 'workouts') return name === 'updatedAt' ? undefined : value;
      return value.match(/\d{6}/g).map((one) => [one.slice(0, 2), pace(one.slice(2) / 100)]);
    });
  expect(comparable(disk.data(type), Number)).toEqual(
    comparable(sample(type), (seconds) => expect.closeTo(seconds, 0))
  );
}

describe.each([
  ['broken', reopenWithBroken],
  ['missing', reopenWithout],
])('a %s key', (_, reopenHarmed) => {
  test.each([
    [['Streak']],
    [['OperationLevel']],
    [['DayStat']],
    [['WorkoutLog']],
    [['SprintBest']],
    [['TrickProgress']],
    [['OperationLevel', 'DayStat', 'WorkoutLog', 'SprintBest', 'TrickProgress', 'Streak']],
  ])('%s is rebuilt from the rounds and their answers, and told once', async (types) => {
    phoneWithSample();
    await reopenHarmed(...types);
    for (const type of types) expectAsInSample(type);
    expect(trainer().notice).toMatchObject({ about: 'damage', rebuilt: types, lost: [] });
    await reopen();
    expect(trainer().notice).toBeNull();
  });
});

test('keys that were never written are no damage, and none is made up', async () => {
  await install();
  const allWrong = () => ({ right: false });
  for (const play of [
    () => begin({ kind: 'practice', op: 'mix' }).then(() => answerMany(20)),
    () => begin().then(() => answerMany(19, allWrong)),
    () => doWorkout(allWrong),
    () => begin({ kind: 'sprint', op: 'mix' }).then(() => pass(61_000)),
    () => trainer().resetProgress(),
  ]) {
    await play();
    const keys = [...disk.values.keys()];
    await reopen();
    expect([trainer().notice, [...disk.values.keys()]]).toEqual([null, keys]);
  }
});

test.each([
  ['WorkoutLog', 'a pace without a right answer', { workouts: '600400'.repeat(4) }],
  ['WorkoutLog', 'right answers without a pace', { workouts: `${'650400'.repeat(3)}650000` }],
  ['WorkoutLog', 'a result without a level', { workouts: `050400${'650400'.repeat(3)}` }],
  ['WorkoutLog', '31 February', { date: '2027-02-31' }],
  ['DayStat', '29 February of a common year', { date: '2027-02-29' }],
  ['DayStat', '31 November', { date: '2026-11-31' }],
  ['SprintBest', 'a time on 30 February', { achievedAt: '2026-02-30T08:00:00.000Z' }],
  ['SprintBest', 'more answers than a minute holds', { score: 1200 }],
  ['TrickProgress', '11 of 10 right', { bestRight: 11 }],
])('a row of %s with %s is rebuilt', async (type, _, change) => {
  phoneWithSample({ [type]: withRowChanged(type, 0, change) });
  await reopen();
  expectAsInSample(type);
  expect(trainer().notice).toMatchObject({ rebuilt: [type] });
});

test('the last days of months, and a log with nothing right or known, are no damage', async () => {
  const dates = ['2024-02-29', '2026-02-28', '2026-04-30', '2026-12-31'];
  const earlier = dates.map((date) => ({ date, workouts: '600000000000110001659999' }));
  phoneWithSample({ WorkoutLog: textOfValue([...earlier, ...sample('WorkoutLog')]) });
  await reopen();
  expect([trainer().notice, trainer().records.WorkoutLog.length]).toEqual([null, 6]);
});

test('right answers that took no time give no log entry that the next start refuses', async () => {
  const instant = sample('Attempt', 1).map((row) => (row.op === 'add' ? { ...row, ms: 0 } : row));
  phoneWithSample({ Attempt: textOfValue(instant, 1) }, 1);
  await reopen();
  await reopen();
  expect([trainer().notice, trainer().records.WorkoutLog.length]).toEqual([null, 2]);
});

test.each(['OperationLevel', 'Session', 'Attempt', 'DayStat', 'WorkoutLog', 'SprintBest'])(
  'a doubled row of %s counts once',
  async (type) => {
    phoneWithSample({ [type]: textOfValue([...sample(type), sample(type)[0]]) });
    await reopen();
    expect([trainer().notice.about, disk.data(type)]).toEqual(['damage', sample(type)]);
  }
);

test.each([
  ['Session', 'skill', 'juggling'],
  ['Session', 'plan', 7],
  ['Session', 'day', '2027-02-31'],
  ['Session', 'utcOffsetMinutes', 'CET'],
  ['Attempt', 'typed', 'twelve'],
  ['Attempt', 'day', 6],
])('%s loses only a bad %s, and the paused workout goes on', async (type, field, value) => {
  phoneWithSample({ [type]: withRowChanged(type, -1, { [field]: value }) });
  await reopen();
  expect(disk.values.get(key(type))).toContain(
    JSON.stringify({ ...sample(type).at(-1), [field]: undefined })
  );
  expect([trainer().notice.about, figures().workout.answered]).toEqual(['damage', 7]);
  expect(await doWorkout()).toHaveLength(13);
});

test('what nothing implies is named as lost', async () => {
  phoneWithSample();
  await reopenWithBroken('Session', 'SprintBest', 'Streak');
  expect(trainer().notice).toMatchObject({ rebuilt: ['Streak'], lost: ['Session', 'SprintBest'] });
});

test('a damaged row of DayStat gets its counts and its workout back', async () => {
  phoneWithSample({ DayStat: withRowChanged('DayStat', 1, { rightCount: 'many' }) });
  await reopen();
  expect(disk.data('DayStat')).toEqual(sample('DayStat'));
});

describe('after a year', () => {
  const past = history({ days: 365, answersPerDay: 20, now: at('2027-01-06T10:00:00+01:00') });

  test.each([reopenWithBroken, reopenWithout])(
    'days, streak and levels come back from the log: %p',
    async (reopenHarmed) => {
      await install({ records: past });
      const { streak, fortnight, levels } = figures();
      await reopenHarmed('DayStat', 'Streak', 'OperationLevel');
      expect(figures()).toMatchObject({ streak, fortnight, levels });
      expect(
        disk.data('DayStat').filter((day) => day.dailyDone && day.totalCount === 20)
      ).toHaveLength(365);
    }
  );

  test('a broken log gets back the workouts whose answers are kept', async () => {
    await install({ records: past });
    await reopenWithBroken('WorkoutLog');
    expect(disk.data('WorkoutLog').slice(-30)).toEqual(past.WorkoutLog.slice(-30));
  });
});

test.each([[[]], [['Attempt']], [['Session', 'Attempt']], [['WorkoutLog']]])(
  'level 6, then 200 practice answers: broken levels are rebuilt, with %j broken too',
  async (others) => {
    await install();
    for (let workout = 0; workout < 5; workout++) {
      await doWorkout((task) => ({ right: task.op !== 'div' || workout < 4 }));
    }
    jest.setSystemTime(Date.parse('2027-01-16T10:00:00+01:00'));
    for (let round = 0; round < 10; round++) {
      await begin({ kind: 'practice', op: 'add', level: 1 });
      await answerMany(20);
    }
    await reopenWithBroken('OperationLevel', ...others);
    expect(figures().levels).toEqual({ add: 6, sub: 6, mul: 6, div: 4 });
  }
);

test.each([
  ['one answer is damaged', withRowChanged('Attempt', -3, { ms: 'slow' }), 14],
  ['all answers are damaged', BROKEN, 20],
  ['the key is gone', null, 20],
])('a paused workout still ends out of 20 when %s', async (_, Attempt, asked) => {
  phoneWithSample({ Attempt });
  await reopen();
  expect(figures().workout.answered).toBe(20 - asked);
  expect(await doWorkout()).toHaveLength(asked);
  expect(summary().session).toMatchObject({ rightCount: 20, totalCount: 20 });
  expect(summary().workout.levels.map(({ right }) => right)).toEqual([5, 5, 5, 5]);
});

test('a finished workout that lost answers keeps its score, and judges only whole operations', async () => {
  await install();
  await doWorkout();
  const { sessionId } = trainer().round;
  const data = disk.data('Attempt');
  for (const row of data.filter(({ op }) => op === 'mul').slice(2)) row.ms = 'slow';
  disk.values.set(key('Attempt'), textOfValue(data));
  await reopen();
  expect(summary(sessionId)).toMatchObject({
    session: { rightCount: 20 },
    misses: [],
    meanMs: null,
  });
  expect(summary(sessionId).workout.levels.map(({ op }) => op)).toEqual(['add', 'sub', 'div']);
});

test.each([
  ['a false answer', { op: 'mul', a: 7, b: 8, answer: 99, typed: 56, correct: false }],
  ['a division that leaves a rest', { op: 'div', a: 7, b: 2, answer: 3, typed: 3, correct: true }],
  ['a right answer called wrong', { op: 'mul', a: 7, b: 8, answer: 56, typed: 56, correct: false }],
])('an attempt with %s is damaged', async (_, change) => {
  phoneWithSample({ Attempt: withRowChanged('Attempt', 25, change) });
  await reopen();
  expect(disk.data('Attempt')).toEqual(sample('Attempt').toSpliced(25, 1));
  expect(trainer().notice).toMatchObject({ lost: ['Attempt'] });
});

describe('a single record', () => {
  const defaults = { practiceOp: 'add', practiceMode: 'practice' };

  test.each([
    ['lacks a setting', textOfValue({ sound: false }), null],
    ['has a bad field', textOfValue({ sound: false, haptics: 1, practiceLevel: 7 }), 'damage'],
    ['is cut off', '{"version":2,"data":{"sound":false,"haptics":fa', 'damage'],
  ])('that %s keeps its other fields', async (_, Settings, notice) => {
    phoneWithSample({ Settings });
    await reopen();
    expect(trainer().records.Settings).toEqual({ ...defaults, sound: false, haptics: true });
    expect(trainer().notice?.about ?? null).toBe(notice);
  });

  test.each([
    [
      { current: -1, longest: 9, lastDay: '2027-01-05' },
      { current: 2, longest: 9 },
    ],
    [
      { current: 2 ** 50, longest: 9, lastDay: '2027-01-05' },
      { current: 2, longest: 9 },
    ],
    [
      { current: 7, lastDay: '2027-01-05' },
      { current: 7, longest: 7 },
    ],
    [
      { current: 2, longest: 9, lastDay: 'Tuesday' },
      { current: 2, longest: 9 },
    ],
  ])('Streak %j shows %j', async (stored, streak) => {
    phoneWithSample({ Streak: textOfValue(stored) });
    await reopen();
    expect(figures().streak).toEqual(streak);
  });

  test('Entitlement keeps its status beside a bad date', async () => {
    phoneWithSample({ Entitlement: textOfValue({ status: 'active', checkedAt: 5 }) });
    await reopen();
    expect(trainer().beginRound({ kind: 'daily' })).toBe('begun');
  });
});
