/** Runs `work` in the frame after the one that shows the current change. */
export function afterPaint(work: () => void) {
  requestAnimationFrame(() => requestAnimationFrame(work));
}
