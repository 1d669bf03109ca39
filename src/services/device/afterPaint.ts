/** Runs `work` once React has handed over the current change: phones paint on another thread. */
export function afterPaint(work: () => void) {
  setTimeout(work, 0);
}
