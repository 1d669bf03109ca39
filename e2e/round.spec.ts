import { expect, levelsAt, test } from './learner';

const records = { OperationLevel: levelsAt({ add: 6, sub: 6, mul: 6, div: 6 }) };

test('overlapping thumbs lose no digit', async ({ learner, page, context }) => {
  await learner.open({ records });
  await learner.press('Daily workout');
  const input = await context.newCDPSession(page);
  const first = { id: 1, ...(await learner.centreOf('1')) };
  const second = { id: 2, ...(await learner.centreOf('9')) };
  for (let pair = 0; pair < 30; pair++) {
    await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [first] });
    await input.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [first, second],
    });
    await expect(learner.id('typed-answer')).toHaveText('19');
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await page.keyboard.press('Backspace');
    await page.keyboard.press('Backspace');
  }
});

test('a double tap starts one round, whose keys are 64 tall at 320 × 568', async ({
  learner,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await learner.open({ records });
  await learner.button('Daily workout').dblclick();
  await expect(learner.id('typed-answer')).toHaveText('');
  expect(await learner.stored('Session')).toHaveLength(1);
  expect((await learner.id('key-0').boundingBox()).height).toBeGreaterThanOrEqual(64);
});

test('Escape and the browser’s Back ask before quitting', async ({ learner, page }) => {
  await learner.open();
  await learner.press('Daily workout');
  await learner.answerMany(2);
  await page.keyboard.press('Escape');
  await learner.press('Keep going');
  await page.evaluate(() => history.back());
  await learner.press('Quit');
  await expect(learner.id('workout-state')).toHaveText('2 of 20');
});

test('a second tab waits instead of overwriting the first', async ({ learner, context }) => {
  await learner.open();
  const second = await context.newPage();
  await second.goto('/');
  await expect(async () => {
    await learner.wait(50);
    expect(await second.getByText('Open in another tab').count()).toBe(1);
  }).toPass();
});
