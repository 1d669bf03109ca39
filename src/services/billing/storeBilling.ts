import { Linking, Platform } from 'react-native';
import identifiers from '../../../identifiers.json';
import type { Access, BillingService, PurchaseOutcome } from './billingService';
import type { NativeStore } from './nativeStore';
import { endOfPeriod } from './periods';
import { accessFrom, planFrom, type Plan } from './storeFacts';

const { subscriptionProductId: productId, androidPackage } = identifiers;

const managementUrl = () =>
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : `https://play.google.com/store/account/subscriptions?package=${androidPackage}&sku=${productId}`;

/** Billing through the App Store or Google Play. Without the native side, every answer is unknown. */
export function createStoreBilling(
  native: NativeStore | null,
  cachedAccess: () => Access
): BillingService {
  let plan: Plan | undefined;
  let trialEndIfBought: string | undefined;

  function store(): NativeStore {
    if (!native) throw new Error('This build has no store');
    return native;
  }

  async function fetchPlan(): Promise<Plan> {
    const product = await store().getProduct(productId);
    if (!product) throw new Error(`The store does not sell ${productId}`);
    return (plan = planFrom(product));
  }

  async function buy(withTrial: boolean): Promise<PurchaseOutcome> {
    const { trial, trialToken, plainToken } = plan ?? (await fetchPlan());
    // Set before the sheet opens, since the store's update can arrive ahead of its outcome.
    trialEndIfBought = withTrial && trial ? endOfPeriod(Date.now(), trial) : undefined;
    const { code, message } = await store().purchase(
      productId,
      (withTrial ? trialToken : plainToken) ?? null
    );
    if (code === 'purchased' || code === 'pending') return { result: code };
    trialEndIfBought = undefined;
    if (code === 'failed')
      return { result: 'refused', message: message || 'The store refused the purchase.' };
    return { result: code === 'alreadyOwned' ? 'purchased' : code };
  }

  async function getEntitlement(): Promise<Access> {
    const wasOnline = await store().isOnline();
    const purchases = await store().getPurchases();
    const online = wasOnline && (await store().isOnline());
    const cached = cachedAccess();
    const cachedTrialEnd = cached.status === 'trial' ? cached.expiresAt : undefined;
    const access = accessFrom({
      purchases: purchases.filter((purchase) => purchase.productIds.includes(productId)),
      online,
      cached,
      estimatedTrialEnd: cachedTrialEnd ?? trialEndIfBought,
      nowMs: Date.now(),
    });
    if (!access) throw new Error('The store gave no usable answer');
    return access;
  }

  return {
    isDemo: false,
    async getOffer() {
      const { price, trial } = await fetchPlan();
      return { productId, price, trial };
    },
    startTrial: () => buy(true),
    subscribe: () => buy(false),
    async restore() {
      await store().sync();
      return getEntitlement();
    },
    getEntitlement,
    async openManagement() {
      await Linking.openURL(managementUrl());
    },
    onChange(listener) {
      const subscription = native?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
  };
}
