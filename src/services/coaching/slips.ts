import { total } from '@/services/numbers/averages';
import type { Problem } from '@/services/tasks/task';
import { typedDigits } from '@/services/tasks/taskWords';
import * as inColumns from './mistakes/inColumns';
import * as inFacts from './mistakes/inFacts';
import type { Mistake, Mistakes } from './mistakes/mistake';
import { keySlipWords } from './mistakes/onThePad';

/**
 * How many of 100 wrong answers each slip gives, where the task allows it. Those marked were counted
 * in real adults' answers (docs/coaching.md), and the rest are estimates.
 */
const SLIPS = [
  ['carry', 40, inColumns.droppedCarriesInSum],
  ['carry', 40, inColumns.droppedCarriesInProduct],
  ['borrow', 60, inColumns.missedBorrows],
  ['remainder', 20, inColumns.droppedRemainder],
  ['place', 3, inColumns.wrongPlace],
  ['row', 47, inFacts.rowsOut(1)], // counted
  ['row', 18, inFacts.rowsOut(2)], // counted
  ['row', 13, inFacts.rowsOut(3, 4, 5, 6, 7, 8)], // counted
  ['neighbour', 4, inFacts.nearbyProducts], // counted
  ['neighbour', 20, inFacts.neighboursInAPart],
  ['count', 55, inFacts.miscounts], // counted
  ['parts', 20, inFacts.missingParts],
  ['correction', 6, inFacts.reversedCorrection],
  ['operation', 8, inFacts.wrongOperations],
  ['swap', 1, inFacts.swappedDigits],
] as const satisfies [string, number, Mistakes][];
/** Guesses and slips that we don't know, spread over every answer of that length. Counted. */
const UNEXPLAINED = 14;
/** An answer's first digits fit many things, so only a slip this common is read from them. */
const COMMON = 40;
/** A reading is named only if it is this many times as likely as the next. */
const CLEAR_LEAD = 2;
/** Below this lead it is worded as a possibility. */
const STRONG_LEAD = 6;

export interface Slip extends Pick<Mistake, 'stepIn' | 'isAvoidable'> {
  kind: (typeof SLIPS)[number][0] | 'key';
  words: string;
}

interface Reading extends Mistake {
  kind: Slip['kind'];
  weight: number;
  /** The keys were only the first digits of its value. */
  isCut: boolean;
}

/** The pad judges at the answer's length, so a longer mistake arrives as its first digits. */
function readingsOf(problem: Problem, keys: string): Reading[] {
  // A square or a percentage is not shown as `a op b`, so only its digits say anything.
  const isShownPlainly = problem.trickId !== 'percent' && problem.trickId !== 'square-ending-5';
  return SLIPS.filter(([kind]) => isShownPlainly || kind === 'swap').flatMap(
    ([kind, share, mistakesFor]) => {
      const mistakes = mistakesFor(problem).filter(({ value }) => value !== problem.answer);
      return mistakes.flatMap((mistake) => {
        const digits = kind === 'swap' ? typedDigits(problem, mistake.value) : `${mistake.value}`;
        const isCut = digits !== keys;
        if (!digits.startsWith(keys) || (isCut && share < COMMON)) return [];
        return { ...mistake, kind, isCut, weight: share / mistakes.length };
      });
    }
  );
}

/** That an answer stands in another row of the table is true however it came about. */
const isCertain = ({ kind, isCut }: Reading) => kind === 'row' && !isCut;

function worded(reading: Reading, lead: number): Slip {
  const { name, reason, value, isCut } = reading;
  if (isCertain(reading)) return { ...reading, words: `${reason}: that is ${name}.` };
  const guess = `${lead >= STRONG_LEAD ? 'Looks like' : 'Perhaps'} ${name}`;
  const cut = isCut ? `, on the way to ${value}` : '';
  return { ...reading, words: `${guess}${cut}${reason ? `: ${reason}` : ''}.` };
}

/** The likeliest reading of a wrong answer. If another is nearly as likely, only what is certain. */
export function nameSlip(problem: Problem, typed: number): Slip | undefined {
  if (typed === problem.answer) return undefined;
  const keys = typedDigits(problem, typed);
  const readings = readingsOf(problem, keys);
  const weightOf = ({ kind }: Reading) =>
    total(readings.filter((one) => one.kind === kind).map(({ weight }) => weight));
  const ranked = [...readings].sort((x, y) => weightOf(y) - weightOf(x) || y.weight - x.weight);
  const [best] = ranked;
  if (!best) {
    const words = keySlipWords(problem, typed);
    return words ? { kind: 'key', words } : undefined;
  }
  const rivals = ranked.filter(({ kind }) => kind !== best.kind).map(weightOf);
  const lead = weightOf(best) / Math.max(UNEXPLAINED / 10 ** keys.length, ...rivals);
  const named = lead >= CLEAR_LEAD ? best : ranked.find(isCertain);
  return named && worded(named, lead);
}

/** A slip of the thumb, which says nothing about the learner's arithmetic. */
export const isKeySlip = (problem: Problem, typed: number) =>
  !!keySlipWords(problem, typed) && nameSlip(problem, typed)?.kind === 'key';
