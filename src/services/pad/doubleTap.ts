import type { Point } from './padGrid';

const WITHIN_MS = 300;
const WITHIN_POINTS = 20;

let lastTap: (Point & { at: number }) | undefined;

export function noteButtonTap(point: Point, at: number) {
  lastTap = { ...point, at };
}

/** The second half of a double tap on the button that opened the round is not meant as a digit. */
export function repeatsButtonTap({ x, y }: Point, at: number): boolean {
  const tap = lastTap;
  lastTap = undefined;
  return !!tap && at - tap.at < WITHIN_MS && Math.hypot(x - tap.x, y - tap.y) < WITHIN_POINTS;
}
