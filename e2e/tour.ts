import { at, history, played } from '../src/__tests__/support/histories';
import { solve, wrongFor } from '../src/__tests__/support/arithmetic';
import { seededRandom } from '../src/__tests__/support/seeded';
import { levelsAt, NOW, type Learner } from './learner';

/** A month of workouts, with practice on some days. */
function aMonthOfTraining() {
  let records = history({ days: 30, answersPerDay: 20, now: at(NOW), seed: 5 });
  for (const [day, rounds] of Object.entries({
    '2026-12-26': 1,
    '2026-12-29': 2,
    '2027-01-02': 3,
    '2027-01-04': 1,
  })) {
    for (let round = 0; round < rounds; round++) {
      records = played(records, { kind: 'practice', op: 'mix' }, at(`${day}T18:00:00+01:00`), {
        random: seededRandom(round),
        answer: (_, index) => ({ outcome: index % 7 ? 'right' : 'wrong', ms: 3500 }),
      });
    }
  }
  return {
    ...records,
    OperationLevel: levelsAt({ add: 3, sub: 3, mul: 4, div: 3 }),
    Entitlement: { status: 'none', checkedAt: NOW },
  };
}

/** Visits every screen and dialog, and calls `look` at each. */
export async function tour(learner: Learner, look: (name: string) => Promise<void>) {
  const { page } = learner;
  await learner.open({ records: aMonthOfTraining() });
  await look('home-to-do');
  await learner.press('Daily workout');
  await look('paywall');
  await learner.press('Terms of use');
  await look('terms');
  await learner.press('Back', 'Start free trial');
  await learner.answerMany(6, (task) => ({ thinkMs: task.includes('÷') ? 5800 : 2600 }));
  await learner.tap(String(solve(await learner.task()))[0]);
  await look('round');
  await learner.press('Back');
  await look('quit');
  await learner.press('Keep going');
  await learner.tap('backspace', ...String(wrongFor(solve(await learner.task()))));
  await learner.settle();
  await look('round-wrong');
  await learner.wait(600);
  await learner.answerMany(13, (task, index) => ({
    right: index !== 5,
    thinkMs: task.includes('÷') ? 5800 : 3100,
  }));
  await look('summary');
  await learner.id('missed-task').last().scrollIntoViewIfNeeded();
  await look('summary-misses');
  await learner.press('Home');
  await look('home');
  await learner.press('Progress');
  await look('progress');
  await learner.id('op-card-mul').scrollIntoViewIfNeeded();
  await look('progress-operations');
  await learner.press('Back', 'Practice', '60-second sprint');
  await look('practice');
  await learner.press('Start');
  await learner.answerMany(3, () => ({ thinkMs: 2000 }));
  await look('sprint');
  await page.clock.fastForward(60_000);
  await learner.wait(900);
  await look('sprint-summary');
  await learner.press('Home', 'Tricks');
  await look('tricks');
  await learner.press(/^Squares ending in 5/);
  await look('lesson');
  await learner.press('Back', 'Back', 'Settings');
  await look('settings');
  await learner.press('Reset all progress');
  await look('reset');
  await learner.press('Reset', 'Back');
  await look('home-fresh');
  await learner.press('Progress');
  await look('progress-empty');
}
