import type { StateCreator } from 'zustand';
import type { Offer } from '@/services/billing/billingService';
import type { Moment } from '@/services/calendar/days';
import type { Records, Settings } from '@/services/records/records';
import type { PadKey, Round } from '@/services/round/roundMachine';
import type { RoundRequest } from '@/services/round/roundPlan';
import type { TrickId } from '@/services/tasks/task';

export interface RecordsSlice {
  storage: 'loading' | 'ready' | 'unreadable' | 'newer' | 'inOtherTab';
  records: Records;
  saveFailed: boolean;
  openStorage(options?: { takeOver: boolean }): Promise<void>;
  /** The one way to change records, so that every change is saved. */
  changeRecords(change: (records: Records, now: Moment) => Records): void;
  changeSettings(settings: Partial<Settings>): void;
  markLessonSeen(trickId: TrickId): void;
  resetProgress(): void;
  saveNow(): void;
}

export interface LifecycleSlice {
  /** Replaced only when the date or the time zone changes. */
  today: Moment;
  notice: { title: string; message: string } | null;
  followDate(): void;
  appLeft(): void;
  appReturned(): void;
  dismissNotice(): void;
}

export interface RoundSlice {
  /** The round on screen, or the last one. */
  round: Round | null;
  beginRound(request: RoundRequest): 'begun' | 'locked' | 'busy';
  taskDrawn(): void;
  pressKey(key: PadKey, at: number): void;
  quitRound(): void;
  suspendRound(): void;
  resumeRound(): void;
}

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

export type Trainer = RecordsSlice & LifecycleSlice & RoundSlice & BillingSlice;

export type Slice<Part> = StateCreator<Trainer, [], [], Part>;
