import { explain } from '@/services/coaching/explain';
import { writtenStep } from '@/services/coaching/steps';
import { drawProblems } from '@/services/tasks/pool';
import { TRICK_IDS } from '@/services/tasks/task';
import { lessonFor } from '@/services/tricks/lessons';
import { trickPool } from '@/services/tricks/trickTasks';
import { seededRandom } from '../support/seeded';
import { problemsOf } from '../support/taskSamples';
import { isTrue } from '../support/workingFaults';

test.each(TRICK_IDS)('the %s lesson has 3 to 5 step cards that reach the answer', (trickId) => {
  const { example, cards } = lessonFor(trickId);
  const steps = cards.map(([, step]) => step);
  expect([3, 4, 5]).toContain(cards.length);
  expect(steps.every(isTrue)).toBe(true);
  expect(steps.at(-1).result).toBe(example.answer);
  expect(problemsOf(trickPool(trickId), Infinity)).toContainEqual(example);
});

test('the lesson on × 11 works a carry', () => {
  expect(lessonFor('times-11').cards.map(([, step]) => writtenStep(step))).toEqual([
    '7 + 8 = 15',
    '700 + 100 = 800',
    '800 + 50 + 8 = 858',
  ]);
});

test('the lessons on × 5 and × 25 work the hardest kind of task that they ask', () => {
  expect(`${lessonFor('times-5').example.a}`).toMatch(/^[13579]{3}$/);
  const { a } = lessonFor('times-25').example;
  expect([a > 99, a % 4 > 0]).toEqual([true, true]);
});

test.each(['times-11', 'times-25', 'square-ending-5'] as const)(
  'a missed task of %s is worked as its lesson teaches',
  (trickId) => {
    const { example, cards } = lessonFor(trickId);
    const taught = cards.map(([, step]) => writtenStep(step));
    expect(taught).toEqual(expect.arrayContaining(explain(example).steps.map(writtenStep)));
  }
);

test('× 25 mostly asks multiples of 4, and can ask every number from 10 to 999', () => {
  const pool = trickPool('times-25');
  const random = seededRandom(1);
  const asked = Array.from({ length: 100 }, () => drawProblems(pool, 10, random)).flat();
  expect(asked.filter(({ a }) => a % 4 === 0).length).toBeGreaterThan(600);
  expect(asked.filter(({ a }) => a > 99 && a % 4 > 0).length).toBeLessThan(200);
  expect(new Set(problemsOf(pool, Infinity).map(({ a }) => a)).size).toBe(990);
});
