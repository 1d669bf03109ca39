import { solve } from '../src/__tests__/support/arithmetic';
import { expect, Learner, test } from './learner';

const STREAK = { current: 4, longest: 4, lastDay: '2027-01-05' };

test('damaged data is reported once, and the intact records are kept', async ({ learner }) => {
  await learner.open({
    records: { Streak: STREAK },
    raw: { 'mental-math/Attempt': '{"version":1,"data":[{"id":' },
  });
  await expect(learner.text('Some saved data was damaged')).toBeVisible();
  await learner.press('OK');
  await learner.reopen();
  await expect(learner.id('streak-count')).toHaveText('4');
  await expect(learner.page.getByRole('dialog')).toHaveCount(0);
});

test('data of a newer version is left untouched, unless the learner starts afresh', async ({
  learner,
  page,
}) => {
  const newer = '{"version":99,"data":{"days":4}}';
  await learner.open({ raw: { 'mental-math/Streak': newer } });
  await learner.press('Try again');
  await expect(learner.text('It still does not open')).toBeVisible();
  await learner.press('OK');
  await expect(learner.text('Update the app')).toBeVisible();
  expect(await page.evaluate(() => localStorage['mental-math/Streak'])).toBe(newer);
  await learner.press('Start afresh', 'Delete');
  await learner.reopen();
  await expect(learner.id('workout-state')).toHaveText('not started');
});

test('a failed read says so, and a retry opens the progress', async ({ learner, page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    addEventListener('click', () => (Storage.prototype.getItem = getItem), { capture: true });
    Storage.prototype.getItem = () => {
      throw new Error('Cannot read');
    };
  });
  await learner.open({ records: { Streak: STREAK } });
  await expect(learner.text('Your progress could not be read')).toBeVisible();
  await learner.press('Try again');
  await expect(learner.id('streak-count')).toHaveText('4');
});

test('a full disk stops no round, and all is saved once there is room', async ({
  learner,
  page,
}) => {
  await learner.open();
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {}
    }
  });
  await learner.press('Daily workout');
  await learner.answerMany(5);
  await expect(page.getByRole('alert')).toContainText('Could not save');
  await learner.answerMany(15);
  await page.evaluate(() => localStorage.removeItem('filler'));
  await learner.wait(3000);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await learner.reopen();
  await expect(learner.id('streak-count')).toHaveText('1');
});

test('answers are saved in a window that gets no animation frames', async ({ learner, page }) => {
  await learner.open();
  await learner.press('Daily workout');
  await page.evaluate(() => (window.requestAnimationFrame = () => 0));
  await learner.answer();
  expect(await learner.stored('Attempt')).toHaveLength(1);
});

test('at 200% text, a reset says in view whether it worked', async ({ learner, page }) => {
  await learner.useWindow({ width: 320, height: 568 }, 2);
  await learner.open({ records: { Streak: STREAK } });
  await page.evaluate(() => {
    Storage.prototype.setItem = Storage.prototype.removeItem = () => {
      throw new Error('Cannot write');
    };
  });
  await learner.press('Settings', 'Reset all progress', 'Reset');
  await expect(learner.text('Could not reset')).toBeInViewport({ ratio: 1 });
  await learner.reopen();
  await expect(learner.id('streak-count')).toHaveText('4');
  await learner.press('Settings', 'Reset all progress', 'Reset');
  await expect(learner.text('All progress was reset')).toBeInViewport({ ratio: 1 });
});

test('Santiago: a workout quit as clocks jump at midnight still saves the streak', async ({
  browser,
  baseURL,
}) => {
  const context = await browser.newContext({ baseURL, timezoneId: 'America/Santiago' });
  const learner = new Learner(await context.newPage());
  const Streak = { current: 30, longest: 30, lastDay: '2027-09-03' };
  await learner.open({ records: { Streak }, now: '2027-09-04T23:59:00-04:00' });
  await learner.press('Daily workout');
  await learner.answerMany(18);
  const task = await learner.task();
  await learner.reopen('2027-09-05T01:10:00-03:00');
  await expect(learner.id('streak-count')).toHaveText('30');
  await learner.press('Daily workout');
  expect(await learner.answerMany(2)).toContain(task);
  await learner.reopen();
  await expect(learner.id('streak-count')).toHaveText('31');
  await context.close();
});

test.describe('a second tab', () => {
  async function openSecondTab(first: Learner) {
    await first.open();
    await first.press('Daily workout');
    await first.answerMany(3);
    const second = new Learner(await first.page.context().newPage());
    await second.start();
    await expect(second.text('Open in another tab')).toBeVisible();
    return second;
  }

  test('takes over with all that the first has answered', async ({ learner: first }) => {
    const second = await openSecondTab(first);
    await first.answerMany(2);
    await second.press('Use this tab');
    await expect(second.id('workout-state')).toHaveText('5 of 20');
    await expect(first.text('Open in another tab')).toBeVisible();

    await second.press('Daily workout');
    await second.answerMany(15);
    await first.goAway(1000);
    await first.press('Use this tab');
    await expect(first.id('workout-state')).toHaveText('done');
    expect(await first.stored('Attempt')).toHaveLength(20);
  });

  test('opens by itself when the first is closed', async ({ learner: first }) => {
    const second = await openSecondTab(first);
    await first.page.close();
    await expect(second.id('workout-state')).toHaveText('3 of 20');
  });
});

test('an answer is kept though the tab closes in the same frame', async ({ learner, page }) => {
  await learner.open();
  await learner.press('Daily workout');
  await page.keyboard.type(String(solve(await learner.task())));
  await learner.reopen();
  await expect(learner.id('workout-state')).toHaveText('1 of 20');
});

test('switching sound on loads the tones, so an offline round misses none', async ({
  learner,
  page,
  context,
}) => {
  const failed = [];
  page.on('requestfailed', (request) => failed.push(request.url()));
  await learner.open({ records: { Settings: { sound: false, haptics: true } } });
  await learner.press('Settings');
  const tones = ['right', 'wrong'].map((tone) =>
    page.waitForEvent('requestfinished', (request) => request.url().includes(`sounds/${tone}`))
  );
  await page.getByRole('switch', { name: 'Sound' }).click();
  await learner.settle();
  await Promise.all(tones);
  await context.setOffline(true);
  await learner.press('Back');
  await learner.doWorkout((_, index) => ({ right: index > 0 }));
  expect(failed).toEqual([]);
});
