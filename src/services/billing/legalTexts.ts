import { contact, publisher } from '../../../identifiers.json';

export const LEGAL_TITLES = { terms: 'Terms of use', privacy: 'Privacy policy' };

export type LegalTopic = keyof typeof LEGAL_TITLES;

// Empty until the owner fills them in, which `npm run release` insists on.
const imprint =
  publisher && contact
    ? [`Mental Math Training is published by ${publisher}. Contact: ${contact}`]
    : [];

/** The paragraphs of each text, for an app that `seller` sells: "the App Store". */
export const legalTexts = (seller: string): Record<LegalTopic, string[]> => ({
  terms: [
    'You may use Mental Math Training for your own learning on the devices that use your store account.',
    'Training needs a subscription or its free trial. Your progress and the trick lessons stay open without one.',
    `The subscription is billed monthly by ${seller}, at the price shown before you buy. It renews automatically unless you cancel at least 24 hours before the current period ends. A free trial turns into a paid subscription in the same way.`,
    'You cancel in your store account, which Manage subscription opens. Access lasts to the end of the period that is paid for. Deleting the app does not cancel. The store handles refunds.',
    'The standard licence terms of your store apply too. Nothing here limits your rights under consumer law.',
    ...imprint,
  ],
  privacy: [
    'Mental Math Training keeps your answers, levels, streak and settings on your device, and sends them nowhere. There is no account, no advertising and no tracking.',
    `The app contacts only ${seller}, to show the price, take a purchase and check your subscription. The store handles the payment under its own privacy policy. The app never sees your name or payment details.`,
    'Progress is left out of cloud backups. A direct transfer from your phone to a new one may copy it. Reset all progress in Settings, or deleting the app, erases it from the device.',
    ...imprint,
  ],
});
