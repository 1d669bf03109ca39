import type { MouseEvent, RefObject } from 'react';
import type { PointerEvent, View, ViewProps } from 'react-native';
import { monotonicMs } from '@/services/device/clock';
import type { TouchSink } from './touchSink';

/** Pointer events are the only ones that report every finger, and at once. */
export function useTouchSource(pad: RefObject<View | null>, sink: TouchSink): ViewProps {
  const lift = ({ nativeEvent }: PointerEvent) => sink.up(nativeEvent.pointerId);
  return {
    onPointerDown({ nativeEvent: { button, pointerId, pageX, pageY } }) {
      const at = monotonicMs();
      const frame = pad.current?.getBoundingClientRect();
      if (button === 0 && frame) sink.down(pointerId, { x: pageX, y: pageY }, frame, at);
    },
    onPointerUp: lift,
    onPointerCancel: lift,
    onPointerLeave: lift,
  };
}

export const activationProps = (activate: () => void) => ({
  // A click without a count comes from the keyboard or a screen reader; a pointer's has acted.
  onClick: ({ detail }: MouseEvent) => detail === 0 && activate(),
  // A tapped key must not take the focus, or a habitual Enter would type it again.
  onMouseDown: (event: MouseEvent) => event.preventDefault(),
});
