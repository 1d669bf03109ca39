import type { SumOperation } from '@/services/tasks/task';
import { crossingPlaces, gapUpTo, isOnePlace, placeParts, roundUnit } from '../places';
import { chain, isAwkward, step, type Move } from '../steps';
import type { Method, SumMethod, Working } from './method';

const isLonger = (x: number, y: number) => String(x).length > String(y).length;

export function roundAndCorrect(op: SumOperation, a: number, b: number, gap: number): Working {
  const crossesNothing = crossingPlaces(op, a, b + gap).length === 0;
  const moves = (crossesNothing ? [b + gap] : placeParts(b + gap)).map((part): Move => [op, part]);
  const back: Move = [op === 'add' ? 'sub' : 'add', gap];
  // 8038 + 644 is worked from 8040, and not as a jump of 8040 from 644.
  const startsRound = op === 'add' && moves.length === 1 && isLonger(b, a);
  const steps = startsRound ? chain(b + gap, [op, a], back) : chain(a, ...moves, back);
  const words =
    op === 'add'
      ? `Add ${startsRound ? `${a} to ` : ''}${b + gap}, then take ${gap} off`
      : `Take away ${b + gap}, then give ${gap} back`;
  return {
    method: `${b} is ${gap} short of ${b + gap}. ${words}`,
    hint: `${op === 'add' ? 'adding' : 'taking'} ${b + gap} instead`,
    steps,
    roundStep: steps.at(-2),
    isOnLine: true,
    ...(op === 'add' && { trickId: 'add-rounding' }),
  };
}

/** The gap to the round number is plain to see, and small beside `a`. */
function isNearRound(op: SumOperation, a: number, b: number, unit: number): boolean {
  const gap = gapUpTo(b, unit);
  // Taking 60 as 100 less 40 is the borrow itself, done in the open.
  const isBorrow =
    op === 'sub' && b > 10 && 2 * b >= unit && b < unit && isOnePlace(b) && isOnePlace(gap);
  const isPlainGap = gap <= 15 || isOnePlace(gap) || (b + gap === 1000 && gap < 100);
  return isBorrow || (gap <= unit / 5 && isPlainGap && 3 * gap < a);
}

/** A fact in tens such as 90 + 90, or a pair of ten such as 52 + 8, 610 + 90 and 80 − 8. */
function isBasicFact(op: SumOperation, a: number, b: number): boolean {
  if (!isOnePlace(b)) return false;
  const unit = roundUnit(b);
  const isPair = op === 'add' ? (a + b) % (10 * unit) < unit : b < 10 && a % 10 === 0;
  return isPair || isOnePlace(a);
}

/** Worth it when it saves a carry or a borrow, and brings no awkward one of its own. */
const roundUpTo =
  (unit: number): SumMethod =>
  (op, a, b) => {
    const gap = gapUpTo(b, unit);
    const saves = crossingPlaces(op, a, b).some((place) => 10 ** place < unit);
    const isInRange = op === 'sub' ? b + gap < a : a > 10;
    if (!saves || isBasicFact(op, a, b) || !isInRange || !isNearRound(op, a, b, unit)) return false;
    const working = roundAndCorrect(op, a, b, gap);
    const jumps = working.steps.slice(0, -1);
    const toCheck = [
      ...(jumps.length > 1 ? jumps : []),
      ...(gap < 10 ? [] : working.steps.slice(-1)),
    ];
    return (jumps.length === 1 || !isLonger(b, a)) && !toCheck.some(isAwkward) && working;
  };

export const moveAcross: Method = (a, b) => {
  const gap = Math.min(a % 10, b % 10);
  if (gap === 0 || gap > 2 || (a + b) % 10 > 0 || Math.min(a, b) < 10) return false;
  const [from, to] = a % 10 === gap ? [a, b] : [b, a];
  const rounded = (n: number) => step(n === from ? 'sub' : 'add', n, gap);
  const [x, y] = [rounded(a), rounded(b)];
  const roundStep = step('add', x.result, y.result);
  return {
    method: `Move ${gap} from ${from} to ${to}, and both are round`,
    steps: [x, y, roundStep],
    rewrites: [x, y],
    roundStep,
  };
};

export const ROUNDINGS = [10, 100, 1000].map(roundUpTo);
