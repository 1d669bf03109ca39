import { Platform } from 'react-native';
import { androidPackage, subscriptionProductId } from '../../../identifiers.json';

/** The one place that names a store. A release bundle keeps only its own platform's branch. */
export function platformBilling() {
  if (Platform.OS === 'ios') {
    return {
      name: 'the App Store',
      managementUrl: 'https://apps.apple.com/account/subscriptions',
      tellsExpiry: true,
    };
  } else {
    return {
      name: Platform.OS === 'web' ? 'your phone’s app store' : 'Google Play',
      managementUrl: `https://play.google.com/store/account/subscriptions?package=${androidPackage}&sku=${subscriptionProductId}`,
      tellsExpiry: false,
    };
  }
}
