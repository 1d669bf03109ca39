import { calculate, isSum, type Operation } from '@/services/tasks/task';
import { OPERATION_WORDS } from '@/services/tasks/taskWords';
import { groupsOff } from '../countWords';
import { crossingPlaces, gapUpTo, placeParts, roundUnit } from '../places';
import type { Mistake, Mistakes } from './mistake';

const TABLE = [2, 3, 4, 5, 6, 7, 8, 9];

const productOf = (name: string, x: number, y: number, value = x * y): Mistake => ({
  value,
  name,
  reason: `${x} × ${y} is ${x * y}`,
});

/** So many rows up or down a table. Beyond the table facts, only a row or two is plausible. */
export const rowsOut =
  (...distances: number[]): Mistakes =>
  ({ op, a, b, answer }) => {
    const offs = distances.flatMap((distance) => [-distance, distance]);
    if (op === 'div') {
      return offs
        .filter((off) => Math.abs(off) <= 2 && answer + off > 0)
        .map((off) => productOf(groupsOff(b, off), b, answer + off, answer + off));
    }
    const offsFor = (count: number, group: number) =>
      offs.filter((off) =>
        group > 10 ? Math.abs(off) === 1 : count < 10 && count + off > 0 && count + off <= 10
      );
    if (op !== 'mul') return [];
    return [
      ...offsFor(b, a).map((off) => productOf(groupsOff(a, off), a, b + off)),
      ...offsFor(a, b).map((off) => productOf(groupsOff(b, off), a + off, b)),
    ];
  };

/** Another fact of the upper tables whose product is close, as 6 × 9 is to 7 × 8. */
export const nearbyProducts: Mistakes = ({ op, a, b, answer }) =>
  op === 'mul' && a < 10 && b < 10 && answer >= 27
    ? TABLE.flatMap((x) =>
        TABLE.filter((y) => y >= x && x * y >= 27 && Math.abs(x * y - answer) <= 2).map((y) =>
          productOf('a nearby table product', x, y)
        )
      )
    : [];

/** A longer product in which one digit's table fact was a neighbour. */
export const neighboursInAPart: Mistakes = ({ op, a, b, answer }) =>
  op === 'mul' && a > 10 && b > 2 && b < 10
    ? placeParts(a).flatMap((piece) => {
        const unit = roundUnit(piece);
        const digit = piece / unit;
        return (digit > 2 ? [b, -b, digit, -digit] : []).map((off): Mistake => ({
          value: answer + off * unit,
          name: 'a neighbour in the table',
          reason: `${digit} × ${b} is ${digit * b}, not ${digit * b + off}`,
          isAvoidable: true,
          stepIn: ({ steps }) =>
            steps.find(
              ({ op: sign, operands: [x, y] }) =>
                sign === 'mul' && y === b && (x === piece || x === digit)
            ),
        }));
      })
    : [];

/** Only a small number is counted on or back. */
export const miscounts: Mistakes = ({ op, a, b, answer }) =>
  isSum(op) && Math.min(a, b) < 10
    ? [answer - 1, answer + 1].map((value) => ({ value, name: 'a count that is off by one' }))
    : [];

/** Tens times tens and ones times ones, and not the two products across: 13 × 14 gives 112. */
export const missingParts: Mistakes = ({ op, a, b }) => {
  const [x, y] = [a % 10, b % 10];
  if (op !== 'mul' || Math.min(a, b) < 10 || Math.max(a, b) > 99 || x * y === 0) return [];
  return [
    {
      value: (a - x) * (b - y) + x * y,
      name: 'two parts left out',
      reason: `${a - x} × ${y} and ${x} × ${b - y} count too`,
    },
  ];
};

/** A number was rounded up, and the gap then went the same way again. */
export const reversedCorrection: Mistakes = ({ op, a, b, answer }) => {
  const gap = gapUpTo(b, 10);
  if (!isSum(op) || gap > 2 || b < 10) return [];
  if (!crossingPlaces(op, a, b).includes(0)) return [];
  const isAdding = op === 'add';
  return [
    {
      value: answer + (isAdding ? 2 : -2) * gap,
      name: 'a correction the wrong way',
      reason: `${b + gap} is ${gap} too many, so ${gap} has to ${isAdding ? 'come off' : 'go back on'}`,
      stepIn: ({ steps, avoidsCrossing }) =>
        steps.find(
          (line) =>
            avoidsCrossing && line.op !== op && line.operands[1] === gap && line.result === answer
        ),
    },
  ];
};

const TAKEN_FOR: Record<Operation, Operation[]> = {
  add: ['sub', 'mul'],
  sub: ['add'],
  mul: ['add'],
  div: ['sub', 'mul'],
};

/** Nobody multiplies large numbers by accident. */
export const wrongOperations: Mistakes = ({ op, a, b }) =>
  TAKEN_FOR[op].flatMap((used) => {
    const value = calculate(used, a, b);
    if (used === 'mul' && Math.max(a, b) > 12) return [];
    const reason = `${a} ${OPERATION_WORDS[used].sign} ${b} is ${value}`;
    return { value, name: 'the wrong operation', reason };
  });

export const swappedDigits: Mistakes = ({ answer }) => {
  const digits = String(answer);
  return [...digits.slice(1)].map((next, at) => ({
    value: Number(digits.slice(0, at) + next + digits.charAt(at) + digits.slice(at + 2)),
    name: 'two digits that changed places',
  }));
};
