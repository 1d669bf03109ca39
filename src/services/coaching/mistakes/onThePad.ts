import { PAD_ROWS } from '@/services/pad/padGrid';
import type { Problem } from '@/services/tasks/task';
import { typedDigits } from '@/services/tasks/taskWords';

/** The keys above, below and to either side of one. */
function keysBeside(digit: string): (string | undefined)[] {
  const y = PAD_ROWS.findIndex((row) => row.some((key) => key === digit));
  const x = PAD_ROWS[y]?.findIndex((key) => key === digit) ?? 0;
  return [PAD_ROWS[y - 1]?.[x], PAD_ROWS[y + 1]?.[x], PAD_ROWS[y]?.[x - 1], PAD_ROWS[y]?.[x + 1]];
}

/**
 * One digit is the key beside the right one. People rarely mistype, so an answer that is out by a
 * carry, a row or a count is taken for arithmetic. So is a single digit: a third of all guesses fit.
 */
export function keySlipWords(problem: Problem, typed: number): string | undefined {
  const { op, a, b, answer } = problem;
  const [wanted, keys] = [String(answer), typedDigits(problem, typed)];
  const arithmeticGaps = [10, 100, 1000, 10_000, ...(op === 'mul' ? [a, b] : [1])];
  if (answer < 10 || arithmeticGaps.includes(Math.abs(typed - answer))) return undefined;
  const [at = 0, ...others] = [...keys].flatMap((key, place) =>
    key === wanted[place] ? [] : [place]
  );
  return others.length === 0 && keysBeside(wanted.charAt(at)).includes(keys.charAt(at))
    ? `Perhaps just a slip of the thumb: ${keys[at]} is the key beside ${wanted[at]}.`
    : undefined;
}
