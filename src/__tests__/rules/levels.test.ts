import * as fc from 'fast-check';
import { judgeWorkout } from '@/services/levels/levelRule';
import { levelExample, targetMsOf } from '@/services/levels/levelTable';
import { medianWords, verdictWords } from '@/services/levels/levelWords';
import { LEVELS, OPERATIONS } from '@/services/tasks/task';
import { isInSpecRange } from '../support/specRanges';

const verdict = (level, right, median) =>
  judgeWorkout(
    [100, 70_000, median, 200, 50_000].map((ms, i) => ({
      op: 'div',
      level,
      ms,
      correct: i < right,
    }))
  )[0];

test.each([
  [3, 5, 5000, 4, 'Division 3 → 4: Next: 282\u00a0÷\u00a06'],
  [3, 5, 5001, 3, 'Division: 0.1 s from level 4'],
  [3, 4, 5800, 3, 'Division: 1 wrong, 0.8 s over'],
  [3, 4, 1000, 3, 'Division: 1 answer from level 4'],
  [3, 3, 1000, 3, 'Division: 2 answers from level 4'],
  [3, 2, 1000, 2, 'Division 3 → 2: Next: 56\u00a0÷\u00a08'],
  [1, 0, 1000, 1, 'Division: 5 answers from level 2'],
  [6, 5, 1000, 6, 'Division: '],
  [6, 5, 12_000, 6, 'Division: '],
  [6, 4, 1000, 6, 'Division: '],
  [6, 1, 1000, 5, 'Division 6 → 5: Next: 252\u00a0÷\u00a014'],
])('level %i with %i right and a median of %i ms becomes %i', (level, right, median, to, words) => {
  const { headline, outlook } = verdictWords(verdict(level, right, median));
  expect(verdict(level, right, median).to).toBe(to);
  expect(`${headline}: ${outlook}`).toBe(words);
});

test('the level rises exactly within the target, and a time over it never reads as on it', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...LEVELS.slice(0, 5)),
      fc.integer({ min: -150, max: 150 }),
      (level, off) => {
        const result = verdict(level, 5, targetMsOf(level) + off);
        expect(result.to > level).toBe(off <= 0);
        if (off <= 0) return;
        expect(1000 * parseFloat(medianWords(result.medianMs, level))).toBeGreaterThan(
          targetMsOf(level)
        );
      }
    )
  );
});

test('a level change is spoken without its arrow', () => {
  expect(verdictWords(verdict(3, 5, 1000)).spokenHeadline).toBe('Division rises from 3 to 4');
});

test('an operation whose answers were partly lost gets no verdict', () => {
  expect(judgeWorkout([1, 2].map(() => ({ op: 'div', level: 6, ms: 900, correct: true })))).toEqual(
    []
  );
});

test('each level’s example lies in the spec’s range', () => {
  for (const op of OPERATIONS) {
    for (const level of LEVELS) expect(isInSpecRange(levelExample(op, level), level)).toBe(true);
  }
});
