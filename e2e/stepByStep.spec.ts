import { solve, wrongFor } from '../src/__tests__/support/arithmetic';
import { expect, levelsAt, test, type Learner } from './learner';

async function missTwoDifferences(learner: Learner) {
  await learner.useWindow({ width: 320, height: 568 });
  await learner.open({ records: { OperationLevel: levelsAt({ sub: 6 }) } });
  let differences = 0;
  await learner.doWorkout((task) => ({ right: !task.includes('−') || differences++ >= 2 }));
}

test('a miss is done in steps and then alone, and leads back to its place, ticked', async ({
  learner,
}) => {
  await missTwoDifferences(learner);
  const card = learner.id('missed-task').first();
  await learner.button('Step by step').scrollIntoViewIfNeeded();
  const { y } = await card.boundingBox();

  await learner.press('Step by step');
  const helped = await learner.id('task-text').textContent();
  expect(solve((await learner.doSteps()).at(-1))).toBe(solve(helped));
  await expect(learner.text('Now on your own')).toBeVisible();
  await learner.answerMany(1);

  await expect(learner.id('summary-score')).toHaveText('18/20');
  expect((await card.boundingBox()).y).toBe(y);
  await expect(learner.button(/Practised/)).toHaveCount(1);
  expect(await learner.stored('DayStat')).toMatchObject([{ rightCount: 19, totalCount: 21 }]);

  await learner.press('Step by step');
  for (let tries = 0; tries < 3; tries++) {
    await learner.doSteps();
    await learner.answerMany(1, () => ({ right: false }));
  }
  await expect(learner.id('summary-score')).toHaveText('18/20');
  await expect(learner.button(/Practised/)).toHaveCount(0);
});

test('at 320 × 568 nothing shifts through the steps, and a wrong one shows its value', async ({
  learner,
}) => {
  await missTwoDifferences(learner);
  await learner.press('Step by step');
  const boxes = () =>
    Promise.all(
      [learner.id('key-5'), learner.id('task-text'), learner.id('typed-answer').locator('..')].map(
        (part) => part.boundingBox()
      )
    );
  const atFirst = await boxes();
  expect(atFirst[0].height).toBeGreaterThanOrEqual(64);

  const finished = [];
  while (await learner.id('step-text').count()) {
    for (const line of finished) await expect(learner.text(line)).toBeInViewport({ ratio: 1 });
    const step = await learner.task();
    for (const key of String(wrongFor(solve(step)))) {
      await learner.tap(key);
      expect(await boxes()).toEqual(atFirst);
    }
    await expect(learner.text(`Correct: ${solve(step)}`)).toBeVisible();
    await learner.wait(600);
    finished.push(`${step} = ${solve(step)}`);
  }
  expect(finished.length).toBeGreaterThan(1);
  expect((await boxes())[0]).toEqual(atFirst[0]);
});
