import { createContext, useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';
import { monotonicMs } from '@/services/device/clock';

/** When the calling component was first drawn for this `occasion`, on the monotonic clock. */
export function useShownAt(occasion?: string | null) {
  const shownAt = useRef(Infinity);
  useLayoutEffect(() => {
    shownAt.current = monotonicMs();
  }, [occasion]);
  return shownAt;
}

export const SettlingSince = createContext<RefObject<number> | null>(null);

interface Props {
  /** Each new one starts the wait again. With null there is none. */
  occasion?: string | null;
  children: ReactNode;
}

/** The controls inside take no press that began before they had been in sight for a moment. */
export function Settling({ occasion, children }: Props) {
  const shownAt = useShownAt(occasion);
  return <SettlingSince value={occasion === null ? null : shownAt}>{children}</SettlingSince>;
}
