import { currentMoment } from '@/services/device/clock';
import { summarizeRound } from '@/services/overviews/roundSummary';
import { trainer } from '@/store/trainerStore';
import { device } from '../support/fakeDevice';
import { disk } from '../support/fakeDisk';
import { figures } from '../support/figures';
import {
  answer,
  answerMany,
  begin,
  doWorkout,
  goAway,
  install,
  pass,
  reopen,
  type,
} from '../support/storeDriver';

const SPRINT = { kind: 'sprint', op: 'mul', level: 3 } as const;
const bestOf = (score) => ({
  SprintBest: [{ key: 'mul|3', score, achievedAt: '2027-01-01T00:00:00.000Z' }],
});
const summary = () => summarizeRound(trainer().records, trainer().round.sessionId, currentMoment());

test('practice counts in the chart and the statistics, and moves no level and no streak', async () => {
  await install();
  await begin({ kind: 'practice', op: 'add', level: 1 });
  await answerMany(20, (_, index) => ({ right: index > 1 }));
  expect(figures()).toMatchObject({
    streak: { current: 0 },
    levels: { add: 1 },
    fortnight: { rightCount: 18 },
  });
  expect(figures().operations[0].figures).toEqual({ answered: 20, accuracy: 90, medianMs: 1000 });
});

describe('a sprint', () => {
  test.each([
    [29_000, { phase: 'asking', secondsLeft: 40 }, 'finished', 1],
    [31_000, { phase: 'lapsed' }, 'abandoned', undefined],
  ])('left with 40 s to go and resumed after %i ms', async (away, round, status, best) => {
    await install();
    await begin(SPRINT);
    await answer({ thinkMs: 19_850 });
    await goAway(away);
    expect(trainer().round).toMatchObject(round);
    await pass(39_900);
    expect(disk.data('SprintBest')).toBeUndefined();
    await pass(200);
    expect([disk.data('Session')[0].status, disk.data('SprintBest')?.[0].score]).toEqual([
      status,
      best,
    ]);
  });

  test.each([
    [3, bestOf(2), { best: 3, isNewBest: true }],
    [2, bestOf(2), { best: 2, isNewBest: false }],
    [0, {}, { best: 0, isNewBest: false }],
  ])('scoring %i against %j', async (score, records, sprint) => {
    await install({ records });
    await begin(SPRINT);
    await answerMany(score);
    await answer({ right: false });
    type('skip');
    await pass(60_000);
    expect(summary()).toMatchObject({
      sprint,
      skipped: 1,
      session: { rightCount: score, totalCount: score + 1 },
    });
    expect(summary().misses).toHaveLength(1);
  });

  test('of Mix is kept under mix|own, and never runs out of tasks', async () => {
    await install();
    await begin({ kind: 'sprint', op: 'mix' });
    while (trainer().round.phase !== 'over') await answerMany(1, () => ({ thinkMs: 0 }));
    const { score, upcoming } = trainer().round;
    expect([score > 120, upcoming.length > 0]).toEqual([true, true]);
    expect(disk.data('SprintBest')).toMatchObject([{ key: 'mix|own', score }]);
  });
});

test('a trick keeps its best score, and stays mastered', async () => {
  await install();
  const seen = [];
  for (const right of [8, 9, 3]) {
    await begin({ kind: 'trick', trickId: 'percent' });
    await answerMany(10, (_, index) => ({ right: index < right }));
    seen.push(
      `${disk.data('TrickProgress')[0].bestRight} ${disk.data('TrickProgress')[0].mastered}`
    );
  }
  expect(seen).toEqual(['8 false', '9 true', '9 true']);
});

describe.each([
  ['quitting', async () => (trainer().quitRound(), pass(0))],
  ['killing', reopen],
])('%s a round', (_, leave) => {
  test.each([
    { kind: 'practice', op: 'mix' },
    SPRINT,
    { kind: 'trick', trickId: 'times-9' },
    { kind: 'review' },
  ])('of kind $kind changes no figure, and a half-done workout still resumes', async (request) => {
    await install();
    await doWorkout((_task, index) => ({ right: index > 5 }));
    const { sessionId } = trainer().round;
    await begin();
    await answerMany(7);
    trainer().quitRound();
    const before = figures();

    await begin({ sessionId, ...request });
    await answerMany(4, (_task, index) => ({ right: index > 0 }));
    await leave();
    expect(figures()).toEqual(before);
    expect(disk.data('Session').at(-1)).toMatchObject({ kind: request.kind, status: 'abandoned' });
    expect(await doWorkout()).toHaveLength(13);
  });
});

test.each([
  [{ sound: false, haptics: false }, []],
  [{ sound: false, haptics: true }, ['light', 'error']],
  [{ sound: true, haptics: false }, ['play', 'play']],
])('with %j the device is asked for %j', async (Settings, calls) => {
  await install({ records: { Settings } });
  await begin({ kind: 'practice', op: 'div', level: 1 });
  await answerMany(2, (_, index) => ({ right: index === 0 }));
  // The players are loaded once, by whichever test first has sound on.
  expect(device.calls.filter((call) => !Settings.sound || call !== 'load')).toEqual(calls);
});

test('sounds mix with the learner’s music and obey the silent switch', async () => {
  await install();
  await begin();
  expect(device.audioMode).toEqual({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
});
