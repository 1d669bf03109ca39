import { STORE_UNAVAILABLE } from '@/services/billing/accessWords';
import { grantsAccess } from '@/services/billing/billingService';
import type { Access, BillingService, Offer } from '@/services/billing/billingService';
import { connectBilling } from '@/services/billing/connectBilling';
import { timestampOf } from '@/services/calendar/days';
import type { Slice } from '../storeShape';

export interface BillingSlice {
  isDemoStore: boolean;
  offer: Offer | null;
  isAtStore: boolean;
  storeMessage: string | null;
  connectStore(): void;
  checkAccess(): Promise<boolean>;
  loadOffer(): Promise<void>;
  buySubscription(): Promise<void>;
  restorePurchases(): Promise<void>;
  manageSubscription(): Promise<void>;
}

const REACH_LIMIT_MS = 10_000;

function withinLimit<Value>(call: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store is too slow')), REACH_LIMIT_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const billingSlice: Slice<BillingSlice> = (set, get) => {
  let billing: BillingService;
  let stopListening: (() => void) | undefined;
  let asked = 0;
  let newestAnswered = 0;

  const hasAccess = () => grantsAccess(get().records.Entitlement);

  /** Caches an answer however late it comes, unless a later question has been answered. */
  async function cache(answer: Access | Promise<Access>) {
    const turn = ++asked;
    const { status, expiresAt } = await answer;
    if (turn < newestAnswered) return;
    newestAnswered = turn;
    const hadAccess = hasAccess();
    get().changeRecords((records, now) => ({
      ...records,
      Entitlement: { status, ...(expiresAt && { expiresAt }), checkedAt: timestampOf(now) },
    }));
    if (hasAccess() && !hadAccess) set({ storeMessage: null });
  }

  /** One thing at a time, so that a double tap opens one sheet. The result is the message to show. */
  async function atTheStore(errand: () => Promise<string | null>) {
    if (get().isAtStore) return;
    set({ isAtStore: true, storeMessage: null });
    const storeMessage = await errand().catch(() => STORE_UNAVAILABLE);
    set({ isAtStore: false, storeMessage });
  }

  async function confirmPurchase(offer: Offer) {
    const answered = await withinLimit(get().checkAccess()).catch(() => false);
    // The store took the purchase, so a failed check must not lock the buyer out.
    if (!answered) await cache({ status: offer.trial ? 'trial' : 'active' });
    return hasAccess()
      ? null
      : 'The store reports no running subscription. Try again, or tap Restore.';
  }

  async function buy() {
    const shown = get().offer;
    // The limit is for reaching the store; the learner's time in its sheet has none.
    const offer = await withinLimit(billing.getOffer());
    set({ offer });
    if (offer.price !== shown?.price || !offer.trial !== !shown.trial) {
      return 'The offer has changed. Check it, then try again.';
    }

    const outcome = await (offer.trial ? billing.startTrial() : billing.subscribe());
    switch (outcome.result) {
      case 'purchased':
        return confirmPurchase(offer);
      case 'pending':
        return 'Your purchase is waiting for approval. Training opens as soon as it is approved.';
      case 'refused':
        return outcome.message;
      case 'cancelled':
        return null;
    }
  }

  return {
    isDemoStore: false,
    offer: null,
    isAtStore: false,
    storeMessage: null,

    connectStore() {
      stopListening?.();
      billing = connectBilling(() => get().records.Entitlement);
      stopListening = billing.onChange(() => void get().checkAccess());
      set({ isDemoStore: billing.isDemo });
      void get().checkAccess();
    },

    async checkAccess() {
      if (get().storage !== 'ready') return false;
      // An unknown answer leaves the cache as it is, until the app is next opened.
      return cache(billing.getEntitlement()).then(
        () => true,
        () => false
      );
    },

    loadOffer: () =>
      atTheStore(async () => {
        set({ offer: null });
        void get().checkAccess();
        set({ offer: await withinLimit(billing.getOffer()) });
        return null;
      }),

    buySubscription: () => atTheStore(buy),

    restorePurchases: () =>
      atTheStore(async () => {
        // Queued when it is answered, since checks made during the store's sign-in know nothing of it.
        await withinLimit(billing.restore().then(cache));
        return hasAccess() ? 'Your subscription is restored.' : 'No subscription found to restore.';
      }),

    manageSubscription: () =>
      billing.openManagement().catch(() =>
        set({
          storeMessage: billing.isDemo
            ? 'The demo store has no subscription page. On a phone, this opens the store’s.'
            : STORE_UNAVAILABLE,
        })
      ),
  };
};
