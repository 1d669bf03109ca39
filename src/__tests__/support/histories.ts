import { DAY_MS, dayOf, timestampOf } from '@/services/calendar/days';
import {
  withAnswer,
  withLeftRoundsClosed,
  withRoundFinished,
  withSession,
} from '@/services/history/bookkeeping';
import { levelAfter } from '@/services/levels/levelRule';
import { targetMsOf } from '@/services/levels/levelTable';
import { planRound } from '@/services/planning/roundPlan';
import type { RoundRequest } from '@/services/planning/roundRequest';
import { EMPTY_RECORDS, type Records } from '@/services/records/records';
import { FORMAT_VERSION } from '@/services/storage/migrations';
import { OPERATIONS, TRICK_IDS, type Levels } from '@/services/tasks/task';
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
export const newId = () => `00000000-0000-4000-8000-${String(++idsMade).padStart(12, '0')}`;

interface Play {
  random?: () => number;
  answer?: (
    task,
    index: number
  ) => { outcome: 'right' | 'wrong' | 'skipped'; ms: number; typed?: number };
  /** Leaves the round after this many answers. */
  stopAfter?: number;
}

/** Plays one round through the rules alone, without the store or a clock. */
export function played(records: Records, request: RoundRequest, now, play: Play = {}): Records {
  const { random = seededRandom(1), answer = () => ({ outcome: 'right', ms: 1000 }) } = play;
  let next = withLeftRoundsClosed(records, now);
  const { session, questions } = planRound(next, request, { now, random, newId });
  const tasks = questions.flatMap(({ type, task }) => (type === 'task' ? [task] : []));
  next = withSession(next, session);
  const length = request.kind === 'sprint' ? 20 : tasks.length;
  tasks.slice(0, play.stopAfter ?? length).forEach((task, index) => {
    const { outcome, ms, ...given } = answer(task, index);
    const typed =
      given.typed ?? { right: task.answer, wrong: task.answer + 1, skipped: null }[outcome];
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

/** The log of a learner who starts at level 1 and slowly gets quicker, and the levels reached. */
function loggedDays(dates: string[], workoutsPerDay: number, random: () => number) {
  const levels = { add: 1, sub: 1, mul: 1, div: 1 } as Levels;
  const WorkoutLog = dates.map((date, day) => {
    const result = (op) => {
      const level = levels[op];
      const right = [1, 2, 3, 4, 5].filter(() => random() < 0.88).length;
      const skill = 0.5 + 0.12 * level * (0.3 + 1 / (1 + day / 300));
      const ms = targetMsOf(level) * skill * (0.8 + 0.4 * random());
      levels[op] = levelAfter(level, right, ms);
      return `${level}${right}${String(right && Math.round(ms / 10)).padStart(4, '0')}`;
    };
    const workouts = Array.from({ length: workoutsPerDay }, () => OPERATIONS.map(result).join(''));
    return { date, workouts: workouts.join(' ') };
  });
  return { WorkoutLog, levels };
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
  const { WorkoutLog, levels } = loggedDays(
    DayStat.map((row) => row.date),
    Math.max(1, Math.round(answersPerDay / 65)),
    random
  );
  const updatedAt = timestampOf(ago(daysPlayed + 1));
  let records: Records = {
    ...EMPTY_RECORDS,
    OperationLevel: DayStat.length
      ? OPERATIONS.map((op) => ({ op, level: levels[op], updatedAt }))
      : [],
    DayStat,
    WorkoutLog,
    Streak,
    Entitlement: SUBSCRIBED,
  };
  for (let count = daysPlayed; count > 0; count--) {
    records = played(records, { kind: 'daily' }, ago(count), { random, answer });
    while (records.DayStat.at(-1).totalCount < answersPerDay) {
      records = played(records, extraRound(), ago(count), { random, answer });
    }
  }
  return records;
}

const FIRST_FORMATS = { WorkoutLog: 2, Focus: 3, NextStep: 3, UntimedLevel: 3 };

/** Records as the keys and texts that hold them, without those that the format lacks. */
export const asStored = (
  records: Partial<Records>,
  version = FORMAT_VERSION
): Record<string, string> =>
  Object.fromEntries(
    Object.entries(records)
      .filter(([type]) => version >= (FIRST_FORMATS[type] ?? 1))
      .map(([type, data]) => [`mental-math/${type}`, JSON.stringify({ version, data })])
  );
