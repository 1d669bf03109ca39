import { bannerWords } from '@/services/billing/accessWords';
import { createLocalBilling } from '@/services/billing/localBilling';
import { endOfPeriod, parsePeriod } from '@/services/billing/periods';
import { at } from '../support/histories';

describe('the local store', () => {
  beforeEach(() => jest.useFakeTimers());

  test.each(['none', 'trial', 'active', 'expired'] as const)('can be set to %s', async (status) => {
    const billing = createLocalBilling({ status: 'none' });
    const listener = jest.fn();
    billing.onChange(listener);
    billing.setAccess({ status });
    expect([await billing.getEntitlement(), await billing.restore()]).toEqual([
      { status },
      { status },
    ]);
    const { price, trial } = await billing.getOffer();
    expect([price, Boolean(trial), listener.mock.calls.length]).toEqual([
      '€4.99',
      status === 'none',
      1,
    ]);
  });

  test('can delay, time out, reject and refuse', async () => {
    const billing = createLocalBilling({ status: 'none' });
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
    billing.behave({ outcome: { result: 'refused', message: 'No' } });
    expect([(await billing.subscribe()).result, (await billing.getEntitlement()).status]).toEqual([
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
