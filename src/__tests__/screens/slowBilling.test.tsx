import { NEVER } from '../support/fakeNativeBilling';
import { press, setAppState, shows, textOf, wait } from '../support/phone';
import { setClock } from '../support/storeDriver';
import {
  after,
  cached,
  fail,
  inRound,
  restart,
  spins,
  launchWithBilling,
  PLATFORMS,
  UNAVAILABLE,
} from '../support/subscriber';

const PURCHASED = { code: 'purchased' };
const WAITING = /waiting for approval/;
const NEXT_WEEK = '2027-01-13T09:00:00.000Z';
const seen = () => ({ spinner: spins(), unavailable: shows(UNAVAILABLE) });
const SPINNING = { spinner: true, unavailable: false };
const GIVEN_UP = { spinner: false, unavailable: true };
const CALM = { spinner: false, unavailable: false };

async function atPaywall(platform, behaviour = {}) {
  const billing = await launchWithBilling(platform, { status: 'none' });
  await press('Subscription needed');
  return Object.assign(billing, behaviour);
}

async function announce(billing) {
  billing.announce();
  await wait(1);
}

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('on %s', (platform) => {
  /** What the app is told while the store's sheet or sign-in covers it. */
  const COVERED = platform === 'ios' ? 'inactive' : 'background';

  describe('a silent store', () => {
    test('gets a spinner for 10 s, then a message and a retry', async () => {
      const billing = await launchWithBilling(platform, { status: 'none' });
      billing.reach = () => NEVER;
      await press('Daily workout');
      await wait(9900);
      expect(seen()).toEqual(SPINNING);
      await wait(100);
      expect(seen()).toEqual(GIVEN_UP);
      billing.reach = async () => {};
      await press('Try again');
      expect([shows('Start free trial'), seen()]).toEqual([true, CALM]);
    });

    test('between the offer and the sheet frees the buttons after 10 s', async () => {
      const billing = await atPaywall(platform, { sheet: () => NEVER });
      await press('Start free trial');
      await wait(9900);
      expect(seen()).toEqual(SPINNING);
      await wait(100);
      expect(seen()).toEqual(GIVEN_UP);
      billing.sheet = async () => PURCHASED;
      await press('Start free trial');
      expect([cached().status, seen()]).toEqual(['trial', CALM]);
    });

    test('leaves no dead paywall behind when that is reopened', async () => {
      await atPaywall(platform, { sheet: () => NEVER });
      await press('Start free trial', 'Back', 'Daily workout');
      expect([shows('Start free trial'), seen()]).toEqual([true, CALM]);
      await press('Restore');
      await wait(10_000);
      expect([shows('No subscription found to restore.'), seen()]).toEqual([true, CALM]);
    });

    test.each([
      [['Back']],
      [['Back', 'Daily workout']],
      [['Terms of use']],
      [['Terms of use', 'Back']],
    ])('opens no sheet after %j', async (leaving) => {
      const billing = await atPaywall(platform, { reach: () => after(3000) });
      await press('Start free trial', ...leaving);
      await wait(20_000);
      expect([billing.sheets, seen()]).toEqual([[], CALM]);
    });

    test.each([[[]], [['Back', 'Subscription needed', 'Restore']]])(
      'still counts a late purchase, after %j',
      async (meanwhile) => {
        await atPaywall(platform, { sheet: () => after(25_000, PURCHASED) });
        await press('Start free trial');
        await wait(10_000);
        await press(...meanwhile);
        await wait(15_000);
        expect([cached().status, shows(/No subscription/), seen()]).toEqual(['trial', false, CALM]);
      }
    );

    test('opens no sheet once the learner has been told that it is unavailable', async () => {
      const billing = await atPaywall(platform, { reach: () => after(12_000) });
      await press('Start free trial');
      await wait(20_000);
      expect([billing.sheets, seen()]).toEqual([[], GIVEN_UP]);
    });
  });

  describe('the learner’s time', () => {
    test('in the sheet has no limit', async () => {
      await atPaywall(platform, { sheet: () => after(60_000, PURCHASED) });
      await press('Start free trial');
      await setAppState(COVERED);
      await wait(59_000);
      await setAppState('active');
      expect(seen()).toEqual(SPINNING);
      await wait(1000);
      expect([cached().status, seen()]).toEqual(['trial', CALM]);
    });

    test('ends with the sheet, and then the limit is back', async () => {
      await atPaywall(platform, { sheet: () => NEVER });
      await press('Start free trial');
      await setAppState(COVERED);
      await setAppState('active');
      await wait(10_000);
      expect(seen()).toEqual(GIVEN_UP);
    });

    test.each([
      ['Your subscription is restored.', { pays: true, isAppTold: true }],
      ['Your subscription is restored.', { pays: true, isAppTold: false }],
      ['No subscription found to restore.', { pays: false, isAppTold: true }],
      ['No subscription found to restore.', { pays: false, isAppTold: false }],
    ])('in a sign-in of 12 s ends with "%s" for %j', async (result, { pays, isAppTold }) => {
      const billing = await atPaywall(platform);
      billing.sync = () => after(12_000).then(() => pays && billing.own());
      await press('Restore');
      if (isAppTold) await setAppState(COVERED);
      await wait(11_000);
      expect(shows(UNAVAILABLE)).toBe(!isAppTold);
      await setAppState('active');
      await wait(1000);
      expect([shows(result), seen()]).toEqual([true, CALM]);
    });
  });

  describe('an old answer', () => {
    test('to a Restore of 14 s leaves alone the trial that was started meanwhile', async () => {
      const billing = await atPaywall(platform, {
        sync: async () => {},
        reach: () => after(14_000),
      });
      await press('Restore');
      await wait(11_000);
      billing.reach = async () => {};
      await press('Start free trial');
      // No later check may mend what the old answer does.
      billing.reach = () => NEVER;
      await wait(5000);
      expect([cached().status, shows(/No subscription/), seen()]).toEqual(['trial', false, CALM]);
    });

    test('does not bring back a refunded subscription', async () => {
      const billing = await launchWithBilling(platform, { status: 'active' }, (slow) => {
        slow.own();
        slow.reach = () => after(5000);
      });
      billing.reach = async () => {};
      billing.own({ state: 'revoked' });
      await setAppState('active');
      await wait(6000);
      expect(cached().status).toBe('expired');
    });
  });

  describe('a purchase', () => {
    test.each([2000, 600_000])('that is listed %d ms later lets the buyer in', async (lagMs) => {
      await atPaywall(platform, { listingLagMs: lagMs });
      await press('Back', 'Daily workout', 'Start free trial');
      expect([inRound(), cached().status]).toEqual([true, 'trial']);
      await wait(lagMs - 100);
      await setAppState('active');
      expect(cached().status).toBe('trial');
      await restart();
      expect(textOf('access-banner')).toBe('Free trial: 31 days left');
    });

    test('that is not listed yet is found by Restore', async () => {
      await atPaywall(platform, { listingLagMs: 600_000 });
      await press('Start free trial', 'Restore');
      expect([shows('Your subscription is restored.'), seen()]).toEqual([true, CALM]);
    });

    test('counts even if every check after it fails', async () => {
      const billing = await atPaywall(platform);
      billing.sheet = async () => ((billing.reach = fail), PURCHASED);
      await press('Start free trial');
      expect(shows('Free trial: 31 days left')).toBe(true);
    });

    test('that has been listed ends at once with a refund', async () => {
      const billing = await atPaywall(platform);
      await press('Start free trial');
      await wait(3000);
      if (platform === 'ios') billing.own({ state: 'revoked' });
      else billing.purchases = [];
      await announce(billing);
      expect(cached().status).toBe('expired');
    });

    test.each([0, 2000])('that is approved later counts, listed after %d ms', async (lagMs) => {
      const billing = await atPaywall(platform, {
        sheet: async () => ({ code: 'pending' }),
        listingLagMs: lagMs,
      });
      await press('Back', 'Daily workout', 'Start free trial');
      await wait(60_000);
      expect([shows(WAITING), inRound()]).toEqual([true, false]);
      billing.sell();
      await announce(billing);
      await wait(3000);
      expect([inRound(), cached().status]).toEqual([true, 'trial']);
    });

    test.each([
      ['approved', async () => ({ code: 'pending' })],
      ['confirmed', () => NEVER],
    ])('of the trial that is %s after a restart shows its days', async (_, sheet) => {
      const billing = await atPaywall(platform, { sheet });
      await press('Start free trial');
      await restart();
      billing.sell();
      setClock('2027-01-09T10:00:00+01:00');
      await restart();
      expect(textOf('access-banner')).toBe('Free trial: 28 days left');
    });
  });

  test('a payer on Wi-Fi without internet keeps access through an empty list', async () => {
    // Only Android can tell such Wi-Fi from the internet, and only the App Store gives an expiry.
    const entitlement = { status: 'active', ...(platform === 'ios' && { expiresAt: NEXT_WEEK }) };
    await launchWithBilling(platform, entitlement, (b) => (b.online = platform === 'ios'));
    await press('Daily workout');
    expect([inRound(), cached()]).toEqual([true, expect.objectContaining(entitlement)]);
  });
});

describe('on ios only', () => {
  test('a success that carries a transaction which has run out gives no access', async () => {
    const purchase = { state: 'purchased', expiresAtMs: Date.parse('2026-11-01') };
    await atPaywall('ios', { purchase: async () => ({ ...PURCHASED, purchase }) });
    await press('Start free trial');
    expect([shows(/no running subscription/), cached().status]).toEqual([true, 'none']);
  });
});

describe('on android only', () => {
  test('an empty list ends a trial before its estimated end', async () => {
    await launchWithBilling('android', { status: 'trial', expiresAt: NEXT_WEEK });
    expect(cached().status).toBe('expired');
  });

  test('a purchase that is never listed gives access for an hour', async () => {
    await atPaywall('android', { listingLagMs: 86_400_000 });
    await press('Start free trial');
    setClock('2027-01-06T11:01:00+01:00');
    await setAppState('active');
    expect(cached().status).toBe('expired');
  });

  test('a pending purchase waits on a reopened paywall, for as long as it is listed', async () => {
    const billing = await atPaywall('android', { sheet: async () => ({ code: 'pending' }) });
    await press('Start free trial', 'Back', 'Subscription needed');
    expect([shows(WAITING), shows('Not subscribed')]).toEqual([true, false]);
    billing.online = false;
    await restart();
    await press('Subscription needed', 'Restore');
    expect([shows(WAITING), shows(/No subscription/)]).toEqual([true, false]);
    Object.assign(billing, { online: true, purchases: [] });
    await setAppState('active');
    expect([shows(WAITING), shows('Not subscribed')]).toEqual([false, true]);
  });

  test('a trial that was cancelled in the sheet is not taken for a later subscription', async () => {
    const billing = await atPaywall('android', { sheet: () => after(500, { code: 'cancelled' }) });
    await press('Start free trial', 'Back', 'Subscription needed');
    await wait(500);
    billing.own();
    await announce(billing);
    expect(shows('Subscribed')).toBe(true);
  });

  test('"already owned" lets in someone whose purchase the store then lists', async () => {
    const billing = await atPaywall('android');
    billing.sheet = async () => (billing.own(), { code: 'alreadyOwned' });
    await press('Back', 'Daily workout', 'Start free trial');
    expect(inRound()).toBe(true);
  });

  test.each([
    [3, /Check your payment method/],
    [4, /does not offer this subscription/],
    [-2, /Update the store’s app/],
    ...[-3, -1, 2, 12].map((code) => [code, /Check your connection/]),
    ...[5, 6, 8, 99].map((code) => [code, /could not complete the purchase/]),
  ])('a refusal with response code %d reads %s', async (responseCode, words) => {
    await atPaywall('android', { sheet: async () => ({ code: 'failed', responseCode }) });
    await press('Start free trial');
    expect([shows(words), cached().status]).toEqual([true, 'none']);
  });
});
