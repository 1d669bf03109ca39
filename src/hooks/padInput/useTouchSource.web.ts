import { useLayoutEffect, type MouseEvent, type RefObject } from 'react';
import type { View, ViewProps } from 'react-native';
import type { TouchSink } from './touchSink';

const LIFTS = ['pointerup', 'pointercancel', 'pointerleave'] as const;
/** Kept from React and its responder system, whose passes over them would delay the digit. */
const UNWANTED = ['pointerover', 'touchstart', 'touchmove', 'touchend', 'touchcancel'];

const swallow = (event: Event) => event.stopPropagation();

/** Pointer events are the only ones that report every finger, and at once. */
export function useTouchSource(pad: RefObject<View | null>, sink: TouchSink): ViewProps {
  useLayoutEffect(() => {
    const element = pad.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: true };

    function land({ button, pointerId, pageX, pageY, timeStamp }: PointerEvent) {
      if (button !== 0) return;
      sink.down(pointerId, { x: pageX, y: pageY }, element.getBoundingClientRect(), timeStamp);
    }
    const lift = ({ pointerId }: PointerEvent) => sink.up(pointerId);

    element.addEventListener('pointerdown', land, options);
    for (const type of LIFTS) element.addEventListener(type, lift, options);
    for (const type of UNWANTED) element.addEventListener(type, swallow, options);
    // Or six mouse events follow each tap, while the next key waits.
    element.addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), {
      ...options,
      passive: false,
    });
    return () => listening.abort();
  }, [pad, sink]);
  return {};
}

export const activationProps = (activate: () => void) => ({
  // A click without a count comes from the keyboard or a screen reader; a pointer's has acted.
  onClick: ({ detail }: MouseEvent) => detail === 0 && activate(),
  // A tapped key must not take the focus, or a habitual Enter would type it again.
  onMouseDown: (event: MouseEvent) => event.preventDefault(),
});
