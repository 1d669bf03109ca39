import { Linking } from 'react-native';
import type { Entitlement } from '@/services/records/records';
import { subscriptionProductId as productId } from '../../../identifiers.json';
import type { BillingService } from './billingService';
import type { NativeBilling } from './nativeBilling';
import { accessFrom, outcomeFrom, planFrom, type Plan } from './nativeFacts';
import { platformBilling } from './platformBilling';

/** Billing through the phone's own store. Without the native side, every answer is unknown. */
export function createPhoneBilling(
  nativeModule: NativeBilling | null,
  cached: () => Entitlement
): BillingService {
  const { managementUrl, tellsExpiry } = platformBilling();
  const known = () => ({ cached: cached(), nowMs: Date.now() });
  let plan: Plan | undefined;

  function native(): NativeBilling {
    if (!nativeModule) throw new Error('This build has no billing module');
    return nativeModule;
  }

  async function buy(offerToken: string | null = null) {
    const outcome = await native().purchase(productId, offerToken);
    return outcomeFrom(outcome, known());
  }

  return {
    isDemo: false,

    async getOffer() {
      const product = await native().getProduct(productId);
      if (!product) throw new Error(`The store does not sell ${productId}`);
      plan = planFrom(product);
      return { productId, price: plan.price, trial: plan.trial };
    },

    startTrial: () => buy(plan?.trialToken),
    subscribe: () => buy(plan?.plainToken),
    restore: async () => native().sync(),

    async getEntitlement() {
      const wasOnline = await native().isOnline();
      const purchases = await native().getPurchases(productId);
      const isOnline = wasOnline && (await native().isOnline());
      const access = accessFrom(
        purchases.filter(({ productIds }) => productIds.includes(productId)),
        { ...known(), isOnline, tellsExpiry }
      );
      if (!access) throw new Error('The store gave no usable answer');
      return access;
    },

    openManagement: async () => Linking.openURL(managementUrl),
    onChange: (listener) => void nativeModule?.addListener('onPurchasesChanged', listener),
  };
}
