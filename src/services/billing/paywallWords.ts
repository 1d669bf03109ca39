import { dayInWords } from '@/services/calendar/dayNames';
import { DAY_MS, dayOf, dayOfTimestamp, type Moment } from '@/services/calendar/days';
import { counted } from '@/services/numbers/numberWords';
import type { Access, Offer, Period, Refusal } from './billingService';
import type { BillingState, ErrandResult } from './purchaseWorkflow';

export const BENEFITS = [
  'A daily workout that adapts and trains your weak skills',
  'Worked steps for every miss',
  'Practice, sprints and tricks',
];

/** Follows "the first" or "the free": "month", "14 days". */
export const periodWords = ({ count, unit }: Period) => (count === 1 ? unit : counted(count, unit));

const RENEWS = 'The subscription renews automatically until you cancel.';
const cancelBefore = (end: string) =>
  `cancel under Manage subscription at least 24 hours before ${end} ends.`;
const TO_PAY_NOTHING = `To pay nothing, ${cancelBefore('the trial')}`;
const TO_STOP_LATE =
  'To stop it, cancel under Manage subscription now. The first month may already be charged.';
const TO_STOP = `To stop it, ${cancelBefore('a month')}`;

function trialEndWords({ expiresAt }: Access, now: Moment) {
  const day = expiresAt && dayOfTimestamp(expiresAt, now);
  return day && day >= dayOf(now) ? `on ${dayInWords(day)}` : 'when the trial ends';
}

/** What is charged and when, and how to cancel: both stores require it beside the offer. */
export function chargeWords(access: Access, offer: Offer | null, now: Moment): string | null {
  const price = offer ? `${offer.price} per month` : 'the monthly price';
  if (access.status === 'trial') {
    const start = trialEndWords(access, now);
    const isLastDay = access.expiresAt && Date.parse(access.expiresAt) - now.epochMs < DAY_MS;
    const advice = isLastDay ? TO_STOP_LATE : TO_PAY_NOTHING;
    return `Unless you cancel, charging begins ${start}, at ${price}. ${RENEWS} ${advice}`;
  }
  if (access.status !== 'active' && !offer) return null;
  return access.status !== 'active' && offer?.trial
    ? `After the free ${periodWords(offer.trial)}, your store account is charged ${price}. ${RENEWS} ${TO_PAY_NOTHING}`
    : `Your store account is charged ${price}. ${RENEWS} ${TO_STOP}`;
}

const REFUSALS: Record<Refusal['reason'], string> = {
  payment: 'The store could not take the payment. Check your payment method.',
  notSold: 'The store does not offer this subscription to your account.',
  unsupported: 'Update the store’s app, then try again.',
  connection: 'The store is out of reach. Check your connection, then try again.',
  other: 'The store could not complete the purchase. Try again later.',
};

const RESULTS: Record<Exclude<ErrandResult['kind'], 'refused'>, string> = {
  unavailable: 'Store unavailable, try again',
  offerChanged: 'The offer has changed. Check it, then try again.',
  purchased: 'All set. Training is open.',
  pending: 'Your purchase is waiting for approval. Training opens after that.',
  nothingRunning: 'The store reports no running subscription. Try again, or tap Restore.',
  restored: 'Your subscription is restored.',
  nothingToRestore: 'No subscription found to restore.',
  noDemoPage: 'The demo store has no subscription page.',
};

export function resultWords({ result, isPending }: BillingState): string | null {
  if (!result) return isPending ? RESULTS.pending : null;
  if (result.kind === 'refused') return result.message || REFUSALS[result.reason];
  return RESULTS[result.kind];
}
