import { currentMoment } from '@/services/device/clock';
import { summarizeRound } from '@/services/overviews/roundSummary';
import { trainer } from '@/store/trainerStore';
import { disk } from '../support/fakeDisk';
import { figures } from '../support/figures';
import { at, history } from '../support/histories';
import { key, phoneWithSample, sample, textOfValue } from '../support/samples';
import { answerMany, begin, doWorkout, install, reopen } from '../support/storeDriver';

const BROKEN = '{"vers';
const summary = (id = trainer().round.sessionId) =>
  summarizeRound(trainer().records, id, currentMoment());

async function reopenWithBroken(...types: string[]) {
  for (const type of types) disk.values.set(key(type), BROKEN);
  await reopen();
}

const withRowChanged = (type: string, index: number, change: object) =>
  textOfValue(sample(type).with(index, { ...sample(type).at(index), ...change }));

test.each([
  [['Streak']],
  [['OperationLevel']],
  [['DayStat']],
  [['WorkoutLog']],
  [['SprintBest']],
  [['TrickProgress']],
  [['OperationLevel', 'DayStat', 'WorkoutLog', 'SprintBest', 'TrickProgress', 'Streak']],
])('a broken %s is rebuilt from the rounds and their answers', async (types) => {
  phoneWithSample();
  await reopenWithBroken(...types);
  const undated = (data) =>
    JSON.parse(JSON.stringify(data, (name, value) => (name === 'updatedAt' ? undefined : value)));
  for (const type of types) expect(undated(disk.data(type))).toEqual(undated(sample(type)));
  expect(trainer().notice).toMatchObject({ about: 'damage', rebuilt: types, lost: [] });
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

  test('broken days and streak come back from the log', async () => {
    await install({ records: past });
    const { streak, fortnight } = figures();
    await reopenWithBroken('DayStat', 'Streak');
    expect(figures()).toMatchObject({ streak, fortnight });
    expect(
      disk.data('DayStat').filter((day) => day.dailyDone && day.totalCount === 20)
    ).toHaveLength(365);
  });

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
