import type { PadKey } from '@/services/pad/padGrid';

export interface KeyboardHandlers {
  enabled: boolean;
  onKey(key: PadKey, at: number): void;
  onEscape(): void;
}

/** Only browsers report a hardware keyboard. */
export function useKeyboard(_handlers: KeyboardHandlers) {}
