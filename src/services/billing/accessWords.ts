import { dayOf, dayOfTimestamp, daysBetween, type Moment } from '@/services/calendar/days';
import { counted } from '@/services/numbers/numberWords';
import { grantsAccess, type Access } from './billingService';

function trialWords(expiresAt: Access['expiresAt'], now: Moment): string {
  const days = expiresAt ? daysBetween(dayOf(now), dayOfTimestamp(expiresAt, now)) : -1;
  if (days < 0) return 'Free trial';
  return days === 0 ? 'Free trial: last day' : `Free trial: ${counted(days, 'day')} left`;
}

export function accessWords({ status, expiresAt }: Access, now: Moment): string {
  if (status === 'trial') return trialWords(expiresAt, now);
  return { none: 'Not subscribed', active: 'Subscribed', expired: 'Subscription expired' }[status];
}

export function bannerWords(access: Access, now: Moment): string | null {
  if (access.status === 'active') return null;
  return grantsAccess(access) ? accessWords(access, now) : 'Subscription needed';
}
