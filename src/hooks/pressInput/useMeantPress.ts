import { useContext, useId } from 'react';
import { monotonicMs } from '@/services/device/clock';
import { admitPress, ignorePress, SETTLE_MS, type Press } from './presses';
import { SettlingSince, useShownAt } from './settling';
import { usePressStart } from './usePressStart';

/**
 * Tells a press that was meant for this control from one meant for what was there before. Spread
 * `watchProps` on the control, and ask `isMeant` once per press. Controls that share a `control`
 * name count as one, so that a double tap acts on both.
 */
export function useMeantPress(control?: string) {
  const ownName = useId();
  const shownAt = useShownAt();
  const settlingSince = useContext(SettlingSince);
  const { watchProps, takeTouch } = usePressStart();

  function admits(touch?: Press) {
    const now = monotonicMs();
    const press = touch ?? { spot: 'focus', at: now };
    const settledAt = settlingSince ? settlingSince.current + SETTLE_MS : -Infinity;
    if (press.at < Math.max(shownAt.current, settledAt)) return ignorePress(press, now);
    return admitPress(control ?? ownName, press, now);
  }

  return { watchProps, isMeant: () => admits(takeTouch()), isMeantWithoutTouch: () => admits() };
}
