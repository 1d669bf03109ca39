import { total } from '@/services/numbers/averages';
import { PAD_ROWS } from '@/services/pad/padGrid';
import type { Problem } from '@/services/tasks/task';
import { typedDigits } from '@/services/tasks/taskWords';
import * as inColumns from './mistakes/inColumns';
import * as inFacts from './mistakes/inFacts';
import type { Mistake, Mistakes } from './mistakes/mistake';

/** How common each slip is among the wrong answers to a task that allows it. Only ratios matter. */
const SLIPS = [
  ['carry', 40, inColumns.droppedCarriesInSum],
  ['carry', 40, inColumns.droppedCarriesInProduct],
  ['borrow', 60, inColumns.missedBorrows],
  ['remainder', 20, inColumns.droppedRemainder],
  ['place', 3, inColumns.wrongPlace],
  ['neighbour', 50, inFacts.tableNeighbours],
  ['neighbour', 15, inFacts.nearbyProducts],
  ['neighbour', 20, inFacts.neighboursInAPart],
  ['count', 3, inFacts.oneGroupOff],
  ['count', 25, inFacts.miscounts],
  ['parts', 20, inFacts.missingParts],
  ['correction', 6, inFacts.reversedCorrection],
  ['operation', 8, inFacts.wrongOperations],
  ['swap', 5, inFacts.swappedDigits],
] as const satisfies [string, number, Mistakes][];
const KEY_SLIPS = 10;
/** Guesses and slips that we don't know, spread over every answer of that length. */
const UNEXPLAINED = 15;
/** A reading is named only if it is this many times as likely as the next. */
const CLEAR_LEAD = 2;
/** Below this lead it is worded as a possibility. */
const STRONG_LEAD = 6;

export interface Slip extends Pick<Mistake, 'stepIn' | 'isAvoidable'> {
  kind: (typeof SLIPS)[number][0] | 'key';
  words: string;
}

/** Its words follow "Looks like" or "Perhaps". */
interface Reading extends Slip {
  weight: number;
}

/** The digit keys above, below and to either side of one. */
function keysBeside(digit: string): string[] {
  const y = PAD_ROWS.findIndex((row) => row.some((key) => key === digit));
  const x = PAD_ROWS[y]?.findIndex((key) => key === digit) ?? 0;
  return [PAD_ROWS[y - 1]?.[x], PAD_ROWS[y + 1]?.[x], PAD_ROWS[y]?.[x - 1], PAD_ROWS[y]?.[x + 1]]
    .flatMap((key) => key ?? [])
    .filter((key) => key.length === 1);
}

function keyReading(wanted: string, keys: string): Reading | undefined {
  const wrong = [...wanted].flatMap((digit, at) => (digit === keys[at] ? [] : [at]));
  const [at = 0] = wrong;
  const beside = keysBeside(wanted.charAt(at));
  if (wrong.length !== 1 || !beside.includes(keys.charAt(at))) return undefined;
  return {
    kind: 'key',
    words: `just a slip of the thumb: ${keys[at]} is the key beside ${wanted[at]}.`,
    weight: KEY_SLIPS / wanted.length / beside.length,
  };
}

/** The pad judges at the answer's length, so a longer mistake arrives as its first digits. */
function mathsReadings(problem: Problem, keys: string): Reading[] {
  // A square or a percentage is not shown as `a op b`, so only its digits say anything.
  const isShownPlainly = problem.trickId !== 'percent' && problem.trickId !== 'square-ending-5';
  return SLIPS.filter(([kind]) => isShownPlainly || kind === 'swap').flatMap(
    ([kind, share, mistakesFor]) => {
      const mistakes = mistakesFor(problem).filter(({ value }) => value !== problem.answer);
      return mistakes.flatMap(({ value, name, reason, ...where }) => {
        const digits = kind === 'swap' ? typedDigits(problem, value) : String(value);
        if (!digits.startsWith(keys)) return [];
        const cut = digits === keys ? '' : `, on the way to ${value}`;
        const words = `${name}${cut}${reason ? `: ${reason}` : ''}.`;
        return { kind, words, ...where, weight: share / mistakes.length };
      });
    }
  );
}

/** The likeliest reading of a wrong answer, unless another is nearly as likely. */
export function nameSlip(problem: Problem, typed: number): Slip | undefined {
  const [wanted, keys] = [String(problem.answer), typedDigits(problem, typed)];
  if (keys === wanted) return undefined;
  const readings = [keyReading(wanted, keys) ?? [], mathsReadings(problem, keys)].flat();
  const weightOf = ({ kind }: Reading) =>
    total(readings.filter((one) => one.kind === kind).map(({ weight }) => weight));
  const [best, ...rest] = [...readings].sort(
    (x, y) => weightOf(y) - weightOf(x) || y.weight - x.weight
  );
  const rivals = rest.filter(({ kind }) => kind !== best?.kind).map(weightOf);
  const next = Math.max(UNEXPLAINED / 10 ** wanted.length, ...rivals);
  if (!best || weightOf(best) < CLEAR_LEAD * next) return undefined;
  const isSure = best.kind !== 'key' && weightOf(best) >= STRONG_LEAD * next;
  return { ...best, words: `${isSure ? 'Looks like' : 'Perhaps'} ${best.words}` };
}

/** One digit is off by a key beside it, and no known slip gives exactly that. */
export function isKeySlip(problem: Problem, typed: number): boolean {
  const keys = typedDigits(problem, typed);
  return !!keyReading(String(problem.answer), keys) && mathsReadings(problem, keys).length === 0;
}
