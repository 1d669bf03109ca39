import { forgetLastPress, type Press } from './presses';
import type { PressStart } from './usePressStart';

// Watched on the window: a browser clicks what is under a finger when it lifts, which need not be
// what it came down on.
let lastDown: Press | undefined;
let clicking: Press | undefined;

function noteDown({ pageX, pageY, timeStamp }: PointerEvent) {
  lastDown = { spot: { x: pageX, y: pageY }, at: timeStamp };
}

function noteClick({ detail }: MouseEvent) {
  // A click without a count comes from the keyboard or a screen reader.
  clicking = detail === 0 ? undefined : lastDown;
}

function noteKey(event: KeyboardEvent) {
  if (event.key === 'Tab') forgetLastPress();
  // A held Enter would go on to click each button that gets the focus.
  if (event.key === 'Enter' && event.repeat) event.preventDefault();
}

window.addEventListener('pointerdown', noteDown, { capture: true, passive: true });
window.addEventListener('click', noteClick, { capture: true });
window.addEventListener('keydown', noteKey, { capture: true });

const PRESS_START: PressStart = { watchProps: {}, takeTouch: () => clicking };

export const usePressStart = () => PRESS_START;
