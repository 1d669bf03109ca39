import * as fc from 'fast-check';
import { currentFocus } from '@/services/focus/focus';
import { levelPool } from '@/services/levels/levelTable';
import { effortBands, nearestBand } from '@/services/planning/effortBands';
import { openMisses } from '@/services/planning/returningMisses';
import { planRound } from '@/services/planning/roundPlan';
import type { RoundRequest } from '@/services/planning/roundRequest';
import { drawWorkout } from '@/services/planning/workoutTasks';
import { tasksIn } from '@/services/round/questions';
import { SKILL_IDS } from '@/services/skills/skillIds';
import { carriesOrBorrows, isTrivial, SKILLS } from '@/services/skills/skills';
import { effortOf } from '@/services/tasks/effort';
import { drawProblem } from '@/services/tasks/pool';
import { spaced } from '@/services/tasks/spacing';
import { factKey, LEVELS, OPERATIONS, problemOf, TRICK_IDS } from '@/services/tasks/task';
import { at } from '../support/histories';
import { farOff, heldAt, needs, Pupil, weakAt } from '../support/pupil';
import { seededRandom } from '../support/seeded';
import { tableOperands } from '../support/specRanges';

const now = at('2027-01-06T10:00:00+01:00');
const anyLevel = fc.constantFrom(...LEVELS);
const of = (op, tasks) => tasks.filter((task) => task.op === op);
const familyOf = (task) =>
  `${tableOperands(task).sort()} ${task.op === 'add' || task.op === 'sub' ? 'sum' : 'product'}`;
const clashesIn = (tasks) =>
  tasks.filter(
    (task, i) =>
      (i > 0 && familyOf(task) === familyOf(tasks[i - 1])) ||
      (i > 1 && task.answer === tasks[i - 1].answer && task.answer === tasks[i - 2].answer)
  );
const workoutsFrom = (records, count: number, random = seededRandom(1)) =>
  Array.from({ length: count }, () => drawWorkout(records, [], now, random).tasks);

describe('drawing under a filter', () => {
  test('a fifth of the carries of level 1 make ten, as in the range itself', () => {
    const random = seededRandom(1);
    const drawn = Array.from({ length: 4000 }, () =>
      drawProblem(levelPool('add', 1), random, carriesOrBorrows)
    );
    expect(drawn.filter(({ answer }) => answer === 10).length / 4000).toBeCloseTo(0.2, 1);
    expect(new Set(drawn.map(({ a, b }) => `${a}${b}`)).size).toBe(45);
  });

  test('the only accepted task is always found, and none if there is none', () => {
    const pool = levelPool('add', 2);
    fc.assert(
      fc.property(fc.integer(), fc.nat(pool.size - 1), (seed, index) => {
        const only = pool.at(index);
        const isIt = ({ a, b }) => a === only.a && b === only.b;
        expect(drawProblem(pool, seededRandom(seed), isIt)).toEqual(only);
      })
    );
    expect(drawProblem(pool, seededRandom(1), () => false)).toBeUndefined();
  });
});

describe('order', () => {
  const op = fc.constantFrom(...OPERATIONS, 'mix' as const);
  const request = fc.oneof<fc.Arbitrary<RoundRequest>[]>(
    fc.constant({ kind: 'daily' }),
    fc.record({ kind: fc.constantFrom('practice', 'sprint'), op }),
    fc.record({ kind: fc.constant('trick'), trickId: fc.constantFrom(...TRICK_IDS) }),
    fc.record({ kind: fc.constant('skill'), skill: fc.constantFrom(...SKILL_IDS) })
  );

  test('no round asks a family twice in a row, or one answer three times running', () => {
    fc.assert(
      fc.property(fc.integer(), fc.constantFrom(1, 1, 2, 5), request, (seed, level, wanted) => {
        const sources = { now, random: seededRandom(seed), newId: () => 'id' };
        expect(clashesIn(tasksIn(planRound(heldAt(level), wanted, sources).questions))).toEqual([]);
      }),
      { numRuns: 400 }
    );
  });

  test('nor does a second try at a round of misses', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const pupil = new Pupil(seed, 1);
        const missAll = (task) => ({ typed: farOff(task.answer) });
        const [{ sessionId }] = pupil.play(missAll, { kind: 'practice', op: 'mix' });
        expect(clashesIn(pupil.play(undefined, { kind: 'review', sessionId }))).toEqual([]);
      })
    );
  });

  test('tasks that cannot be kept apart are all still asked', () => {
    const kin = [problemOf('mul', 7, 8), problemOf('div', 56, 7)];
    expect(spaced(kin)).toEqual(kin);
  });
});

describe.each(LEVELS)('workouts at level %i', (level) => {
  test('with misses returning, each has 20 families, the same number of carries and one trivial task at most', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const pupil = new Pupil(seed, level);
        const missSome = (task) => pupil.random() < 0.1 && { typed: farOff(task.answer) };
        const workouts = Array.from({ length: 8 }, () => pupil.play(missSome));
        for (const tasks of workouts) {
          expect(new Set(tasks.map(familyOf)).size).toBe(20);
          expect(clashesIn(tasks)).toEqual([]);
          const trivial = OPERATIONS.map((op) => of(op, tasks).filter(isTrivial).length);
          expect(Math.max(...trivial)).toBeLessThanOrEqual(level === 1 ? 5 : 1);
        }
        const carries = workouts.map((tasks) => tasks.filter(carriesOrBorrows).length);
        expect(new Set(carries).size).toBe(1);
      }),
      { numRuns: 12 }
    );
  });

  test.each(OPERATIONS)('%s varies in effort by at most 60% of what an even draw does', (op) => {
    const [pool, random] = [levelPool(op, level), seededRandom(1)];
    const evenly = Array.from({ length: 200 }, () =>
      Array.from({ length: 5 }, () => drawProblem(pool, random, () => true))
    );
    const pupil = new Pupil(1, level);
    const fairly = Array.from({ length: 30 }, () => of(op, pupil.play()));
    function spread(workouts) {
      const totals = workouts.map((tasks) => tasks.reduce((sum, one) => sum + effortOf(one), 0));
      const mean = totals.reduce((x, y) => x + y) / totals.length;
      return Math.sqrt(totals.reduce((sum, one) => sum + (one - mean) ** 2, 0) / totals.length);
    }
    expect(spread(fairly)).toBeLessThan(0.6 * spread(evenly));
  });

  test('every task lies in a band', () => {
    fc.assert(
      fc.property(fc.constantFrom(...OPERATIONS), fc.integer(), (op, seed) => {
        const problem = drawProblem(levelPool(op, level), seededRandom(seed), () => true);
        expect(nearestBand(effortBands(op, level), problem).gap).toBe(0);
      })
    );
  });
});

test.each([
  [1, 0, OPERATIONS],
  [1, 10, OPERATIONS],
  [2, 0, ['mul', 'div']],
  [2, 10, ['mul', 'div']],
  [3, 0, ['mul', 'div']],
  [3, 10, ['mul', 'div']],
] as const)('every task of level %i comes up after %i workouts', (level, workouts, ops) => {
  const asked = workoutsFrom(new Pupil(level, level).train(workouts).records, 1500).flat();
  for (const op of ops) {
    const different = new Set(of(op, asked).map(({ a, b }) => `${a} ${b}`));
    expect(different.size).toBe(levelPool(op, level).size);
  }
});

test('answers from before plans were stored still end in five for each operation', () => {
  fc.assert(
    fc.property(fc.integer(), anyLevel, fc.integer({ min: 1, max: 19 }), (seed, level, count) => {
      const answered = new Pupil(seed, level)
        .play(undefined, { kind: 'practice', op: 'mix' })
        .slice(0, count);
      const { tasks } = drawWorkout(heldAt(level), answered, now, seededRandom(seed));
      expect(OPERATIONS.map((op) => of(op, [...answered, ...tasks]).length)).toEqual([5, 5, 5, 5]);
      expect(tasks.filter((task) => answered.map(familyOf).includes(familyOf(task)))).toEqual([]);
    })
  );
});

test.each(SKILL_IDS)(
  'a workout aims two tasks of each operation at %s, one at least fresh',
  (skill) => {
    fc.assert(
      fc.property(fc.integer(), fc.integer({ min: 3, max: 6 }), (seed, level) => {
        const habit = weakAt(skill);
        const pupil = new Pupil(seed, level as never).trainUntilFocus(habit);
        fc.pre(currentFocus(pupil.records)?.skill === skill);
        const missed = openMisses(pupil.records, pupil.now);
        const tasks = pupil.play(habit);
        expect(pupil.records.Session.at(-1).skill).toBe(skill);
        expect(new Set(tasks.map(familyOf)).size).toBe(20);
        for (const op of SKILLS[skill].ops) {
          const aimed = of(op, tasks).filter((task) => needs(task, skill));
          expect(aimed.length).toBeGreaterThanOrEqual(2);
          expect(aimed.some((task) => !missed.has(factKey(task)))).toBe(true);
        }
      }),
      { numRuns: 6 }
    );
  }
);

test.each([1, 2] as const)('the few facts of a table at level %i are shared out', (level) => {
  const slowAtSevens = (task, ms) => needs(task, 'table-7') && { ms: 2 * ms };
  const pupil = new Pupil(1, level).trainUntilFocus(slowAtSevens);
  for (let day = 0; day < 3; day++) {
    const aimed = pupil.play(slowAtSevens).filter((task) => needs(task, 'table-7'));
    expect(Math.min(of('mul', aimed).length, of('div', aimed).length)).toBeGreaterThanOrEqual(2);
  }
});
