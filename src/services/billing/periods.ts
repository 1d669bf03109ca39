import { DAY_MS } from '@/services/calendar/days';
import type { Period } from './billingService';

const ISO_UNITS: Record<string, Period['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** Reads an ISO 8601 period as Google Play gives it: "P1M", or "P4W2D". */
export function parsePeriod(iso?: string | null): Period | undefined {
  if (!iso) return undefined;
  const weeksAndDays = /^P(\d+)W(\d+)D$/.exec(iso);
  if (weeksAndDays)
    return { unit: 'day', count: 7 * Number(weeksAndDays[1]) + Number(weeksAndDays[2]) };
  const [, count, letter = ''] = /^P(\d+)([DWMY])$/.exec(iso) ?? [];
  const unit = ISO_UNITS[letter];
  return unit && { unit, count: Number(count) };
}

export const isoPeriod = ({ count, unit }: Period) => `P${count}${unit.charAt(0).toUpperCase()}`;

export function endOfPeriod(startMs: number, { unit, count }: Period): string {
  if (unit === 'day' || unit === 'week') {
    return new Date(startMs + count * (unit === 'week' ? 7 : 1) * DAY_MS).toISOString();
  }
  const end = new Date(startMs);
  const dayOfMonth = end.getUTCDate();
  end.setUTCMonth(end.getUTCMonth() + count * (unit === 'year' ? 12 : 1));
  // A month from 31 January ends with February.
  if (end.getUTCDate() !== dayOfMonth) end.setUTCDate(0);
  return end.toISOString();
}
