import { seededRandom } from '../src/__tests__/support/seeded';
import { expect, test } from './learner';

const NAMES = { '+': 'Addition', '−': 'Subtraction', '×': 'Multiplication', '÷': 'Division' };
const TARGET_MS = [3000, 4000, 5000, 6000, 8000, 10_000];
const DAY_OFF = 5;
const signOf = (task: string) => /[+−×÷]/.exec(task)[0];

test('a new learner’s fortnight adds up, with one day off', async ({ learner, page }) => {
  test.slow();
  const random = seededRandom(14);
  const levels = { '+': 1, '−': 1, '×': 1, '÷': 1 };
  const bars = [];
  await learner.open({ subscribed: false, now: '2027-03-21T19:00:00+01:00' });
  await learner.press('Subscription needed', 'Start free trial', 'Back');

  // The clocks go forward on the eighth day.
  for (let day = 0; day < 14; day++) {
    if (day > 0) await learner.goAway(86_400_000);
    if (day % 4 === 3) await learner.reopen();
    await expect(learner.id('workout-state')).toHaveText('not started');
    await expect(learner.id('streak-count')).toHaveText(
      `${day > DAY_OFF ? day - DAY_OFF - 1 : day}`
    );
    if (day === DAY_OFF) {
      bars.push('0 right, no workout');
      continue;
    }

    // Slower and less sure at each level, and weakest at division.
    const answers = [];
    await learner.doWorkout((task) => {
      const strain = levels[signOf(task)] * (signOf(task) === '÷' ? 1.6 : 1);
      const thinkMs = 500 * Math.round(strain * (1 + 3 * random())) + 100;
      answers.push({ sign: signOf(task), right: random() > 0.012 * strain ** 2, thinkMs });
      return answers.at(-1);
    });

    for (const [sign, from] of Object.entries(levels)) {
      const own = answers.filter((answer) => answer.sign === sign);
      const right = own.filter((answer) => answer.right).length;
      const median = own.map(({ thinkMs }) => thinkMs).sort((x, y) => x - y)[2];
      const move = right <= 2 ? -1 : Number(right === 5 && median <= TARGET_MS[from - 1]);
      const to = (levels[sign] = Math.max(1, Math.min(6, from + move)));
      const stays = page.getByLabel(`${NAMES[sign]} stays at ${from}`);
      const moves = learner.text(`${NAMES[sign]} ${from} → ${to}`);
      await expect(to === from ? stays : moves).toBeVisible();
    }
    const misses = answers.filter((answer) => !answer.right).length;
    await expect(learner.id('missed-task')).toHaveCount(misses);
    if (misses) {
      await learner.press('Practise these');
      await learner.answerMany(misses);
    }
    bars.push(`20 right of ${20 + misses}, workout done`);
    await learner.press('Home');
  }

  await expect(learner.id('access-banner')).toHaveText('Free trial: 18 days left');
  await learner.press('Progress');
  await expect(learner.id('current-streak')).toHaveText('8');
  await expect(learner.id('longest-streak')).toHaveText('8');
  const shown = (await learner.dayBars()).map((sentence) => sentence.split(': ')[1]);
  expect(shown).toEqual(bars);
  for (const [at, card] of (await page.getByTestId(/^op-card-/).all()).entries()) {
    await expect(card).toContainText(`Level ${Object.values(levels)[at]} of 6`);
  }
});
