import { EMPTY_RECORDS, RECORD_TYPES } from '@/services/records/records';
import { trainer } from '@/store/trainerStore';
import version1 from '../fixtures/format-1.json';
import { disk } from '../support/fakeDisk';
import { figures } from '../support/figures';
import { answerMany, begin, doWorkout, newPhone, pass, reopen } from '../support/storeDriver';

const key = (type) => `mental-math/${type}`;
const sample = (type) => version1[key(type)].data;

function phoneWithSample(changes = {}) {
  newPhone({ time: '2027-01-06T20:00:00+01:00' });
  const texts = Object.entries(version1).map(([name, value]) => [name, JSON.stringify(value)]);
  disk.reset(Object.entries({ ...Object.fromEntries(texts), ...changes }));
}

const storedData = (types = RECORD_TYPES) =>
  types.map((type) => (type === 'Entitlement' ? disk.data(type)?.status : disk.data(type)));

test('the sample of format 1 opens whole, and its workout resumes', async () => {
  phoneWithSample();
  await reopen();
  for (const type of RECORD_TYPES) {
    const expected =
      type === 'Entitlement' ? { ...sample(type), checkedAt: expect.any(String) } : sample(type);
    expect(trainer().records[type]).toEqual(expected);
  }
  expect(trainer().notice).toBeNull();
  expect(figures()).toMatchObject({
    workout: { done: false, answered: 7 },
    streak: { current: 2, longest: 2 },
  });
  expect(await doWorkout()).toHaveLength(13);
  expect(figures().streak).toEqual({ current: 3, longest: 3 });
});

test('rows without the optional local date open too', async () => {
  const withoutDay = (type) =>
    JSON.stringify(version1[key(type)], (name, value) => (name === 'day' ? undefined : value));
  phoneWithSample({
    [key('Session')]: withoutDay('Session'),
    [key('Attempt')]: withoutDay('Attempt'),
  });
  await reopen();
  expect([trainer().notice, figures().workout.answered]).toEqual([null, 7]);
});

describe.each(RECORD_TYPES)('the value of %s', (type) => {
  const whole = JSON.stringify(version1[key(type)]);
  const others = RECORD_TYPES.filter((other) => other !== type);

  test.each([
    ['truncated', whole.slice(0, -12)],
    ['empty', ''],
    ['null', 'null'],
    ['of the wrong type', '{"version":1,"data":42}'],
    ['of the wrong shape', '{"version":1,"data":[null,{"op":[]}]}'],
  ])('%s: is copied aside, told once, and costs no other record', async (_, text) => {
    phoneWithSample({ [key(type)]: text });
    const before = storedData(others);
    await reopen();
    expect(trainer()).toMatchObject({
      storage: 'ready',
      notice: { about: 'damage' },
    });
    expect(JSON.parse(disk.values.get(key('Damaged')))).toEqual({ type, text });
    expect(storedData(others)).toEqual(before);
    await reopen();
    expect(trainer()).toMatchObject({ storage: 'ready', notice: null });
  });

  test('of a newer version: nothing is written', async () => {
    phoneWithSample({ [key(type)]: whole.replace('"version":1', '"version":2') });
    const before = new Map(disk.values);
    await reopen();
    trainer().appLeft();
    trainer().appReturned();
    await pass(10_000);
    expect([trainer().storage, disk.values]).toEqual(['newer', before]);
  });
});

test('a damaged list loses only its damaged rows', async () => {
  const attempts = sample('Attempt').map((row, index) =>
    index === 3 ? { ...row, ms: 'slow' } : row
  );
  phoneWithSample({
    [key('Attempt')]: JSON.stringify({ version: 1, data: attempts }),
    [key('DayStat')]: JSON.stringify(version1[key('DayStat')]).slice(0, -12),
  });
  await reopen();
  expect(disk.data('Attempt')).toEqual(sample('Attempt').toSpliced(3, 1));
  expect(disk.data('DayStat')).toEqual(sample('DayStat').slice(0, -1));
});

test('a damaged streak and damaged levels are rebuilt from the history', async () => {
  phoneWithSample({ [key('Streak')]: '{"vers', [key('OperationLevel')]: '{"vers' });
  await reopen();
  expect([disk.data('Streak'), disk.data('OperationLevel')]).toEqual([
    sample('Streak'),
    sample('OperationLevel'),
  ]);
});

test('a damaged value is not overwritten before its copy is safe, and an earlier copy stays', async () => {
  phoneWithSample({ [key('SprintBest')]: 'broken', [key('Damaged')]: 'earlier' });
  disk.isFull = true;
  await reopen();
  expect(disk.values.get(key('SprintBest'))).toBe('broken');
  disk.isFull = false;
  await pass(3000);
  expect(disk.values.get(key('Damaged'))).toBe('earlier\n{"type":"SprintBest","text":"broken"}');
});

test('a failed read writes nothing, and can be retried', async () => {
  phoneWithSample();
  const before = new Map(disk.values);
  disk.readsFail = true;
  await reopen();
  expect([trainer().storage, disk.values]).toEqual(['unreadable', before]);
  disk.readsFail = false;
  await trainer().openStorage();
  expect(trainer().records.Streak).toEqual(sample('Streak'));
});

test('a full disk is shown, stops no round, and loses nothing once there is room', async () => {
  phoneWithSample();
  await reopen();
  await begin();
  disk.isFull = true;
  await answerMany(13);
  expect(trainer()).toMatchObject({ saveFailed: true, round: { phase: 'over' } });
  const expected = figures();
  disk.isFull = false;
  await pass(3000);
  expect(trainer().saveFailed).toBe(false);
  await reopen();
  expect(figures()).toEqual(expected);
});

test('a reset leaves only Entitlement and Settings', async () => {
  phoneWithSample({ [key('Damaged')]: 'earlier' });
  await reopen();
  const { Entitlement, Settings } = trainer().records;
  trainer().resetProgress();
  await pass(0);
  expect([...disk.values.keys()].sort()).toEqual([key('Entitlement'), key('Settings')]);
  expect(trainer().records).toEqual({ ...EMPTY_RECORDS, Entitlement, Settings });
});
