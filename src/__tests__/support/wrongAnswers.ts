// How learners go wrong, acted out on digit strings. Nothing here comes from the app's detectors.
import { pick } from './seeded';

const fromRight = (n: number, width = 0) =>
  [...String(n).padStart(width, '0')].reverse().map(Number);
const written = (cells: (number | string)[]) => String(Number([...cells].reverse().join('')));
const widthOf = ({ a, b }) => String(Math.max(a, b)).length;

/** Each column's sum, or each digit's product, before any carry. */
function rawColumns(task) {
  const { op, a, b } = task;
  if (op === 'mul') return a > 9 && b < 10 ? fromRight(a).map((digit) => digit * b) : [];
  const lower = fromRight(b, widthOf(task));
  return op === 'add' ? fromRight(a, widthOf(task)).map((digit, i) => digit + lower[i]) : [];
}

/** The sets of columns where the learner forgets: each one alone, and all of them. */
const lapses = (width: number) => [
  ...Array.from({ length: width }, (_, only) => (i) => i === only),
  () => true,
];

function forgetsToCarry(task) {
  const columns = rawColumns(task);
  if (columns.length === 0) return [];
  return lapses(columns.length).map((forgets) => {
    let carry = 0;
    return written(
      columns.map((column, i) => {
        const cell = String(column + carry);
        carry = forgets(i) ? 0 : Number(cell.slice(0, -1));
        return i === columns.length - 1 ? cell : cell.at(-1);
      })
    );
  });
}

function forgetsToReduce({ op, a, b }) {
  if (op !== 'sub') return [];
  const lower = fromRight(b, String(a).length);
  return lapses(lower.length).map((forgets) => {
    const upper = fromRight(a);
    return written(
      lower.map((digit, i) => {
        if (upper[i] >= digit) return upper[i] - digit;
        if (!forgets(i)) upper[i + 1] -= 1;
        return upper[i] + 10 - digit;
      })
    );
  });
}

const smallerFromLarger = ({ op, a, b }) =>
  op === 'sub'
    ? [written(fromRight(b, String(a).length).map((d, i) => Math.abs(fromRight(a)[i] - d)))]
    : [];

function wrongRow({ op, a, b, answer }) {
  if (op === 'div') return [answer - 1, answer + 1].filter((quotient) => quotient > 0);
  if (op !== 'mul') return [];
  const isLongByShort = a > 9 && b < 10;
  return [answer - a, answer + a, ...(isLongByShort ? [] : [answer - b, answer + b])];
}

function furtherRow({ op, a, b, answer }) {
  if (op === 'div') return [answer - 2, answer + 2].filter((quotient) => quotient > 0);
  if (op !== 'mul' || a > 9 || b > 9) return [];
  const tableOf = (factor) => Array.from({ length: 10 }, (_, row) => factor * (row + 1));
  return [a, b].flatMap((factor) => tableOf(factor).filter((n) => Math.abs(n - answer) > factor));
}

const MIXED_UP = [
  [54, 56],
  [63, 64],
  [48, 49],
  [40, 42],
  [27, 28],
  [35, 36],
];
const mixesUpProducts = ({ op, a, b, answer }) =>
  op === 'mul' && a < 10 && b < 10 ? (MIXED_UP.find((pair) => pair.includes(answer)) ?? []) : [];

const countsBadly = ({ op, a, b, answer }) =>
  ['add', 'sub'].includes(op) && (a < 10 || b < 10) ? [answer - 1, answer + 1] : [];

const misreadsSign = ({ op, a, b }) => [{ add: a - b, sub: a + b, mul: a + b, div: a - b }[op]];

const swapsDigits = ({ answer }) =>
  fromRight(answer)
    .slice(1)
    .map((_, i) => {
      const digits = [...String(answer)];
      digits.splice(i, 0, ...digits.splice(i + 1, 1));
      return digits.join('');
    });

function ignoresRemainders({ op, a, b, answer }) {
  if (op !== 'div' || b > 9 || answer < 10) return [];
  const start = String(a).length - String(answer).length + 1;
  const cells = [String(a).slice(0, start), ...String(a).slice(start)];
  return [cells.map((cell) => Math.floor(Number(cell) / b)).join('')];
}

const ERROR_RULES = [
  ['carry', forgetsToCarry],
  ['carry', (task) => (rawColumns(task).length ? [written(rawColumns(task))] : [])],
  ['borrow', forgetsToReduce],
  ['borrow', smallerFromLarger],
  ['row', wrongRow],
  ['row', furtherRow],
  ['neighbour', mixesUpProducts],
  ['count', countsBadly],
  ['operation', misreadsSign],
  ['swap', swapsDigits],
  ['remainder', ignoresRemainders],
] as const;

/** For each rule that the task allows, the wrong answers as the pad delivers them. */
export function knownSlips(task) {
  const right = String(task.answer);
  return ERROR_RULES.map(([kind, rule]) =>
    rule(task)
      .map(String)
      .map((meant) => ({
        kind,
        keys: meant.slice(0, right.length),
        isCut: meant.length > right.length,
      }))
      .filter(({ keys }) => /^\d+$/.test(keys) && keys.length === right.length && keys !== right)
      .map((slip) => ({ ...slip, typed: Number(slip.keys) }))
  ).filter((slips) => slips.length > 0);
}

const BESIDE = ['8', '24', '135', '26', '157', '2468', '359', '48', '5790', '68'];

export function typo({ answer }, random: () => number): number {
  const digits = [...String(answer)];
  const at = Math.floor(random() * digits.length);
  digits[at] = pick([...BESIDE[digits[at]]], random);
  return Number(digits.join(''));
}

export function guess({ answer }, random: () => number): number {
  const size = 10 ** String(answer).length;
  return (answer + 1 + Math.floor(random() * (size - 1))) % size;
}
