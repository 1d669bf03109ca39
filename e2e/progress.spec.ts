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
  await expect(learner.text('Up from 15 the two weeks before')).toBeVisible();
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
    await last.getByRole('button').getAttribute('aria-label')
  );
  await expect(last.getByTestId('worked-steps')).toHaveText(new RegExp(`= ${answer}$`));
});
