import type { RoundKind } from '@/services/records/records';
import type { Task } from '@/services/tasks/task';

export const PAUSE_MS = { right: 150, skipped: 150, wrong: 600 } as const;
export const SPRINT_MS = 60_000;
const STALL_MS = 3000;

export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type PadKey = Digit | 'backspace' | 'skip';
export type Outcome = keyof typeof PAUSE_MS;
/** Completed, given up, or left in the background for too long. */
export type Ending = 'over' | 'quit' | 'lapsed';

/** `phaseSince`, `typedAt` and `startedAt` are monotonic times, less time in the background. */
export interface Round {
  sessionId: string;
  kind: RoundKind;
  isFirstEver: boolean;
  task: Task;
  upcoming: readonly Task[];
  /** Tasks decided so far, counting those before a resume. */
  decided: number;
  length: number;
  /** Right answers since the round was opened. */
  score: number;
  /** What a sprint's timer shows. */
  secondsLeft: number;
  typed: string;
  typedAt: number;
  /** The answer is too short to be judged, and no key has come for a while. */
  isStalled: boolean;
  /** An outcome is the pause in which it is shown. */
  phase: 'asking' | Outcome | Ending;
  phaseSince: number;
  /** Unset until the first task is drawn. */
  startedAt: number | null;
  backgroundMs: number;
  away: { at: number; epochMs: number } | null;
}

/** `at` is a reading of the monotonic clock. */
export type RoundEvent =
  | { type: 'drawn' | 'tick' | 'quit'; at: number }
  | { type: 'key'; key: PadKey; at: number }
  | { type: 'left'; at: number; epochMs: number }
  | { type: 'returned'; at: number; epochMs: number; awayLimitMs: number };

export interface Decision {
  task: Task;
  outcome: Outcome;
  typed: number | null;
  ms: number;
}

export interface Transition {
  round: Round;
  decision?: Decision;
  /** Set once, at the moment the round's result is settled. */
  finished?: boolean;
}

export function openRound(
  about: Pick<Round, 'sessionId' | 'kind' | 'isFirstEver' | 'decided'>,
  [task, ...upcoming]: readonly Task[]
): Round {
  if (!task) throw new Error('A round needs a task');
  return {
    ...about,
    task,
    upcoming,
    length: about.decided + 1 + upcoming.length,
    score: 0,
    secondsLeft: SPRINT_MS / 1000,
    typed: '',
    typedAt: 0,
    isStalled: false,
    phase: 'asking',
    phaseSince: 0,
    startedAt: null,
    backgroundMs: 0,
    away: null,
  };
}

const roundTime = (round: Round, at: number) => (round.away?.at ?? at) - round.backgroundMs;

export const endingOf = ({ phase }: Round): Ending | null =>
  phase === 'over' || phase === 'quit' || phase === 'lapsed' ? phase : null;

const outcomeShown = ({ phase }: Round): Outcome | null =>
  phase === 'right' || phase === 'wrong' || phase === 'skipped' ? phase : null;

export const isLive = (round: Round | null) => round !== null && !endingOf(round);

/** False from the last answer on, though its pause is still to run. */
export const hasTasksLeft = (round: Round) => round.decided < round.length;

const sprintMsLeft = (round: Round, at: number) =>
  round.startedAt === null
    ? SPRINT_MS
    : Math.max(0, SPRINT_MS - (roundTime(round, at) - round.startedAt));

function pauseMsLeft(round: Round, at: number): number {
  const outcome = outcomeShown(round);
  return outcome ? round.phaseSince + PAUSE_MS[outcome] - roundTime(round, at) : Infinity;
}

const msUntilStall = (round: Round, at: number) =>
  round.phase === 'asking' && round.typed && !round.isStalled
    ? round.typedAt + STALL_MS - roundTime(round, at)
    : Infinity;

/** How long until a tick would change the round; Infinity if only input can. */
export function msUntilTick(round: Round, at: number): number {
  if (endingOf(round) || round.away) return Infinity;
  const untilNextSecond = sprintMsLeft(round, at) - (round.secondsLeft - 1) * 1000;
  return Math.min(
    pauseMsLeft(round, at),
    msUntilStall(round, at),
    round.kind === 'sprint' ? untilNextSecond : Infinity
  );
}

function decide(round: Round, outcome: Outcome, time: number): Transition {
  const decided = round.decided + 1;
  const score = round.score + Number(outcome === 'right');
  return {
    round: { ...round, phase: outcome, phaseSince: time, decided, score },
    decision: {
      task: round.task,
      outcome,
      typed: outcome === 'skipped' ? null : Number(round.typed),
      ms: Math.max(0, Math.round(time - round.phaseSince)),
    },
    finished: decided === round.length,
  };
}

function press(round: Round, key: PadKey, time: number): Transition {
  if (round.phase !== 'asking' || round.startedAt === null) return { round };
  const holding = (typed: string) => ({ ...round, typed, typedAt: time, isStalled: false });
  if (key === 'skip') {
    return round.kind === 'sprint' ? decide(holding(round.typed), 'skipped', time) : { round };
  }
  if (key === 'backspace') return { round: holding(round.typed.slice(0, -1)) };
  const typed = round.typed + key;
  const answer = String(round.task.answer);
  if (typed.length < answer.length) return { round: holding(typed) };
  return decide(holding(typed), typed === answer ? 'right' : 'wrong', time);
}

function moveOn(round: Round, time: number): Round {
  const [task, ...upcoming] = round.upcoming;
  return task
    ? { ...round, task, upcoming, typed: '', phase: 'asking', phaseSince: time }
    : { ...round, phase: 'over' };
}

const tick = (round: Round, at: number): Round => ({
  ...(pauseMsLeft(round, at) <= 0 ? moveOn(round, roundTime(round, at)) : round),
  secondsLeft: Math.ceil(sprintMsLeft(round, at) / 1000),
  isStalled: round.isStalled || msUntilStall(round, at) <= 0,
});

function comeBack(round: Round, event: Extract<RoundEvent, { type: 'returned' }>): Round {
  if (!round.away) return round;
  // The wall clock, because the monotonic one stops while a phone sleeps.
  const lapsed = hasTasksLeft(round) && event.epochMs - round.away.epochMs > event.awayLimitMs;
  const backgroundMs = round.backgroundMs + event.at - round.away.at;
  return { ...round, away: null, backgroundMs, phase: lapsed ? 'lapsed' : round.phase };
}

/** The one state machine behind every kind of round. */
export function stepRound(round: Round, event: RoundEvent): Transition {
  if (endingOf(round)) return { round };
  if (round.kind === 'sprint' && sprintMsLeft(round, event.at) === 0) {
    return { round: { ...round, phase: 'over' }, finished: hasTasksLeft(round) };
  }
  const time = roundTime(round, event.at);
  switch (event.type) {
    case 'key':
      return press(round, event.key, time);
    case 'tick':
      return { round: tick(round, event.at) };
    case 'drawn':
      return round.phase === 'asking' && round.typed === ''
        ? { round: { ...round, phaseSince: time, startedAt: round.startedAt ?? time } }
        : { round };
    case 'left':
      return { round: { ...round, away: round.away ?? { at: event.at, epochMs: event.epochMs } } };
    case 'returned':
      return { round: comeBack(round, event) };
    case 'quit':
      return { round: { ...round, phase: hasTasksLeft(round) ? 'quit' : 'over' } };
  }
}
