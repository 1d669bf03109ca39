import type { Period } from './billingService';

/** The facts that `modules/store-billing` relays. It decides nothing. */
export interface NativeStore {
  /** Null if the store does not know the product. */
  getProduct(productId: string): Promise<AppleProduct | GoogleProduct | null>;
  purchase(productId: string, offerToken: string | null): Promise<NativeOutcome>;
  getPurchases(): Promise<NativePurchase[]>;
  isOnline(): Promise<boolean>;
  /** Brings the device's purchases up to date with the account. */
  sync(): Promise<void>;
  addListener(event: 'onPurchasesChanged', listener: () => void): { remove(): void };
}

export interface AppleProduct {
  store: 'apple';
  displayPrice: string;
  isEligibleForIntroOffer: boolean;
  introductoryOffer?: Period & { isFree: boolean };
}

export interface GoogleProduct {
  store: 'google';
  /** Only the offers that this account is eligible for. */
  offers: {
    offerToken: string;
    phases: { formattedPrice: string; priceMicros: number; billingPeriod: string }[];
  }[];
}

export interface NativeOutcome {
  code: 'purchased' | 'cancelled' | 'pending' | 'alreadyOwned' | 'failed';
  message?: string;
}

export interface NativePurchase {
  productIds: string[];
  state: 'purchased' | 'pending' | 'revoked' | 'unverified';
  /** Only the App Store tells these two. */
  expiresAtMs?: number;
  isIntroductory?: boolean;
}
