import { solve, wrongFor } from '../src/__tests__/support/arithmetic';
import { course, rightIn } from '../src/__tests__/support/courses';
import { at, played } from '../src/__tests__/support/histories';
import { needs } from '../src/__tests__/support/pupil';
import { seededRandom } from '../src/__tests__/support/seeded';
import { withFirstFocus } from '../src/services/focus/focus';
import { problemOf } from '../src/services/tasks/task';
import { NOW, type Learner } from './learner';

/** A month of workouts in which borrowing is weak and the rest gets quicker, and some practice. */
function aMonthOfTraining() {
  const random = seededRandom(5);
  function answer(task, day) {
    const isHard = needs(task, 'borrowing');
    const paceMs = (isHard ? 8000 : 6200 - 60 * day) * (0.8 + 0.4 * random());
    const isMissed = random() < (isHard ? 0.3 : 0.06);
    return { ...rightIn(paceMs), ...(isMissed && { outcome: 'wrong' }) };
  }
  let { records } = course({ days: 31, heldAt: 3, answer, workoutsOn: (day) => Number(day < 30) });
  records = withFirstFocus({ ...records, Focus: [] }, at(NOW));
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
    Entitlement: { status: 'none', checkedAt: NOW },
  };
}

function thinkMsFor(task: string) {
  const [a, b] = task.match(/\d+/g).map(Number);
  if (task.includes('−')) return needs(problemOf('sub', a, b), 'borrowing') ? 9500 : 2900;
  return task.includes('÷') ? 5800 : 3400;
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
  await learner.answerMany(6, (task) => ({ thinkMs: thinkMsFor(task) }));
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
    thinkMs: index === 2 ? 14_000 : thinkMsFor(task),
  }));
  await look('summary');
  await learner.id('missed-task').last().scrollIntoViewIfNeeded();
  await look('summary-misses');
  await learner.press('Step by step');
  await learner.answer();
  await look('step');
  await learner.doSteps();
  await learner.answerMany(1);
  await look('summary-ticked');
  await learner.press('Home');
  await look('home');
  await learner.press('Progress');
  await look('progress');
  await learner.press(/^Milestones/);
  await look('milestones');
  await learner.press('Back');
  await learner.id('op-card-mul').scrollIntoViewIfNeeded();
  await look('progress-operations');
  await learner.press(/^Multiplication\. Level/);
  await look('operation');
  await learner.text('Your bests').scrollIntoViewIfNeeded();
  await look('operation-skills');
  await learner.press(/^The 7 times table/);
  await look('table');
  await learner.press('Back', 'Back', /^Current streak/);
  await look('streaks');
  await learner.press('Back', /^Your focus/);
  await look('skill');
  await learner.press('Practise this');
  await learner.doSteps();
  await learner.answerMany(8, (_, index) => ({ right: index !== 5, thinkMs: 3000 }));
  await look('skill-summary');
  await learner.press('Home');
  await look('home-at-rest');
  await learner.press('Practice', '60-second sprint');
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
  await learner.press('Reset');
  await look('reset-done');
  await learner.press('OK', 'Back');
  await look('home-fresh');
  await learner.press('Progress');
  await look('progress-empty');
}
