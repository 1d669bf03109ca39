import type { Random } from './random';
import { factKey, type Problem } from './task';

/** Every problem of one kind, addressed by number so that none is built until it is drawn. */
export interface Pool {
  size: number;
  at(index: number): Problem;
}

export interface Span {
  min: number;
  max: number;
  step?: number;
}

const spanSize = ({ min, max, step = 1 }: Span) => (max - min) / step + 1;
const spanValue = ({ min, step = 1 }: Span, index: number) => min + index * step;

/** All pairs from two spans. */
export function pairPool(xs: Span, ys: Span, make: (x: number, y: number) => Problem): Pool {
  const width = spanSize(ys);
  return {
    size: spanSize(xs) * width,
    at: (index) => make(spanValue(xs, Math.floor(index / width)), spanValue(ys, index % width)),
  };
}

/** Up to `count` of the pool's problems in random order. It is shuffled only as far as it is read. */
export function* shuffledProblems(pool: Pool, random: Random, count: number): Generator<Problem> {
  const swapped = new Map<number, number>();
  for (let taken = 0; taken < Math.min(count, pool.size); taken++) {
    const place = taken + Math.floor(random() * (pool.size - taken));
    yield pool.at(swapped.get(place) ?? place);
    swapped.set(place, swapped.get(taken) ?? taken);
  }
}

/** Any accepted problem, each as likely as the next. It gives up after `tries`. */
export function drawProblem(
  pool: Pool,
  random: Random,
  accepts: (problem: Problem) => boolean,
  tries = pool.size
): Problem | undefined {
  for (const problem of shuffledProblems(pool, random, tries)) if (accepts(problem)) return problem;
  return undefined;
}

/** No fact repeats until the accepted ones are used up. */
export function drawProblems(
  pool: Pool,
  count: number,
  random: Random,
  accepts: (problem: Problem) => boolean = () => true
): Problem[] {
  const drawn: Problem[] = [];
  const used = new Set<string>();
  while (drawn.length < count) {
    const problem = drawProblem(pool, random, (one) => accepts(one) && !used.has(factKey(one)));
    if (problem) {
      drawn.push(problem);
      used.add(factKey(problem));
    } else if (used.size > 0) used.clear();
    else throw new Error('The pool has no such task');
  }
  return drawn;
}
