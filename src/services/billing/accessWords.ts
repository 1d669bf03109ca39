import { dayOf, dayOfTimestamp, daysBetween, type Moment } from '@/services/calendar/days';
import { counted } from '@/services/statistics/figureWords';
import { grantsAccess, type Access, type Offer, type Period } from './billingService';

export const STORE_UNAVAILABLE = 'Store unavailable, try again';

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

/** Follows "the first" or "the free": "month", "14 days". */
export const periodWords = ({ count, unit }: Period) => (count === 1 ? unit : counted(count, unit));

/** What both stores require beside the purchase button. */
export const renewalWords = ({ price, trial }: Offer) =>
  (trial
    ? `After the free ${periodWords(trial)}, your store account is charged ${price} per month. `
    : `Your store account is charged ${price} per month. `) +
  'The subscription renews automatically until you cancel. Cancel at any time under Manage ' +
  `subscription, at least 24 hours before ${trial ? 'the trial or ' : ''}a month ends.`;
