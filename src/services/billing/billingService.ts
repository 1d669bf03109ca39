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

export type PurchaseOutcome =
  { result: 'purchased' | 'cancelled' | 'pending' } | { result: 'refused'; message: string };

/** A call rejects whenever the store's answer is unknown. */
export interface BillingService {
  readonly isDemo: boolean;
  getOffer(): Promise<Offer>;
  startTrial(): Promise<PurchaseOutcome>;
  subscribe(): Promise<PurchaseOutcome>;
  restore(): Promise<Access>;
  getEntitlement(): Promise<Access>;
  openManagement(): Promise<void>;
  /** Calls back when the store reports a change. Returns a function that stops listening. */
  onChange(listener: () => void): () => void;
}

export const grantsAccess = ({ status }: Access) => status === 'trial' || status === 'active';
