import { loggedOperations, withWorkoutLogged } from '@/services/progress/workoutLog';
import { EMPTY_RECORDS, RECORD_TYPES } from '@/services/records/records';
import { FORMAT_VERSION } from '@/services/storage/migrations';
import { OPERATIONS } from '@/services/tasks/task';
import { trainer } from '@/store/trainerStore';
import { disk } from '../support/fakeDisk';
import { figures } from '../support/figures';
import { asStored, at, history } from '../support/histories';
import { Pupil, weakAt } from '../support/pupil';
import { key, phoneWithSample, sample, SAMPLES, textOfValue } from '../support/samples';
import { answerMany, begin, doWorkout, newPhone, reopen } from '../support/storeDriver';

const now = at('2027-01-06T10:00:00+01:00');
const versionsOnDisk = () => new Set([...disk.values.values()].map((t) => JSON.parse(t).version));
const progress = () => ({ ...trainer().records, Entitlement: null });

/** The disk after each single write of `scene`. */
async function disksDuring(scene: () => Promise<unknown>) {
  const disks = [];
  disk.afterWrite = () => disks.push(new Map(disk.values));
  await scene();
  return disks;
}

/** The same values, as format 1 would have written them. */
function inFormat1(values: Map<string, string>) {
  const NEW_FIELDS = ['WorkoutLog', 'Focus', 'NextStep', 'plan', 'utcOffsetMinutes'];
  const older = (name, value) =>
    name === 'version' ? 1 : NEW_FIELDS.includes(name) ? undefined : value;
  return [...values]
    .filter(([name]) => !NEW_FIELDS.map(key).includes(name))
    .map(([name, text]): [string, string] => [name, JSON.stringify(JSON.parse(text), older)]);
}

test.each(Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1))(
  'the sample of format %i opens whole, and its workout resumes',
  async (version) => {
    phoneWithSample({}, version);
    await reopen();
    for (const [name, { data }] of Object.entries<{ data }>(SAMPLES[version])) {
      const type = name.replace(key(''), '');
      const added = {
        Entitlement: { ...data, checkedAt: expect.any(String) },
        Settings: { ...EMPTY_RECORDS.Settings, ...data },
      };
      expect(trainer().records[type]).toEqual(added[type] ?? data);
      expect(disk.data(type)).toEqual(added[type] ?? data);
    }
    expect([trainer().notice, versionsOnDisk()]).toEqual([null, new Set([FORMAT_VERSION])]);
    expect(figures()).toMatchObject({
      workout: { done: false, answered: 7 },
      streak: { current: 2, longest: 2 },
    });
    expect(await doWorkout()).toHaveLength(13);
    expect(figures().streak).toEqual({ current: 3, longest: 3 });
    expect(disk.data('WorkoutLog')).toHaveLength(3);
  }
);

test('rows without the optional local date open too', async () => {
  const withoutDay = (type) =>
    textOfValue(
      sample(type, 1).map(({ day, ...row }) => row),
      1
    );
  phoneWithSample({ Session: withoutDay('Session'), Attempt: withoutDay('Attempt') }, 1);
  await reopen();
  expect([trainer().notice, figures().workout.answered]).toEqual([null, 7]);
  expect(disk.data('WorkoutLog').map((row) => row.date)).toEqual(['2027-01-04', '2027-01-05']);
});

test('format 1 gets a log of every workout whose answers survive', async () => {
  const records = history({ days: 40, answersPerDay: 60, now });
  newPhone();
  disk.reset(Object.entries(asStored(records, 1)));
  await reopen();
  for (const op of OPERATIONS) {
    const filled = loggedOperations(disk.data('WorkoutLog'), op);
    expect(filled.length).toBeGreaterThanOrEqual(30);
    expect(filled).toEqual(loggedOperations(records.WorkoutLog, op).slice(-filled.length));
  }
});

test('format 2’s answers still give the paces that it logged, so the chart has no step', () => {
  const workouts = sample('Session').filter((s) => s.kind === 'daily' && s.status === 'finished');
  const log = workouts.reduce(
    (rows, { id, day }) =>
      withWorkoutLogged(
        rows,
        day,
        sample('Attempt').filter((a) => a.sessionId === id)
      ),
    []
  );
  const paces = (rows) =>
    OPERATIONS.flatMap((op) => loggedOperations(rows, op)).map((one) => one.paceMs);
  const steps = paces(log).map((ms, place) => Math.log(ms / paces(sample('WorkoutLog'))[place]));
  expect(steps).toHaveLength(8);
  // Its answers all took equally long, so the old allowance for effort overshoots by the most.
  expect(Math.abs(steps.reduce((x, y) => x + y) / 8)).toBeLessThan(0.04);
  expect(Math.max(...steps.map(Math.abs))).toBeLessThan(0.07);
});

test.each([1, 2])(
  'format %i gets its first focus from the stored answers, once',
  async (version) => {
    const { records } = new Pupil(1, 2).train(8, weakAt('borrowing'));
    newPhone();
    const { Focus } = await upgradedDespiteKills(Object.entries(asStored(records, version)));
    expect(Focus).toMatchObject([{ skill: 'borrowing', daysDone: 0, isOver: false }]);
  }
);

/** Kills the start from `values` after each of its writes, and returns the one state all reach. */
async function upgradedDespiteKills(values: Iterable<[string, string]>) {
  disk.reset(values);
  const disks = await disksDuring(reopen);
  const expected = progress();
  expect(disks.length).toBeGreaterThanOrEqual(4);
  for (const killed of disks) {
    disk.reset(killed);
    await reopen();
    expect([trainer().notice, progress()]).toEqual([null, expected]);
    expect(versionsOnDisk()).toEqual(new Set([FORMAT_VERSION]));
  }
  return expected;
}

test('killed at any write of the upgrade, nothing is lost or doubled', async () => {
  phoneWithSample({}, 1);
  const { WorkoutLog } = await upgradedDespiteKills(new Map(disk.values));
  expect(WorkoutLog.map((row) => row.workouts.split(' ').length)).toEqual([1, 1]);
});

test('an upgrade that finds the end of a workout half saved counts it once, killed or not', async () => {
  phoneWithSample();
  await reopen();
  await begin();
  await answerMany(12);
  const disks = await disksDuring(() => answerMany(1));
  const { Streak, OperationLevel, DayStat, Attempt, WorkoutLog } = trainer().records;
  const pending = disks.filter((values) => values.get(key('Session')).includes('"redo"'));
  expect(pending.length).toBeGreaterThanOrEqual(5);
  for (const values of pending) {
    expect(await upgradedDespiteKills(inFormat1(values))).toMatchObject({
      Streak,
      OperationLevel,
      DayStat,
      Attempt,
      WorkoutLog: [{}, {}, WorkoutLog[2]],
    });
  }
});

test('a workout that is finished before the upgrade could be saved is logged once', async () => {
  phoneWithSample({}, 1);
  disk.isFull = true;
  await reopen();
  await doWorkout();
  const expected = progress();
  disk.isFull = false;
  for (const values of await disksDuring(() => jest.advanceTimersByTimeAsync(3000))) {
    disk.reset(values);
    await reopen();
    expect(progress()).toEqual(expected);
  }
  expect(expected.WorkoutLog).toHaveLength(3);
});

test('a later migration reshapes each row once, in values and in a pending save of any version', () => {
  jest.isolateModules(() => {
    const doubled = (row) => ({ ...row, score: 2 * row.score });
    jest.doMock('@/services/storage/migrations', () => ({
      MIGRATIONS: [{}, { rows: { SprintBest: doubled } }],
      FORMAT_VERSION: 3,
    }));
    const { recordsFromTexts } = jest.requireActual('@/services/storage/recordsFromTexts');
    const best = (key, score) => ({ key, score, achievedAt: '2027-01-05T08:00:00.000Z' });
    const healthy = Object.fromEntries(
      RECORD_TYPES.filter((type) => sample(type)).map((type) => [type, textOfValue(sample(type))])
    );

    for (const [valueVersion, stored] of [
      [1, 3],
      [3, 6],
    ]) {
      for (const [version, pending] of [
        [2, 5],
        [3, 10],
      ]) {
        const redo = { SprintBest: { put: [best('add|1', pending)], drop: [] } };
        const { records, damage } = recordsFromTexts(
          {
            ...healthy,
            SprintBest: textOfValue([best('mul|3', stored)], valueVersion),
            Session: JSON.stringify({ version, data: sample('Session'), redo }),
          },
          now
        );
        expect(records.SprintBest).toEqual([best('mul|3', 6), best('add|1', 10)]);
        expect([damage, records.Settings]).toEqual([null, sample('Settings')]);
      }
    }
  });
});
