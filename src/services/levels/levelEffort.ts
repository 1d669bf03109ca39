import { effortOf } from '@/services/tasks/effort';
import type { Level, Operation, Problem } from '@/services/tasks/task';
import { levelPool } from './levelTable';

const SAMPLE_SIZE = 200;
/** Steps of this share of a pool spread evenly over it, and fall in with no pattern of digits. */
const GOLDEN_STEP = (Math.sqrt(5) - 1) / 2;

/** Works a fact about a level out once. */
export function oncePerLevel<T>(compute: (op: Operation, level: Level) => T) {
  const known: Record<string, T> = {};
  return (op: Operation, level: Level): T => (known[op + level] ??= compute(op, level));
}

/** An even sample of a level's tasks, each with its effort. */
export const levelSample = oncePerLevel((op, level): { problem: Problem; effort: number }[] => {
  const pool = levelPool(op, level);
  return Array.from({ length: SAMPLE_SIZE }, (_, count) => {
    const problem = pool.at(Math.floor(((count * GOLDEN_STEP) % 1) * pool.size));
    return { problem, effort: effortOf(problem) };
  });
});

/** The effort of a level's typical task: the geometric mean over an even sample. */
export const typicalEffort = oncePerLevel((op, level) =>
  Math.exp(
    levelSample(op, level).reduce((sum, { effort }) => sum + Math.log(effort), 0) / SAMPLE_SIZE
  )
);
