import { levelPool } from '@/services/levels/levelTable';
import { LEVELS, OPERATIONS, problemOf, TRICK_IDS } from '@/services/tasks/task';
import { trickPool } from '@/services/tricks/trickTasks';
import { seededRandom } from './seeded';

export const LEVEL_POOLS = OPERATIONS.flatMap((op) =>
  LEVELS.map((level) => [`${op} ${level}`, levelPool(op, level)] as const)
);

export const ALL_POOLS = [
  ...LEVEL_POOLS,
  ...TRICK_IDS.map((trickId) => [trickId, trickPool(trickId)] as const),
];

/** All of a pool's problems, or a seeded sample of a large one. */
export function problemsOf(pool, most: number) {
  const random = seededRandom(pool.size);
  return Array.from({ length: Math.min(pool.size, most) }, (_, i) =>
    pool.at(pool.size <= most ? i : Math.floor(random() * pool.size))
  );
}

/** The problem that is written as `text`, such as "47 + 38". */
export function problemFrom(text: string) {
  const [a, sign, b] = text.split(' ');
  return problemOf(OPERATIONS['+−×÷'.indexOf(sign)], Number(a), Number(b));
}
