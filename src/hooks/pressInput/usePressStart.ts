import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Press } from './presses';

export interface PressStart {
  watchProps: ViewProps;
  /** The touch behind the press being handled, if a touch made it. */
  takeTouch(): Press | undefined;
}

/** A press is reported on release, so its touch-down is noted beforehand. */
export function usePressStart(): PressStart {
  const touch = useRef<Press>(undefined);
  return {
    watchProps: {
      onTouchStart({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
        touch.current = { spot: { x: pageX, y: pageY }, at: timestamp };
      },
    },
    takeTouch() {
      const taken = touch.current;
      touch.current = undefined;
      return taken;
    },
  };
}
