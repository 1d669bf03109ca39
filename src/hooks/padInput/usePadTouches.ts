import { useMemo, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { admitPress } from '@/hooks/pressInput/presses';
import { monotonicMs } from '@/services/device/clock';
import { keyAt } from '@/services/pad/padGrid';
import type { PadKey } from '@/services/pad/padGrid';
import type { TouchSink } from './touchSink';
import { useTouchSource } from './useTouchSource';

/** The key under each finger. A store, so that a touch redraws its own key and not the pad. */
export type Fingers = StoreApi<Record<number, PadKey>>;

export const holds = (keys: Record<number, PadKey>, key: PadKey) =>
  Object.values(keys).includes(key);

export function usePadTouches(
  pad: RefObject<View | null>,
  onKey: (key: PadKey, at: number) => void
) {
  const [fingers] = useState<Fingers>(() => createStore(() => ({})));
  const sink = useMemo<TouchSink>(
    () => ({
      down(finger, point, frame, at) {
        const key = keyAt(point, frame);
        if (!key || !admitPress('pad', { spot: point, at }, monotonicMs())) return;
        onKey(key, at);
        fingers.setState({ [finger]: key });
      },
      up: (finger) => fingers.setState(({ [finger]: _lifted, ...others }) => others, true),
    }),
    [fingers, onKey]
  );
  return { touchProps: useTouchSource(pad, sink), fingers };
}
