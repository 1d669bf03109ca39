import type { PadKey } from '@/services/round/roundMachine';

export interface KeyboardHandlers {
  enabled: boolean;
  onKey(key: PadKey, at: number): void;
  onEscape(): void;
}

/** Only browsers report a hardware keyboard. */
export function useKeyboard(_handlers: KeyboardHandlers) {}
