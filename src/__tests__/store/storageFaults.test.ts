import * as fc from 'fast-check';
import { EMPTY_RECORDS, RECORD_TYPES } from '@/services/records/records';
import { FORMAT_VERSION } from '@/services/storage/migrations';
import { recordsFromTexts } from '@/services/storage/recordsFromTexts';
import { trainer } from '@/store/trainerStore';
import { disk } from '../support/fakeDisk';
import { figures } from '../support/figures';
import { asStored, at, history } from '../support/histories';
import { key, phoneWithSample, sample, textOfValue } from '../support/samples';
import {
  answerMany,
  begin,
  doWorkout,
  install,
  newPhone,
  pass,
  reopen,
  type,
} from '../support/storeDriver';

const storedData = (types = RECORD_TYPES) =>
  types.map((type) => (type === 'Entitlement' ? disk.data(type)?.status : disk.data(type)));

describe.each(RECORD_TYPES)('the value of %s', (type) => {
  const whole = textOfValue(sample(type));
  // A paused workout is recounted from the answers that are left.
  const touched = type === 'Attempt' ? [type, 'Session'] : [type];
  const others = RECORD_TYPES.filter((other) => !touched.includes(other));

  test.each([
    ['truncated', whole.slice(0, -12)],
    ['empty', ''],
    ['null', 'null'],
    ['without a version', whole.replace('"version":2,', '')],
    ['of the wrong type', '{"version":2,"data":42}'],
    ['of the wrong shape', '{"version":2,"data":[null,{"op":[]}]}'],
  ])('%s: is copied aside, told once, and costs no other record', async (_, text) => {
    phoneWithSample({ [type]: text });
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

  test.each([Infinity, 30])(
    'of a newer version, whole or cut: nothing is written',
    async (length) => {
      phoneWithSample({ [type]: textOfValue(sample(type), FORMAT_VERSION + 1).slice(0, length) });
      const before = new Map(disk.values);
      await reopen();
      trainer().appLeft();
      trainer().appReturned();
      await pass(10_000);
      expect([trainer().storage, disk.values]).toEqual(['newer', before]);
    }
  );
});

test('a damaged list loses only its damaged rows', async () => {
  const Attempt = textOfValue(sample('Attempt').with(3, { ...sample('Attempt')[3], ms: 'slow' }));
  phoneWithSample({ Attempt, Session: textOfValue(sample('Session')).slice(0, -12) });
  await reopen();
  expect(disk.data('Attempt')).toEqual(sample('Attempt').toSpliced(3, 1));
  expect(disk.data('Session')).toEqual(sample('Session').slice(0, -1));
});

test('whatever happens to the texts, they open into records that are stored and read back clean', () => {
  const now = at('2027-01-06T20:00:00+01:00');
  const scratch = fc.record({
    type: fc.constantFrom(...RECORD_TYPES),
    place: fc.nat(999),
    length: fc.constantFrom(0, 1, 1, 5, 300, 100_000),
    text: fc.constantFrom('', '0', '9', '-', '"', '}', 'null', 'x'),
  });
  fc.assert(
    fc.property(fc.array(scratch, { minLength: 1 }), (scratches) => {
      const texts = Object.fromEntries(RECORD_TYPES.map((t) => [t, textOfValue(sample(t))]));
      for (const { type, place, length, text } of scratches) {
        // Past the version, since a higher one is no damage.
        const from = 13 + Math.floor(((texts[type].length - 13) * place) / 1000);
        texts[type] = texts[type].slice(0, from) + text + texts[type].slice(from + length);
      }
      const { records } = recordsFromTexts(texts, now);
      const again = Object.fromEntries(RECORD_TYPES.map((t) => [t, textOfValue(records[t])]));
      expect(recordsFromTexts(again, now)).toMatchObject({ records, damage: null });
      expect(figures(records, now).workout.answered).toBeLessThanOrEqual(7);
    })
  );
});

test('damage is told first, and then a workout that was closed', async () => {
  phoneWithSample({ SprintBest: 'broken' });
  jest.setSystemTime(Date.parse('2027-01-08T10:00:00+01:00'));
  await reopen();
  const told = [];
  for (; trainer().notice; trainer().dismissNotice()) told.push(trainer().notice.about);
  expect(told).toEqual(['damage', 'workoutClosed']);
});

describe('the copy of a damaged value', () => {
  const past = history({ days: 40, answersPerDay: 20, now: at('2027-01-06T10:00:00+01:00') });
  const Attempt = textOfValue(past.Attempt.with(5, { ...past.Attempt[5], ms: 'slow' }));

  test('waits while nothing can be written, and an earlier copy stays', async () => {
    phoneWithSample({ SprintBest: 'broken', Damaged: 'earlier' });
    disk.isFull = true;
    await reopen();
    expect(disk.values.get(key('SprintBest'))).toBe('broken');
    disk.isFull = false;
    await pass(3000);
    expect(disk.values.get(key('Damaged'))).toBe('earlier\n{"type":"SprintBest","text":"broken"}');
  });

  test.each([
    ['has no room', 60_000],
    ['leaves no room', JSON.stringify({ type: 'Attempt', text: Attempt }).length + 1000],
  ])('gives way to new progress if it %s', async (_, free) => {
    newPhone({ records: past });
    disk.values.set(key('Attempt'), Attempt);
    disk.capacity = disk.size() + free;
    await reopen();
    await doWorkout();
    expect([trainer().saveFailed, disk.values.has(key('Damaged'))]).toEqual([false, false]);
    await reopen();
    expect([trainer().notice, figures().streak.current]).toEqual([null, 41]);
  });

  test('never grows past what can be read back', async () => {
    phoneWithSample({ SprintBest: '"'.repeat(1_500_000) });
    await reopen();
    expect(disk.values.get(key('Damaged')).length).toBeLessThan(700_000);
  });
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

test('an answer is saved without a frame, though not within the frame of its digit', async () => {
  await install();
  await begin();
  await pass(1000);
  const frames = jest.spyOn(global, 'requestAnimationFrame').mockReturnValue(0);
  type(...String(trainer().round.question.task.answer));
  await pass(17);
  expect(disk.data('Attempt')).toBeUndefined();
  await pass(33);
  expect(disk.data('Attempt')).toHaveLength(1);
  frames.mockRestore();
});

test('opening storage again does not read over unsaved progress', async () => {
  await install();
  disk.isFull = true;
  await doWorkout();
  await trainer().openStorage();
  expect(figures().streak.current).toBe(1);
});

describe('a reset', () => {
  beforeEach(async () => {
    phoneWithSample({ Damaged: 'earlier' });
    await reopen();
  });

  test('leaves only Entitlement and Settings', async () => {
    const { Entitlement, Settings } = trainer().records;
    expect(await trainer().resetProgress()).toBe(true);
    expect([...disk.values.keys()].sort()).toEqual([key('Entitlement'), key('Settings')]);
    expect(trainer().records).toEqual({ ...EMPTY_RECORDS, Entitlement, Settings });
  });

  test.each(['isFull', 'isReadOnly'])(
    'on a disk that %s fails, and deletes nothing',
    async (fault) => {
      const before = figures();
      disk[fault] = true;
      expect(await Promise.all([trainer().resetProgress(), trainer().resetProgress()])).toEqual([
        false,
        false,
      ]);
      disk[fault] = false;
      await pass(10_000);
      expect(figures()).toEqual(before);
      await reopen();
      expect(figures()).toEqual(before);
    }
  );

  test('that fails after the write that commits it holds', async () => {
    disk.afterWrite = () => (disk.isReadOnly = disk.values.get(key('Session')).includes('"redo"'));
    expect(await trainer().resetProgress()).toBe(true);
    await reopen();
    expect(figures().hasTrained).toBe(false);
  });
});

describe('a fresh start', () => {
  const newer = asStored({ Streak: { days: 4 }, Settings: {}, Unknown: [] }, FORMAT_VERSION + 1);

  test('from a value that cannot be read keeps the settings and the subscription', async () => {
    phoneWithSample({ Attempt: 'x'.repeat(3_000_000) });
    await reopen();
    expect(trainer().storage).toBe('unreadable');
    await trainer().startAfresh();
    await doWorkout();
    await reopen();
    expect([figures().streak.longest, trainer().records.Settings]).toEqual([1, sample('Settings')]);
  });

  test('from a newer version removes all of its keys, and no others', async () => {
    newPhone();
    disk.reset([...Object.entries(newer), ['another', 'value']]);
    await reopen();
    await trainer().startAfresh();
    expect([trainer().storage, [...disk.values.keys()]]).toEqual(['ready', ['another']]);
  });
});
