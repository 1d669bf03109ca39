import { chooseBilling } from '@/services/billing/chooseBilling';
import { createPurchaseWorkflow } from '@/services/billing/purchaseWorkflow';
import type { BillingState, PurchaseWorkflow } from '@/services/billing/purchaseWorkflow';
import type { Slice } from '../storeShape';

export interface BillingSlice {
  billing: BillingState & { isDemo: boolean };
  checkAccess(): Promise<void>;
  loadOffer(): Promise<void>;
  /** Stops waiting for the store. A purchase whose sheet has opened still counts. */
  leavePaywall(): void;
  buySubscription(): Promise<void>;
  restorePurchases(): Promise<void>;
  manageSubscription(): Promise<void>;
}

export const billingSlice: Slice<BillingSlice> = (set, get) => {
  const read = () => get().records.Entitlement;
  const show = (change: Partial<BillingSlice['billing']>) =>
    set({ billing: { ...get().billing, ...change } });

  function connect() {
    const service = chooseBilling(read);
    show({ isDemo: service.isDemo });
    return createPurchaseWorkflow(service, {
      read,
      write: (Entitlement) => get().changeRecords((records) => ({ ...records, Entitlement })),
      state: () => get().billing,
      show,
    });
  }

  let connected: PurchaseWorkflow | undefined;
  const workflow = () => (connected ??= connect());

  return {
    billing: { isDemo: false, offer: null, isBusy: false, isPending: false, result: null },
    async checkAccess() {
      if (get().storage === 'ready') await workflow().checkAccess();
    },
    loadOffer: () => workflow().loadOffer(),
    leavePaywall: () => workflow().leave(),
    buySubscription: () => workflow().buy(),
    restorePurchases: () => workflow().restore(),
    manageSubscription: () => workflow().manage(),
  };
};
