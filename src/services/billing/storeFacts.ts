import type { Access, Period } from './billingService';
import type { AppleProduct, GoogleProduct, NativePurchase } from './nativeStore';
import { parsePeriod } from './periods';

export interface Plan {
  price: string;
  trial?: Period;
  /** What Google Play needs in order to sell the trial, and the plan without it. */
  trialToken?: string;
  plainToken?: string;
}

export function planFrom(product: AppleProduct | GoogleProduct): Plan {
  if (product.store === 'apple') {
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
    trial: parsePeriod(free?.phases[0]?.billingPeriod ?? ''),
    trialToken: free?.offerToken,
    plainToken: plain?.offerToken,
  };
}

export interface AccessFacts {
  /** Of this app's product. */
  purchases: NativePurchase[];
  online: boolean;
  cached: Access;
  /** Google Play tells no trial state, so this estimate stands in. It never ends access. */
  estimatedTrialEnd: string | undefined;
  nowMs: number;
}

/** Undefined when the facts prove nothing. */
export function accessFrom(facts: AccessFacts): Access | undefined {
  const { purchases, online, cached, estimatedTrialEnd, nowMs } = facts;
  const inState = (state: NativePurchase['state']) => purchases.find((p) => p.state === state);

  // Listed means entitled, even past its date: the store may be in a grace period.
  const owned = inState('purchased');
  if (owned?.expiresAtMs) {
    const expiresAt = new Date(owned.expiresAtMs).toISOString();
    return { status: owned.isIntroductory ? 'trial' : 'active', expiresAt };
  }
  if (owned) {
    const inTrial = estimatedTrialEnd && Date.parse(estimatedTrialEnd) > nowMs;
    return inTrial ? { status: 'trial', expiresAt: estimatedTrialEnd } : { status: 'active' };
  }
  if (inState('unverified')) return undefined;
  if (inState('revoked')) return { status: 'expired' };
  // Offline, both stores can say "nothing" to someone who pays.
  if (!online) return undefined;
  return { status: cached.status === 'none' ? 'none' : 'expired' };
}
