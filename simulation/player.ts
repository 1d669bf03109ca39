import { pick } from '@/__tests__/support/seeded';
import { DAY_MS, type Moment } from '@/services/calendar/days';
import { withAnswer, withRoundFinished, withSession } from '@/services/history/bookkeeping';
import { withNextStep } from '@/services/overviews/nextStep';
import { nextStepOverview } from '@/services/overviews/nextStepOverview';
import type { RoundPlan } from '@/services/planning/newSession';
import { planRound } from '@/services/planning/roundPlan';
import { EMPTY_RECORDS, type Records } from '@/services/records/records';
import { rulesOf } from '@/services/records/roundKinds';
import { FEEDBACK_MS, SPRINT_MS } from '@/services/round/roundMachine';
import type { Random } from '@/services/tasks/random';
import { OPERATIONS, type Level } from '@/services/tasks/task';
import { scatter } from './chance';
import { appDraw, type Draw } from './draws';
import { respond, type Learner } from './learner';

/** The standard deviation of a day's log speed: sleep, the bus, the hour. */
const DAILY_FORM = 0.05;

export const momentOf = (day: number): Moment => ({
  epochMs: Date.UTC(2027, 0, 1, 17) + day * DAY_MS,
  utcOffsetMinutes: 0,
});

export const atLevel = (records: Records, level: Level): Records => ({
  ...records,
  OperationLevel: OPERATIONS.map((op) => ({ op, level, updatedAt: '2027-01-01T00:00:00.000Z' })),
});

interface Course {
  days?: number;
  draw?: Draw;
  /** Keeps every operation at this level, whatever the level rule says. */
  heldAt?: Level;
  doesSteps?: boolean;
}

/** Plays one workout a day through the app's own rules, and yields the records each evening. */
export function* playDays(
  learner: Learner,
  random: Random,
  { days = 60, draw = appDraw, heldAt, doesSteps }: Course = {}
) {
  let ids = 0;
  const newId = () => `id-${++ids}`;
  const held = (records: Records) => (heldAt ? atLevel(records, heldAt) : records);
  let records = held(EMPTY_RECORDS);

  for (let day = 1; day <= days; day++) {
    const now = momentOf(day);
    const sources = { now, random, newId };
    const form = scatter(DAILY_FORM, random);
    const play = ({ session, questions }: RoundPlan) => {
      records = withSession(records, session);
      let msLeft = rulesOf(session).isSprint ? SPRINT_MS : Infinity;
      for (const { task } of questions.filter(({ type }) => type === 'task')) {
        const { typed, ms } = respond(learner, task, day, random);
        const outcome = typed === task.answer ? 'right' : 'wrong';
        msLeft -= ms * form + FEEDBACK_MS[outcome];
        if (msLeft < 0) break;
        const decision = { task, outcome, typed, ms: Math.round(ms * form) } as const;
        records = withAnswer(records, { id: newId(), sessionId: session.id }, decision, now);
      }
      records = held(withRoundFinished(records, session.id, now));
    };

    const workout = draw(records, sources);
    play(workout);
    if (doesSteps) records = withNextStep(records, now);
    const step = doesSteps ? nextStepOverview(records, now) : undefined;
    if (step) play(planRound(records, step.request, sources));
    if (random() < learner.keenness) {
      play(planRound(records, { kind: 'practice', op: pick(OPERATIONS, random) }, sources));
    }
    yield { day, now, records, step, workoutId: workout.session.id };
  }
}
