import { AxeBuilder } from '@axe-core/playwright';
import { solve, wrongFor } from '../src/__tests__/support/arithmetic';
import { expect, levelsAt, test, type Learner } from './learner';
import { tour } from './tour';

async function axeFindings(learner: Learner) {
  let result;
  const analysis = new AxeBuilder({ page: learner.page }).setLegacyMode().analyze();
  void analysis.finally(() => (result = analysis));
  // axe waits on timers, and the page's clock stands still.
  while (!result) await learner.wait(1);
  const { violations } = await result;
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on any ${colorScheme} screen`, async ({ learner, page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await tour(learner, async (name) => expect.soft(await axeFindings(learner), name).toEqual([]));
  });
}

const movingParts = (learner: Learner) =>
  learner.page.evaluate(
    () =>
      [...document.querySelectorAll('main *')].filter((node) => {
        const { animationName, transitionDuration } = getComputedStyle(node);
        return node.checkVisibility() && (animationName !== 'none' || transitionDuration !== '0s');
      }).length
  );

test('with reduced motion, nothing moves on any screen', async ({ learner, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await tour(learner, async (name) => expect.soft(await movingParts(learner), name).toBe(0));
});

test('the lit flame moves on Home, and rests behind other screens', async ({ learner, page }) => {
  const running = () => page.evaluate(() => document.getAnimations().length);
  await learner.open({ records: { Streak: { current: 3, longest: 3, lastDay: '2027-01-06' } } });
  await learner.wait(400);
  await expect.poll(running).toBe(1);
  await learner.press('Train again');
  await expect.poll(running).toBe(0);
});

const focused = (learner: Learner) => learner.page.locator(':focus');

async function pressByKeyboard(learner: Learner, name: string | RegExp) {
  const target = learner.button(name).and(focused(learner));
  for (let tabs = 0; tabs < 30 && !(await target.count()); tabs++) {
    await learner.page.keyboard.press('Tab');
  }
  await expect(target).toBeVisible();
  await learner.look();
  await learner.page.keyboard.press('Enter');
  await learner.wait(20);
}

test('a new learner does a whole workout by keyboard alone', async ({ learner }) => {
  await learner.open({ subscribed: false });
  await pressByKeyboard(learner, 'Daily workout');
  await pressByKeyboard(learner, 'Start free trial');
  await learner.answerMany(20, (_, index) => ({ right: index > 1 }));
  await expect(learner.id('summary-score')).toHaveText('18/20');
  await pressByKeyboard(learner, 'Practise these');
  await learner.answerMany(2);
  await pressByKeyboard(learner, 'Home');
  await expect(learner.id('workout-state')).toHaveText('done');
});

test('a new screen takes the focus, and going back returns it', async ({ learner }) => {
  await learner.open();
  await pressByKeyboard(learner, 'Tricks');
  await expect(focused(learner)).toHaveText('Tricks');
  await pressByKeyboard(learner, /^Multiplying by 11/);
  await expect(focused(learner)).toHaveText('Multiplying by 11');
  await pressByKeyboard(learner, 'Back');
  await expect(focused(learner)).toHaveAccessibleName(/^Multiplying by 11, \d+ times 11/);
});

test('a dialog takes the focus, keeps it and gives it back', async ({ learner, page }) => {
  await learner.open();
  await pressByKeyboard(learner, 'Settings');
  await pressByKeyboard(learner, 'Reset all progress');
  await expect(page.getByRole('dialog', { name: 'Reset all progress?' })).toBeVisible();
  for (const name of ['Cancel', 'Reset', 'Cancel']) {
    await expect(focused(learner)).toHaveAccessibleName(name);
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Escape');
  await expect(focused(learner)).toHaveAccessibleName('Reset all progress');
});

test('a screen reader hears each task and result of a whole workout', async ({ learner, page }) => {
  const SIGNS = { plus: '+', minus: '−', times: '×', 'divided by': '÷' };
  async function hear() {
    await learner.wait(60);
    return page.locator('[aria-live]').textContent();
  }
  await learner.open({ records: { OperationLevel: levelsAt({ add: 3, sub: 3, mul: 3, div: 3 }) } });
  await learner.press('Daily workout');

  for (let index = 0; index < 20; index++) {
    const [, a, word, b] = /^(\d+) (plus|minus|times|divided by) (\d+)$/.exec(await hear());
    const answer = solve(`${a} ${SIGNS[word]} ${b}`);
    const right = index !== 3;
    await learner.wait(300);
    // A screen reader activates a button with a click that no pointer made.
    for (const digit of String(right ? answer : wrongFor(answer))) {
      await learner.button(digit).dispatchEvent('click');
    }
    expect(await hear()).toBe(right ? 'Right' : `Wrong, it is ${answer}`);
    await learner.wait(right ? 90 : 540);
  }
  await expect(focused(learner)).toHaveText('Daily workout');
  await expect(page.getByRole('img', { name: '19 of 20 right' })).toBeVisible();
});
