import { currentMoment } from '@/services/device/clock';
import { withLeftRoundsClosed } from '@/services/history/bookkeeping';
import { trainer, useTrainer } from '@/store/trainerStore';
import { disk } from '../support/fakeDisk';
import { figures } from '../support/figures';
import { at, history } from '../support/histories';
import { answerMany, begin, doWorkout, install, pass, reopen, type } from '../support/storeDriver';

const past = history({ days: 45, answersPerDay: 20, now: at('2027-01-06T10:00:00+01:00') });
const someWrong = (_task, index) => ({ right: index % 6 !== 2 });

/** What a start must make of a state that was saved whole. */
function outcomeOf(records) {
  const { Session, Entitlement, ...others } = withLeftRoundsClosed(records, currentMoment());
  const sessions = Session.map(({ endedAt, ...session }) => session);
  return JSON.stringify({ ...others, sessions });
}

/** Runs `scene`, and returns the disk after each single write with the states it may reopen in. */
async function killPoints(scene: () => Promise<unknown>) {
  const points = [];
  let [before, after] = [trainer().records, trainer().records];
  const stop = useTrainer.subscribe(({ records }) => {
    if (records !== after) [before, after] = [after, records];
  });
  disk.afterWrite = () => points.push({ values: new Map(disk.values), allowed: [before, after] });
  await scene();
  await pass(1);
  stop();
  return points;
}

const SCENES = {
  'a workout': () => doWorkout(someWrong),
  'a practice round': async () => {
    await begin({ kind: 'practice', op: 'mix' });
    await answerMany(20, someWrong);
  },
  'a sprint': async () => {
    await begin({ kind: 'sprint', op: 'add', level: 2 });
    await answerMany(6, someWrong);
    type('skip');
    await pass(60_000);
  },
  'a trick round': async () => {
    await begin({ kind: 'trick', trickId: 'times-11' });
    await answerMany(10, (_, index) => ({ right: index > 0 }));
  },
  'a review': async () => {
    await begin({
      kind: 'review',
      sessionId: past.Attempt.findLast((attempt) => !attempt.correct).sessionId,
    });
    await answerMany(trainer().round.length);
  },
  'a next step': async () => {
    await doWorkout(() => ({ thinkMs: 11_000 }));
    trainer().swapNextStep();
    await pass(1);
    await begin({ kind: 'nextLevel', op: 'add', level: 6 });
    while (trainer().round.phase !== 'over') await answerMany(1);
  },
  'a round that is quit': async () => {
    await begin({ kind: 'practice', op: 'sub', level: 4 });
    await answerMany(3);
    trainer().quitRound();
  },
};

test.each(Object.keys(SCENES))(
  'killed after any write of %s, it reopens before or after that step',
  async (name) => {
    await install({ records: past });
    const points = await killPoints(SCENES[name]);
    expect(points.length).toBeGreaterThanOrEqual(5);
    for (const { values, allowed } of points) {
      disk.reset(values);
      await reopen();
      expect(trainer().notice).toBeNull();
      expect(allowed.map(outcomeOf).includes(outcomeOf(trainer().records))).toBe(true);
      const answersOnDisk = JSON.parse(values.get('mental-math/Attempt') ?? '{"data":[]}').data;
      if (name === 'a workout')
        expect(trainer().records.Attempt).toContainEqual(answersOnDisk.at(-1));
    }
  }
);

test('killed after any write of a reset, it reopens without progress', async () => {
  await install({ records: past });
  const points = await killPoints(trainer().resetProgress);
  const expected = outcomeOf(trainer().records);
  // The first write only removes the copies of damaged values.
  expect(points.length).toBeGreaterThanOrEqual(7);
  for (const { values } of points.slice(1)) {
    disk.reset(values);
    await reopen();
    expect([outcomeOf(trainer().records), figures().hasTrained]).toEqual([expected, false]);
  }
});

test('killed again at any write of the recovery, the workout still counts exactly once', async () => {
  await install();
  const points = await killPoints(() => doWorkout());
  const lastAnswer = points.filter(({ allowed }) => allowed[1].Streak.current === 1);
  disk.reset(lastAnswer[0].values);
  const again = await killPoints(reopen);
  expect(again.length).toBeGreaterThan(4);
  for (const { values } of [...lastAnswer, ...again]) {
    disk.reset(values);
    await reopen();
    expect(figures()).toMatchObject({
      workout: { done: true, score: 20 },
      streak: { current: 1 },
      levels: { add: 2, sub: 2, mul: 2, div: 2 },
      fortnight: { rightCount: 20 },
    });
    expect(disk.data('WorkoutLog')).toEqual([
      { date: '2027-01-06', workouts: expect.stringMatching(/^(15\d{4}){4}$/) },
    ]);
    expect(Object.keys(JSON.parse(disk.values.get('mental-math/Session')))).toEqual([
      'version',
      'data',
    ]);
  }
});
