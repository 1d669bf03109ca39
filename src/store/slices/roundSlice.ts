import { randomUUID } from 'expo-crypto';
import { grantsAccess } from '@/services/billing/billingService';
import { currentMoment, monotonicMs } from '@/services/device/clock';
import { giveKeyFeedback } from '@/services/device/feedback';
import {
  withAnswer,
  withLeftRoundsClosed,
  withRoundFinished,
  withSession,
} from '@/services/history/bookkeeping';
import { withNextStep, withStepSwapped } from '@/services/overviews/nextStep';
import type { PadKey } from '@/services/pad/padGrid';
import { planRound } from '@/services/planning/roundPlan';
import type { RoundRequest } from '@/services/planning/roundRequest';
import { kindOf } from '@/services/records/roundKinds';
import { hasTrained } from '@/services/records/rows';
import { awayLimitMs } from '@/services/round/awayLimit';
import {
  endingOf,
  isLive,
  isSprint,
  msUntilTick,
  openRound,
  stepRound,
} from '@/services/round/roundMachine';
import type { Round, RoundEvent, Transition } from '@/services/round/roundMachine';
import type { Slice } from '../storeShape';

export interface RoundSlice {
  /** The round on screen, or the last one. */
  round: Round | null;
  beginRound(request: RoundRequest): 'begun' | 'locked' | 'busy';
  taskDrawn(): void;
  pressKey(key: PadKey, at: number): void;
  quitRound(): void;
  swapNextStep(): void;
  suspendRound(): void;
  resumeRound(): void;
}

export const roundSlice: Slice<RoundSlice> = (set, get) => {
  let tickTimer: ReturnType<typeof setTimeout> | undefined;
  let isAppAway = false;

  function scheduleTick(round: Round) {
    clearTimeout(tickTimer);
    const wait = msUntilTick(round, monotonicMs());
    if (wait === Infinity) return;
    tickTimer = setTimeout(() => send({ type: 'tick', at: monotonicMs() }), Math.ceil(wait));
  }

  // The last answer and the finish are one change, so no kill can come between them.
  function record({ round, decision, finished }: Transition) {
    const { sessionId } = round;
    get().changeRecords((records, now) => {
      let next = records;
      if (decision) next = withAnswer(next, { id: randomUUID(), sessionId }, decision, now);
      if (finished) next = withNextStep(withRoundFinished(next, sessionId, now), now);
      return endingOf(round) ? withLeftRoundsClosed(next, now) : next;
    });
  }

  function send(event: RoundEvent) {
    const before = get().round;
    if (!before || endingOf(before)) return;
    const transition = stepRound(before, event);
    const { round, isKeyTaken, outcome, decision, finished } = transition;
    const ending = endingOf(round);
    if (decision || finished || ending) record(transition);
    if (round !== before) set({ round });
    scheduleTick(round);
    if (isKeyTaken) giveKeyFeedback(get().records.Settings, outcome);
    if (ending) get().followDate();
    if (ending === 'lapsed') {
      get().tell({ about: isSprint(round) ? 'sprintLapsed' : 'workoutClosed' });
    }
  }

  return {
    round: null,

    beginRound(request) {
      if (isLive(get().round)) return 'busy';
      if (!grantsAccess(get().records.Entitlement)) return 'locked';
      const now = currentMoment();
      const records = withNextStep(withLeftRoundsClosed(get().records, now), now);
      const sources = { now, random: Math.random, newId: randomUUID };
      const { session, questions, answeredBefore } = planRound(records, request, sources);
      const about = {
        sessionId: session.id,
        kind: kindOf(session),
        isFirstEver: !hasTrained(records),
        decided: answeredBefore,
      };
      set({ round: openRound(about, questions) });
      get().changeRecords(() => withSession(records, session));
      // A purchase can end, and so begin a round, while the store's own sheet is still in front.
      if (isAppAway) get().suspendRound();
      return 'begun';
    },

    taskDrawn: () => send({ type: 'drawn', at: monotonicMs() }),
    pressKey: (key, at) => send({ type: 'key', key, at }),
    quitRound: () => send({ type: 'quit', at: monotonicMs() }),
    swapNextStep: () => get().changeRecords(withStepSwapped),

    suspendRound() {
      isAppAway = true;
      send({ type: 'left', at: monotonicMs(), epochMs: currentMoment().epochMs });
    },

    resumeRound() {
      isAppAway = false;
      const { round, records } = get();
      if (!round) return;
      const now = currentMoment();
      const limit = awayLimitMs(round.kind, records, now);
      send({ type: 'returned', at: monotonicMs(), epochMs: now.epochMs, awayLimitMs: limit });
    },
  };
};
