import * as fc from 'fast-check';
import { dayOf } from '@/services/calendar/days';
import { milestoneOverview } from '@/services/overviews/milestoneOverview';
import { milestoneState, milestoneTitle } from '@/services/progress/milestoneWords';
import { loggedCourse, loggedWorkout, repeated } from '../support/courses';

function listed({ records, now }) {
  const { reached, ahead } = milestoneOverview(records, now);
  const words = (one) => `${milestoneTitle(one)}: ${milestoneState(one, dayOf(now))}`;
  return { reached: reached.map(words), ahead: ahead.map(words) };
}

test('milestones and their dates follow from the lasting records alone', () => {
  const days = [
    loggedWorkout(1, 2000, 4),
    loggedWorkout(1, 2000),
    null,
    `${loggedWorkout(2, 2000)} ${loggedWorkout(3, 9000)}`,
    loggedWorkout(3, 9000),
    loggedWorkout(3, 2000),
  ];
  expect(listed(loggedCourse(days, 4))).toEqual({
    reached: [
      'All four at level 4: Today',
      '3-day streak: Today',
      '100 right answers: Today',
      'All four at level 3: 4 Jan',
      'First 20/20 workout: 2 Jan',
      'All four at level 2: 2 Jan',
    ],
    ahead: ['250 right answers: 116 of 250', '7-day streak: 3 of 7', 'All four at level 5: 0 of 4'],
  });
});

test('a fall or a lapse takes no milestone away', () => {
  const days = [loggedWorkout(1, 2000), loggedWorkout(2, 0, 0), loggedWorkout(1, 0, 0), null, null];
  const { reached, ahead } = listed(loggedCourse(days, 1));
  expect(reached).toEqual([
    '3-day streak: 4 Jan',
    'First 20/20 workout: 2 Jan',
    'All four at level 2: 2 Jan',
  ]);
  expect(ahead).toContain('7-day streak: 0 of 7');
});

test('a streak whose days were lost keeps its milestones, without dates', () => {
  const { records, now } = loggedCourse([], 1);
  const Streak = { current: 4, longest: 9, lastDay: dayOf(now) };
  const { reached, ahead } = listed({ records: { ...records, Streak }, now });
  expect(reached).toEqual(['7-day streak: Reached', '3-day streak: Reached']);
  expect(ahead[0]).toBe('14-day streak: 4 of 14');
});

test('a learner who is always wrong has the streak to go for', () => {
  const { reached, ahead } = listed(
    loggedCourse(
      repeated(2, () => loggedWorkout(1, 0, 0)),
      1
    )
  );
  expect([reached, ahead[0]]).toEqual([[], '3-day streak: 2 of 3']);
});

test('the streak milestones are those that the longest run of days reaches', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(35), { maxLength: 5 }), (runs) => {
      const days = runs.flatMap((run) => [null, ...repeated(run, () => loggedWorkout(1, 9000))]);
      const { records, now } = loggedCourse(days, 1);
      const { reached } = milestoneOverview(records, now);
      expect(reached.filter(({ kind }) => kind === 'streak').map(({ goal }) => goal)).toEqual(
        [30, 14, 7, 3].filter((goal) => goal <= Math.max(...runs))
      );
    }),
    { numRuns: 40 }
  );
});
