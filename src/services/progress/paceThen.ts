import type { Day } from '@/services/calendar/days';
import { paceMs } from '@/services/learner/pace';
import type { Attempt } from '@/services/records/records';
import { sinceStart } from './periods';
import { meanPace } from './timeline';
import { loggedOperations, type Log } from './workoutLog';

const FIRST_WORKOUTS = 3;

export interface PaceThen {
  day: Day;
  thenMs: number;
  today: Day;
  todayMs: number;
}

/** A round on one level, beside the learner's first workouts at that level. */
export function paceThen(log: Log, round: readonly Attempt[], today: Day): PaceThen | undefined {
  const [first] = round;
  // With half of them missed, a pace may be guessing.
  if (!first || 2 * round.filter(({ correct }) => correct).length <= round.length) return undefined;
  const back = loggedOperations(sinceStart(log, today), first.op)
    .filter((result) => result.level === first.level && result.paceMs)
    .slice(0, FIRST_WORKOUTS);
  const [day, thenMs, todayMs] = [back[0]?.day, meanPace(back, first.level), paceMs(round)];
  return day && thenMs && todayMs ? { day, thenMs, today, todayMs } : undefined;
}
