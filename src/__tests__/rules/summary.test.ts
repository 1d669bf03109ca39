import { summarizeRound } from '@/services/overviews/roundSummary';
import { levelResultWords, praiseFor, unchangedWords } from '@/services/overviews/summaryWords';
import { usualPaceWords } from '@/services/progress/trendWords';
import { effortOf } from '@/services/tasks/effort';
import { course, evenPace } from '../support/courses';
import { played } from '../support/histories';

const newest = ({ records, now }) => summarizeRound(records, records.Session.at(-1).id, now);

/** Eight workouts at 5 s a task, and then the one whose summary is given. */
const afterAWeek = (heldAt, last) =>
  newest(
    course({
      days: 9,
      heldAt,
      answer: (task, day, index) => (day < 8 ? evenPace(task, 5000) : last(task, index)),
    })
  );

const wordsFor = (summary, op) => {
  const { headline, reason } = levelResultWords(summary.workout.levels.find((l) => l.op === op));
  return `${headline}: ${reason}`;
};

test.each([
  [
    4800,
    'About your usual pace',
    'Addition stays at 6: All right at 4.8 s, on a par with your best',
  ],
  [5400, 'About your usual pace', 'Addition stays at 6: All right at 5.4 s; your best is 5.0 s'],
  [3500, '30% faster than your usual pace', 'Addition: new best: 3.5 s at level 6, was 5.0 s'],
  [
    7500,
    '50% slower than your usual pace',
    'Addition stays at 6: All right at 7.5 s; your best is 5.0 s',
  ],
])('at level 6, %i ms after a week of 5 s', (paceMs, usual, addition) => {
  const summary = afterAWeek(6, (task) => evenPace(task, paceMs));
  expect(usualPaceWords(summary.workout.usualPace)).toBe(usual);
  expect(wordsFor(summary, 'add')).toBe(addition);
  expect(unchangedWords(summary.workout.levels)).toBe('Top level: now beat your best');
});

test('a quick workout with a miss is no best', () => {
  let sums = 0;
  const summary = afterAWeek(6, (task) => ({
    ...evenPace(task, 3000),
    ...(task.op === 'add' && sums++ === 0 && { outcome: 'wrong' }),
  }));
  expect(wordsFor(summary, 'add')).toBe('Addition stays at 6: 4 of 5 right; your best is 5.0 s');
});

test('there is no usual pace, and no best, in the first workouts of a level', () => {
  const answer = (task, day) => evenPace(task, day < 3 ? 6000 : 2000);
  const { workout } = newest(course({ days: 4, heldAt: 6, answer }));
  expect(workout.usualPace).toBeUndefined();
  expect(workout.levels.filter(({ standing }) => standing.isNewBest)).toEqual([]);
});

test('a summary is compared with earlier workouts only, also after more on its day', () => {
  const before = course({
    days: 9,
    heldAt: 6,
    answer: (task, day) => evenPace(task, 6000 - 200 * day),
  });
  const { session, workout } = newest(before);
  const later = played(before.records, { kind: 'daily' }, before.now);
  expect(summarizeRound(later, session.id, before.now).workout).toEqual(workout);
});

test('the three right answers that were slowest for their effort are shown, slowest first', () => {
  const slowness = { 0: 5, 2: 2, 5: 3, 8: 2.5, 11: 1.8, 14: 1.3, 17: 60 };
  const summary = afterAWeek(4, (task, index) => ({
    outcome: index === 0 ? 'wrong' : 'right',
    ms: Math.round(1000 * effortOf(task) * (slowness[index] ?? 1)),
  }));
  expect(summary.slow.map((attempt) => summary.answered.indexOf(attempt))).toEqual([5, 8, 2]);
});

test.each([
  ['times in step with the effort', (task) => evenPace(task, 4000)],
  ['the same time for every task', () => ({ outcome: 'right', ms: 4000 })],
])('nothing is slow with %s', (_, answer) => {
  expect(afterAWeek(4, answer).slow).toEqual([]);
});

test('a rise shows the new level and offers another workout', () => {
  const summary = newest(course({ days: 1, from: 2, answer: (task) => evenPace(task, 1000) }));
  expect(summary.suggestion).toEqual({ kind: 'anotherWorkout' });
  expect(wordsFor(summary, 'mul')).toBe(
    'Multiplication 2 → 3: Next up: tasks like 14\u00a0×\u00a06'
  );
});

test.each([
  [2, 3, undefined],
  [3, 3, { kind: 'nextLevel', op: 'add', level: 4 }],
  [3, 6, undefined],
])('%i right but slow workouts at level %i suggest %j', (days, from, suggestion) => {
  const answer = (task) => evenPace(task, 15_000);
  expect(newest(course({ days, from, answer })).suggestion).toEqual(suggestion);
});

test('a sprint with one right answer and the rest skipped is not all right', () => {
  const { records, now } = course({ days: 0, answer: null });
  const SprintBest = [{ key: 'add|1', score: 30, achievedAt: '2027-01-01T00:00:00.000Z' }];
  const praise = (outcomeAt) => {
    const answer = (_, index) => ({ outcome: outcomeAt(index), ms: 900 });
    const request = { kind: 'sprint', op: 'add', level: 1 };
    return praiseFor(
      newest({ records: played({ ...records, SprintBest }, request, now, { answer }), now })
    );
  };
  expect(praise((index) => (index ? 'skipped' : 'right'))).toBeNull();
  expect(praise(() => 'right')).toBe('All right');
});
