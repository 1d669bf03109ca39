import { loggedCourse, loggedWorkout, repeated } from '../src/__tests__/support/courses';
import { expect, test, type Learner } from './learner';

const day = (date, rightCount, totalCount, dailyDone) => ({
  date,
  rightCount,
  totalCount,
  dailyDone,
});
const DayStat = [
  day('2026-12-20', 15, 20, true),
  day('2026-12-21', 18, 20, true),
  day('2026-12-24', 400, 431, false),
  day('2027-01-03', 20, 20, true),
];

async function openChart(learner: Learner) {
  await learner.open({ records: { DayStat }, now: '2027-01-03T18:00:00+01:00' });
  await learner.press('Progress');
}

async function expectShown(learner: Learner, date: string, result: string) {
  await expect(learner.text(date)).toBeVisible();
  await expect(learner.text(result)).toBeVisible();
}

test('on 3 January the chart runs from 21 December, each bar a sentence', async ({ learner }) => {
  await openChart(learner);
  const bars = await learner.dayBars();
  expect(bars).toHaveLength(14);
  expect([bars[0], bars[1], bars[3], bars[13]]).toEqual([
    'Monday 21 December: 18 right of 20, workout done',
    'Tuesday 22 December: 0 right, no workout',
    'Thursday 24 December: 400 right of 431, no workout',
    'Sunday 3 January: 20 right of 20, workout done',
  ]);
  await expect(learner.text('438 right answers')).toBeVisible();
  await expect(learner.text('Trained on 3 of the last 14 days')).toBeVisible();
});

test('touching a day, or dragging over it, shows its result', async ({
  learner,
  page,
  context,
}) => {
  await openChart(learner);
  await expectShown(learner, 'Sunday 3 January', '20 right of 20, workout done');
  const input = await context.newCDPSession(page);
  async function touch(type, date) {
    const touchPoints = [await learner.centreOf(`day-bar-${date}`)];
    await input.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await touch('touchStart', '2026-12-21');
  await expectShown(learner, 'Monday 21 December', '18 right of 20, workout done');
  await touch('touchMove', '2026-12-24');
  await expectShown(learner, 'Thursday 24 December', '400 right of 431, no workout');
  await touch('touchMove', '2027-01-01');
  await expectShown(learner, 'Friday 1 January', '0 right, no workout');
});

test('the keyboard steps through the days', async ({ learner, page }) => {
  await openChart(learner);
  await learner.id('day-bar-2026-12-23').focus();
  await page.keyboard.press('Tab');
  await expectShown(learner, 'Thursday 24 December', '400 right of 431, no workout');
});

test('Home reopens today’s summary, whose other misses open on a tap', async ({ learner }) => {
  await learner.open();
  await learner.doWorkout((_, index) => ({ right: index > 2 }));
  await learner.reopen();
  await learner.press('17 of 20 right, see summary');
  await expect(learner.id('summary-score')).toHaveText('17/20');
  await expect(learner.id('worked-steps')).toHaveCount(1);
  const last = learner.id('missed-task').last();
  await last.getByRole('button').tap();
  const [, answer] = /correct (\d+)/.exec(
    await last.getByRole('button').first().getAttribute('aria-label')
  );
  await expect(last.getByTestId('worked-steps')).toHaveText(new RegExp(`= ${answer}$`));
});

test('at 320 wide, with 400 on a day, the chart keeps its scale and the chosen value', async ({
  learner,
  page,
}) => {
  await learner.useWindow({ width: 320, height: 568 });
  await openChart(learner);
  await learner.id('day-bar-2026-12-24').focus();
  const labels = await page.locator('svg text').allTextContents();
  expect(labels.filter((label) => /\d/.test(label))).toEqual(['0', '200', '400', '400']);
});

for (const [locale, weeks] of [
  ['en-US', '27 Dec 2026 – 1 Feb'],
  ['de-DE', '28 Dec 2026 – 1 Feb'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('on the 1st, the streak tiles open the latest weeks', async ({ learner, page }) => {
      await learner.open({ records: { DayStat }, now: '2027-02-01T18:00:00+01:00' });
      await learner.press('Progress', /^Longest streak/);
      await expect(learner.text(weeks)).toBeVisible();
      await expect(page.getByLabel('Sunday 3 January. Workout done')).toBeVisible();
      await expect(learner.button('Later weeks')).toHaveCount(0);
      await learner.press('Earlier weeks');
      await expect(learner.text('2 days with a workout')).toBeVisible();
      await expect(page.getByLabel('Thursday 24 December. Other training')).toBeVisible();
      await expect(learner.button('Earlier weeks')).toHaveCount(0);
    });
  });
}

const aGainOver = (days: number) =>
  loggedCourse(
    repeated(days, (day) => loggedWorkout(4, day < 6 ? 7500 : 5000)),
    4
  ).records;

test('Progress shows the way from the first day, and opens the milestones', async ({ learner }) => {
  await learner.open({ records: aGainOver(30) });
  await learner.press('Progress');
  for (const part of ['8 Dec 2026', '30workouts', '600right', '33%faster', '7 + 5 → 358 + 67']) {
    await expect(learner.id('journey')).toContainText(part);
  }
  await learner.press('Milestones. 30-day streak: Today. 1,000 right answers: 600 of 1,000');
  await expect(learner.text('First 20/20 workout')).toBeVisible();
});

test('the pace chart keeps its chosen day past midnight', async ({ learner, page }) => {
  await learner.open({ records: aGainOver(30), now: '2027-01-06T23:58:00+01:00' });
  await learner.press('Progress', /^Division\. Level 4/);
  await page.getByLabel(/^6 Jan:/).tap();
  await learner.wait(180_000);
  await expect(page.getByLabel(/^8 Dec 2026:/)).toHaveCount(0);
  await expect(learner.id('timeline-reading')).toContainText('6 Jan');
});

test('a card opens its operation, whose chart is read by touch and whose Practice is preset', async ({
  learner,
  page,
}) => {
  await learner.open({ records: aGainOver(12) });
  await learner.press('Progress');
  await expect(learner.id('op-trend-div')).toHaveText('33% faster since 26 Dec 2026');
  await learner.press(/^Division\. Level 4/);
  await expect(learner.id('timeline-reading')).toHaveText('6 JanLevel 4, 5.0 s a task');
  await page.getByLabel(/^27 Dec 2026:/).tap();
  await expect(learner.id('timeline-reading')).toContainText('Level 4, 7.5 s a task');
  await learner.press('Practice');
  for (const choice of ['Division', 'Level 4']) {
    await expect(learner.button(choice)).toHaveAttribute('aria-pressed', 'true');
  }
});

test('Practice remembers its choices, and its summary leads back to it', async ({ learner }) => {
  await learner.open();
  await learner.press('Practice', 'Subtraction', 'Level 3', 'Start');
  await learner.answerMany(20);
  await learner.press('Back');
  await expect(learner.id('sprint-best')).toBeVisible();
  await learner.press('60-second sprint');
  await learner.reopen();
  await learner.press('Practice');
  for (const choice of ['Subtraction', 'Level 3', '60-second sprint']) {
    await expect(learner.button(choice)).toHaveAttribute('aria-pressed', 'true');
  }
});
