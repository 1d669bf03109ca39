import identifiers from '../../../identifiers.json';

const productIds = [identifiers.subscriptionProductId];
const MONTH_MS = 31 * 86_400_000;
const paid = { formattedPrice: '4,99 €', priceMicros: 4_990_000, billingPeriod: 'P1M' };
const free = { formattedPrice: 'Free', priceMicros: 0, billingPeriod: 'P1M' };

export const NEVER = new Promise(() => {});

/** The native side of billing, giving only the facts that its platform's store gives. */
export function fakeNativeStore(platform: 'ios' | 'android') {
  const listeners = new Set<() => void>();
  const store = {
    eligible: true,
    online: true,
    purchases: [],
    /** The offer token of each purchase sheet that was opened. */
    sheets: [],
    /** What the learner, or the store, does in the sheet. */
    sheet: async () => ({ code: 'purchased' }) as { code: string; message?: string },
    /** Awaited by every call that reaches the store. */
    reach: async (): Promise<unknown> => undefined,

    own(facts = {}) {
      const apple = { expiresAtMs: Date.now() + MONTH_MS, isIntroductory: false };
      store.purchases = [
        { productIds, state: 'purchased', ...(platform === 'ios' && apple), ...facts },
      ];
    },
    announce: () => listeners.forEach((listener) => listener()),

    async getProduct() {
      await store.reach();
      const introductoryOffer = { isFree: true, unit: 'month', count: 1 };
      const trial = store.eligible ? [{ offerToken: 'trial', phases: [free, paid] }] : [];
      return platform === 'ios'
        ? {
            store: 'apple',
            displayPrice: '4,99 €',
            isEligibleForIntroOffer: store.eligible,
            introductoryOffer,
          }
        : { store: 'google', offers: [...trial, { offerToken: 'plain', phases: [paid] }] };
    },
    async purchase(_productId, offerToken) {
      store.sheets.push(offerToken);
      const outcome = await store.sheet();
      if (outcome.code === 'purchased') {
        store.own(platform === 'ios' ? { isIntroductory: store.eligible } : {});
        store.eligible = false;
        if (platform === 'android') store.announce();
      }
      return outcome;
    },
    async getPurchases() {
      const { purchases } = store;
      await store.reach();
      return purchases;
    },
    isOnline: async () => store.online,
    sync: () => store.reach(),
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return store;
}
