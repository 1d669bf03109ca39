import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device } from './fakeDevice';
import { disk } from './fakeDisk';
import { fakeNativeBilling } from './fakeNativeBilling';
import { launch, setAppState, wait } from './phone';
import { newPhone } from './storeDriver';

export const PLATFORMS = ['ios', 'android'] as const;
export const UNAVAILABLE = 'Store unavailable, try again';
export const A_MONTH_AGO = '2026-12-06T09:00:00.000Z';

export const cached = () => disk.data('Entitlement');
export const inRound = () => screen.queryByTestId('task-text') !== null;
/** Found by the only label that reaches a phone's spinner. */
export const spins = () =>
  !!screen.queryByLabelText('Contacting the store')?.props.accessibilityLabel;
export const fail = () => Promise.reject(new Error('No answer'));
export const after = (ms: number, value?) => new Promise((give) => setTimeout(give, ms, value));

/** A phone of that platform with its store, and this in its cache. */
export function phoneWithBilling(platform, entitlement: object) {
  jest.replaceProperty(Platform, 'OS', platform);
  newPhone({ records: { Entitlement: { checkedAt: A_MONTH_AGO, ...entitlement } } });
  return (device.billing = fakeNativeBilling(platform));
}

export async function launchWithBilling(platform, entitlement: object, prepare = (_billing) => {}) {
  const billing = phoneWithBilling(platform, entitlement);
  prepare(billing);
  await launch();
  return billing;
}

/** The system kills the app behind whatever covers it, and the learner opens it again. */
export async function restart() {
  await setAppState('background');
  screen.unmount();
  await launch();
  await wait(1);
}
