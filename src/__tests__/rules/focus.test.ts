import * as fc from 'fast-check';
import { currentFocus } from '@/services/focus/focus';
import { focusResult } from '@/services/focus/focusFigures';
import { focusDayWords, reasonBars, resultBars } from '@/services/focus/focusWords';
import { skillRows } from '@/services/focus/skillRows';
import { skillOverview } from '@/services/overviews/skillOverview';
import { EMPTY_RECORDS } from '@/services/records/records';
import { SKILL_IDS } from '@/services/skills/skillIds';
import { SKILLS } from '@/services/skills/skills';
import { LEVELS } from '@/services/tasks/task';
import { farOff, needs, Pupil, weakAt, type Habit } from '../support/pupil';
import { problemFrom } from '../support/taskSamples';

const forSeeds = (check: (seed: number) => void, numRuns = 4) =>
  fc.assert(fc.property(fc.integer(), check), { numRuns });
const everFocused = ({ records }: Pupil) => records.Focus.map(({ skill }) => skill);
const onBorrowing =
  (habit: Habit): Habit =>
  (task, ms) =>
    needs(task, 'borrowing') && habit(task, ms);
const missed = (task) => ({ typed: farOff(task.answer) });

test('without answers no skill has a bar', () => {
  expect(skillRows(EMPTY_RECORDS, 'sub').map(({ share }) => share)).toEqual([null, null, null]);
});

test.each(SKILL_IDS)('a plain weakness at %s has been the focus, and ranks first', (skill) => {
  forSeeds((seed) => {
    const pupil = new Pupil(seed, 4).train(18, weakAt(skill));
    expect(everFocused(pupil)).toContain(skill);
    const rows = skillRows(pupil.records, SKILLS[skill].ops[0]);
    const shares = rows.map(({ share }) => share ?? -1);
    expect([rows[0].skill, shares]).toEqual([skill, [...shares].sort((x, y) => y - x)]);
  }, 2);
});

test.each<[string, string[], (pupil: Pupil) => Habit]>([
  ['time alone', ['time'], () => (_, ms) => ({ ms: 1.8 * ms })],
  ['misses alone', ['misses'], (pupil) => (task) => pupil.random() < 0.4 && missed(task)],
  ['nothing right', ['misses'], () => (task) => ({ ms: 9000, ...missed(task) })],
  [
    '17 s for each, and half of them missed',
    ['misses', 'time'],
    (pupil) => (task) => ({ ms: 17_000, ...(pupil.random() < 0.5 && missed(task)) }),
  ],
])('%s can make borrowing the focus', (_, reasons, habitOf) => {
  forSeeds((seed) => {
    const pupil = new Pupil(seed, 2);
    pupil.train(10, onBorrowing(habitOf(pupil)));
    const focus = pupil.records.Focus.find(({ skill }) => skill === 'borrowing');
    expect(reasons).toContain(focus?.reason);
  });
});

test('ordinary practice counts toward the focus, and skips do not', () => {
  const practised = new Pupil(1, 2).train(3, weakAt('borrowing'), { kind: 'practice', op: 'sub' });
  const skips = onBorrowing(() => ({ skips: true, ms: 9000 }));
  const skipped = new Pupil(1, 2).train(3, skips, { kind: 'sprint', op: 'sub' });
  expect(
    [practised, skipped].map((pupil) => everFocused(pupil.train(1, () => ({ ms: 4100 }))))
  ).toEqual([['borrowing'], []]);
});

test.each<[string, (pupil: Pupil) => Habit]>([
  ['is slow at everything', () => (_, ms) => ({ ms: 2.5 * ms })],
  ['is slow at one whole operation', () => (task, ms) => task.op === 'sub' && { ms: 2 * ms }],
  ['needs 2 s for each digit', () => (task, ms) => ({ ms: ms + 2000 * `${task.answer}`.length })],
  ['gets quicker by the day', (pupil) => (_, ms) => ({ ms: ms * (2 - pupil.day / 10) })],
  ['misses everything one day', (pupil) => (task) => pupil.day === 5 && missed(task)],
  ['is always wrong', () => missed],
])('one who %s gets no focus', (_, habitOf) => {
  for (const level of LEVELS) {
    const pupil = new Pupil(level, level);
    expect(everFocused(pupil.train(10, habitOf(pupil)))).toEqual([]);
  }
});

test('a focus lasts three days with a workout, rests for a week, and may come back', () => {
  const habit = weakAt('borrowing');
  const pupil = new Pupil(1, 2).trainUntilFocus(habit);
  const card = () => currentFocus(pupil.records) && focusDayWords(currentFocus(pupil.records));
  expect(card()).toBe('Your focus, day 1 of 3');
  pupil.day--;
  pupil.train(1, habit).train(2, habit, { kind: 'skill', skill: 'borrowing' });
  expect(card()).toBe('Your focus, day 1 of 3');
  pupil.day += 30;
  expect(Array.from({ length: 10 }, () => (pupil.train(1, habit), card()))).toEqual([
    'Your focus, day 2 of 3',
    'Your focus, day 3 of 3',
    ...Array(7).fill(undefined),
    'Your focus, day 1 of 3',
  ]);
});

test('only the summary that ends it has its figures, which are those of the workouts', () => {
  const pupil = new Pupil(1, 2).trainUntilFocus(onBorrowing(() => ({ ms: 8000 })));
  const before = pupil.records.Attempt.filter((task) => needs(task, 'borrowing')).length;
  const workouts = [1, 2, 3, 4].map(() => pupil.play(onBorrowing(missed)));
  const since = workouts
    .slice(0, 3)
    .flat()
    .filter((task) => !task.correct).length;
  const results = workouts.map(([{ sessionId }]) => focusResult(pupil.records, sessionId));
  expect(results.map((result) => result?.level)).toEqual([undefined, undefined, 2, undefined]);
  expect(resultBars(results[2]).map(({ label, text }) => `${label}: ${text}`)).toEqual([
    `Before: 0 of ${before} missed, 8.0 s`,
    `Since: ${since} of ${since} missed`,
  ]);
});

test('one weakness does not hide a second', () => {
  forSeeds((seed) => {
    const [first, second] = [weakAt('borrowing'), weakAt('table-7')];
    const pupil = new Pupil(seed, 4).train(14, (task, ms) => first(task, ms) || second(task, ms));
    expect(everFocused(pupil)).toEqual(expect.arrayContaining(['borrowing', 'table-7']));
  });
});

test('whatever the answers, a focus’s own bar is visibly the longer', () => {
  let focuses = 0;
  fc.assert(
    fc.property(
      fc.integer(),
      fc.constantFrom(...LEVELS),
      fc.constantFrom(...SKILL_IDS),
      (seed, level, skill) => {
        const pupil = new Pupil(seed, level);
        const [slower, misses] = [1 + pupil.random(), pupil.random() ** 2];
        pupil.train(6, (task, ms) => ({
          ms: ms * (needs(task, skill) ? slower : 1) * Math.exp(pupil.random()),
          ...(pupil.random() < (needs(task, skill) ? misses : 0.1) && missed(task)),
        }));
        for (const [others, own] of pupil.records.Focus.map(reasonBars)) {
          expect(parseFloat(own.text)).toBeGreaterThan(parseFloat(others.text));
          focuses++;
        }
      }
    ),
    { numRuns: 40 }
  );
  expect(focuses).toBeGreaterThan(15);
});

test('a table’s page marks the facts lately missed or slow, in either order and as divisions', () => {
  const { records } = new Pupil(1, 2).train(4);
  const attempt = (text: string, about: object) => ({
    ...records.Attempt.at(-1),
    ...problemFrom(text),
    typed: undefined,
    ms: 2000,
    ...about,
  });
  const Attempt = [
    ...records.Attempt,
    attempt('7 × 4', { correct: false }),
    attempt('4 × 7', {}),
    attempt('4 × 7', {}),
    attempt('28 ÷ 4', {}),
    attempt('56 ÷ 7', { correct: false }),
    attempt('7 × 9', { ms: 9000 }),
  ];
  const { facts } = skillOverview({ ...records, Attempt }, 'table-7');
  expect(facts.map(({ task, mark }) => mark ?? task.answer)).toEqual([
    14,
    21,
    28,
    35,
    42,
    49,
    'missed',
    'slow',
  ]);
});
