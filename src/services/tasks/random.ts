import { sortedBy } from '@/services/numbers/groups';

/** A source of numbers in [0, 1), such as `Math.random`. */
export type Random = () => number;

export const shuffled = <T>(items: readonly T[], random: Random): T[] => sortedBy(items, random);

/** Merges the queues in random order, keeping the order within each. */
export function interleaved<T>(queues: readonly (readonly T[])[], random: Random): T[] {
  const turns = queues.flatMap((queue) => {
    const rest = [...queue];
    return queue.map(() => rest);
  });
  return shuffled(turns, random).flatMap((rest) => rest.splice(0, 1));
}
