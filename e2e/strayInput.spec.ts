import { solve, wrongFor } from '../src/__tests__/support/arithmetic';
import { expect, test, type Learner } from './learner';

test.use({ viewport: { width: 320, height: 568 } });

const records = { Streak: { current: 4, longest: 4, lastDay: '2027-01-05' } };

/** The name of the button that a touch at `point` would land on. */
const buttonAt = (learner: Learner, point) =>
  learner.page.evaluate(
    ({ x, y }) => document.elementFromPoint(x, y).closest('[role=button]')?.ariaLabel,
    point
  );

/**
 * Taps a button, and `ms` later the same spot. The spot is one where the next screen has a button,
 * which a first try finds out; `undo` leads back from that try.
 */
async function doubleTap(learner: Learner, name: string, undo: () => Promise<void>, ms = 350) {
  await learner.button(name).scrollIntoViewIfNeeded();
  const { x, y, width, height } = await learner.button(name).boundingBox();
  const spots = [0.85, 0.5, 0.15].flatMap((down) =>
    [0.85, 0.5, 0.15].map((across) => ({ x: x + across * width, y: y + down * height }))
  );
  await learner.press(name);
  const covers = await Promise.all(spots.map((spot) => buttonAt(learner, spot)));
  const spot = spots[covers.findIndex(Boolean)];
  expect(spot, `a button under ${name}`).toBeDefined();
  await undo();
  await learner.look();
  await learner.button(name).scrollIntoViewIfNeeded();
  await learner.page.touchscreen.tap(spot.x, spot.y);
  await learner.wait(ms);
  await learner.page.touchscreen.tap(spot.x, spot.y);
  await learner.settle();
}

test('a double tap on Reset all progress leaves the question open', async ({ learner }) => {
  await learner.open({ records });
  await learner.press('Settings');
  await doubleTap(learner, 'Reset all progress', () => learner.press('Cancel'), 150);
  await expect(learner.text('Reset all progress?')).toBeVisible();
  expect(await learner.stored('Streak')).toMatchObject({ current: 4 });
});

test('a double tap on Start types no digit', async ({ learner }) => {
  await learner.open();
  await learner.press('Practice');
  await doubleTap(learner, 'Start', () => learner.press('Back', 'Quit'));
  await expect(learner.id('typed-answer')).toHaveText('');
});

test('a double tap on Quit presses nothing behind the round', async ({ learner }) => {
  await learner.open();
  await learner.press('Daily workout', 'Back');
  await doubleTap(learner, 'Quit', () => learner.press('Daily workout', 'Back'));
  await expect(learner.id('workout-state')).toBeVisible();
});

test('a double tap on Train again types no digit', async ({ learner }) => {
  await learner.open({ records: { Streak: { ...records.Streak, lastDay: '2027-01-06' } } });
  await doubleTap(learner, 'Train again', () => learner.press('Back', 'Quit'));
  await expect(learner.id('typed-answer')).toHaveText('');
  await expect(learner.id('round-progress')).toHaveText('0/20');
});

test('a double tap on the summary’s Home stays on Home', async ({ learner }) => {
  await learner.open();
  await learner.doWorkout();
  await doubleTap(learner, 'Home', () => learner.press(/see summary/));
  await expect(learner.id('workout-state')).toBeVisible();
});

test('a double click on Back goes back twice', async ({ learner }) => {
  await learner.open();
  await learner.press('Tricks', /^Squares/);
  await learner.button('Back').dblclick();
  await expect(learner.id('workout-state')).toBeVisible();
});

test.describe('after task 20, the summary stays', () => {
  test.beforeEach(async ({ learner }) => {
    await learner.open();
    await learner.press('Daily workout');
    await learner.answerMany(19);
  });

  test.afterEach(async ({ learner }) => {
    await learner.wait(1000);
    await expect(learner.id('summary-score')).toBeVisible();
  });

  for (const [key, ms, right] of [
    ['backspace', 700, false],
    ['0', 250, true],
  ] as const) {
    test(`when ${key} is tapped ${ms} ms later`, async ({ learner, page }) => {
      const spot = await learner.centreOf(`key-${key}`);
      const answer = solve(await learner.task());
      await learner.tap(...String(right ? answer : wrongFor(answer)));
      await learner.wait(ms);
      expect(await buttonAt(learner, spot)).toMatch(/^(Home|Practise these)$/);
      await page.touchscreen.tap(spot.x, spot.y);
    });
  }

  for (const ms of [400, 1000]) {
    test(`when the last digit is held for ${ms} ms`, async ({ learner, page, context }) => {
      const input = await context.newCDPSession(page);
      const zero = await learner.centreOf('key-0');
      await learner.tap(...String(solve(await learner.task())).slice(1));
      await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [zero] });
      await learner.wait(ms);
      await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    });
  }
});

test('Enter, doubled or held, presses one button; after Tab it presses the next at once', async ({
  learner,
  page,
}) => {
  await learner.open();
  await learner.press('Daily workout', 'Back');
  await learner.look();
  await learner.button('Quit').focus();
  await page.keyboard.down('Enter');
  await learner.wait(600);
  await expect(page.locator(':focus')).toHaveAccessibleName('Daily workout');
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  await expect(learner.id('workout-state')).toBeVisible();

  await learner.button('Settings').press('Enter');
  await learner.button('Reset all progress').focus();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await learner.button('Back').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(learner.id('workout-state')).toBeVisible();
});

test('the browser’s Back leads to the summary that a round was begun from', async ({
  learner,
  page,
}) => {
  await learner.open();
  await learner.doWorkout((_, index) => ({ right: index > 0 }));
  await learner.press('Practise these');
  await page.evaluate(() => history.back());
  await learner.press('Quit');
  await expect(learner.id('summary-score')).toHaveText('19/20');
  await learner.press('Practise these');
  await learner.answerMany(1);
  await expect(learner.id('summary-score')).toHaveText(['19/20', '1/1']);
  await learner.look();
  await page.evaluate(() => history.back());
  await expect(learner.id('summary-score')).toHaveText(['19/20']);
  await learner.look();
  await page.evaluate(() => history.back());
  await expect(learner.id('workout-state')).toBeVisible();
});
