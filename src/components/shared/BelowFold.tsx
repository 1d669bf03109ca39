import { useDeferredValue, type ReactNode } from 'react';

/** Draws what starts out of sight only after the top of its screen has been shown. */
export function BelowFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
