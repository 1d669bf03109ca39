import { levelPool } from '@/services/levels/levelTable';
import type { Level, Operation } from '@/services/tasks/task';
import { effortOf } from './effort';

const SAMPLE_SIZE = 200;
/** Steps of this share of a pool spread evenly over it, and fall in with no pattern of digits. */
const GOLDEN_STEP = (Math.sqrt(5) - 1) / 2;

const typical = new Map<string, number>();

/** The effort of a level's typical task: the geometric mean over an even sample. */
export function typicalEffort(op: Operation, level: Level): number {
  const known = typical.get(op + level);
  if (known) return known;
  const pool = levelPool(op, level);
  let logs = 0;
  for (let count = 0; count < SAMPLE_SIZE; count++) {
    logs += Math.log(effortOf(pool.at(Math.floor(((count * GOLDEN_STEP) % 1) * pool.size))));
  }
  const effort = Math.exp(logs / SAMPLE_SIZE);
  typical.set(op + level, effort);
  return effort;
}
