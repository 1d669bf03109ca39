import * as fc from 'fast-check';
import { readAnswers } from '@/services/learner/answers';
import { recentEvidence } from '@/services/learner/evidence';
import { fitExpectedTime } from '@/services/learner/expectedTime';
import { fittedSlopes } from '@/services/learner/leastSquares';
import { slowAnswers } from '@/services/learner/slowAnswers';
import { effortOf } from '@/services/tasks/effort';
import { needs, Pupil, usualMs, type Habit } from '../support/pupil';
import { seededRandom } from '../support/seeded';
import { problemFrom } from '../support/taskSamples';

const forSeeds = (check: (seed: number) => void, numRuns = 5) =>
  fc.assert(fc.property(fc.integer(), check), { numRuns });
const answered = (text: string, ms: number, level = 2) => ({
  ...problemFrom(text),
  level,
  correct: true,
  ms,
});
const FACTS = [
  '6 × 7',
  '4 × 8',
  '7 × 9',
  '3 × 6',
  '8 × 6',
  '4 × 7',
  '9 × 4',
  '5 × 7',
  '3 × 8',
  '6 × 9',
];
const factsIn = (ms: number) => FACTS.map((text) => answered(text, ms));

test('the regression recovers exact slopes', () => {
  forSeeds((seed) => {
    const random = seededRandom(seed);
    const observations = Array.from({ length: 8 }, () => {
      const traits = [random(), random(), random()];
      return { traits, outcome: 2 * traits[0] - traits[2] };
    });
    expect(fittedSlopes(observations, 0)).toEqual([2, 0, -1].map((n) => expect.closeTo(n)));
  }, 50);
});

test('table facts are ranked as real adults find them', () => {
  const efforts = ['2 × 3', '3 × 4', '3 × 7', '6 × 6', '4 × 9', '8 × 9']
    .map(problemFrom)
    .map(effortOf);
  expect(efforts).toEqual([...efforts].sort((x, y) => x - y));
});

describe('the expected time', () => {
  const learnt = (seed: number, level, habit: Habit) => {
    const expected = fitExpectedTime(new Pupil(seed, level).train(12, habit).records.Attempt);
    return (text: string) => expected({ ...problemFrom(text), level });
  };

  test('follows the pace of each operation', () => {
    forSeeds((seed) => {
      const ms = learnt(seed, 3, (task) => ({ ms: task.op === 'sub' ? 9000 : 3000 }));
      expect([ms('46 + 38'), ms('84 − 38')].map((one) => Math.round(one / 1500))).toEqual([2, 6]);
    });
  });

  test('follows what a digit costs', () => {
    forSeeds((seed) => {
      const ms = learnt(seed, 1, ({ answer }) => ({ ms: 1000 + 2000 * `${answer}`.length }));
      expect([ms('2 × 4'), ms('3 × 4')].map((one) => Math.round(one / 1000))).toEqual([3, 5]);
    });
  });

  test('grows with the work as steeply as the learner’s times do', () => {
    forSeeds((seed) => {
      const [flat, steep] = [0, 2].map((power) => {
        const ms = learnt(seed, 3, (task) => ({ ms: 3000 * (usualMs(task) / 2500) ** power }));
        return ms('68 + 57') / ms('21 + 13');
      });
      expect(flat).toBeLessThan(1.15);
      expect(steep).toBeGreaterThan(1.6);
    });
  });
});

describe('a long answer', () => {
  const isBorrow = (task) => needs(task, 'borrowing');

  test('alone is a pause, in the summary as in the ranking', () => {
    const round = [...factsIn(2000), answered('7 × 8', 40_000)];
    expect(readAnswers(round).map(({ attempt }) => attempt)).toEqual(round.slice(0, -1));
    expect(slowAnswers(round, [])).toEqual([]);
  });

  test('that recurs on one kind of task is a struggle', () => {
    forSeeds((seed) => {
      const { records } = new Pupil(seed, 1).train(3, (task) => isBorrow(task) && { ms: 17_000 });
      const kept = readAnswers(recentEvidence(records)).map(({ attempt }) => attempt);
      expect(kept.filter(isBorrow)).toEqual(records.Attempt.filter(isBorrow));
    });
  });
});

describe('"Right, but slow"', () => {
  test('shows two at most, the slowest first', () => {
    const slow = [answered('7 × 8', 7000), answered('8 × 9', 11_000), answered('9 × 7', 9000)];
    expect(slowAnswers([...factsIn(2000), ...slow], [])).toEqual([slow[1], slow[2]]);
  });

  test.each([
    ['a trivial task', 2000, answered('2 × 3', 9000)],
    ['an answer within its level’s target', 900, answered('7 × 8', 4000)],
    ['a miss', 2000, { ...answered('7 × 8', 9000), correct: false }],
    ['a slow learner’s usual time', 20_000, answered('7 × 8', 26_000)],
  ])('never shows %s', (_, usual, attempt) => {
    expect(slowAnswers([...factsIn(usual), attempt], [])).toEqual([]);
  });

  test('shows none of another round', () => {
    expect(slowAnswers(factsIn(2000), [answered('7 × 8', 9000)])).toEqual([]);
  });
});

test.each([
  ['234 + 152', 389, 0],
  ['234 + 152', 376, 1],
  ['3 × 4', 15, 1],
])('%s typed %i leaves %i answer as evidence', (text, typed, count) => {
  const { records } = new Pupil(1, 5).train(1);
  const miss = { ...records.Attempt[0], ...problemFrom(text), typed, correct: false };
  expect(recentEvidence({ ...records, Attempt: [miss] })).toHaveLength(count);
});
