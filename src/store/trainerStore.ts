import { create } from 'zustand';
import { billingSlice } from './slices/billingSlice';
import { lifecycleSlice } from './slices/lifecycleSlice';
import { recordsSlice } from './slices/recordsSlice';
import { roundSlice } from './slices/roundSlice';
import type { Slice, Trainer } from './storeShape';

export const trainerState: Slice<Trainer> = (...store) => ({
  ...recordsSlice(...store),
  ...lifecycleSlice(...store),
  ...roundSlice(...store),
  ...billingSlice(...store),
});

export const useTrainer = create(trainerState);

/** For calling actions, which needs no subscription. */
export const trainer = useTrainer.getState;
