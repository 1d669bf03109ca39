import { trainer } from '@/store/trainerStore';
import { disk } from '../support/fakeDisk';
import { figures } from '../support/figures';
import {
  answerMany,
  begin,
  doWorkout,
  goAway,
  install,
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
])('a workout %s overnight is abandoned and keeps its answers', async (_, overnight) => {
  await install();
  await begin();
  await answerMany(19);
  await overnight();
  expect(disk.data('Session')).toMatchObject([{ status: 'abandoned' }]);
  expect(figures()).toMatchObject({
    workout: { done: false, answered: 0 },
    streak: { current: 0 },
    levels: { add: 1 },
    fortnight: { rightCount: 19 },
  });
});

test('a glance at another app over midnight does not cost the workout', async () => {
  await install({ time: '2027-01-06T23:59:00+01:00' });
  await begin();
  await answerMany(10);
  await goAway(120_000);
  await answerMany(10);
  expect(doneDays()).toEqual(['2027-01-06']);
});
