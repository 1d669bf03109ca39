import { expect, levelsAt, test } from './learner';

const records = { OperationLevel: levelsAt({ add: 6, sub: 6, mul: 6, div: 6 }) };

test('overlapping thumbs lose no digit', async ({ learner, page, context }) => {
  await learner.open({ records });
  await learner.press('Daily workout');
  const input = await context.newCDPSession(page);
  const first = { id: 1, ...(await learner.centreOf('key-1')) };
  const second = { id: 2, ...(await learner.centreOf('key-9')) };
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

test('the number block types with Num Lock off, and a held digit types once', async ({
  learner,
  page,
}) => {
  await learner.open({ records });
  await learner.press('Practice', 'Start');
  await page.keyboard.press('Numpad4');
  await page.keyboard.down('Digit7');
  await page.keyboard.down('Digit7');
  await expect(learner.id('typed-answer')).toHaveText('47');
});

test('a short answer gets a hint after 3 s, and nothing shifts meanwhile', async ({ learner }) => {
  const places = () =>
    Promise.all(['task-text', 'key-1', 'key-backspace'].map((id) => learner.id(id).boundingBox()));
  await learner.open({ records });
  await learner.press('Practice', 'Start');
  const before = await places();
  await learner.tap('1', '2');
  await learner.wait(2900);
  await expect(learner.text('Keep typing, or delete')).toBeHidden();
  await learner.wait(200);
  await expect(learner.text('Keep typing, or delete')).toBeVisible();
  expect(await places()).toEqual(before);
  await learner.tap('backspace');
  await learner.settle();
  await expect(learner.text('Keep typing, or delete')).toBeHidden();
});

test('a sprint skips by key, and its summary ignores a thumb still typing', async ({
  learner,
  page,
}) => {
  await learner.open();
  await learner.press('Practice', '60-second sprint', 'Start');
  for (const key of ['s', 'ArrowRight']) {
    await page.keyboard.press(key);
    await learner.wait(500);
  }
  await page.clock.fastForward(60_000);
  await expect(learner.text('Skipped').locator('..')).toHaveText('Skipped2');
  const { x, y } = await learner.button('Home').boundingBox();
  await page.touchscreen.tap(x + 20, y + 20);
  await learner.wait(700);
  await expect(learner.id('summary-score')).toBeVisible();
  await page.touchscreen.tap(x + 20, y + 20);
  await expect(learner.id('workout-state')).toBeVisible();
});

for (const path of [
  ['Practice', 'Start'],
  ['Practice', '60-second sprint', 'Start'],
  ['Tricks', /^Multiplying by 9/, 'Try it'],
]) {
  test(`without access, ${path.join(' → ')} passes the paywall first`, async ({ learner }) => {
    await learner.open({ subscribed: false });
    await learner.press(...path);
    await expect(learner.id('task-text')).toHaveCount(0);
    await learner.press('Start free trial');
    await expect(learner.id('task-text')).toBeVisible();
  });
}

test('Go again repeats a round’s choices with new tasks', async ({ learner }) => {
  await learner.open();
  await learner.press('Practice', 'Division', 'Level 4', 'Start');
  const first = await learner.answerMany(20);
  await learner.press('Go again');
  expect(await learner.answerMany(20)).not.toEqual(first);
  await expect(learner.text('Division practice, level 4')).toBeVisible();
  await learner.press('Home', 'Tricks', /^Squares/, 'Try it');
  await learner.answerMany(10);
  await learner.press('Go again');
  await expect(learner.id('task-text')).toHaveText(/5²$/);
});

test('a key shows its press, and its verdict follows within two frames', async ({
  learner,
  page,
}) => {
  const highlight = learner.id('key-0').locator('div').first();
  await learner.open();
  await learner.fixRandom(0);
  await learner.press('Practice', 'Start');
  await learner.id('key-0').hover();
  await page.mouse.down();
  await expect(learner.id('typed-answer')).toHaveText('0');
  await expect(highlight).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await page.mouse.up();
  await expect(highlight).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await learner.wait(33);
  await expect(learner.text('Correct:')).toHaveText('Correct: 2');
});
