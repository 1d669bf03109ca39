import { DAY_MS } from '@/services/calendar/days';
import { currentMoment } from '@/services/device/clock';
import { countedForDayBefore } from '@/services/streak/workoutDay';
import { factKey, OPERATIONS, taskOf } from '@/services/tasks/task';
import { trainer } from '@/store/trainerStore';
import { disk } from '../support/fakeDisk';
import { figures } from '../support/figures';
import { at, history } from '../support/histories';
import {
  answerMany,
  begin,
  doWorkout,
  goAway,
  install,
  pass,
  reopen,
  setClock,
} from '../support/storeDriver';

const doneDays = () =>
  disk
    .data('DayStat')
    .filter((day) => day.dailyDone)
    .map((day) => day.date);
const streakOf = (current, lastDay) => ({ Streak: { current, longest: current, lastDay } });

test.each([
  [
    'spring',
    ['2027-03-27T23:30:00+01:00', '2027-03-28T23:30:00+02:00', '2027-03-29T00:30:00+02:00'],
  ],
  [
    'autumn',
    ['2027-10-30T00:30:00+02:00', '2027-10-31T23:30:00+01:00', '2027-11-01T23:30:00+01:00'],
  ],
])('Berlin, three days across the %s clock change: streak 3', async (_, times) => {
  await install({ time: times[0] });
  for (const time of times) {
    setClock(time);
    await doWorkout();
  }
  const dates = times.map((time) => time.slice(0, 10));
  expect(disk.data('Streak')).toEqual({ current: 3, longest: 3, lastDay: dates[2] });
  expect(
    figures()
      .fortnight.days.slice(-3)
      .map((day) => [day.date, day.rightCount])
  ).toEqual(dates.map((d) => [d, 20]));
});

test('Chicago, 15 September at 19:30, is stored as 15 September', async () => {
  await install({ time: '2027-09-15T19:30:00-05:00', timeZone: 'America/Chicago' });
  await doWorkout();
  expect([doneDays(), disk.data('Streak').lastDay]).toEqual([['2027-09-15'], '2027-09-15']);
});

test('a flight from Tokyo to Los Angeles keeps a streak of 5', async () => {
  await install({
    records: streakOf(4, '2027-01-09'),
    time: '2027-01-10T08:00:00+09:00',
    timeZone: 'Asia/Tokyo',
  });
  await doWorkout();
  setClock('2027-01-09T20:00:00-08:00', 'America/Los_Angeles');
  await doWorkout();
  expect(disk.data('Streak')).toEqual({ current: 5, longest: 5, lastDay: '2027-01-10' });
  expect(doneDays()).toEqual(['2027-01-09', '2027-01-10']);
  expect(figures().streak.current).toBe(5);
});

test('a last day three days ahead starts the streak anew', async () => {
  await install({ records: streakOf(4, '2027-01-09') });
  await doWorkout();
  expect(disk.data('Streak')).toEqual({ current: 1, longest: 4, lastDay: '2027-01-06' });
});

test.each([
  ['00:01', '2027-01-05', '2027-01-06', 5],
  ['00:01', '2027-01-06', '2027-01-07', 5],
  ['00:16', '2027-01-05', '2027-01-07', 1],
])(
  'begun at 23:58 and finished at %s, last trained on %s, it counts for %s',
  async (end, lastDay, credited, streak) => {
    await install({ records: streakOf(4, lastDay), time: '2027-01-06T23:58:00+01:00' });
    await begin();
    await answerMany(12);
    setClock(`2027-01-07T${end}:00+01:00`);
    trainer().followDate();
    await answerMany(8);
    expect(doneDays()).toEqual([credited]);
    expect(disk.data('Streak')).toMatchObject({ current: streak, lastDay: credited });
    expect(disk.data('DayStat').map((day) => day.totalCount)).toEqual([12, 8]);
  }
);

test('training again moves levels, but not the streak', async () => {
  await install();
  await doWorkout();
  await doWorkout();
  expect(figures()).toMatchObject({
    streak: { current: 1 },
    levels: { add: 3, sub: 3, mul: 3, div: 3 },
  });
});

test.each([
  ['killed', async () => (setClock('2027-01-07T10:00:00+01:00'), reopen())],
  ['left in the background', () => goAway(86_400_000)],
])(
  'a workout %s overnight is closed, with a notice, and keeps its answers',
  async (_, overnight) => {
    await install();
    await begin();
    await answerMany(19);
    await overnight();
    expect(disk.data('Session')).toMatchObject([{ status: 'abandoned' }]);
    expect(trainer().notice).toMatchObject({ about: 'workoutClosed' });
    expect(figures()).toMatchObject({
      workout: { done: false, answered: 0 },
      streak: { current: 0 },
      levels: { add: 1 },
      fortnight: { rightCount: 19 },
    });
  }
);

test('a glance at another app over midnight does not cost the workout', async () => {
  await install({ time: '2027-01-06T23:59:00+01:00' });
  await begin();
  await answerMany(10);
  await goAway(120_000);
  await answerMany(10);
  expect(doneDays()).toEqual(['2027-01-06']);
});

const moveTo = (time: string) => {
  setClock(time);
  trainer().followDate();
};
const shown = () => figures(trainer().records, trainer().today);

describe('streak 12, with 18 tasks done at 23:58', () => {
  const WAYS_TO_LEAVE = {
    async quit(until) {
      moveTo('2027-01-07T00:00:02+01:00');
      trainer().quitRound();
      moveTo(until);
      await pass(0);
    },
    killed: (until) => (setClock(until), reopen()),
    backgrounded: (until) => goAway(Date.parse(until) - Date.now()),
  };

  beforeEach(async () => {
    await install({ records: streakOf(12, '2027-01-05'), time: '2027-01-06T23:58:00+01:00' });
    await begin();
    await answerMany(18);
  });

  test.each(Object.keys(WAYS_TO_LEAVE))('%s, it still saves the streak at 00:14', async (way) => {
    await WAYS_TO_LEAVE[way]('2027-01-07T00:14:00+01:00');
    expect(trainer().notice).toBeNull();
    expect(shown()).toMatchObject({
      streak: { current: 12 },
      workout: { done: false, answered: 18, canCountForYesterday: true },
    });
    if (way !== 'backgrounded') await begin();
    await answerMany(2);
    expect(disk.data('Streak')).toEqual({ current: 13, longest: 13, lastDay: '2027-01-06' });
    expect(shown()).toMatchObject({
      streak: { current: 13 },
      workout: { done: false, answered: 0, finishedForYesterday: true, score: 20 },
    });
  });

  test.each(Object.keys(WAYS_TO_LEAVE))('%s, it is closed at 00:15', async (way) => {
    await WAYS_TO_LEAVE[way]('2027-01-07T00:15:00+01:00');
    expect(trainer().notice).toMatchObject({ about: 'workoutClosed' });
    expect(shown()).toMatchObject({
      streak: { current: 0, longest: 12 },
      workout: { answered: 0 },
    });
    expect(disk.data('Session')).toMatchObject([{ status: 'abandoned', totalCount: 18 }]);
    trainer().dismissNotice();
    moveTo('2027-01-07T00:16:00+01:00');
    expect(trainer().notice).toBeNull();
  });

  test('with an answer after midnight, it goes on as the new day’s workout', async () => {
    moveTo('2027-01-07T00:05:00+01:00');
    await answerMany(1);
    trainer().quitRound();
    moveTo('2027-01-07T00:15:00+01:00');
    expect(shown()).toMatchObject({
      streak: { current: 0 },
      workout: { answered: 19, canCountForYesterday: false },
    });
    moveTo('2027-01-08T00:10:00+01:00');
    await doWorkout();
    expect(doneDays()).toEqual(['2027-01-07']);
  });

  test('its summary stays on Home until the next workout or the next day', async () => {
    moveTo('2027-01-07T00:01:00+01:00');
    await answerMany(2);
    const late = trainer().records;
    const lateness = (time) => figures(late, at(time)).workout.finishedForYesterday;
    expect(['2027-01-07T23:59:00+01:00', '2027-01-08T00:00:00+01:00'].map(lateness)).toEqual([
      true,
      false,
    ]);
    await doWorkout();
    expect(shown()).toMatchObject({
      streak: { current: 14 },
      workout: { done: true, finishedForYesterday: false },
    });
    for (const now of [
      currentMoment(),
      at('2027-01-07T10:00:00-08:00'),
      at('2027-01-08T10:00:00+09:00'),
    ]) {
      expect(trainer().records.Session.map((s) => countedForDayBefore(s, now))).toEqual([
        true,
        false,
      ]);
    }
  });
});

test('a workout that was opened and never answered is closed without a notice', async () => {
  await install();
  await begin();
  trainer().quitRound();
  moveTo('2027-01-07T10:00:00+01:00');
  expect([trainer().records.Session[0].status, trainer().notice]).toEqual(['abandoned', null]);
});

test.each([
  ['forward', '2027-09-04T23:59:30-04:00', 73, 31],
  ['forward', '2027-09-04T23:30:00-04:00', 44 * 60, 31],
  ['forward', '2027-09-04T23:59:30-04:00', 16 * 60, 1],
  ['back', '2027-04-03T23:59:30-03:00', 74 * 60, 31],
  ['back', '2027-04-03T23:59:30-03:00', 76 * 60, 1],
])(
  'Santiago, clocks going %s at midnight: begun %s and finished %i s later, 30 becomes %i',
  async (_, time, seconds, streak) => {
    const dayBefore = new Date(Date.parse(time.slice(0, 10)) - DAY_MS).toISOString().slice(0, 10);
    await install({ records: streakOf(30, dayBefore), time, timeZone: 'America/Santiago' });
    await begin();
    await answerMany(19);
    jest.setSystemTime(Date.parse(time) + (seconds - 1) * 1000);
    await reopen();
    await doWorkout();
    expect(disk.data('Streak').current).toBe(streak);
  }
);

describe('streak 40, and one workout with a wrong clock', () => {
  const past = history({ days: 40, answersPerDay: 20, now: at('2027-01-06T10:00:00+01:00') });
  const onDay = (day: number) => moveTo(`2027-01-${String(day).padStart(2, '0')}T10:00:00+01:00`);

  async function trainOn(...days: number[]) {
    for (const day of days) {
      onDay(day);
      await doWorkout();
    }
  }

  beforeEach(() => install({ records: past }));

  test.each([16, 8, 1])(
    'on day %i instead of 6: the right day’s workout makes it 41',
    async (day) => {
      await trainOn(day);
      onDay(6);
      expect(shown()).toMatchObject({ streak: { current: 40 }, workout: { done: false } });
      await trainOn(6);
      expect(shown()).toMatchObject({
        streak: { current: 41, longest: 41 },
        workout: { done: true },
      });
    }
  );

  test('when the future date comes, it is done and it counts', async () => {
    await trainOn(16, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15);
    expect(shown().streak).toEqual({ current: 50, longest: 50 });
    onDay(16);
    expect(shown()).toMatchObject({ streak: { current: 51 }, workout: { done: true } });
    onDay(17);
    expect(shown()).toMatchObject({ streak: { current: 51 }, workout: { done: false } });
    onDay(18);
    expect(shown().streak).toEqual({ current: 0, longest: 51 });
    await trainOn(18);
    expect(disk.data('Streak')).toEqual({ current: 1, longest: 51, lastDay: '2027-01-18' });
  });
});

test('a miss dated in the future comes back in the next workout', async () => {
  const OperationLevel = OPERATIONS.map((op) => ({
    op,
    level: 5,
    updatedAt: '2027-01-01T00:00:00Z',
  }));
  await install({ records: { OperationLevel }, time: '2027-01-16T10:00:00+01:00' });
  const [missed] = await doWorkout((_, index) => ({ right: index > 0 }));
  moveTo('2027-01-06T10:00:00+01:00');
  expect((await doWorkout()).map(factKey)).toContain(factKey(missed));
});

describe('the tasks of a resumed workout', () => {
  const toCome = () =>
    [trainer().round.question, ...trainer().round.upcoming].map(({ task }) => taskOf(task));

  test.each([0, 7, 19])('are the same after %i answers, whether quit or killed', async (count) => {
    await install();
    await begin();
    await answerMany(count, (_, index) => ({ right: index % 3 > 0 }));
    const tasks = toCome();
    trainer().quitRound();
    await begin({ kind: 'practice', op: 'mix' });
    await answerMany(20);
    await begin();
    expect(toCome()).toEqual(tasks);
    await reopen();
    expect((await doWorkout()).map(taskOf)).toEqual(tasks);
    expect(disk.data('Session').filter((session) => session.plan)).toEqual([]);
  });

  test.each([
    ['cut short', (plan) => plan.slice(0, -20)],
    ['outside its level', (plan) => plan.replace(/\S+$/, '7div2@1')],
    ['no plan at all', () => 'tasks'],
  ])('are drawn anew if their plan is %s, and then stay', async (_, spoil) => {
    await install();
    await begin();
    await answerMany(7);
    const [session] = disk.data('Session');
    const data = [{ ...session, plan: spoil(session.plan) }];
    disk.values.set('mental-math/Session', JSON.stringify({ version: 2, data }));
    await reopen();
    await begin();
    const tasks = toCome();
    await reopen();
    expect((await doWorkout()).map(taskOf)).toEqual(tasks);
    expect(
      disk
        .data('Attempt')
        .map((row) => row.op)
        .sort()
    ).toEqual(OPERATIONS.flatMap((op) => Array(5).fill(op)).sort());
  });
});
