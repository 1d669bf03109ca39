import type { Operation, Problem } from './task';

export const OPERATION_WORDS: Record<Operation, { name: string; sign: string; spoken: string }> = {
  add: { name: 'Addition', sign: '+', spoken: 'plus' },
  sub: { name: 'Subtraction', sign: '−', spoken: 'minus' },
  mul: { name: 'Multiplication', sign: '×', spoken: 'times' },
  div: { name: 'Division', sign: '÷', spoken: 'divided by' },
};

export function writtenTask({ op, a, b, trickId }: Problem): string {
  if (trickId === 'square-ending-5') return `${a}²`;
  if (trickId === 'percent') return `${a}% of ${b}`;
  return `${a} ${OPERATION_WORDS[op].sign} ${b}`;
}

/** Arithmetic in words, since screen readers skip or misread the signs. */
export const spokenMath = (written: string) =>
  Object.values(OPERATION_WORDS)
    .reduce((text, { sign, spoken }) => text.replaceAll(sign, spoken), written)
    .replaceAll('²', ' squared')
    .replaceAll('%', ' percent')
    .replaceAll('=', 'equals');

export const spokenTask = (problem: Problem) => spokenMath(writtenTask(problem));

/** The keys pressed. An answer is judged at the right one's length, so a shorter one began with 0. */
export const typedDigits = ({ answer }: Problem, typed: number) =>
  String(typed).padStart(String(answer).length, '0');
