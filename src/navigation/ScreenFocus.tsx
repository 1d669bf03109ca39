import type { ReactNode } from 'react';

/** On phones, the native stack moves a screen reader's focus by itself. */
export const ScreenFocus = ({ children }: { children: ReactNode }) => children;
