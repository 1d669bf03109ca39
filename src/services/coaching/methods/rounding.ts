import type { SumOperation } from '@/services/tasks/task';
import { crossingPlaces, gapUpTo, isOnePlace, roundUnit } from '../places';
import { chain, step, type Move } from '../steps';
import type { Method, SumMethod, Working } from './method';

export function roundAndCorrect(op: SumOperation, a: number, b: number, gap: number): Working {
  const round = b + gap;
  const back: Move = [op === 'add' ? 'sub' : 'add', gap];
  // 8038 + 644 is worked from 8040, and not as a jump of 8040 from 644.
  const startsRound = op === 'add' && b > a;
  const words =
    op === 'add'
      ? `Add ${startsRound ? `${a} to ` : ''}${round}, then take ${gap} off`
      : `Take away ${round}, then give ${gap} back`;
  return {
    methodId: `${op}-rounded`,
    method: `${b} is ${gap} short of ${round}. ${words}`,
    steps: startsRound ? chain(round, [op, a], back) : chain(a, [op, round], back),
    avoidsCrossing: true,
    isOnLine: true,
    ...(op === 'add' && { trickId: 'add-rounding' }),
  };
}

/** The gap to the round number is plain to see, and small beside `a`. */
function isNearRound(a: number, b: number, unit: number): boolean {
  const gap = gapUpTo(b, unit);
  const isPlainGap = gap <= 15 || (a > 100 && isOnePlace(gap)) || (b + gap === 1000 && gap <= 50);
  return gap <= unit / 5 && isPlainGap && 3 * gap < a;
}

/** A fact in tens such as 90 + 90, or a pair of ten such as 52 + 8, 610 + 90 and 80 − 8. */
function isBasicFact(op: SumOperation, a: number, b: number): boolean {
  if (!isOnePlace(b)) return false;
  const unit = roundUnit(b);
  const isPair = op === 'add' ? (a + b) % (10 * unit) < unit : b < 10 && a % 10 === 0;
  return isPair || isOnePlace(a);
}

/** Worth it when it saves a carry or a borrow, and the round number is one easy jump. */
const roundUpTo =
  (unit: number): SumMethod =>
  (op, a, b) => {
    const gap = gapUpTo(b, unit);
    const isInRange = op === 'sub' ? b + gap < a : a > 10;
    if (!isInRange || !isNearRound(a, b, unit) || isBasicFact(op, a, b)) return false;
    const saves = crossingPlaces(op, a, b).some((place) => 10 ** place < unit);
    const isEasyJump = isOnePlace(b + gap) || crossingPlaces(op, a, b + gap).length === 0;
    return saves && isEasyJump && roundAndCorrect(op, a, b, gap);
  };

export const moveAcross: Method = (a, b) => {
  const gap = Math.min(a % 10, b % 10);
  if (gap === 0 || gap > 2 || (a + b) % 10 > 0 || Math.min(a, b) < 10) return false;
  const [from, to] = a % 10 === gap ? [a, b] : [b, a];
  const rounded = (n: number) => step(n === from ? 'sub' : 'add', n, gap);
  const [x, y] = [rounded(a), rounded(b)];
  const sum = step('add', x.result, y.result);
  return {
    methodId: 'add-moving-across',
    method: `Move ${gap} from ${from} to ${to}, and both are round`,
    steps: [x, y, sum],
    glanceSteps: [x, y],
    avoidsCrossing: true,
  };
};

export const ROUNDINGS = [10, 100, 1000].map(roundUpTo);
