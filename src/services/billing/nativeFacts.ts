import { DAY_MS } from '@/services/calendar/days';
import type { Entitlement } from '@/services/records/records';
import { grantsAccess } from './billingService';
import type { Access, ListedAccess, Period, PurchaseOutcome, Refusal } from './billingService';
import type { AppleProduct, GoogleProduct, NativeOutcome, NativePurchase } from './nativeBilling';
import { endOfPeriod, parsePeriod } from './periods';

export interface Plan {
  price: string;
  trial?: Period;
  /** What Google Play needs in order to sell the trial, and the plan without it. */
  trialToken?: string;
  plainToken?: string;
}

export function planFrom(product: AppleProduct | GoogleProduct): Plan {
  if ('displayPrice' in product) {
    const offer = product.isEligibleForIntroOffer ? product.introductoryOffer : undefined;
    const trial = offer?.isFree ? { unit: offer.unit, count: offer.count } : undefined;
    return { price: product.displayPrice, trial };
  }
  const monthly = product.offers.filter(({ phases }) => phases.at(-1)?.billingPeriod === 'P1M');
  const plain = monthly.find(({ phases }) => phases.length === 1);
  const free = monthly.find(({ phases }) => phases.length === 2 && phases[0]?.priceMicros === 0);
  const price = (free ?? plain)?.phases.at(-1)?.formattedPrice;
  if (!price) throw new Error('The store offers no monthly plan');
  return {
    price,
    trial: parsePeriod(free?.phases[0]?.billingPeriod),
    trialToken: free?.offerToken,
    plainToken: plain?.offerToken,
  };
}

/** What the app knows when an answer comes. */
interface Known {
  cached: Entitlement;
  nowMs: number;
}

/** Google Play tells no trial state, so its end is worked out from what was ordered. */
function estimatedTrialEnd({ purchasedAtMs }: NativePurchase, { cached, nowMs }: Known) {
  if (cached.status === 'trial') return cached.expiresAt;
  const trial = parsePeriod(cached.orderedTrial);
  return trial && endOfPeriod(purchasedAtMs ?? nowMs, trial);
}

/** A purchase gives access even past its date: the store may be in a grace period. */
function accessThrough(purchase: NativePurchase, known: Known): Access {
  if (purchase.expiresAtMs) {
    const expiresAt = new Date(purchase.expiresAtMs).toISOString();
    return { status: purchase.isIntroductory ? 'trial' : 'active', expiresAt };
  }
  const expiresAt = estimatedTrialEnd(purchase, known);
  return expiresAt && Date.parse(expiresAt) > known.nowMs
    ? { status: 'trial', expiresAt }
    : { status: 'active' };
}

/** How long the store's list may lag behind a purchase that it has confirmed. */
const LISTING_LAG_MS = 3_600_000;

interface ListFacts extends Known {
  isOnline: boolean;
  /** Whether a cached expiry is the store's own date, and not an estimate. */
  tellsExpiry: boolean;
}

/** How long empty lists must last before they end a subscription that was due to renew. */
const UNLISTED_LIMIT_MS = 5 * DAY_MS;

/** iOS takes any Wi-Fi for online, so there an empty list may only mean that a renewal is unheard of. */
function accessWhileUnlisted({ cached, nowMs }: Known): ListedAccess | undefined {
  const { status, expiresAt, unlistedSince } = cached;
  // A start in the future comes from a clock that ran fast.
  if (!unlistedSince || Date.parse(unlistedSince) > nowMs) {
    return { status, expiresAt, unlistedSince: new Date(nowMs).toISOString() };
  }
  return nowMs - Date.parse(unlistedSince) < UNLISTED_LIMIT_MS ? undefined : { status: 'expired' };
}

/** Undefined when the list proves nothing. */
export function accessFrom(
  purchases: NativePurchase[],
  facts: ListFacts
): ListedAccess | undefined {
  const { cached, nowMs, isOnline, tellsExpiry } = facts;
  const inState = (state: NativePurchase['state']) => purchases.find((p) => p.state === state);

  const owned = inState('purchased');
  if (owned) return accessThrough(owned, facts);
  if (inState('unverified')) return undefined;
  if (cached.boughtAt && Math.abs(nowMs - Date.parse(cached.boughtAt)) < LISTING_LAG_MS) {
    return undefined;
  }
  if (inState('revoked')) return { status: 'expired' };

  const status = cached.status === 'none' ? 'none' : 'expired';
  const isPending = Boolean(inState('pending'));
  if (isPending && !grantsAccess(cached)) return { status, isPending };
  // Without internet both stores can say "nothing" to a payer.
  const paidUntil = tellsExpiry && grantsAccess(cached) && cached.expiresAt;
  if (!isOnline || (paidUntil && Date.parse(paidUntil) > nowMs)) return undefined;
  return paidUntil && !inState('notRenewed') ? accessWhileUnlisted(facts) : { status, isPending };
}

/** By Google Play's BillingResponseCode. */
const REFUSAL_REASONS: Record<number, Refusal['reason']> = {
  [-3]: 'connection', // SERVICE_TIMEOUT
  [-2]: 'unsupported', // FEATURE_NOT_SUPPORTED
  [-1]: 'connection', // SERVICE_DISCONNECTED
  2: 'connection', // SERVICE_UNAVAILABLE
  3: 'payment', // BILLING_UNAVAILABLE
  4: 'notSold', // ITEM_UNAVAILABLE
  12: 'connection', // NETWORK_ERROR
};

export function outcomeFrom(outcome: NativeOutcome, known: Known): PurchaseOutcome {
  const { code, purchase, message, responseCode = NaN } = outcome;
  if (code === 'pending' || code === 'cancelled') return { kind: code };
  if (code === 'failed') {
    return { kind: 'refused', reason: REFUSAL_REASONS[responseCode] ?? 'other', message };
  }
  // The App Store can answer a purchase with an old transaction that has run out.
  return purchase?.state === 'purchased' && (purchase.expiresAtMs ?? Infinity) > known.nowMs
    ? { kind: 'purchased', access: accessThrough(purchase, known) }
    : { kind: 'unproven' };
}
