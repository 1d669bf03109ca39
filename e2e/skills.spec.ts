import { asStored } from '../src/__tests__/support/histories';
import { needs, Pupil, usualMs, weakAt } from '../src/__tests__/support/pupil';
import { problemFrom } from '../src/__tests__/support/taskSamples';
import { expect, test } from './learner';

const unhurried = (task: string) => ({ thinkMs: 3000 + usualMs(problemFrom(task)) });

test('an upgrade brings a focus, which is trained for three days and then ends', async ({
  learner,
}) => {
  const { Entitlement, ...records } = new Pupil(1, 2).train(7, weakAt('borrowing')).records;
  await learner.open({ raw: asStored(records, 2) });
  const step = learner.id('next-step').filter({ visible: true });

  await learner.press('Progress');
  await expect(learner.id('weak-skill')).toContainText(/day 1 of 3Borrowing.+These tasks/);
  await learner.press('Back');

  await learner.doWorkout(unhurried);
  await expect(step).toContainText('BorrowingYour focus, day 2 of 3');
  await learner.press('Train your focus');
  expect((await learner.doSteps()).length).toBeGreaterThanOrEqual(4);
  await expect(learner.id('round-progress')).toHaveText('2/10');
  const tasks = await learner.answerMany(8);
  expect(tasks.filter((task) => needs(problemFrom(task), 'borrowing'))).toHaveLength(8);
  await learner.press('Back');
  await expect(step).toContainText('Done');

  await learner.reopen('2027-01-07T10:00:00+01:00');
  await learner.doWorkout(unhurried);
  await expect(step).toContainText('day 3 of 3');

  await learner.reopen('2027-01-12T10:00:00+01:00');
  await learner.doWorkout(unhurried);
  await expect(learner.id('focus-result')).toContainText(
    /Borrowing, level 2Before4 of 12 missed.+Since0 of \d missed/
  );
  await expect(step).not.toContainText('Borrowing');
  await learner.press('Home', 'Progress');
  await expect(learner.id('weak-skill')).toHaveCount(0);
});

test('a table’s page opens each fact, and teaches the chosen one step by step', async ({
  learner,
}) => {
  await learner.open();
  await learner.press(/^Multiplication: level/, /^The 7 times table/, '9 times 7 equals 63');
  await expect(learner.id('worked-steps')).toHaveText('10 × 7 = 7070 − 7 = 63');
  await learner.press('Step by step');
  expect((await learner.doSteps()).slice(0, 2)).toEqual(['10 × 7', '70 − 7']);
  expect(await learner.answerMany(1)).toEqual(['9 × 7']);
  await expect(learner.button('9 times 7 equals 63')).toHaveAttribute('aria-pressed', 'true');
});
