import { requireOptionalNativeModule } from 'expo';
import type { Moment } from '@/services/calendar/days';

// Hermes keeps the time zone it started in, so on phones the platform is asked.
export const platformCalendar = requireOptionalNativeModule<{
  utcOffsetMinutes(): number;
  firstWeekday(): number;
}>('LocalTimeZone');

export function currentMoment(): Moment {
  const date = new Date();
  return {
    epochMs: date.getTime(),
    utcOffsetMinutes: platformCalendar?.utcOffsetMinutes() ?? -date.getTimezoneOffset(),
  };
}

/**
 * The clock that touches and keys are stamped with too: `mach_absolute_time` on iOS,
 * `CLOCK_MONOTONIC` on Android, the page's time in a browser. So a stamp needs no conversion.
 */
export const monotonicMs = () => performance.now();
