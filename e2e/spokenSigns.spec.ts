import { expect, test } from './learner';

test('in a browser, a text with signs is named in words', async ({ learner, page }) => {
  const spoken = (name: RegExp) => page.getByRole('img', { name }).first();
  await learner.open();
  await learner.press('Practice', 'Subtraction');
  await expect(spoken(/\d minus \d/)).toHaveText(/\d\s−\s\d/);
  await learner.press('Back', 'Tricks', /^Squares ending in 5/);
  await expect(spoken(/^\d5 squared$/)).toHaveText(/^\d5²$/);
  await expect(spoken(/[a-z] \d+ times \d+/)).toHaveText(/\d\s×\s\d/);
});
