import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import { NEVER } from '../support/fakeNativeBilling';
import { launch, press, pressElement, setAppState, shows, wait } from '../support/phone';
import { newPhone, setClock } from '../support/storeDriver';
import {
  A_MONTH_AGO,
  after,
  cached,
  fail,
  inRound,
  spins,
  launchWithBilling,
  PLATFORMS,
  UNAVAILABLE,
} from '../support/subscriber';

const NOT_SUBSCRIBED = { records: { Entitlement: { status: 'none', checkedAt: A_MONTH_AGO } } };
const status = () => cached().status;

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('on %s', (platform) => {
  const open = (status: string, prepare?) => launchWithBilling(platform, { status }, prepare);

  test('a new learner starts the trial, and the round that was asked for begins', async () => {
    const billing = await open('none');
    await press('Daily workout');
    expect(['4,99 € per month', /renews automatically/, /Demo store/].map(shows)).toEqual([
      true,
      true,
      false,
    ]);
    await press('Start free trial');
    expect([inRound(), status(), billing.sheets]).toEqual([
      true,
      'trial',
      [platform === 'ios' ? null : 'trial'],
    ]);
    await press('Back', 'Quit');
    expect(shows('Free trial: 31 days left')).toBe(true);
  });

  test('someone who has had the trial subscribes, and Home shows no banner', async () => {
    const billing = await open('expired', (b) => (b.eligible = false));
    await press('Subscription needed', 'Subscribe');
    expect([shows('Subscribed'), billing.sheets]).toEqual([
      true,
      [platform === 'ios' ? null : 'plain'],
    ]);
    await press('Back');
    expect(screen.queryByTestId('access-banner')).toBeNull();
  });

  test.each([
    [{ code: 'cancelled' }, 'Start free trial'],
    [{ code: 'failed', message: 'Card <b>declined</b>' }, 'Card <b>declined</b>'],
    [{ code: 'failed' }, /could not complete the purchase/],
  ])('the outcome %j leaves the cache as it was', async (outcome, words) => {
    await open('none', (b) => (b.sheet = async () => outcome));
    await press('Daily workout');
    const before = cached();
    await press('Start free trial');
    expect([shows(words), shows(UNAVAILABLE), cached()]).toEqual([true, false, before]);
  });

  test('a double tap opens one sheet', async () => {
    const billing = await open('none', (b) => (b.sheet = () => after(500, { code: 'purchased' })));
    await press('Daily workout');
    const button = screen.getByRole('button', { name: 'Start free trial' });
    pressElement(button);
    pressElement(button);
    await wait(1000);
    expect([billing.sheets.length, inRound(), spins()]).toEqual([1, true, false]);
  });

  test('an offer that has changed is shown before any sheet opens', async () => {
    const billing = await open('none');
    await press('Daily workout');
    billing.eligible = false;
    await press('Start free trial');
    expect([shows(/offer has changed/), shows('Subscribe'), billing.sheets]).toEqual([
      true,
      true,
      [],
    ]);
  });

  test('Restore says when it finds nothing, and restores what it finds', async () => {
    const billing = await open('none');
    await press('Subscription needed', 'Restore');
    expect(shows('No subscription found to restore.')).toBe(true);
    billing.sync = async () => billing.own();
    await press('Restore');
    expect([shows('Your subscription is restored.'), status()]).toEqual([true, 'active']);
  });

  test('a screen reader hears a result once, and not again on the next visit', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
    announce.mockClear();
    await open('none');
    await press('Subscription needed', 'Restore', 'Back', 'Subscription needed');
    expect(announce.mock.calls.map(([words]) => words)).toEqual([
      'No subscription found to restore.',
    ]);
  });

  test('during a trial, the paywall says when charging begins and how to cancel before', async () => {
    const billing = await open('none');
    await press('Subscription needed', 'Start free trial', 'Back', /^Free trial/);
    expect(shows(/charging begins on Saturday 6 February, at 4,99 € per month/)).toBe(true);
    expect(shows(/cancel under Manage subscription at least 24 hours before the trial/)).toBe(true);
    expect(shows(/account is charged/)).toBe(false);
    billing.reach = fail;
    await press('Back', /^Free trial/);
    expect(shows(/charging begins on Saturday 6 February, at the monthly price/)).toBe(true);
  });

  test.each([
    ['2027-02-05T09:00:00+01:00', true],
    ['2027-02-05T11:00:00+01:00', false],
    ['2027-02-06T08:00:00+01:00', false],
  ])(
    'at %s, a trial that ends on 6 February at 10:00 can be cancelled 24 hours before: %s',
    async (time, isInTime) => {
      await open('none');
      await press('Subscription needed', 'Start free trial', 'Back');
      for (const opening of ['2027-02-05T07:00:00+01:00', time]) {
        setClock(opening);
        await setAppState('active');
      }
      await press(/^Free trial/);
      expect([/24 hours before/, /Manage subscription now/].map(shows)).toEqual([
        isInTime,
        !isInTime,
      ]);
    }
  );

  test.each(['Terms of use', 'Privacy policy'])(
    '%s names only this phone’s store',
    async (title) => {
      await open('none');
      await press('Subscription needed', title);
      expect(screen.getByRole('heading', { name: title })).toBeTruthy();
      expect([/App Store/, /Google Play/].map(shows)).toEqual(PLATFORMS.map((p) => p === platform));
    }
  );

  test('in Expo Go, which lacks the billing module, the demo store opens training', async () => {
    jest.replaceProperty(Platform, 'OS', platform);
    newPhone(NOT_SUBSCRIBED);
    await launch();
    await press('Daily workout');
    expect(shows('Demo store, nothing is charged')).toBe(true);
    await press('Manage subscription');
    expect(shows('The demo store has no subscription page.')).toBe(true);
    await press('Start free trial');
    await wait(20_000);
    expect([inRound(), status()]).toEqual([true, 'trial']);
  });

  test('a subscriber reaches the store’s subscription page from Settings', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await open('active', (b) => b.own());
    await press('Settings', /^Subscription, Subscribed/);
    await press('Manage subscription');
    expect(openURL).toHaveBeenLastCalledWith(
      platform === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : expect.stringMatching(
            /^https:\/\/play.google.com\/store\/account\/subscriptions\?package=.+&sku=.+/
          )
    );
  });

  test.each([
    ['an error', (b) => (b.reach = fail)],
    ['a time-out', (b) => (b.reach = () => NEVER)],
    ['an empty answer while offline', (b) => (b.online = false)],
    ['a purchase that cannot be verified', (b) => b.own({ state: 'unverified' })],
  ])('with a cache 30 days old, %s leaves a paying learner in', async (_, prepare) => {
    await open('active', prepare);
    await wait(20_000);
    await press('Daily workout');
    expect([inRound(), cached()]).toEqual([true, { status: 'active', checkedAt: A_MONTH_AGO }]);
  });

  test('a failed check is quietly made again when the app is next opened', async () => {
    const billing = await open('active', (b) => (b.own(), (b.reach = fail)));
    billing.reach = async () => {};
    await setAppState('active');
    expect(cached().checkedAt).toMatch(/^2027-01-06/);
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
    ['revoked', (b) => (b.own({ state: 'revoked' }), (b.online = false))],
    ['another product', (b) => b.own({ productIds: ['other'] })],
    ['not paid yet', (b) => b.own({ state: 'pending' })],
  ])('a store that says %s closes training', async (_, prepare) => {
    await open('active', prepare);
    await press('Daily workout');
    expect([status(), inRound(), shows('Start free trial')]).toEqual(['expired', false, true]);
  });

  test('the end of access interrupts no round', async () => {
    const billing = await open('active', (b) => b.own());
    await press('Daily workout');
    billing.own({ state: 'revoked' });
    billing.announce();
    await wait(1);
    expect([status(), inRound()]).toEqual(['expired', true]);
  });
});

test('a release build for a phone without the native module never grants access', async () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  newPhone(NOT_SUBSCRIBED);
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
