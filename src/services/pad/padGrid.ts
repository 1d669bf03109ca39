export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type PadKey = Digit | 'backspace' | 'skip';

export const PAD_ROWS: readonly (readonly PadKey[])[] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['skip', '0', 'backspace'],
];

export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

/** The cells fill the frame, so a touch in the gap between two keys goes to the nearer. */
export function keyAt(point: Point, pad: Frame): PadKey | undefined {
  const row = PAD_ROWS[Math.floor(((point.y - pad.y) / pad.height) * PAD_ROWS.length)];
  return row?.[Math.floor(((point.x - pad.x) / pad.width) * row.length)];
}
