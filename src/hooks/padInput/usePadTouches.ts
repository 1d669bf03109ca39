import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { repeatsButtonTap } from '@/services/pad/doubleTap';
import { keyAt } from '@/services/pad/padGrid';
import type { PadKey } from '@/services/round/roundMachine';
import { useTouchSource } from './useTouchSource';

export function usePadTouches(
  pad: RefObject<View | null>,
  onKey: (key: PadKey, at: number) => void
) {
  const [held, setHeld] = useState<readonly { finger: number; key: PadKey }[]>([]);
  const release = (finger: number) =>
    setHeld((all) => all.filter((hold) => hold.finger !== finger));

  const touchProps = useTouchSource(pad, {
    down(finger, point, frame, at) {
      const key = keyAt(point, frame);
      if (!key || repeatsButtonTap(point, at)) return;
      onKey(key, at);
      setHeld((all) => [...all, { finger, key }]);
    },
    up: release,
  });

  return { touchProps, isHeld: (key: PadKey) => held.some((hold) => hold.key === key) };
}
