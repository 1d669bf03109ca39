export const OPERATIONS = ['add', 'sub', 'mul', 'div'] as const;
export type Operation = (typeof OPERATIONS)[number];
export type SumOperation = 'add' | 'sub';

/** A subtraction rests on a sum, as a division rests on a product. */
export const isSum = (op: Operation): op is SumOperation => op === 'add' || op === 'sub';

export const LEVELS = [1, 2, 3, 4, 5, 6] as const;
export type Level = (typeof LEVELS)[number];
export type Levels = Record<Operation, Level>;

export const TRICK_IDS = [
  'add-rounding',
  'subtract-from-100',
  'times-9',
  'times-11',
  'times-5',
  'times-25',
  'square-ending-5',
  'percent',
] as const;
export type TrickId = (typeof TRICK_IDS)[number];

/** `a` and `b` are the two numbers as shown: 56 ÷ 7 is a = 56, b = 7. */
export interface Problem {
  op: Operation;
  a: number;
  b: number;
  answer: number;
  trickId?: TrickId;
}

export interface Task extends Problem {
  level: Level;
}

export function calculate(op: Operation, a: number, b: number): number {
  switch (op) {
    case 'add':
      return a + b;
    case 'sub':
      return a - b;
    case 'mul':
      return a * b;
    case 'div':
      return a / b;
  }
}

export const problemOf = (op: Operation, a: number, b: number): Problem => ({
  op,
  a,
  b,
  answer: calculate(op, a, b),
});

/** The task alone, from anything that holds one. */
export const taskOf = ({ op, level, a, b, answer, trickId }: Task): Task => ({
  op,
  level,
  a,
  b,
  answer,
  ...(trickId && { trickId }),
});

/** Equal for the same fact: 7 × 8 and 8 × 7 are one. */
export function factKey({ op, a, b }: Omit<Problem, 'answer'>): string {
  const commutes = op === 'add' || op === 'mul';
  return commutes && a > b ? `${b}${op}${a}` : `${a}${op}${b}`;
}

/** The two numbers of the sum or product behind a task: 56 ÷ 7 rests on 8 and 7. */
export const partsOf = ({ op, a, b, answer }: Problem): [number, number] =>
  op === 'sub' || op === 'div' ? [answer, b] : [a, b];

/** Equal for tasks that give each other away: 7 × 8, 8 × 7 and 56 ÷ 7. */
export function familyKey(problem: Problem): string {
  const [x, y] = partsOf(problem);
  const sign = isSum(problem.op) ? '+' : '×';
  return x < y ? `${x}${sign}${y}` : `${y}${sign}${x}`;
}
