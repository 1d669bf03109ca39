import { useLayoutEffect } from 'react';
import type { Digit, PadKey } from '@/services/pad/padGrid';
import type { KeyboardHandlers } from './useKeyboard';

const NAMED_KEYS: Record<string, PadKey> = {
  Backspace: 'backspace',
  Delete: 'backspace',
  ArrowRight: 'skip',
  s: 'skip',
  S: 'skip',
};

function padKeyFor({ key, code }: KeyboardEvent): PadKey | undefined {
  // The place of the key counts too: Num Lock may be off, and some layouts need Shift for digits.
  const digit = /^\d$/.exec(key)?.[0] ?? /^(?:Digit|Numpad)(\d)$/.exec(code)?.[1];
  return (digit as Digit | undefined) ?? NAMED_KEYS[key];
}

export function useKeyboard({ enabled, onKey, onEscape }: KeyboardHandlers) {
  useLayoutEffect(() => {
    if (!enabled) return;
    const listening = new AbortController();

    function keyDown(event: KeyboardEvent) {
      const key = padKeyFor(event);
      if (!key || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      if (!event.repeat || key === 'backspace') onKey(key, event.timeStamp);
    }

    const options = { signal: listening.signal, capture: true };
    window.addEventListener('keydown', keyDown, options);
    // A dialog closes when Escape is released, so it may not open any earlier.
    window.addEventListener('keyup', ({ key }) => key === 'Escape' && onEscape(), {
      signal: listening.signal,
    });
    return () => listening.abort();
  }, [enabled, onKey, onEscape]);
}
