import { currentFocus } from '@/services/focus/focus';
import { withNextStep, withStepSwapped } from '@/services/overviews/nextStep';
import { nextStepOverview } from '@/services/overviews/nextStepOverview';
import { progressOverview } from '@/services/overviews/progressOverview';
import { summarizeRound } from '@/services/overviews/roundSummary';
import { goalWords, praiseFor } from '@/services/overviews/summaryWords';
import { course, rightIn } from '../support/courses';
import { played } from '../support/histories';
import { farOff, Pupil, weakAt, type Habit } from '../support/pupil';

const quickly: Habit = () => ({ ms: 1500 });
const slowly: Habit = () => ({ ms: 12_000 });
const wrongly: Habit = (task) => ({ typed: farOff(task.answer) });

/** A day's workout, and then its step with `habitInStep`, unless that is null. */
function dayWithStep(pupil: Pupil, habit: Habit, habitInStep: Habit | null = habit) {
  pupil.play(habit);
  pupil.day--;
  pupil.records = withNextStep(pupil.records, pupil.now);
  const step = nextStepOverview(pupil.records, pupil.now);
  if (habitInStep) pupil.play(habitInStep, step.request);
  else pupil.day++;
  return step;
}

/** What "Something else" leads through. */
function allOffers({ records, now }) {
  let swapped = records;
  return Array.from({ length: 40 }, () => {
    const step = nextStepOverview(swapped, now);
    swapped = withStepSwapped(swapped, now);
    return step;
  });
}
const kindsIn = (steps) => [...new Set(steps.map(({ request }) => request.kind))].sort();

test('there is none before the day’s workout, or on the next day', () => {
  const pupil = new Pupil(1, 3);
  expect(nextStepOverview(pupil.records, pupil.now)).toBeUndefined();
  dayWithStep(pupil, slowly, null);
  expect(nextStepOverview(pupil.records, pupil.now)).toBeUndefined();
});

test('several rises offer another workout, which ticks the step and still offers one more', () => {
  const { records, now } = course({ days: 1, answer: () => rightIn(1000) });
  const summaryOf = (some) => summarizeRound(some, some.Session.at(-1).id, now);
  expect(summaryOf(records)).toMatchObject({
    nextStep: { request: { kind: 'daily' }, done: false },
    again: undefined,
  });
  const after = played(withNextStep(records, now), { kind: 'daily' }, now);
  expect(summaryOf(after)).toMatchObject({ nextStep: { done: true }, again: { kind: 'daily' } });
  expect(withStepSwapped(after, now)).toBe(after);
});

test('rises to the top level offer no further workout', () => {
  const { records, now } = course({ days: 1, from: 5, answer: () => rightIn(1000) });
  expect(nextStepOverview(records, now).request.kind).toBe('trick');
});

test('a different round does not tick it', () => {
  const { records, now } = course({ days: 1, answer: () => rightIn(9000) });
  const after = played(withNextStep(records, now), { kind: 'practice', op: 'add', level: 2 }, now);
  expect(nextStepOverview(after, now)).toEqual(nextStepOverview(records, now));
});

test('a step that a further workout has overtaken is replaced', () => {
  const { records, now } = course({ days: 1, answer: () => rightIn(9000) });
  expect(nextStepOverview(records, now).what).toBe('Addition, level 2');
  const answer = (task) => rightIn(task.op === 'add' ? 1000 : 9000);
  const after = played(withNextStep(records, now), { kind: 'daily' }, now, { answer });
  expect(nextStepOverview(after, now).what).not.toBe('Addition, level 2');
});

test('the focus comes first, and "Something else" ends it for a week', () => {
  const habit = weakAt('table-7');
  const pupil = new Pupil(1, 6).trainUntilFocus(habit);
  pupil.day--;
  expect(nextStepOverview(pupil.records, pupil.now)).toMatchObject({
    what: 'The 7 times table',
    why: 'Your focus, day 1 of 3',
  });
  pupil.records = withStepSwapped(pupil.records, pupil.now);
  expect(kindsIn(allOffers(pupil))).not.toContain('skill');
  for (let day = 0; day < 7; day++) {
    expect(currentFocus(pupil.train(1, habit).records)?.skill).not.toBe('table-7');
  }
});

test.each([
  ['slow at level 1', 1, slowly, ['nextLevel', 'sprint']],
  ['always wrong', 1, wrongly, ['catchUp', 'sprint']],
  ['quick at the top', 6, quickly, ['passedLevel', 'sprint', 'trick']],
] as const)(
  'one who is %s is offered what fits, and each swap changes it',
  (_, level, habit, kinds) => {
    const pupil = new Pupil(1, level).train(1, habit);
    pupil.day--;
    const offers = allOffers(pupil);
    expect(kindsIn(offers)).toEqual(kinds);
    expect(offers.filter(({ what }, at) => what === offers[at - 1]?.what)).toEqual([]);
    // One line each on the narrowest phone.
    expect(offers.filter(({ what, why }) => what.length > 26 || why.length > 37)).toEqual([]);
  }
);

test('an operation well behind the others gets a round', () => {
  const answer = (task) => rightIn(task.op === 'div' ? 9000 : 1000);
  const offer = allOffers(course({ days: 2, answer })).find(
    ({ request }) => request.kind === 'catchUp'
  );
  expect(offer).toMatchObject({
    what: 'Division, level 1',
    why: 'It is behind your other levels.',
  });
});

test.each([
  [1, 'Level 2 passed without the clock', 3],
  [2, '9 of 10 right passes this level', 2],
])('with %i missed of 10: "%s", and level %i is offered', (misses, words, offered) => {
  const pupil = new Pupil(1, 1);
  let asked = 0;
  dayWithStep(pupil, slowly, (task, ms) => asked++ < misses && wrongly(task, ms));
  const summary = summarizeRound(pupil.records, pupil.records.Session.at(-1).id, pupil.now);
  expect([asked, praiseFor(summary) ?? goalWords(summary)]).toEqual([10, words]);
  const [climb] = progressOverview(pupil.records, pupil.now).journey.climbs;
  expect(climb).toMatchObject({ level: 1, highest: offered - 1, isUntimed: offered === 3 });
  pupil.train(1, slowly).day--;
  const requests = allOffers(pupil).map(({ request }) => request);
  expect(requests.find(({ kind, op }) => kind === 'nextLevel' && op === 'add').level).toBe(offered);
});

test('a passed level’s summary sets its pace beside the logged one', () => {
  const { records, now } = course({ days: 20, answer: (task) => rightIn(1000 * task.level) });
  const request = { kind: 'passedLevel', op: 'mul', level: 5 } as const;
  const after = played(records, request, now, { answer: () => rightIn(2500) });
  const { day, thenMs, todayMs } = summarizeRound(after, after.Session.at(-1).id, now).paceThen;
  const { date, workouts } = records.WorkoutLog[4];
  expect([day, Math.round(thenMs)]).toEqual([date, 10 * Number(workouts.slice(14, 18))]);
  expect(Math.abs(todayMs - 2500)).toBeLessThan(400);
});

test.each([
  ['quick', 6, quickly, quickly],
  ['slow', 1, slowly, slowly],
  ['weak at borrowing', 3, weakAt('borrowing'), quickly],
  ['always rising, and doing no step', 2, quickly, null],
  ['always wrong, and doing no step', 1, wrongly, null],
] as const)('for one who is %s, no step comes four days running', (name, level, habit, inStep) => {
  const pupil = new Pupil(1, level);
  const steps = Array.from({ length: 30 }, () => dayWithStep(pupil, habit, inStep).what);
  expect(steps.join('|')).not.toMatch(/(?:^|\|)([^|]+)(\|\1){3}/);
  if (name !== 'quick') return;
  for (let day = 14; day <= 30; day++) {
    expect(steps.slice(day - 14, day)).toContain('Multiplication, level 5');
  }
});
