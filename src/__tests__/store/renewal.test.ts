import { reopen, setClock } from '../support/storeDriver';
import { cached, phoneWithBilling } from '../support/subscriber';

const expiresAt = '2027-01-13T09:00:00.000Z';

/** The cached status after a start at noon on each date. */
async function statusesOn(...dates: string[]) {
  const statuses = [];
  for (const date of dates) {
    setClock(`${date}T12:00:00Z`);
    await reopen();
    await jest.advanceTimersByTimeAsync(100);
    statuses.push(cached().status);
  }
  return statuses;
}

afterEach(() => jest.restoreAllMocks());

describe.each(['trial', 'active'])('on iOS, %s until 13 January and no longer listed', (status) => {
  let billing;
  beforeEach(() => {
    billing = phoneWithBilling('ios', { status, expiresAt });
  });

  test('a payer stays in on the day of renewal, and again a month later', async () => {
    expect(await statusesOn('2027-01-13', '2027-01-14')).toEqual([status, status]);
    billing.own({ expiresAtMs: Date.parse('2027-02-13T09:00:00Z') });
    await statusesOn('2027-01-15');
    billing.purchases = [];
    expect(await statusesOn('2027-02-13', '2027-02-14')).toEqual(['active', 'active']);
  });

  test('empty lists end access once they have lasted five days past the expiry', async () => {
    const dates = ['2027-01-07', '2027-01-13', '2027-01-17', '2027-01-19'];
    expect(await statusesOn(...dates)).toEqual([status, status, status, 'expired']);
  });

  test('a subscription that will not renew ends with its paid time', async () => {
    billing.own({ state: 'notRenewed' });
    expect(await statusesOn('2027-01-12', '2027-01-13')).toEqual([status, 'expired']);
  });

  test('a clock that jumps ahead ends nothing, and once put right lengthens nothing', async () => {
    const dates = ['2031-01-01', '2031-01-02', '2027-01-14', '2027-01-20'];
    expect(await statusesOn(...dates)).toEqual([status, status, status, 'expired']);
  });

  test('days offline do not start the count', async () => {
    billing.online = false;
    await statusesOn('2027-01-13', '2027-01-30');
    billing.online = true;
    expect(await statusesOn('2027-01-31')).toEqual([status]);
  });
});
