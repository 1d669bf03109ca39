import { useRef } from 'react';
import type { GestureResponderEvent, View } from 'react-native';

/** Less than a scroll view needs before it takes a drag for itself. */
const DRAG_POINTS = 4;

/**
 * Props for a view in a scrolling page. It reports how far from its left edge a finger lands, and
 * then follows a sideways drag. An upright drag still scrolls the page.
 */
export function useSidewaysDrag(onFingerAt: (x: number) => void) {
  const view = useRef<View>(null);
  const start = useRef({ pageX: 0, pageY: 0 });

  // Not `locationX`, which phones measure within whichever child was hit.
  function follow({ nativeEvent }: GestureResponderEvent) {
    if (view.current) onFingerAt(nativeEvent.pageX - view.current.getBoundingClientRect().left);
  }

  return {
    ref: view,
    onStartShouldSetResponderCapture(event: GestureResponderEvent) {
      start.current = event.nativeEvent;
      follow(event);
      return false;
    },
    onMoveShouldSetResponder({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
      const across = Math.abs(pageX - start.current.pageX);
      return across > DRAG_POINTS && across > Math.abs(pageY - start.current.pageY);
    },
    // True keeps Android's scroll view from taking the drag over.
    onResponderGrant: () => true,
    onResponderMove: follow,
  };
}
