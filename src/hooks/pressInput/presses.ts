import type { Point } from '@/services/pad/padGrid';

/** How long a summary that follows a round, or a destructive button, takes no press. */
export const SETTLE_MS = 700;
export const DOUBLE_TAP_MS = 500;
/** How far a thumb strays between the halves of a double tap. */
const SAME_SPOT_POINTS = 32;

/** Where and when a press began, on the monotonic clock. */
export interface Press {
  /** A keyboard or a screen reader presses whatever has the focus. */
  spot: Point | 'focus';
  at: number;
}

let last: { control: string; spot: Press['spot']; actedAt: number } | undefined;

const isSameSpot = (one: Press['spot'], other: Press['spot']) =>
  one === 'focus' || other === 'focus'
    ? one === other
    : Math.hypot(one.x - other.x, one.y - other.y) < SAME_SPOT_POINTS;

/**
 * Whether `control` may act on a press, now. It may not on the second half of a double tap that
 * began on another control: that press was aimed before the screen changed under it.
 */
export function admitPress(control: string, { spot, at }: Press, now: number): boolean {
  const isSecondHalf = last && at - last.actedAt < DOUBLE_TAP_MS && isSameSpot(spot, last.spot);
  if (isSecondHalf && last?.control !== control) return false;
  last = { control, spot, actedAt: now };
  return true;
}

/** The next press is aimed anew, as when the learner has moved the focus. */
export function forgetLastPress() {
  last = undefined;
}
