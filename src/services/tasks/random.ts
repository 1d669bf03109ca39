/** A source of numbers in [0, 1), such as `Math.random`. */
export type Random = () => number;

export function shuffled<T>(items: readonly T[], random: Random): T[] {
  return items
    .map((item) => ({ item, rank: random() }))
    .sort((x, y) => x.rank - y.rank)
    .map(({ item }) => item);
}

/** Merges the queues in random order, keeping the order within each. */
export function interleaved<T>(queues: readonly (readonly T[])[], random: Random): T[] {
  const turns = queues.flatMap((queue) => {
    const rest = [...queue];
    return queue.map(() => rest);
  });
  return shuffled(turns, random).flatMap((rest) => rest.splice(0, 1));
}
