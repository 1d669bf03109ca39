import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { Access, BillingService } from './billingService';
import { createLocalBilling } from './localBilling';
import type { NativeStore } from './nativeStore';
import { createStoreBilling } from './storeBilling';

/** A release build for a phone never gets the demo store. */
export function connectBilling(cachedAccess: () => Access): BillingService {
  const native = requireOptionalNativeModule<NativeStore>('StoreBilling');
  return Platform.OS === 'web' || (__DEV__ && !native)
    ? createLocalBilling(cachedAccess())
    : createStoreBilling(native, cachedAccess);
}
