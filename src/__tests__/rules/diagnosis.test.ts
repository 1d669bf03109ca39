import * as fc from 'fast-check';
import { isKeySlip } from '@/services/coaching/slips';
import { diagnose, weakSkill } from '@/services/focus/diagnosis';
import { skillFigures } from '@/services/focus/skillFigures';
import { skillLesson } from '@/services/focus/skillLesson';
import { skillNews } from '@/services/focus/skillNews';
import { evidenceWords, figureWords } from '@/services/focus/skillWords';
import { skillStandings } from '@/services/focus/standings';
import { trimHistory } from '@/services/history/trimming';
import { regression, withObservations } from '@/services/learner/leastSquares';
import { EMPTY_RECORDS } from '@/services/records/records';
import { SKILL_IDS } from '@/services/skills/skillIds';
import { SKILLS, usesSkill } from '@/services/skills/skills';
import { effortOf } from '@/services/tasks/effort';
import { LEVELS, OPERATIONS } from '@/services/tasks/task';
import { farOff, Pupil, weakAt, type Habit } from '../support/pupil';
import { seededRandom } from '../support/seeded';

const forSeeds = (check: (seed: number) => void, numRuns = 8) =>
  fc.assert(fc.property(fc.integer(), check), { numRuns });
const cardOf = ({ records }: Pupil) => weakSkill(records)?.skill;
const newsOf = ({ records }: Pupil) => skillNews(records, records.Session.at(-1));
const onBorrowing =
  (habit: Habit): Habit =>
  (task, ms) =>
    usesSkill(task, 'borrowing') && habit(task, ms);
const weakBorrower = (seed: number) => new Pupil(seed, 3).train(7, weakAt('borrowing'));

test('without answers there is no card, and no skill is ranked', () => {
  expect(weakSkill(EMPTY_RECORDS)).toBeUndefined();
  expect(skillStandings(EMPTY_RECORDS, 'sub').map((row) => row.isRanked)).toEqual([
    false,
    false,
    false,
  ]);
  expect(skillLesson(EMPTY_RECORDS, 'borrowing')).toMatchObject({ example: { a: 13, b: 7 } });
});

test.each(SKILL_IDS)('a plain weakness at %s is named, and ranks last', (skill) => {
  forSeeds((seed) => {
    const pupil = new Pupil(seed, 4).train(10, weakAt(skill));
    expect(cardOf(pupil)).toBe(skill);
    const ranked = skillStandings(pupil.records, SKILLS[skill].ops[0]).filter(
      (row) => row.isRanked
    );
    expect(ranked.at(-1)).toMatchObject({ skill, isWeak: true });
  }, 4);
});

test.each<[string, (pupil: Pupil) => Habit]>([
  ['time alone', () => (_, ms) => ({ ms: 1.8 * ms })],
  ['errors alone', (pupil) => (task) => pupil.random() < 0.4 && { typed: farOff(task.answer) }],
])('%s can show a weakness', (_, habitOf) => {
  forSeeds((seed) => {
    const pupil = new Pupil(seed, 3);
    expect(cardOf(pupil.train(14, onBorrowing(habitOf(pupil))))).toBe('borrowing');
  });
});

test('ordinary practice can show a weakness', () => {
  forSeeds((seed) => {
    const pupil = new Pupil(seed, 3).train(3, weakAt('borrowing'), { kind: 'practice', op: 'sub' });
    expect(cardOf(pupil)).toBe('borrowing');
  });
});

test.each<[string, (pupil: Pupil) => Habit]>([
  ['is slow at everything', () => (_, ms) => ({ ms: 2.5 * ms })],
  ['is slow at one whole operation', () => (task, ms) => task.op === 'sub' && { ms: 2 * ms }],
  [
    'is slowed more than most by effort',
    () => (task, ms) => ({ ms: 0.6 * ms * effortOf(task) ** 0.5 }),
  ],
  ['gets quicker by the day', (pupil) => (_, ms) => ({ ms: ms * (2 - pupil.day / 10) })],
  [
    'misses everything one day',
    (pupil) => (task) => pupil.day === 5 && { typed: farOff(task.answer) },
  ],
  [
    'looks away at half the borrows',
    (pupil) => onBorrowing(() => pupil.random() < 0.5 && { ms: 45_000 }),
  ],
  [
    'hits a neighbouring key at every borrow',
    () =>
      onBorrowing((task) => ({
        typed: [1, -1, 3, -3].map((by) => task.answer + by).find((typed) => isKeySlip(task, typed)),
      })),
  ],
])('no card on any day for one who %s', (_, habitOf) => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom(...LEVELS), (seed, level) => {
      const pupil = new Pupil(seed, level);
      for (let day = 0; day < 12; day++)
        expect(cardOf(pupil.train(1, habitOf(pupil)))).toBeUndefined();
    }),
    { numRuns: 10 }
  );
});

test('skips are no evidence', () => {
  const skipsBorrows = onBorrowing(() => ({ skips: true, ms: 9000 }));
  expect(
    cardOf(new Pupil(1, 3).train(6, skipsBorrows, { kind: 'sprint', op: 'sub' }))
  ).toBeUndefined();
});

test('recent answers weigh most', () => {
  forSeeds((seed) => {
    const pupil = new Pupil(seed, 3).train(15, weakAt('carrying')).train(10, weakAt('table-7'));
    expect(cardOf(pupil)).toBe('table-7');
  });
});

test('the card’s figures are those of the newest answers', () => {
  forSeeds((seed) => {
    const { records } = weakBorrower(seed);
    const newest = records.Attempt.slice(-100).filter((attempt) => attempt.op === 'sub');
    const figures = (hasIt: boolean) => {
      const all = newest.filter((attempt) => usesSkill(attempt, 'borrowing') === hasIt);
      const times = all
        .filter((one) => one.correct)
        .map((one) => one.ms)
        .sort((x, y) => x - y);
      const medianMs = (times[(times.length - 1) >> 1] + times[times.length >> 1]) / 2;
      return { right: times.length, answered: all.length, medianMs };
    };
    expect(weakSkill(records)).toMatchObject({ ...figures(true), others: figures(false) });
  });
});

test('a skill that is met more at a higher level is not made to look slow by that', () => {
  const roundAt = (level: number, withSkill: number) => ({
    answers: Array.from({ length: 5 }, (_, at) => ({
      attempt: { op: 'mul', level, correct: true, ms: 1500 * level },
      skills: at < withSkill ? ['table-7'] : [],
    })),
  });
  const rounds = [roundAt(2, 1), roundAt(2, 1), roundAt(5, 3), roundAt(5, 3)];
  const { medianMs, others } = skillFigures(rounds, 'table-7');
  expect([medianMs, others]).toEqual([7500, { right: 12, answered: 12, medianMs: 7500 }]);
});

test.each([
  [11, 3800, '7 of 12 right and 6.1 s, against 11 of 12 and 3.8 s for your other subtractions.'],
  [7, 3800, '7 of 12 right and 6.1 s, against 3.8 s for your other subtractions.'],
  [11, 6000, '7 of 12 right and 6.1 s, against 11 of 12 for your other subtractions.'],
  [7, 6500, '7 of 12 right and 6.1 s, about 30% longer than you take for other tasks this hard.'],
])(
  'the evidence names only what falls short: others %i right in %i ms',
  (right, medianMs, words) => {
    const own = {
      skill: 'borrowing',
      right: 7,
      answered: 12,
      medianMs: 6100,
      excess: 0.26,
    } as const;
    const others = { right, answered: 12, medianMs };
    expect(evidenceWords({ ...own, others }).replaceAll('\u00a0', ' ')).toBe(words);
  }
);

test('the worked example is the simplest of the learner’s own recent misses', () => {
  forSeeds((seed) => {
    const { records } = weakBorrower(seed);
    const { attempt } = skillLesson(records, 'borrowing');
    const misses = records.Attempt.slice(-100).filter((one) => !one.correct);
    expect(misses).toContain(attempt);
    expect(effortOf(attempt)).toBe(Math.min(...misses.map(effortOf)));
  });
});

describe('recovery', () => {
  test('workouts clear the card, and exactly one summary says so', () => {
    forSeeds((seed) => {
      const pupil = weakBorrower(seed);
      const days = Array.from({ length: 14 }, () => newsOf(pupil.train(1)));
      const cleared = days.findIndex((news) => !news.weak);
      expect(cleared).toBeGreaterThan(0);
      expect(cleared).toBeLessThan(10);
      expect(days.slice(cleared).filter((news) => news.weak)).toEqual([]);
      expect(days.map((news) => news.recovered?.headline)).toEqual(
        days.map((_, day) => (day === cleared ? 'You have caught up on borrowing' : undefined))
      );
    });
  });

  test.each([
    { kind: 'skill', skill: 'borrowing' },
    { kind: 'practice', op: 'sub', level: 1 },
  ] as const)('no amount of %j clears it, or even changes it', (request) => {
    const pupil = weakBorrower(1);
    const before = weakSkill(pupil.records);
    expect(weakSkill(pupil.train(15, undefined, request).records)).toEqual(before);
    expect(cardOf(pupil.train(1, weakAt('borrowing')))).toBe('borrowing');
  });

  test('easy practice between workouts neither clears it nor waters down its evidence', () => {
    forSeeds((seed) => {
      const habit = weakAt('borrowing');
      const pupil = weakBorrower(seed).train(7, () => ({ ms: 3500 }), {
        kind: 'practice',
        op: 'mix',
      });
      const { weak, recovered } = newsOf(pupil.train(1, habit));
      expect([weak?.skill, recovered]).toEqual(['borrowing', undefined]);
      expect(weak.medianMs).toBeGreaterThan(2 * weak.others.medianMs);
      const { right, answered, medianMs } = weak;
      expect(skillStandings(pupil.records, 'sub')).toContainEqual(
        expect.objectContaining({ isWeak: true, right, answered, medianMs })
      );
      pupil.play(undefined, { kind: 'skill', skill: 'borrowing' });
      expect(newsOf(pupil).practised.sentences).toContain(
        `Before, at your level: ${figureWords(weak)}.`
      );
    });
  });

  test('unfinished workouts do not clear it unannounced', () => {
    const pupil = weakBorrower(1).train(1, weakAt('borrowing'));
    for (let day = 0; day < 12; day++) {
      pupil.play(undefined, { kind: 'daily' }, 19);
      expect(diagnose(pupil.records).recovered).toBeUndefined();
    }
    expect(newsOf(pupil.train(1)).recovered?.skill).toBe('borrowing');
  });
});

test('a skill’s round is summed up by its top level, against the workouts', () => {
  const pupil = weakBorrower(1);
  pupil.play((task) => ({ ms: 1000 * task.level }), { kind: 'skill', skill: 'borrowing' });
  const { sentences } = newsOf(pupil).practised;
  expect(sentences.map((one) => one.replaceAll('\u00a0', ' '))).toEqual([
    'Easier tasks: 12 of 12 right and 1.5 s.',
    'At your level: 8 of 8 right and 3.0 s.',
    expect.stringMatching(/^Before, at your level: 1\d of 20 right and \d\.\d s\.$/),
    'Your next workouts will show whether you have caught up.',
  ]);
});

test('trimming changes no finding and no standing', () => {
  forSeeds((seed) => {
    const pupil = new Pupil(seed, 4);
    const habit = weakAt('table-8');
    const [attempts, sessions] = [[], []];
    for (let day = 0; day < 70; day++) {
      const isWorkout = day < 40 || pupil.random() < 0.2;
      attempts.push(...pupil.play(habit, isWorkout ? undefined : { kind: 'practice', op: 'mul' }));
      sessions.push(pupil.records.Session.at(-1));
    }
    const whole = { ...pupil.records, Attempt: attempts, Session: sessions };
    const shown = (records) => [
      diagnose(records),
      OPERATIONS.map((op) => skillStandings(records, op)),
    ];
    const trimmed = trimHistory(whole, pupil.now);
    expect(trimmed.Attempt.length).toBeLessThan(attempts.length);
    expect(shown(trimmed)).toEqual(shown(whole));
  }, 3);
});

test('the regression recovers exact slopes, and forgets observations that are taken out', () => {
  forSeeds((seed) => {
    const random = seededRandom(seed);
    const observe = (off: number) => {
      const traits = [random(), random(), random()];
      return { traits, outcome: 2 * traits[0] - traits[2] + off, weight: 1 + random() };
    };
    const [sound, wild] = [0, 5].map((off) => Array.from({ length: 8 }, () => observe(off)));
    const fit = regression(
      withObservations(withObservations([], [...sound, ...wild]), wild, -1),
      0
    );
    expect(fit.unexplainedSquares).toBeCloseTo(0);
    expect(fit.residual(observe(0.5))).toBeCloseTo(0.5);
    expect(sound.reduce((sum, one) => sum + fit.leverage(one), 0)).toBeCloseTo(3);
  }, 50);
});
