import { DAY_MS, dayOf } from '@/services/calendar/days';
import {
  withAnswer,
  withLeftRoundsClosed,
  withRoundFinished,
  withSession,
} from '@/services/history/bookkeeping';
import { EMPTY_RECORDS, type Records } from '@/services/records/records';
import { planRound, type RoundRequest } from '@/services/round/roundPlan';
import { OPERATIONS, TRICK_IDS } from '@/services/tasks/task';
import { pick, seededRandom } from './seeded';

export const at = (iso: string) => {
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)$/.exec(iso) ?? ['', '+', '0', '0'];
  return {
    epochMs: Date.parse(iso),
    utcOffsetMinutes: Number(`${sign}1`) * (60 * +hours + +minutes),
  };
};

export const SUBSCRIBED = { status: 'active', checkedAt: '2027-01-01T00:00:00.000Z' } as const;

let idsMade = 0;
/** As long as a uuid, so that sizes are true to life. */
const newId = () => `00000000-0000-4000-8000-${String(++idsMade).padStart(12, '0')}`;

interface Play {
  random?: () => number;
  answer?: (task, index: number) => { outcome: 'right' | 'wrong' | 'skipped'; ms: number };
  /** Leaves the round after this many answers. */
  stopAfter?: number;
}

/** Plays one round through the rules alone, without the store or a clock. */
export function played(records: Records, request: RoundRequest, now, play: Play = {}): Records {
  const { random = seededRandom(1), answer = () => ({ outcome: 'right', ms: 1000 }) } = play;
  let next = withLeftRoundsClosed(records, now);
  const { session, tasks } = planRound(next, request, { now, random, newId });
  next = withSession(next, session);
  const length = request.kind === 'sprint' ? 20 : tasks.length;
  tasks.slice(0, play.stopAfter ?? length).forEach((task, index) => {
    const { outcome, ms } = answer(task, index);
    const typed = { right: task.answer, wrong: task.answer + 1, skipped: null }[outcome];
    next = withAnswer(
      next,
      { id: newId(), sessionId: session.id },
      { task, outcome, typed, ms },
      now
    );
  });
  return (play.stopAfter ?? length) < length
    ? withLeftRoundsClosed(next, now)
    : withRoundFinished(next, session.id, now);
}

/** Days up to yesterday, each with a workout and then other rounds. */
export function history({ days, answersPerDay, now, seed = 1 }): Records {
  const random = seededRandom(seed);
  const answer = () => ({
    outcome: random() < 0.88 ? ('right' as const) : ('wrong' as const),
    ms: Math.round(1200 + 6000 * random() ** 2),
  });
  const extraRound = (): RoundRequest =>
    pick<RoundRequest>(
      [
        { kind: 'daily' },
        { kind: 'practice', op: pick(OPERATIONS, random), level: 3 },
        { kind: 'sprint', op: 'mix' },
        { kind: 'trick', trickId: pick(TRICK_IDS, random) },
      ],
      random
    );

  // Trimming leaves nothing of earlier days but their totals, so only the last 40 are played.
  const daysPlayed = Math.min(days, 40);
  const ago = (count: number) => ({ ...now, epochMs: now.epochMs - count * DAY_MS });
  const DayStat = Array.from({ length: days - daysPlayed }, (_, index) => ({
    date: dayOf(ago(days - index)),
    rightCount: Math.round(answersPerDay * (0.8 + 0.15 * random())),
    totalCount: answersPerDay,
    dailyDone: true,
  }));
  const Streak = {
    current: DayStat.length,
    longest: DayStat.length,
    lastDay: DayStat.at(-1)?.date,
  };
  let records: Records = { ...EMPTY_RECORDS, DayStat, Streak, Entitlement: SUBSCRIBED };
  for (let count = daysPlayed; count > 0; count--) {
    records = played(records, { kind: 'daily' }, ago(count), { random, answer });
    while (records.DayStat.at(-1).totalCount < answersPerDay) {
      records = played(records, extraRound(), ago(count), { random, answer });
    }
  }
  return records;
}

/** Records as the keys and texts that hold them. */
export const asStored = (records: Partial<Records>): Record<string, string> =>
  Object.fromEntries(
    Object.entries(records).map(([type, data]) => [
      `mental-math/${type}`,
      JSON.stringify({ version: 1, data }),
    ])
  );
