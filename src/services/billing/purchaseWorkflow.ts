import { createAccessCache, type CacheHost } from './accessCache';
import { grantsAccess, type BillingService, type Offer, type Refusal } from './billingService';
import { isoPeriod } from './periods';
import { startStoreTimeout } from './storeTimeout';

/** How the learner's last errand at the store ended. */
export type ErrandResult =
  | Refusal
  | {
      kind:
        | 'unavailable'
        | 'offerChanged'
        | 'purchased'
        | 'pending'
        | 'nothingRunning'
        | 'restored'
        | 'nothingToRestore'
        | 'noDemoPage';
    };

export interface BillingState {
  offer: Offer | null;
  isBusy: boolean;
  /** The store lists a purchase that waits for approval or payment. */
  isPending: boolean;
  result: ErrandResult | null;
}

export interface WorkflowHost extends CacheHost {
  state(): BillingState;
  show(change: Partial<BillingState>): void;
}

/** `isLatest` turns false once another errand has begun, or the paywall is left. */
type Errand = (isLatest: () => boolean) => Promise<ErrandResult | null>;

/** The store's list can lag behind its news, so it is read again after these times. */
const RECHECKS_MS = [3000, 15_000];

const UNAVAILABLE = { kind: 'unavailable' } as const;

/** Everything that the app does with the store, whose answers may come late, out of order or never. */
export function createPurchaseWorkflow(billing: BillingService, host: WorkflowHost) {
  const { state, show } = host;
  const hasAccess = () => grantsAccess(host.read());
  let errands = 0;
  let orders = 0;

  const cache = createAccessCache(host, ({ isPending = false, ...access }) => {
    // A result speaks of the state in which it was found.
    if (grantsAccess(access) !== hasAccess() || isPending !== state().isPending) {
      show({ isPending, result: null });
    }
  });

  const readList = () => cache.ask(billing.getEntitlement);
  const checkAccess = () => readList().catch(() => {});

  function recheckSoon() {
    for (const ms of RECHECKS_MS) setTimeout(checkAccess, ms);
  }

  /**
   * One errand at a time, so that a double tap opens one sheet. One that outlasts the limit frees
   * the paywall and carries on: its result still shows, unless another errand has begun.
   */
  async function run(errand: Errand) {
    if (state().isBusy) return;
    const number = ++errands;
    const isLatest = () => number === errands;
    const end = (result: ErrandResult | null) => isLatest() && show({ isBusy: false, result });

    show({ isBusy: true, result: null });
    const stopLimit = startStoreTimeout(() => end(UNAVAILABLE));
    end(await errand(isLatest).catch(() => UNAVAILABLE));
    stopLimit();
  }

  async function fetchOffer(isLatest: () => boolean) {
    const offer = await billing.getOffer();
    if (isLatest()) show({ offer });
    return offer;
  }

  async function findAccess(ifNone: 'nothingRunning' | 'nothingToRestore'): Promise<ErrandResult> {
    // A confirmed purchase is answer enough while the list lags behind it.
    await (host.read().boughtAt ? checkAccess() : readList());
    if (hasAccess()) return { kind: 'restored' };
    return { kind: state().isPending ? 'pending' : ifNone };
  }

  async function buy(isLatest: () => boolean): Promise<ErrandResult | null> {
    const shown = state().offer;
    const { price, trial } = await fetchOffer(isLatest);
    // A sheet must not jump at someone who has left, or been told that the store is unavailable.
    if (!isLatest() || !state().isBusy) return UNAVAILABLE;
    if (price !== shown?.price || !trial !== !shown.trial) return { kind: 'offerChanged' };

    // Kept before the sheet opens, since the app can be killed before its outcome.
    const orderedBefore = host.read().orderedTrial;
    const order = ++orders;
    cache.keepOrder(trial && isoPeriod(trial));
    const outcome = await (trial ? billing.startTrial() : billing.subscribe());
    switch (outcome.kind) {
      case 'purchased':
        cache.keepPurchase(outcome.access);
        recheckSoon();
        return { kind: 'purchased' };
      case 'unproven':
        recheckSoon();
        return findAccess('nothingRunning');
      case 'pending':
        void checkAccess();
        return hasAccess() ? null : outcome;
      case 'cancelled':
      case 'refused':
        if (order === orders) cache.keepOrder(orderedBefore);
        return outcome.kind === 'refused' ? outcome : null;
    }
  }

  billing.onChange(() => {
    void checkAccess();
    recheckSoon();
  });

  return {
    checkAccess,

    loadOffer: () =>
      run(async (isLatest) => {
        show({ offer: null });
        void checkAccess();
        await fetchOffer(isLatest);
        return null;
      }),

    leave() {
      errands++;
      show({ isBusy: false, result: null });
    },

    buy: () => run(buy),

    restore: () =>
      run(async () => {
        await billing.restore();
        return findAccess('nothingToRestore');
      }),

    manage: () =>
      billing
        .openManagement()
        .catch(() => show({ result: billing.isDemo ? { kind: 'noDemoPage' } : UNAVAILABLE })),
  };
}

export type PurchaseWorkflow = ReturnType<typeof createPurchaseWorkflow>;
