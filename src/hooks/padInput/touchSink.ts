import type { Frame, Point } from '@/services/pad/padGrid';

/** Where a platform's touch events go, to be treated alike from there on. */
export interface TouchSink {
  down(finger: number, point: Point, pad: Frame, at: number): void;
  up(finger: number): void;
}
