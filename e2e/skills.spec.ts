import { solve } from '../src/__tests__/support/arithmetic';
import { Pupil, weakAt } from '../src/__tests__/support/pupil';
import { usesSkill } from '../src/services/skills/skills';
import { effortOf } from '../src/services/tasks/effort';
import { problemOf, type Operation } from '../src/services/tasks/task';
import { expect, test } from './learner';

const SIGNS: Record<string, Operation> = { '+': 'add', '−': 'sub', '×': 'mul', '÷': 'div' };

function problemIn(task: string) {
  const [a, sign, b] = task.split(' ');
  return problemOf(SIGNS[sign], Number(a), Number(b));
}

const fluently = (task: string) => ({ thinkMs: Math.round(800 * effortOf(problemIn(task))) });

test('a weak skill: its card, its example, its round, and its recovery', async ({ learner }) => {
  const { Attempt, Session, OperationLevel, DayStat } = new Pupil(1, 3).train(
    7,
    weakAt('borrowing')
  ).records;
  await learner.open({ records: { Attempt, Session, OperationLevel, DayStat } });
  const card = learner.id('weak-skill').filter({ visible: true });

  await learner.press('Progress');
  await expect(card).toContainText(/Borrowing1\d of 20 right and .+ for your other subtractions\./);

  await learner.press(/^Work on this/);
  const misses = Attempt.slice(-100).filter((attempt) => !attempt.correct);
  const [miss] = misses.reverse().sort((x, y) => effortOf(x) - effortOf(y));
  await expect(learner.text(`You typed ${miss.typed}. It is ${miss.answer}.`)).toBeVisible();
  await expect(learner.id('worked-steps')).toContainText(`${miss.answer}`);

  await learner.press('Practise this');
  const tasks = await learner.answerMany(20, fluently);
  expect(tasks.filter((task) => usesSkill(problemIn(task), 'borrowing'))).toHaveLength(20);
  expect([tasks[0], tasks[19]].map((task) => `${solve(task)}`.length)).toEqual([1, 2]);
  await expect(learner.id('practised-skill')).toContainText('At your level: 8 of 8 right');
  await expect(learner.button('Go again')).toBeVisible();

  await learner.press('Home', 'Progress');
  await expect(card).toBeVisible();
  await learner.press('Back');

  const recovered = learner.id('recovered-skill');
  for (let workouts = 0; workouts < 10 && !(await recovered.count()); workouts++) {
    if (workouts > 0) await learner.press('Home');
    await learner.doWorkout(fluently);
    await learner.id('summary-score').waitFor();
  }
  await expect(recovered).toContainText('You have caught up on borrowing');
  await expect(card).toHaveCount(0);

  await learner.press('Home');
  await learner.doWorkout(fluently);
  await learner.id('summary-score').waitFor();
  await expect(recovered).toHaveCount(0);
});
