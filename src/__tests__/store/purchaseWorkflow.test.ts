import * as fc from 'fast-check';
import { grantsAccess } from '@/services/billing/billingService';
import { trainer, useTrainer } from '@/store/trainerStore';
import { NEVER } from '../support/fakeNativeBilling';
import { pick, seededRandom } from '../support/seeded';
import { pass, reopen } from '../support/storeDriver';
import { after, fail, phoneWithBilling, PLATFORMS } from '../support/subscriber';

const DELAYS_MS = [0, 0, 40, 900, 4000, 9000, 14_000, 40_000];
const SHEET_CODES = ['purchased', 'purchased', 'pending', 'cancelled', 'failed'];

const hasAccess = () => grantsAccess(trainer().records.Entitlement);

/** A store whose answers are true when asked for, and come late, out of order or never. */
function unreliableBilling(platform, random: () => number) {
  const billing = phoneWithBilling(platform, { status: 'none' });
  const { sell, purchase, getPurchases } = billing;
  const account = { pays: false, isPending: false, hasInternet: true, outcomesOnTheWay: 0 };
  const faults = new Set<string>();

  billing.reach = () => {
    const luck = random();
    return luck < 0.08 ? NEVER : luck < 0.16 ? fail() : after(pick(DELAYS_MS, random));
  };
  billing.sheet = async () => {
    await billing.reach();
    if (account.pays || account.isPending) return { code: 'alreadyOwned' };
    const code = pick(SHEET_CODES, random);
    account.isPending = code === 'pending';
    return { code };
  };
  billing.sell = () => {
    Object.assign(account, { pays: true, isPending: false });
    billing.listingLagMs = pick([0, 2000, 12_000], random);
    return sell();
  };
  billing.purchase = async (...order) => {
    const outcome = await purchase(...order);
    account.outcomesOnTheWay++;
    await after(pick(DELAYS_MS, random));
    if (outcome.purchase) setTimeout(() => hasAccess() || faults.add('a buyer was not let in'));
    setTimeout(() => account.outcomesOnTheWay--);
    return outcome;
  };
  billing.getPurchases = () => (account.hasInternet ? getPurchases() : after(40, []));

  function setInternet(hasInternet: boolean) {
    account.hasInternet = hasInternet;
    billing.online = hasInternet || platform === 'ios';
  }

  return { billing, account, faults, setInternet };
}

/** Notes in `faults` what must never happen, at every change of state. */
function watch({ account, faults }) {
  let [hadAccess, busySince] = [false, Date.now()];
  return useTrainer.subscribe((_, before) => {
    if (hadAccess && !hasAccess() && account.pays) faults.add('a payer was locked out');
    if (!hadAccess && hasAccess() && account.wasEndSeen && !account.pays) {
      faults.add('a stale answer won');
    }
    if (hadAccess !== hasAccess()) account.wasEndSeen = hadAccess;
    hadAccess = hasAccess();
    if (!before.billing.isBusy) busySince = Date.now();
    if (Date.now() - busySince > 10_000) faults.add('busy for more than 10 s');
  });
}

const STEPS = {
  openPaywall: () => void trainer().loadOffer(),
  leavePaywall: () => trainer().leavePaywall(),
  buy: () => void (trainer().billing.offer && !hasAccess() && trainer().buySubscription()),
  restore: () => void trainer().restorePurchases(),
  returnToApp: () => void trainer().checkAccess(),
  loseInternet: ({ setInternet }) => setInternet(false),
  findInternet: ({ setInternet }) => setInternet(true),
  approve({ account, billing }) {
    if (!account.isPending) return;
    billing.sell();
    billing.announce();
  },
  refund({ account, billing }, platform) {
    // A refund takes days, so by then the app has seen the purchase listed.
    const isSettled = !account.outcomesOnTheWay && !trainer().records.Entitlement.boughtAt;
    if (!account.pays || !hasAccess() || !isSettled || billing.purchases[0]?.state !== 'purchased')
      return;
    account.pays = false;
    if (platform === 'ios') billing.own({ state: 'revoked' });
    else billing.purchases = [];
    billing.announce();
  },
};

const step = fc.tuple(
  fc.constantFrom(...Object.keys(STEPS), 'buy', 'buy', 'findInternet', 'returnToApp'),
  fc.constantFrom(0, 100, 3000, 11_000)
);

afterEach(() => jest.restoreAllMocks());

test.each(PLATFORMS)(
  'on %s, however late the answers: a payer stays in, no stale answer wins, and busy ends',
  async (platform) => {
    const endings = new Set();
    await fc.assert(
      fc.asyncProperty(
        fc.nat(),
        fc.array(step, { maxLength: 60, size: 'max' }),
        async (seed, steps) => {
          const world = unreliableBilling(platform, seededRandom(seed));
          await reopen();
          const stopWatching = watch(world);
          for (const [name, waitMs] of steps) {
            STEPS[name](world, platform);
            await pass(waitMs);
          }
          await pass(10_000);
          const staysBusy = trainer().billing.isBusy;

          // Once all is quiet, one good answer settles it.
          await pass(180_000);
          world.setInternet(true);
          world.billing.reach = async () => {};
          await trainer().checkAccess();
          stopWatching();

          expect([[...world.faults], staysBusy]).toEqual([[], false]);
          expect(hasAccess()).toBe(world.account.pays);
          endings.add(trainer().records.Entitlement.status);
        }
      ),
      { numRuns: 300 }
    );
    expect(endings).toEqual(new Set(['none', 'trial', 'active', 'expired']));
  }
);
