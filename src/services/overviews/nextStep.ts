import { dayOf, daysEnding, shiftDay, type Day, type Moment } from '@/services/calendar/days';
import { currentFocus, withFocusDeclined } from '@/services/focus/focus';
import { TOP_LEVEL } from '@/services/levels/levelRule';
import { sortedBy } from '@/services/numbers/groups';
import { requestKey } from '@/services/planning/roundRequest';
import type { NextStep, Records } from '@/services/records/records';
import { isDayDone } from '@/services/streak/streak';
import { fittingSteps, REVISIT, todaysOutcomes, type StepOffer } from './fittingSteps';

const OFFERS_KEPT = 60;
const MOST_DAYS_RUNNING = 3;
const SEVERAL_LEVELS = 2;

/** Level 6 has nothing like 18 × 14, so those products don't wait for their turn. */
const isLongProducts = ({ kind, op, level }: StepOffer) =>
  kind === 'passedLevel' && op === 'mul' && level === 5;

/** The kind that has waited longest goes first, and within it the round that has. */
function inTurn(offers: readonly StepOffer[], past: readonly NextStep[]): StepOffer[] {
  const [kinds, rounds] = [past.map(({ kind }) => kind), past.map(requestKey)];
  const byRound = sortedBy(offers, (offer) => rounds.lastIndexOf(requestKey(offer)));
  return sortedBy(byRound, ({ kind }) => kinds.lastIndexOf(kind));
}

function bestOffer(records: Records, now: Moment): StepOffer | undefined {
  const { NextStep: past } = records;
  const today = dayOf(now);
  const wasOn = (day: Day, isIt: (step: NextStep) => boolean) =>
    past.some((step) => step.date === day && isIt(step));
  const isWorkoutStep = ({ kind }: NextStep) => kind === 'daily';

  const rising = todaysOutcomes(records, now).filter(({ from, to }) => to > from && to < TOP_LEVEL);
  const hadEnoughWorkouts =
    wasOn(today, isWorkoutStep) ||
    daysEnding(shiftDay(today, -1), MOST_DAYS_RUNNING).every((day) => wasOn(day, isWorkoutStep));
  if (rising.length >= SEVERAL_LEVELS && !hadEnoughWorkouts) return { kind: 'daily', op: 'mix' };

  const focus = currentFocus(records);
  if (focus) return { kind: 'skill', op: 'mix', skill: focus.skill };

  const offers = inTurn(fittingSteps(records, now), past);
  const hadLongProducts = daysEnding(today, REVISIT.days).some((day) => wasOn(day, isLongProducts));
  return (hadLongProducts ? undefined : offers.find(isLongProducts)) ?? offers[0];
}

function withNewOffer(records: Records, now: Moment): Records {
  const offer = bestOffer(records, now);
  if (!offer) return records;
  const turn = (records.NextStep.at(-1)?.turn ?? 0) + 1;
  const step = { turn, date: dayOf(now), ...offer, done: false };
  return { ...records, NextStep: [...records.NextStep, step].slice(-OFFERS_KEPT) };
}

function storedStep({ NextStep: offers }: Records, now: Moment) {
  const newest = offers.at(-1);
  return newest?.date === dayOf(now) ? newest : undefined;
}

/** A further workout can move the levels that an open step was chosen for. */
function stillHolds(step: NextStep, records: Records, now: Moment): boolean {
  if (step.done || !step.level) return true;
  return fittingSteps(records, now).map(requestKey).includes(requestKey(step));
}

/** Stores the day's step once its workout is done, so that it stays the same all day. */
export function withNextStep(records: Records, now: Moment): Records {
  if (!isDayDone(records, dayOf(now))) return records;
  const step = storedStep(records, now);
  return step && stillHolds(step, records, now) ? records : withNewOffer(records, now);
}

/** "Something else". It ends a focus too. */
export function withStepSwapped(stored: Records, now: Moment): Records {
  const records = withNextStep(stored, now);
  const step = storedStep(records, now);
  if (!step || step.done) return records;
  return withNewOffer(step.skill ? withFocusDeclined(records, step.date) : records, now);
}

/** The one optional thing to do after today's workout. */
export const nextStep = (records: Records, now: Moment) =>
  storedStep(withNextStep(records, now), now);
