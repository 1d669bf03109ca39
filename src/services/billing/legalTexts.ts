export const LEGAL_TEXTS = {
  terms: {
    title: 'Terms of use',
    paragraphs: [
      'You may use Mental Math Training for your own learning on the devices that use your store account.',
      'Training needs a subscription or its free trial. Your progress and the trick lessons stay open without one.',
      'The subscription is billed monthly by the App Store or Google Play, at the price shown before you buy. It renews automatically unless you cancel at least 24 hours before the current period ends. A free trial turns into a paid subscription in the same way.',
      'You cancel in your store account, which Manage subscription opens. Access lasts to the end of the period that is paid for. Deleting the app does not cancel. The store handles refunds.',
      'The standard licence terms of your store apply too. Nothing here limits your rights under consumer law.',
    ],
  },
  privacy: {
    title: 'Privacy',
    paragraphs: [
      'Your answers, levels, streak and settings are stored on this device and nowhere else. There is no account, no advertising and no tracking.',
      'The app contacts only the App Store or Google Play, to show the price, take a purchase and check your subscription. The store handles the payment under its own privacy policy. The app never sees your name or payment details.',
      'Progress is left out of cloud backups, so it does not move to a new phone. Reset all progress in Settings, or deleting the app, erases it.',
    ],
  },
} as const;

export type LegalTopic = keyof typeof LEGAL_TEXTS;
