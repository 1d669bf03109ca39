import type { Entitlement } from '@/services/records/records';

export interface Period {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Offer {
  productId: string;
  /** Per month, as the store writes it. */
  price: string;
  /** Absent for a learner who is not eligible. */
  trial?: Period;
}

export type Access = Pick<Entitlement, 'status' | 'expiresAt'>;

export interface ListedAccess extends Access, Pick<Entitlement, 'unlistedSince'> {
  /** The store lists a purchase that waits for approval or payment. */
  isPending?: boolean;
}

export interface Refusal {
  kind: 'refused';
  reason: 'payment' | 'notSold' | 'unsupported' | 'connection' | 'other';
  /** The store's own words, where it has any for a learner. */
  message?: string;
}

export type PurchaseOutcome =
  | { kind: 'purchased'; access: Access }
  /** A success that shows no running subscription, so that only the store's list can tell. */
  | { kind: 'unproven' }
  | { kind: 'pending' }
  | { kind: 'cancelled' }
  | Refusal;

/** A call rejects whenever the store's answer is unknown. */
export interface BillingService {
  readonly isDemo: boolean;
  getOffer(): Promise<Offer>;
  startTrial(): Promise<PurchaseOutcome>;
  subscribe(): Promise<PurchaseOutcome>;
  /** Re-reads the account's purchases, for `getEntitlement` to tell. May ask for a sign-in. */
  restore(): Promise<void>;
  getEntitlement(): Promise<ListedAccess>;
  openManagement(): Promise<void>;
  /** Calls back whenever the store reports a change. */
  onChange(listener: () => void): void;
}

export const grantsAccess = ({ status }: Access) => status === 'trial' || status === 'active';
