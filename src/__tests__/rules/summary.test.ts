import { summarizeRound } from '@/services/overviews/roundSummary';
import { newsWords, praiseFor, timeAndGoal } from '@/services/overviews/summaryWords';
import { course, loggedCourse, loggedWorkout, repeated, rightIn } from '../support/courses';
import { played } from '../support/histories';

const newest = ({ records, now }) => summarizeRound(records, records.Session.at(-1).id, now);

/** Eight workouts at 5 s a task, and then the one whose summary is given. */
const afterAWeek = (heldAt, last) =>
  newest(
    course({
      days: 9,
      heldAt,
      answer: (task, day, index) => (day < 8 ? rightIn(5000) : last(task, index)),
    })
  );

/** Today's workout, after these logged days. */
function workoutAfter(days, level, answer) {
  const { records, now } = loggedCourse([...days, null], level);
  return newest({ records: played(records, { kind: 'daily' }, now, { answer }), now }).workout;
}

const newsOf = ({ news }) => news && newsWords(news);
const eightDays = repeated(8, () => loggedWorkout(6, 5000));

/** Misses the first `count` tasks of each operation that is named. */
function missing(counts, ms) {
  const left = { ...counts };
  return ({ op }) => ({ outcome: left[op]-- > 0 ? 'wrong' : 'right', ms });
}

describe('the news of a workout', () => {
  const inAll = (count) => ({ add: count, sub: count, mul: count, div: count });

  test.each([
    ['about the usual pace', missing(inAll(1), 5000), undefined],
    ['a slow day', () => rightIn(9000), undefined],
    ['one best', ({ op }) => rightIn(op === 'div' ? 3500 : 6000), 'New best in division'],
    ['four bests', () => rightIn(3000), 'New bests in 4 operations'],
    [
      'a quick 16/20',
      missing(inAll(1), 3000),
      expect.stringMatching(/^\d\d% faster than your last 14 days$/),
    ],
    ['a quick 8/20', missing(inAll(3), 2000), undefined],
    ['a quick 12/20', missing(inAll(2), 2000), undefined],
  ])('after %s', (_, answer, words) => {
    expect(newsOf(workoutAfter(eightDays, 6, answer))).toEqual(words);
  });

  test('all right at 9 s and then at 4.5 s is a new best', () => {
    const workout = workoutAfter([loggedWorkout(6, 9000)], 6, () => rightIn(4500));
    expect(newsOf(workout)).toBe('New bests in 4 operations');
    expect(timeAndGoal(workout.levels[0]).goal).toBe('was 9.0 s');
  });

  test('beside a poor score, a beaten best is called one on its tile alone', () => {
    const workout = workoutAfter(eightDays, 6, missing({ ...inAll(4), add: 0 }, 3000));
    expect(workout.news).toBeUndefined();
    expect(workout.levels.map(({ isNewBest }) => isNewBest)).toEqual([true, false, false, false]);
  });

  test('each milestone is told once, by the workout that reached it', () => {
    const answer = (_, day, index) => ({
      outcome: day < 3 && !index ? 'wrong' : 'right',
      ms: 20_000,
    });
    const told = repeated(8, (count) => {
      const workoutsOn = (day) => Math.min(2, count + 1 - 2 * day);
      const { news } = newest(course({ days: (count >> 1) + 1, answer, workoutsOn })).workout;
      return news?.kind === 'milestone' ? newsWords(news) : null;
    });
    expect(told).toEqual([
      ...[null, null, null, null],
      'Milestone: 3-day streak',
      'Milestone: 100 right answers',
      'Milestone: First 20/20 workout',
      null,
    ]);
  });
});

test('every seventh workout day sets this week beside the last', () => {
  const weekAfter = (count) => {
    const days = repeated(count, (day) => loggedWorkout(6, day < 7 ? 8000 : 4000, day < 7 ? 4 : 5));
    return workoutAfter(days, 6, () => rightIn(4000)).week;
  };
  expect(repeated(22, (count) => weekAfter(count) && count + 1).filter(Boolean)).toEqual([14, 21]);
  expect(weekAfter(13)).toMatchObject({
    accuracy: { earlier: 80, later: 100 },
    pace: { earlierMs: 8000, change: 'faster' },
  });
});

test('a tile has the five answers, and the median against the target', () => {
  const [add] = workoutAfter([], 3, missing({ add: 1 }, 5020)).levels;
  expect(add.answers).toEqual([false, true, true, true, true]);
  expect(timeAndGoal(add)).toMatchObject({ time: '5.1 s', goal: 'target 5 s' });
});

test.each([5, 7, 14])('the summary of day %i stays the same after more rounds that day', (days) => {
  const before = course({ days, heldAt: 6, answer: (_, day) => rightIn(6000 - 200 * day) });
  const { session, workout } = newest(before);
  const later = [{ kind: 'practice', op: 'mix' }, { kind: 'daily' }].reduce(
    (records, request) => played(records, request, before.now),
    before.records
  );
  expect(workout.news.kind).toBe('milestone');
  expect(summarizeRound(later, session.id, before.now).workout).toEqual(workout);
});

test('the two slowest right answers are shown, slowest first', () => {
  const slowness = { 0: 7, 2: 2.7, 5: 7, 9: 4.5, 11: 1.8, 14: 1.3, 17: 16 };
  const summary = afterAWeek(4, (task, index) => ({
    outcome: index === 0 ? 'wrong' : 'right',
    ms: Math.round(2500 * (slowness[index] ?? 1)),
  }));
  expect(summary.slow.map((attempt) => summary.answered.indexOf(attempt))).toEqual([5, 9]);
});

test.each([
  ['a little more for each digit', (task) => rightIn(4000 + 300 * String(task.answer).length)],
  ['the same time for every task', () => ({ outcome: 'right', ms: 4000 })],
])('nothing is slow with %s', (_, answer) => {
  expect(afterAWeek(4, answer).slow).toEqual([]);
});

test('a rise shows the new level and offers another workout', () => {
  const summary = newest(course({ days: 1, from: 2, answer: () => rightIn(1000) }));
  expect(summary.nextStep.request).toEqual({ kind: 'daily' });
  expect(summary.workout.levels[2]).toMatchObject({ op: 'mul', from: 2, to: 3 });
});

test('a sprint with one right answer and the rest skipped is not perfect', () => {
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
  expect(praise(() => 'right')).toBe('Perfect');
});
