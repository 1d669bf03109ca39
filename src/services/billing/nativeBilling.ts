import type { Period } from './billingService';

/** The facts that `modules/native-billing` relays. It decides nothing. */
export interface NativeBilling {
  /** Null if the store does not know the product. */
  getProduct(productId: string): Promise<AppleProduct | GoogleProduct | null>;
  /** Sells the product as `getProduct` last read it. */
  purchase(productId: string, offerToken: string | null): Promise<NativeOutcome>;
  getPurchases(productId: string): Promise<NativePurchase[]>;
  isOnline(): Promise<boolean>;
  /** Brings the device's purchases up to date with the account. */
  sync(): Promise<void>;
  addListener(event: 'onPurchasesChanged', listener: () => void): unknown;
}

export interface AppleProduct {
  displayPrice: string;
  isEligibleForIntroOffer: boolean;
  introductoryOffer?: Period & { isFree: boolean };
}

export interface GoogleProduct {
  /** Only the offers that this account is eligible for. */
  offers: {
    offerToken: string;
    phases: { formattedPrice: string; priceMicros: number; billingPeriod: string }[];
  }[];
}

export interface NativeOutcome {
  code: 'purchased' | 'cancelled' | 'pending' | 'alreadyOwned' | 'failed';
  purchase?: NativePurchase | null;
  /** Only from the App Store, in the learner's language. */
  message?: string;
  /** Only from Google Play: a BillingResponseCode. */
  responseCode?: number;
}

export interface NativePurchase {
  productIds: string[];
  /** `notRenewed` is from the App Store only: it has run out, and its renewal is turned off. */
  state: 'purchased' | 'pending' | 'revoked' | 'unverified' | 'notRenewed';
  /** Only the App Store tells these two. */
  expiresAtMs?: number;
  isIntroductory?: boolean;
  /** Only from Google Play. */
  purchasedAtMs?: number;
}
