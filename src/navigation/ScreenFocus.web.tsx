import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';

/** Gives the focus to a new screen's title, and on the way back to where it was. */
export function ScreenFocus({ children }: { children: ReactNode }) {
  const screen = useRef<HTMLDivElement>(null);
  const leftAt = useRef<HTMLElement>(null);

  useFocusEffect(
    useCallback(() => {
      const title = screen.current?.querySelector('h1');
      title?.setAttribute('tabindex', '-1');
      (leftAt.current?.isConnected ? leftAt.current : title)?.focus({ preventScroll: true });
    }, [])
  );

  return (
    <div
      ref={screen}
      onFocus={({ target }) => (leftAt.current = target)}
      style={{ display: 'contents' }}
    >
      {children}
    </div>
  );
}
