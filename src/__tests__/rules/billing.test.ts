import { bannerWords } from '@/services/billing/accessWords';
import { createLocalBilling } from '@/services/billing/localBilling';
import { chargeWords } from '@/services/billing/paywallWords';
import { endOfPeriod, isoPeriod, parsePeriod } from '@/services/billing/periods';
import { at } from '../support/histories';

describe('the demo store', () => {
  beforeEach(() => jest.useFakeTimers());

  test.each(['none', 'trial', 'active', 'expired'] as const)('can be set to %s', async (status) => {
    const billing = createLocalBilling(() => ({ status: 'none' }));
    const listener = jest.fn();
    billing.onChange(listener);
    billing.setAccess({ status });
    await billing.restore();
    expect(await billing.getEntitlement()).toEqual({ status });
    const { price, trial } = await billing.getOffer();
    expect([price, Boolean(trial), listener.mock.calls.length]).toEqual([
      '€4.99',
      status === 'none',
      1,
    ]);
  });

  test('can delay, time out, reject and refuse', async () => {
    const billing = createLocalBilling(() => ({ status: 'none' }));
    const answered = [];
    for (const delayMs of [500, Infinity]) {
      billing.behave({ delayMs });
      billing.getOffer().then(() => answered.push(delayMs));
    }
    await jest.advanceTimersByTimeAsync(499);
    expect(answered).toEqual([]);
    await jest.runAllTimersAsync();
    expect(answered).toEqual([500]);
    billing.behave({ rejection: 'Down' });
    await expect(billing.getEntitlement()).rejects.toThrow('Down');
    billing.behave({ outcome: { kind: 'refused', reason: 'payment' } });
    expect([(await billing.subscribe()).kind, (await billing.getEntitlement()).status]).toEqual([
      'refused',
      'none',
    ]);
  });
});

test.each([
  ['P1M', '2027-02-28'],
  ['P1W', '2027-02-07'],
  ['P4W2D', '2027-03-02'],
  ['P3D', '2027-02-03'],
  ['P1Y', '2028-01-31'],
])('a trial of %s from 31 January ends on %s', (period, end) => {
  expect(endOfPeriod(Date.parse('2027-01-31T12:00:00Z'), parsePeriod(period))).toBe(
    `${end}T12:00:00.000Z`
  );
  expect(parsePeriod(isoPeriod(parsePeriod(period)))).toEqual(parsePeriod(period));
});

test.each([
  ['trial', '2027-01-06T23:30:00Z', 'Free trial: 1 day left'],
  ['trial', '2027-01-06T20:00:00Z', 'Free trial: last day'],
  ['trial', '2026-12-01T00:00:00Z', 'Free trial'],
  ['trial', undefined, 'Free trial'],
  ['expired', undefined, 'Subscription needed'],
  ['active', undefined, null],
] as const)('the banner for %s until %s reads %s', (status, expiresAt, words) => {
  expect(bannerWords({ status, expiresAt }, at('2027-01-06T10:00:00+01:00'))).toBe(words);
});

const PLAIN = { productId: 'monthly', price: '€4.99' };
const WITH_TRIAL = { ...PLAIN, trial: { unit: 'day', count: 14 } };

test.each([
  [{ status: 'none' }, WITH_TRIAL, /^After the free 14 days, .* charged €4.99 per month/],
  [{ status: 'expired' }, PLAIN, /^Your store account is charged €4.99 per month/],
  [{ status: 'active' }, WITH_TRIAL, /^Your store account is charged €4.99 per month/],
  [{ status: 'active' }, null, /^Your store account is charged the monthly price/],
  [{ status: 'trial', expiresAt: '2027-01-06T23:30:00Z' }, PLAIN, /begins on Thursday 7 January/],
  [{ status: 'trial', expiresAt: '2026-12-01T00:00:00Z' }, PLAIN, /begins when the trial ends/],
  [{ status: 'trial' }, PLAIN, /begins when the trial ends/],
])('with %j and the offer %j, the paywall says %s', (access, offer, charge) => {
  const words = chargeWords(access, offer, at('2027-01-06T10:00:00+01:00'));
  for (const required of [charge, /renews automatically/, /cancel under Manage subscription/]) {
    expect(words).toMatch(required);
  }
});

test('both legal texts name the publisher and the contact, once they are filled in', () => {
  const textsWith = (identifiers) => {
    jest.resetModules();
    jest.doMock('../../../identifiers.json', () => identifiers);
    const texts = jest.requireActual('@/services/billing/legalTexts').legalTexts('the App Store');
    return [texts.terms.join(), texts.privacy.join()];
  };
  for (const text of textsWith({ publisher: 'PUBLISHER', contact: 'CONTACT' })) {
    expect(text).toContain('published by PUBLISHER. Contact: CONTACT');
  }
  for (const text of textsWith({ publisher: '', contact: '' })) {
    expect(text).not.toMatch(/published by|Contact/);
  }
});
