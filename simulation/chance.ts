import { seededRandom } from '@/__tests__/support/seeded';
import type { Random } from '@/services/tasks/random';

/** A stream of its own for each name, so that no measure's figures depend on another's. */
export const randomFor = (...name: (string | number)[]): Random =>
  seededRandom(
    [...name.join()].reduce((hash, c) => Math.imul(hash ^ c.charCodeAt(0), 16777619), 7)
  );

export const between = (least: number, most: number, random: Random) =>
  least + (most - least) * random();

export const normal = (random: Random) =>
  Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());

/** A factor around 1 whose logarithm has this standard deviation. */
export const scatter = (spread: number, random: Random) => Math.exp(spread * normal(random));
