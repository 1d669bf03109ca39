import { requireOptionalNativeModule } from 'expo';
import type { Moment } from '@/services/calendar/days';

// Hermes keeps the time zone it started in, so on phones the platform is asked.
const platformZone = requireOptionalNativeModule<{ utcOffsetMinutes(): number }>('LocalTimeZone');

export function currentMoment(): Moment {
  const date = new Date();
  return {
    epochMs: date.getTime(),
    utcOffsetMinutes: platformZone?.utcOffsetMinutes() ?? -date.getTimezoneOffset(),
  };
}

export const monotonicMs = () => performance.now();
