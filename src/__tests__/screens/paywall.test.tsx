import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { device } from '../support/fakeDevice';
import { disk } from '../support/fakeDisk';
import { fakeNativeStore, NEVER } from '../support/fakeNativeStore';
import { launch, press, pressElement, setAppState, shows, wait } from '../support/phone';
import { newPhone, setClock } from '../support/storeDriver';

const UNAVAILABLE = 'Store unavailable, try again';
const A_MONTH_AGO = '2026-12-06T09:00:00.000Z';
const status = () => disk.data('Entitlement').status;
const inRound = () => screen.queryByTestId('task-text') !== null;
const spins = () => screen.queryByLabelText('Contacting the store') !== null;
const fail = () => Promise.reject(new Error('No store'));

function later() {
  let release;
  const promise = new Promise((resolve) => (release = resolve));
  return { promise, release };
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  async function open(cached: string, prepare = (_store) => {}) {
    newPhone({ records: { Entitlement: { status: cached, checkedAt: A_MONTH_AGO } } });
    const store = (device.store = fakeNativeStore(platform));
    prepare(store);
    await launch();
    return store;
  }

  test('a new learner starts the trial, and the round that was asked for begins', async () => {
    const store = await open('none');
    await press('Daily workout');
    expect(['4,99 € per month', /renews automatically/, /Demo store/].map(shows)).toEqual([
      true,
      true,
      false,
    ]);
    await press('Start free trial');
    expect([inRound(), status(), store.sheets]).toEqual([
      true,
      'trial',
      [platform === 'ios' ? null : 'trial'],
    ]);
    await press('Back', 'Quit');
    expect(shows('Free trial: 31 days left')).toBe(true);
  });

  test('someone who has had the trial subscribes, and Home shows no banner', async () => {
    const store = await open('expired', (s) => (s.eligible = false));
    await press('Subscription needed', 'Subscribe');
    expect([shows('Subscribed'), store.sheets]).toEqual([
      true,
      [platform === 'ios' ? null : 'plain'],
    ]);
    await press('Back');
    expect(screen.queryByTestId('access-banner')).toBeNull();
  });

  test('a double tap opens one sheet, in which the learner may take a minute', async () => {
    const sheet = later();
    const store = await open('none', (s) => (s.sheet = () => sheet.promise));
    await press('Daily workout');
    const button = screen.getByRole('button', { name: 'Start free trial' });
    pressElement(button);
    pressElement(button);
    await wait(60_000);
    expect([store.sheets.length, shows(UNAVAILABLE)]).toEqual([1, false]);
    sheet.release({ code: 'purchased' });
    await wait(1);
    expect(inRound()).toBe(true);
  });

  test.each([
    [{ code: 'cancelled' }, 'Start free trial'],
    [{ code: 'failed', message: 'Card <b>declined</b>' }, 'Card <b>declined</b>'],
    [{ code: 'pending' }, /waiting for approval/],
  ])('the outcome %j leaves the cache as it was', async (outcome, words) => {
    await open('none', (s) => (s.sheet = async () => outcome));
    await press('Daily workout');
    const before = disk.data('Entitlement');
    await press('Start free trial');
    expect([shows(words), shows(UNAVAILABLE), disk.data('Entitlement')]).toEqual([
      true,
      false,
      before,
    ]);
  });

  test('a purchase that is approved later counts', async () => {
    const store = await open('none', (s) => (s.sheet = async () => ({ code: 'pending' })));
    await press('Daily workout', 'Start free trial');
    store.own();
    store.announce();
    await wait(1);
    expect(inRound()).toBe(true);
  });

  test('a slow store gets a spinner for 10 s, then a message and a retry', async () => {
    const store = await open('none', (s) => (s.reach = () => NEVER));
    await press('Daily workout');
    await wait(9900);
    expect([spins(), shows(UNAVAILABLE)]).toEqual([true, false]);
    await wait(100);
    expect([spins(), shows(UNAVAILABLE)]).toEqual([false, true]);
    store.reach = async () => {};
    await press('Try again');
    expect([shows('Start free trial'), shows(UNAVAILABLE)]).toEqual([true, false]);
  });

  test('a slow check that returns after a purchase does not undo it', async () => {
    const slow = later();
    const store = await open('none', (s) => (s.reach = () => slow.promise));
    store.reach = async () => {};
    await press('Daily workout', 'Start free trial');
    slow.release();
    await wait(1);
    expect(status()).toBe('trial');
  });

  test('a purchase counts even if the check after it fails', async () => {
    const store = await open('none');
    store.sheet = async () => ((store.reach = fail), { code: 'purchased' });
    await press('Daily workout', 'Start free trial');
    expect([inRound(), status()]).toEqual([true, 'trial']);
  });

  test('a success that the store does not list gives no access', async () => {
    const store = await open('expired');
    store.purchase = async () => ({ code: 'purchased' });
    await press('Daily workout', 'Start free trial');
    expect([shows(/no running subscription/), status()]).toEqual([true, 'expired']);
  });

  test('Restore says when it finds nothing, and restores what it finds', async () => {
    const store = await open('none');
    await press('Subscription needed', 'Restore');
    expect(shows('No subscription found to restore.')).toBe(true);
    const signIn = later();
    store.sync = () => signIn.promise.then(() => store.own());
    await press('Restore');
    await setAppState('active');
    signIn.release();
    await wait(1);
    expect([shows('Your subscription is restored.'), status()]).toEqual([true, 'active']);
  });

  test('a subscriber reaches the store’s subscription page from Settings', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await open('active', (s) => s.own());
    await press('Settings', /^Subscription, Subscribed/);
    const system = jest.replaceProperty(Platform, 'OS', platform);
    await press('Manage subscription');
    system.restore();
    expect(openURL).toHaveBeenLastCalledWith(
      platform === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : expect.stringMatching(
            /^https:\/\/play.google.com\/store\/account\/subscriptions\?package=.+&sku=.+/
          )
    );
  });

  test.each([
    ['an error', (s) => (s.reach = fail)],
    ['a time-out', (s) => (s.reach = () => NEVER)],
    ['an empty answer while offline', (s) => (s.online = false)],
    ['a purchase that cannot be verified', (s) => s.own({ state: 'unverified' })],
  ])('with a cache 30 days old, %s leaves a paying learner in', async (_, prepare) => {
    await open('active', prepare);
    await wait(20_000);
    await press('Daily workout');
    expect([inRound(), disk.data('Entitlement')]).toEqual([
      true,
      { status: 'active', checkedAt: A_MONTH_AGO },
    ]);
  });

  test('a failed check is quietly made again when the app is next opened', async () => {
    const store = await open('active', (s) => (s.own(), (s.reach = fail)));
    store.reach = async () => {};
    await setAppState('active');
    expect(disk.data('Entitlement').checkedAt).toMatch(/^2027-01-06/);
  });

  test('a device clock set forward ends no access', async () => {
    await open('none');
    await press('Subscription needed', 'Start free trial', 'Back');
    setClock('2031-01-01T10:00:00Z');
    await setAppState('active');
    await press('Daily workout');
    expect(inRound()).toBe(true);
  });

  test.each([
    ['expired', () => {}],
    ['revoked', (s) => (s.own({ state: 'revoked' }), (s.online = false))],
    ['another product', (s) => s.own({ productIds: ['other'] })],
    ['not paid yet', (s) => s.own({ state: 'pending' })],
  ])('a store that says %s closes training', async (_, prepare) => {
    await open('active', prepare);
    await press('Daily workout');
    expect([status(), inRound(), shows('Subscription expired')]).toEqual(['expired', false, true]);
  });

  test('an expiry interrupts no round', async () => {
    const store = await open('active', (s) => s.own());
    await press('Daily workout');
    store.purchases = [];
    store.announce();
    await wait(1);
    expect([status(), inRound()]).toEqual(['expired', true]);
  });
});

test('a release build for a phone without the native module never grants access', async () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  newPhone({ records: { Entitlement: { status: 'none', checkedAt: A_MONTH_AGO } } });
  await launch();
  await press('Daily workout', 'Try again', 'Restore');
  expect([UNAVAILABLE, /Demo store/, 'Start free trial', 'Subscribe'].map(shows)).toEqual([
    true,
    false,
    false,
    false,
  ]);
  expect([status(), inRound()]).toEqual(['none', false]);
});
