import { total } from '@/services/numbers/averages';

/** A card's inside on a phone 320 wide. Wider cards scale the drawing up. */
export const DRAWING_WIDTH = 256;
export const LABEL_SIZE = 13;
/** No digit or sign of the app's typeface is wider. */
const CHARACTER_WIDTH = 0.68 * LABEL_SIZE;

/** `main` is the operation's colour, `marked` the slip's, and `answer` is for the answer alone. */
export type Ink = 'main' | 'marked' | 'quiet' | 'plain' | 'answer';

/** Centred on `x` and `y`. */
export interface Label {
  text: string;
  x: number;
  y: number;
  ink: Ink;
}

export interface Stroke {
  path: string;
  ink: Ink;
  look?: 'filled' | 'dashed';
}

export interface Drawing {
  height: number;
  strokes: Stroke[];
  labels: Label[];
}

export const widthOf = (text: string | number) => String(text).length * CHARACTER_WIDTH;

/** Each part gets the least that it needs, and a larger value more of the rest. Not to scale. */
export function shareOut(width: number, parts: { least: number; value: number }[]): number[] {
  const spare = width - total(parts.map(({ least }) => least));
  const whole = total(parts.map(({ value }) => Math.sqrt(value)));
  return parts.map(({ least, value }) => least + (spare * Math.sqrt(value)) / whole);
}
