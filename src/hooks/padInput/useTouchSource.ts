import { useRef, type RefObject } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';
import type { TouchSink } from './touchSink';

/**
 * Phones have one responder at a time, and Android sends a second finger to the first finger's
 * view. So these props go on one view around the whole screen, and touches are placed by position.
 */
export function useTouchSource(pad: RefObject<View | null>, sink: TouchSink): ViewProps {
  const downSince = useRef(new Map<number, number>());

  function lift({ nativeEvent }: GestureResponderEvent) {
    for (const { identifier } of nativeEvent.changedTouches) {
      downSince.current.delete(Number(identifier));
      sink.up(Number(identifier));
    }
  }

  return {
    onTouchStart({ nativeEvent }) {
      for (const { identifier, timestamp, pageX, pageY } of nativeEvent.changedTouches) {
        const finger = Number(identifier);
        // Fingers that land together are all reported once for each view that they hit.
        if (downSince.current.get(finger) === timestamp) continue;
        downSince.current.set(finger, timestamp);
        pad.current?.measure((_left, _top, width, height, x, y) =>
          sink.down(finger, { x: pageX, y: pageY }, { x, y, width, height }, timestamp)
        );
      }
    },
    onTouchEnd: lift,
    onTouchCancel: lift,
  };
}

/** A screen reader, or Android's keyboard, activates a key without touching it. */
export const activationProps = (activate: () => void) => ({
  accessible: true,
  accessibilityActions: [{ name: 'activate' }],
  onAccessibilityAction: activate,
  onAccessibilityTap: activate,
  // Enter clicks a focusable view. A finger never does, so no key is typed twice.
  focusable: true,
  onClick: activate,
});
