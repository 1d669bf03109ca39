import { solve } from '../src/__tests__/support/arithmetic';
import { widthOf } from '../src/services/coaching/pictures/drawing';
import { expect, levelsAt, test, type Learner } from './learner';

/** Every task of this trick carries in the ones. The first answer begins 715 for 47 + 38. */
async function dropACarry(learner: Learner) {
  await learner.useWindow({ width: 320, height: 568 });
  await learner.open();
  await learner.press('Tricks', /^Adding by rounding/, 'Try it');
  const task = await learner.task();
  const [tens, ones, moreTens, moreOnes] = task.match(/\d/g).map(Number);
  const meant = `${tens + moreTens}${ones + moreOnes}`;
  await learner.page.keyboard.type(meant.slice(0, String(solve(task)).length));
  await learner.wait(1000);
  await learner.answerMany(9);
  await learner.wait(1000);
}

test('a miss names its slip, and its lesson leads back to the summary', async ({ learner }) => {
  await dropACarry(learner);
  await expect(learner.text(/^Looks like a dropped carry.* This way avoids that\.$/)).toBeVisible();
  await expect(learner.id('slip-step')).toHaveCount(0);
  await learner
    .id('missed-task')
    .getByRole('button', { name: /^Lesson/ })
    .click();
  await learner.wait(600);
  await expect(learner.text('Why it works')).toBeVisible();
  await learner.press('Back');
  await expect(learner.id('summary-score')).toBeVisible();
  await expect(learner.id('missed-task').getByTestId('worked-steps')).toBeVisible();
});

test('only the step with the missed borrow is marked', async ({ learner }) => {
  const goesThroughATen = (task: string) => {
    const [a, b] = task.match(/\d+/g).map(Number);
    return a < 100 && a % 10 > 0 && a % 10 < b && b > 2 && b < 8;
  };
  await learner.useWindow({ width: 320, height: 568 });
  await learner.open({ records: { OperationLevel: levelsAt({ sub: 2 }) } });
  await learner.press('Practice', 'Subtraction', 'Start');
  let answered = 0;
  for (; !goesThroughATen(await learner.task()); answered++) await learner.answer();
  const task = await learner.task();
  await learner.wait(300);
  await learner.page.keyboard.type(String(solve(task) + 10));
  await learner.wait(1000);
  await learner.answerMany(19 - answered);
  await expect(learner.text(/a missed borrow/)).toBeVisible();
  await expect(learner.id('slip-step')).toHaveText([/^\D*\d0 − \d = \d\d$/]);
});

test('a picture fits its card, and its layout allows for the widest digits', async ({
  learner,
}) => {
  await dropACarry(learner);
  const card = await learner.id('missed-task').boundingBox();
  const picture = learner.id('missed-task').getByTestId('method-picture');
  const box = await picture.boundingBox();
  expect([box.x - card.x, card.width - box.width]).toEqual([16, 32]);
  // The last label is a jump's, in the heavier type.
  const widths = await picture
    .locator('text')
    .last()
    .evaluate((label: SVGTextElement) =>
      [...'0123456789+−×='].map((character) => {
        label.textContent = character;
        return label.getComputedTextLength();
      })
    );
  expect(Math.max(...widths)).toBeLessThanOrEqual(widthOf(0));
});
