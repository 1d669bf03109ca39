import { requireOptionalNativeModule } from 'expo';
import type { Entitlement } from '@/services/records/records';
import type { BillingService } from './billingService';
import { createLocalBilling } from './localBilling';
import type { NativeBilling } from './nativeBilling';
import { createPhoneBilling } from './phoneBilling';

/** A release build for a phone never gets the demo store. */
export function chooseBilling(cached: () => Entitlement): BillingService {
  const native = requireOptionalNativeModule<NativeBilling>('NativeBilling');
  return __DEV__ && !native ? createLocalBilling(cached) : createPhoneBilling(native, cached);
}
