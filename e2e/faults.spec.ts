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

test('data of a newer version is left untouched', async ({ learner, page }) => {
  const newer = '{"version":2,"data":{"days":4}}';
  await learner.open({ raw: { 'mental-math/Streak': newer } });
  await learner.press('Try again');
  await expect(learner.text('Update the app')).toBeVisible();
  expect(await page.evaluate(() => localStorage['mental-math/Streak'])).toBe(newer);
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
