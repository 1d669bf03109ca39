import type { StateCreator } from 'zustand';
import type { BillingSlice } from './slices/billingSlice';
import type { LifecycleSlice } from './slices/lifecycleSlice';
import type { RecordsSlice } from './slices/recordsSlice';
import type { RoundSlice } from './slices/roundSlice';

export type Trainer = RecordsSlice & LifecycleSlice & RoundSlice & BillingSlice;

export type Slice<Part> = StateCreator<Trainer, [], [], Part>;
