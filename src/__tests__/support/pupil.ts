import { DAY_MS } from '@/services/calendar/days';
import type { RoundRequest } from '@/services/planning/roundRequest';
import { EMPTY_RECORDS, type Records } from '@/services/records/records';
import { attemptsIn } from '@/services/records/rows';
import type { SkillId } from '@/services/skills/skillIds';
import { OPERATIONS, type Level } from '@/services/tasks/task';
import { workOf } from '../../../simulation/work';
import { at, played } from './histories';
import { seededRandom } from './seeded';

const START = at('2026-12-01T10:00:00+01:00');

export const heldAt = (level: Level, records = EMPTY_RECORDS): Records => ({
  ...records,
  OperationLevel: OPERATIONS.map((op) => ({ op, level, updatedAt: '2026-12-01T00:00:00.000Z' })),
});

// A pupil sees a task as the simulated learners do, and not by the app's own skills and effort.
export const needs = (task, skill: SkillId) => workOf(task).skills.includes(skill);

export function usualMs(task): number {
  const { sums, products, crossings } = workOf(task);
  return 1200 + 450 * (sums.length + crossings.length) + 700 * products.length;
}

/** Changes an answer that would have been right, and in the usual time. */
export type Habit = (task, ms: number) => { ms?: number; typed?: number; skips?: boolean } | false;

/** No key beside the right one, and no known slip. */
export const farOff = (answer: number) => answer + (answer % 10 < 5 ? 5 : -5);

/** Twice as slow on a skill, and wrong every third time. */
export function weakAt(skill: SkillId): Habit {
  let met = 0;
  return (task, ms) =>
    needs(task, skill) && {
      ms: 2 * ms,
      ...(++met % 3 === 0 && { typed: farOff(task.answer) }),
    };
}

/** A learner held at one level, who plays a round a day. */
export class Pupil {
  records: Records;
  random: () => number;
  day = 0;

  constructor(
    seed: number,
    readonly level: Level
  ) {
    this.random = seededRandom(seed);
    this.records = heldAt(level);
  }

  get now() {
    return { ...START, epochMs: START.epochMs + this.day * DAY_MS };
  }

  /** Returns the round's attempts. */
  play(habit: Habit = () => false, request: RoundRequest = { kind: 'daily' }, stopAfter?: number) {
    const answer = (task) => {
      const usual = usualMs(task) * (0.85 + 0.3 * this.random());
      const { ms = usual, typed = task.answer, skips = false } = habit(task, usual) || {};
      if (skips) return { outcome: 'skipped', ms } as const;
      return {
        outcome: typed === task.answer ? 'right' : 'wrong',
        typed,
        ms: Math.round(ms),
      } as const;
    };
    const next = played(this.records, request, this.now, {
      random: this.random,
      answer,
      stopAfter,
    });
    const own = attemptsIn(next, next.Attempt.at(-1).sessionId);
    this.records = heldAt(this.level, next);
    this.day++;
    return own;
  }

  trainUntilFocus(habit: Habit) {
    while (this.records.Focus.every(({ isOver }) => isOver) && this.day < 30) this.play(habit);
    return this;
  }

  train(days: number, habit?: Habit, request?: RoundRequest) {
    for (let day = 0; day < days; day++) this.play(habit, request);
    return this;
  }
}
