import { subscriptionProductId } from '../../../identifiers.json';

const productIds = [subscriptionProductId];
const MONTH_MS = 31 * 86_400_000;
const paid = { formattedPrice: '4,99 €', priceMicros: 4_990_000, billingPeriod: 'P1M' };
const free = { formattedPrice: 'Free', priceMicros: 0, billingPeriod: 'P1M' };

export const NEVER = new Promise(() => {});

/** The native side of billing, giving only the facts that its platform's store gives. */
export function fakeNativeBilling(platform: 'ios' | 'android') {
  const isApple = platform === 'ios';
  let listener = () => {};

  const purchaseWith = (facts = {}) => ({
    productIds,
    state: 'purchased',
    ...(isApple
      ? { expiresAtMs: Date.now() + MONTH_MS, isIntroductory: false }
      : { purchasedAtMs: Date.now() }),
    ...facts,
  });

  const billing = {
    eligible: true,
    online: true,
    purchases: [],
    /** How long a new purchase takes to appear in `purchases`. */
    listingLagMs: 0,
    /** The offer token of each purchase sheet that was asked for. */
    sheets: [],
    /** What the learner, or the store, does in the sheet. */
    sheet: async (): Promise<{ code: string }> => ({ code: 'purchased' }),
    /** Awaited by every question to the store. */
    reach: async (): Promise<unknown> => undefined,

    own: (facts = {}) => void (billing.purchases = [purchaseWith(facts)]),
    announce: () => listener(),

    /** The store takes an order: at the end of the sheet, or on its approval. */
    sell() {
      const purchase = purchaseWith(isApple && { isIntroductory: billing.eligible });
      const list = () => (billing.purchases = [purchase]);
      billing.eligible = false;
      if (billing.listingLagMs) setTimeout(list, billing.listingLagMs);
      else list();
      return purchase;
    },

    async getProduct() {
      const { eligible } = billing;
      await billing.reach();
      const introductoryOffer = { isFree: true, unit: 'month', count: 1 };
      const trial = eligible ? [{ offerToken: 'trial', phases: [free, paid] }] : [];
      return isApple
        ? { displayPrice: '4,99 €', isEligibleForIntroOffer: eligible, introductoryOffer }
        : { offers: [...trial, { offerToken: 'plain', phases: [paid] }] };
    },
    async purchase(_productId, offerToken) {
      billing.sheets.push(offerToken);
      const outcome = await billing.sheet();
      const purchase = outcome.code === 'purchased' ? billing.sell() : undefined;
      // Only Google Play lists a pending purchase, and announces its own sheet's.
      if (!isApple && outcome.code === 'pending') billing.own({ state: 'pending' });
      if (!isApple && ['purchased', 'pending'].includes(outcome.code)) billing.announce();
      return { purchase, ...outcome };
    },
    async getPurchases() {
      const { purchases } = billing;
      await billing.reach();
      return purchases;
    },
    isOnline: async () => billing.online,
    sync: () => billing.reach(),
    /** A new listener is a new process's, so the old one is gone. */
    addListener: (_event, next) => void (listener = next),
  };
  return billing;
}
