import { loggedCourse, loggedWorkout, repeated } from '../src/__tests__/support/courses';
import { expect, levelsAt, test } from './learner';

test('a first launch says what a workout is, and a quick adult reaches level 6 that day', async ({
  learner,
  page,
}) => {
  await learner.open();
  await expect(learner.text(/20 tasks .* about two minutes/)).toBeVisible();
  for (let level = 1; level < 6; level++) {
    await learner.doWorkout(() => ({ thinkMs: 2000 }));
    await expect(learner.text(`Multiplication ${level} → ${level + 1}`)).toBeVisible();
  }
  await learner.press('Home');
  await expect(page.getByLabel(/: level 6$/)).toHaveCount(4);
});

test('slow right answers show their time and steps, and can be practised', async ({ learner }) => {
  await learner.open({ records: { OperationLevel: levelsAt({ add: 6, sub: 6, mul: 6, div: 6 }) } });
  const tasks = await learner.doWorkout((_, index) => ({ thinkMs: index === 7 ? 24_000 : 4000 }));
  await expect(learner.id('slow-task')).toHaveCount(1);
  await expect(learner.id('slow-task')).toContainText(`${tasks[7]}24.0 s`);
  await expect(learner.id('slow-task').getByTestId('worked-steps')).toBeVisible();
  await expect(learner.page.getByLabel('Division stays at 6')).toBeVisible();
  await learner.press('Practise these');
  expect(await learner.answerMany(1)).toEqual([tasks[7]]);
  await expect(learner.id('summary-score')).toHaveText(['20/20', '1/1']);
});

test('at 320 × 568 the next step starts on the first screen, below rises, news and the weeks', async ({
  learner,
}) => {
  await learner.useWindow({ width: 320, height: 568 });
  const days = [...repeated(13, () => loggedWorkout(5, 9000)), null];
  await learner.open({ records: loggedCourse(days, 5).records });
  await learner.doWorkout(() => ({ thinkMs: 2000 }));
  await expect(learner.id('summary-news')).toHaveText('Milestone: All four at level 6');
  await expect(learner.text('Multiplication 5 → 6')).toBeInViewport({ ratio: 1 });
  await expect(learner.id('week-review')).toBeInViewport({ ratio: 1 });
  await expect(learner.text('Next step')).toBeInViewport({ ratio: 1 });
});

test('a workout finished just after midnight says that it counted for yesterday', async ({
  learner,
}) => {
  const Streak = { current: 12, longest: 12, lastDay: '2027-01-05' };
  await learner.open({ records: { Streak }, now: '2027-01-06T23:59:30+01:00' });
  await learner.doWorkout(() => ({ thinkMs: 2900 }));
  await expect(learner.text('This workout counted for yesterday')).toBeVisible();
  await learner.reopen();
  await expect(learner.id('streak-count')).toHaveText('13');
  await expect(learner.id('workout-state')).toHaveText('not started');
  await learner.press('20 of 20 right, counted for yesterday, see summary');
  await expect(learner.id('summary-score')).toHaveText('20/20');
  await learner.press('Home', 'Progress');
  expect((await learner.dayBars()).slice(-2)).toEqual([
    expect.stringMatching(
      /^Wednesday 6 January: \d+ right of \d+, workout finished after midnight$/
    ),
    expect.stringMatching(/^Thursday 7 January: .*, workout counted for the day before$/),
  ]);
});

test('a workout that missed the midnight grace says so', async ({ learner }) => {
  const Streak = { current: 12, longest: 12, lastDay: '2027-01-05' };
  await learner.open({ records: { Streak }, now: '2027-01-06T23:59:00+01:00' });
  await learner.doWorkout(() => ({ thinkMs: 55_000 }));
  await expect(learner.text('Too late for yesterday, so it counts for today')).toBeVisible();
});
