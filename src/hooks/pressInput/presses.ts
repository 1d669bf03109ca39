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

/** The latest run of taps at one spot, and the control that it was aimed at, if any. */
let run: { control: string | null; spot: Press['spot']; lastAt: number } | undefined;

const isSameSpot = (one: Press['spot'], other: Press['spot']) =>
  one === 'focus' || other === 'focus'
    ? one === other
    : Math.hypot(one.x - other.x, one.y - other.y) < SAME_SPOT_POINTS;

const continuesRun = ({ spot, at }: Press) =>
  run !== undefined && at - run.lastAt < DOUBLE_TAP_MS && isSameSpot(spot, run.spot);

/** A tap that does nothing keeps its run going, so that the taps after it do nothing either. */
export function ignorePress(press: Press, now: number): false {
  const control = (continuesRun(press) && run?.control) || null;
  if (press.spot !== 'focus') run = { control, spot: press.spot, lastAt: now };
  return false;
}

/**
 * Whether `control` may act on a press, now. It may not within a run of taps that began on another
 * control: those were aimed before the screen changed under them.
 */
export function admitPress(control: string, press: Press, now: number): boolean {
  if (continuesRun(press) && run?.control !== control) return ignorePress(press, now);
  run = { control, spot: press.spot, lastAt: now };
  return true;
}

/** The next press is aimed anew, as when the learner has moved the focus. */
export function forgetLastPress() {
  run = undefined;
}
