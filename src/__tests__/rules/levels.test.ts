import * as fc from 'fast-check';
import { judgeWorkout } from '@/services/levels/levelRule';
import { targetMsOf } from '@/services/levels/levelTable';
import { verdictWords } from '@/services/levels/levelWords';
import { LEVELS } from '@/services/tasks/task';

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
  [3, 5, 5000, 4, 'Division 3 → 4: all right, median 5.0 s, within 5 s'],
  [3, 5, 5001, 3, 'Division stays at 3: all right, median 5.1 s, needs 5 s'],
  [3, 5, 5800, 3, 'Division stays at 3: all right, median 5.8 s, needs 5 s'],
  [3, 4, 1000, 3, 'Division stays at 3: 4 of 5 right, needs 5 of 5'],
  [3, 3, 1000, 3, 'Division stays at 3: 3 of 5 right, needs 5 of 5'],
  [3, 2, 1000, 2, 'Division 3 → 2: 2 of 5 right, so a step back'],
  [1, 0, 1000, 1, 'Division stays at 1: 0 of 5 right, and 1 is the first level'],
  [6, 5, 1000, 6, 'Division stays at 6: all right, median 1.0 s, at the top level'],
  [6, 5, 12_000, 6, 'Division stays at 6: all right, median 12.0 s, at the top level'],
  [6, 4, 1000, 6, 'Division stays at 6: 4 of 5 right, at the top level'],
  [6, 1, 1000, 5, 'Division 6 → 5: 1 of 5 right, so a step back'],
])('level %i with %i right and a median of %i ms becomes %i', (level, right, median, to, words) => {
  const { headline, reason } = verdictWords(verdict(level, right, median));
  expect(verdict(level, right, median).to).toBe(to);
  expect(`${headline}: ${reason}`).toBe(words);
});

test('the median shown is within the target exactly when the level rises', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...LEVELS.slice(0, 5)),
      fc.integer({ min: -150, max: 150 }),
      (level, off) => {
        const result = verdict(level, 5, targetMsOf(level) + off);
        const [shown, target] = verdictWords(result)
          .reason.match(/[\d.]+/g)
          .map(Number);
        expect([shown <= target, result.to > level]).toEqual([off <= 0, off <= 0]);
      }
    )
  );
});

test('a level change is spoken without its arrow', () => {
  expect(verdictWords(verdict(3, 5, 1000)).spoken).toMatch(/^Division rises from 3 to 4: /);
});
