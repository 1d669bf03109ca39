import { course, rightIn } from '../src/__tests__/support/courses';
import { expect, NOW, test } from './learner';

test('the next step is swapped, survives a restart, is ticked, and goes with the day', async ({
  learner,
}) => {
  await learner.useWindow({ width: 320, height: 568 });
  await learner.open();
  const step = learner.id('next-step').filter({ visible: true });
  await expect(step).toHaveCount(0);
  await learner.doWorkout(() => ({ thinkMs: 6000 }));
  await expect(step).toContainText('Addition, level 2');
  await learner.press('Something else');
  await expect(step).toContainText('Addition sprint');

  await learner.reopen();
  for (const name of ['Start the sprint', 'Train again', /see summary/]) {
    await expect(learner.button(name)).toBeInViewport({ ratio: 1 });
  }
  await learner.press('Start the sprint', 'Back', 'Quit', 'Something else', 'Try level 2');
  await learner.doSteps();
  await learner.answerMany(10);
  await expect(learner.text('Level 2 passed without the clock')).toBeVisible();
  await learner.reopen();
  await expect(step).toHaveText('Subtraction, level 2Done. That is all for today.');

  await learner.goAway(86_400_000);
  await expect(learner.button('Daily workout')).toBeVisible();
  await expect(step).toHaveCount(0);
});

test('it goes through the Paywall, and a reset clears it', async ({ learner }) => {
  const { records } = course({ days: 1, answer: () => rightIn(6000) });
  await learner.open({ records: { ...records, Entitlement: { status: 'none', checkedAt: NOW } } });
  await learner.press('Try level 2', 'Start free trial');
  await expect(learner.id('step-text')).toBeVisible();
  expect(await learner.stored('NextStep')).toHaveLength(1);
  await learner.press('Back', 'Quit', 'Settings', 'Reset all progress', 'Reset', 'OK', 'Back');
  await expect(learner.id('next-step')).toHaveCount(0);
  expect(await learner.stored('NextStep')).toBeUndefined();
});
