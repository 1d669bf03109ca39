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

/** Walks on from a random place, so that it ends however few problems are acceptable. */
export function drawProblem(
  pool: Pool,
  random: Random,
  accepts: (fact: string) => boolean
): Problem | undefined {
  const start = Math.floor(random() * pool.size);
  for (let offset = 0; offset < pool.size; offset++) {
    const problem = pool.at((start + offset) % pool.size);
    if (accepts(factKey(problem))) return problem;
  }
  return undefined;
}

/** No fact repeats until the pool is used up, and then never twice in a row. */
export function drawProblems(pool: Pool, count: number, random: Random): Problem[] {
  const drawn: Problem[] = [];
  let used = new Set<string>();
  while (drawn.length < count) {
    const problem = drawProblem(pool, random, (fact) => !used.has(fact));
    if (problem) {
      drawn.push(problem);
      used.add(factKey(problem));
    } else {
      used = new Set(drawn.slice(-1).map(factKey));
    }
  }
  return drawn;
}
