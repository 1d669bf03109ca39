/** The level table, written out apart from the app's: least and most of each operand. */
const ADDENDS = [
  [1, 9, 1, 9],
  [10, 99, 1, 9],
  [10, 99, 10, 99],
  [100, 999, 10, 99],
  [100, 999, 100, 999],
  [1000, 9999, 100, 999],
];
const FACTORS = [
  [2, 5, 2, 9],
  [2, 9, 2, 9],
  [11, 19, 2, 9],
  [20, 99, 2, 9],
  [11, 25, 11, 25],
  [100, 999, 2, 9],
];

export const specRange = (op: string, level: number) =>
  (op === 'add' || op === 'sub' ? ADDENDS : FACTORS)[level - 1];

/** The two numbers that the table bounds. */
export const tableOperands = ({ op, a, b, answer }) =>
  op === 'sub' || op === 'div' ? [answer, b] : [a, b];

export function isInSpecRange(task, level: number) {
  const [x, y] = tableOperands(task);
  const [xMin, xMax, yMin, yMax] = specRange(task.op, level);
  return Number.isInteger(x) && x >= xMin && x <= xMax && y >= yMin && y <= yMax;
}
