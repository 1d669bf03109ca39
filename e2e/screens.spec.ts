import { expect, test } from './learner';
import { tour } from './tour';

test('no screen is wider than a 320-point phone', async ({ learner, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await tour(learner, async (name) => {
    expect(await page.evaluate(() => document.body.scrollWidth), name).toBe(320);
  });
});
