import { createContext, useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';
import { monotonicMs } from '@/services/device/clock';

/** When the calling component was first drawn, on the monotonic clock. */
export function useShownAt() {
  const shownAt = useRef(Infinity);
  useLayoutEffect(() => {
    shownAt.current = monotonicMs();
  }, []);
  return shownAt;
}

export const SettlingSince = createContext<RefObject<number> | null>(null);

/** The controls inside take no press that began before they had been in sight for a moment. */
export function Settling({ children }: { children: ReactNode }) {
  return <SettlingSince value={useShownAt()}>{children}</SettlingSince>;
}
