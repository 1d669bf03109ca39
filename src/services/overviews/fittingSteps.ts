import { dayOf, shiftDay, type Moment } from '@/services/calendar/days';
import { currentLevels, judgeWorkout, type LevelOutcome } from '@/services/levels/levelRule';
import { reachedLevels } from '@/services/levels/untimedLevels';
import type { NextStep, Records } from '@/services/records/records';
import { attemptDay, attemptsIn } from '@/services/records/rows';
import { finishedWorkoutOn } from '@/services/streak/workoutDay';
import { LEVELS, OPERATIONS, TRICK_IDS } from '@/services/tasks/task';
import type { Level, Levels, Operation, TrickId } from '@/services/tasks/task';
import { trickProgressOf } from '@/services/tricks/trickProgress';
import { trickOperation } from '@/services/tricks/trickTasks';

export type StepOffer = Omit<NextStep, 'turn' | 'date' | 'done'>;

/** The level from which a trick's numbers are within reach. */
const TRICK_LEVELS: Record<TrickId, Level> = {
  'add-rounding': 3,
  'subtract-from-100': 2,
  'times-9': 3,
  'times-11': 3,
  'times-5': 4,
  'times-25': 5,
  'square-ending-5': 4,
  percent: 4,
};

const WELL_BEHIND = 2;
/** A level is revisited if it lies this little below the learner's, and was not met in these days. */
export const REVISIT = { levelsBelow: 2, days: 9 };

/** Most of the other operations are two levels or more ahead of it. */
export const lagsBehind = (levels: Levels, op: Operation) =>
  OPERATIONS.filter((other) => levels[other] - levels[op] >= WELL_BEHIND).length >= 2;

export function todaysOutcomes(records: Records, now: Moment): LevelOutcome[] {
  const workout = finishedWorkoutOn(records, dayOf(now), now);
  return workout ? judgeWorkout(attemptsIn(records, workout.id)) : [];
}

function wasLatelyMet(records: Records, op: Operation, level: Level, now: Moment): boolean {
  const last = records.Attempt.findLast(
    (one) => one.op === op && one.level === level && !one.trickId
  );
  return last !== undefined && attemptDay(last, now) > shiftDay(dayOf(now), -REVISIT.days);
}

/** The steps that take turns, as far as they fit the learner today. */
export function fittingSteps(records: Records, now: Moment): StepOffer[] {
  const outcomes = todaysOutcomes(records, now);
  const levels = currentLevels(records.OperationLevel);
  const reached = reachedLevels(records);
  const found = (op: Operation, finding: LevelOutcome['finding']) =>
    outcomes.some((outcome) => outcome.op === op && outcome.finding === finding);
  const onLevels = (kind: StepOffer['kind'], fits: (op: Operation, level: Level) => boolean) =>
    LEVELS.flatMap((level) =>
      OPERATIONS.filter((op) => fits(op, level)).map((op) => ({ kind, op, level }))
    );
  const isPassed = (op: Operation, level: Level) =>
    level > 1 &&
    level !== levels[op] &&
    level <= reached[op] &&
    level >= reached[op] - REVISIT.levelsBelow;
  const tricks = TRICK_IDS.filter(
    (id) =>
      reached[trickOperation(id)] >= TRICK_LEVELS[id] &&
      !trickProgressOf(records.TrickProgress, id).mastered
  );

  return [
    ...onLevels('nextLevel', (op, level) => level === reached[op] + 1 && found(op, 'slow')),
    ...onLevels(
      'catchUp',
      (op, level) => level === levels[op] && (lagsBehind(levels, op) || found(op, 'hard'))
    ),
    ...tricks.map((trickId): StepOffer => ({
      kind: 'trick',
      op: trickOperation(trickId),
      trickId,
    })),
    ...onLevels('sprint', (op, level) => level === levels[op]),
    ...onLevels(
      'passedLevel',
      (op, level) => isPassed(op, level) && !wasLatelyMet(records, op, level, now)
    ),
  ];
}
