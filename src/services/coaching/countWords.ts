import { plural } from '@/services/numbers/numberWords';

const COUNTS = ['none', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

export const inWords = (count: number) => COUNTS[count] ?? String(count);

/** The ones are place 0. */
export const PLACE_NAMES = ['one', 'ten', 'hundred', 'thousand', 'ten thousand'];

/** "one ten", "two 7s". */
export const countedInWords = (count: number, thing: string | number) =>
  `${inWords(count)} ${plural(count, String(thing))}`;

/** "one 7 too many", or for a negative `off` "two 7s too few". */
export const groupsOff = (group: number, off: number) =>
  `${countedInWords(Math.abs(off), group)} too ${off > 0 ? 'many' : 'few'}`;
