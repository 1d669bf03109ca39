import type { PadKey } from '@/services/pad/padGrid';
import { ROUND_RULES, type RoundKind } from '@/services/records/roundKinds';
import type { Task } from '@/services/tasks/task';
import { answerTo, tasksIn, type Question } from './questions';
import { afterIgnoredKey, keyCountsFrom, type DecidingKey } from './strayKeys';

export const FEEDBACK_MS = { right: 150, skipped: 150, wrong: 600 } as const;
export const SPRINT_MS = 60_000;
const STALL_MS = 3000;

export type Outcome = keyof typeof FEEDBACK_MS;
/** Completed, given up, or left in the background for too long. */
export type Ending = 'over' | 'quit' | 'lapsed';

/** Its times, but for `away`, are on the monotonic clock less the time in the background. */
export interface Round {
  sessionId: string;
  kind: RoundKind;
  isFirstEver: boolean;
  question: Question;
  isDrawn: boolean;
  upcoming: readonly Question[];
  /** Tasks decided so far, counting those before a resume. One done in steps counts once. */
  decided: number;
  length: number;
  /** Right answers since the round was opened. */
  score: number;
  /** What a sprint's timer shows. */
  secondsLeft: number;
  typed: string;
  typedAt: number;
  decidingKey: DecidingKey | null;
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

/** `at` is a reading of the monotonic clock; for a key, the moment it went down. */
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
  /** Set for a key that counted. */
  isKeyTaken?: boolean;
  /** Set for a key that decided a task or a step. */
  outcome?: Outcome;
  /** Set for a task alone. */
  decision?: Decision;
  /** Set once, at the moment the round's result is settled. */
  finished?: boolean;
}

export function openRound(
  about: Pick<Round, 'sessionId' | 'kind' | 'isFirstEver' | 'decided'>,
  questions: readonly Question[]
): Round {
  const [question, ...upcoming] = questions;
  if (!question) throw new Error('A round needs a question');
  return {
    ...about,
    question,
    isDrawn: false,
    upcoming,
    length: about.decided + tasksIn(questions).length,
    score: 0,
    secondsLeft: SPRINT_MS / 1000,
    typed: '',
    typedAt: 0,
    decidingKey: null,
    isStalled: false,
    phase: 'asking',
    phaseSince: 0,
    startedAt: null,
    backgroundMs: 0,
    away: null,
  };
}

export const isSprint = ({ kind }: Round) => ROUND_RULES[kind].isSprint === true;

const roundTime = (round: Round, at: number) =>
  Math.min(at, round.away?.at ?? at) - round.backgroundMs;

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
  return outcome ? round.phaseSince + FEEDBACK_MS[outcome] - roundTime(round, at) : Infinity;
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
    isSprint(round) ? untilNextSecond : Infinity
  );
}

function decide(round: Round, outcome: Outcome, key: PadKey, time: number): Transition {
  const { question } = round;
  const isTask = question.type === 'task';
  const added = (isTask && outcome === 'wrong' && question.ifMissed) || [];
  const flashEndsAt = outcome === 'wrong' ? time + FEEDBACK_MS.wrong : time;
  const next: Round = {
    ...round,
    phase: outcome,
    phaseSince: time,
    upcoming: [...added, ...round.upcoming],
    decided: round.decided + tasksIn([question]).length,
    length: round.length + tasksIn(added).length,
    score: round.score + Number(outcome === 'right'),
    decidingKey: { key, at: time, flashEndsAt, wasFlashTypedInto: false },
  };
  const typed = outcome === 'skipped' ? null : Number(round.typed);
  const ms = Math.round(time - round.phaseSince);
  return {
    round: next,
    outcome,
    decision: isTask ? { task: question.task, outcome, typed, ms } : undefined,
    finished: !hasTasksLeft(next),
  };
}

function enter(round: Round, key: PadKey, time: number): Transition {
  const holding = (typed: string) => ({ ...round, typed, typedAt: time, isStalled: false });
  if (key === 'skip') return decide(holding(round.typed), 'skipped', key, time);
  if (key === 'backspace') return { round: holding(round.typed.slice(0, -1)) };
  const typed = round.typed + key;
  const answer = String(answerTo(round.question));
  if (typed.length < answer.length) return { round: holding(typed) };
  return decide(holding(typed), typed === answer ? 'right' : 'wrong', key, time);
}

/** How long until `key` would count; Infinity while nothing is being asked. */
export function msUntilKeyCounts(round: Round, key: PadKey, at: number): number {
  if (round.phase !== 'asking' || round.startedAt === null) return Infinity;
  const from = keyCountsFrom(key, round.phaseSince, round.decidingKey);
  return Math.max(0, from - roundTime(round, at));
}

function press(round: Round, key: PadKey, at: number): Transition {
  if (key === 'skip' && !isSprint(round)) return { round };
  const time = roundTime(round, at);
  if (msUntilKeyCounts(round, key, at) === 0)
    return { ...enter(round, key, time), isKeyTaken: true };
  return { round: { ...round, decidingKey: afterIgnoredKey(round.decidingKey, time) } };
}

/** A task that is drawn again, as when Android rebuilds the screen, keeps its time. */
const drawn = (round: Round, time: number): Round =>
  round.isDrawn || round.phase !== 'asking'
    ? round
    : { ...round, isDrawn: true, phaseSince: time, startedAt: round.startedAt ?? time };

function moveOn(round: Round, time: number): Round {
  const [question, ...upcoming] = round.upcoming;
  return question
    ? { ...round, question, isDrawn: false, upcoming, typed: '', phase: 'asking', phaseSince: time }
    : { ...round, phase: 'over' };
}

const tick = (round: Round, at: number): Round => ({
  ...(pauseMsLeft(round, at) <= 0 ? moveOn(round, roundTime(round, at)) : round),
  secondsLeft: Math.ceil(sprintMsLeft(round, at) / 1000),
  isStalled: round.isStalled || msUntilStall(round, at) <= 0,
});

function comeBack(round: Round, event: Extract<RoundEvent, { type: 'returned' }>): Round {
  if (!round.away) return round;
  const isUnseenSprint = isSprint(round) && sprintMsLeft(round, event.at) === SPRINT_MS;
  // The wall clock, because the monotonic one stops while a phone sleeps.
  const wasLong = event.epochMs - round.away.epochMs > event.awayLimitMs;
  const lapsed = wasLong && hasTasksLeft(round) && !isUnseenSprint;
  const backgroundMs = round.backgroundMs + event.at - round.away.at;
  return { ...round, away: null, backgroundMs, phase: lapsed ? 'lapsed' : round.phase };
}

/** The one state machine behind every kind of round. */
export function stepRound(round: Round, event: RoundEvent): Transition {
  if (endingOf(round)) return { round };
  if (isSprint(round) && sprintMsLeft(round, event.at) === 0) {
    return { round: { ...round, phase: 'over' }, finished: hasTasksLeft(round) };
  }
  switch (event.type) {
    case 'key':
      return press(round, event.key, event.at);
    case 'tick':
      return { round: tick(round, event.at) };
    case 'drawn':
      return { round: drawn(round, roundTime(round, event.at)) };
    case 'left':
      return { round: { ...round, away: round.away ?? { at: event.at, epochMs: event.epochMs } } };
    case 'returned':
      return { round: comeBack(round, event) };
    case 'quit':
      return { round: { ...round, phase: hasTasksLeft(round) ? 'quit' : 'over' } };
  }
}
