import { DAY_MS } from '@/services/calendar/days';
import type { RoundRequest } from '@/services/planning/roundPlan';
import { EMPTY_RECORDS, type Records } from '@/services/records/records';
import type { SkillId } from '@/services/skills/skillIds';
import { usesSkill } from '@/services/skills/skills';
import { effortOf } from '@/services/tasks/effort';
import { OPERATIONS, type Level } from '@/services/tasks/task';
import { at, played } from './histories';
import { seededRandom } from './seeded';

const START = at('2026-12-01T10:00:00+01:00');

export const heldAt = (level: Level, records = EMPTY_RECORDS): Records => ({
  ...records,
  OperationLevel: OPERATIONS.map((op) => ({ op, level, updatedAt: '2026-12-01T00:00:00.000Z' })),
});

/** Changes an answer that would have been right, and in step with the task's effort. */
export type Habit = (task, ms: number) => { ms?: number; typed?: number; skips?: boolean } | false;

/** No key beside the right one, and no known slip. */
export const farOff = (answer: number) => answer + (answer % 10 < 5 ? 5 : -5);

/** Twice as slow on a skill, and wrong every third time. */
export function weakAt(skill: SkillId): Habit {
  let met = 0;
  return (task, ms) =>
    usesSkill(task, skill) && {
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
    const typedKeys = [];
    const answer = (task) => {
      const usual = 800 * effortOf(task) * (0.85 + 0.3 * this.random());
      const { ms = usual, typed = task.answer, skips = false } = habit(task, usual) || {};
      typedKeys.push(skips ? null : typed);
      const outcome = skips ? 'skipped' : typed === task.answer ? 'right' : 'wrong';
      return { outcome, ms: Math.round(ms) } as const;
    };
    const next = played(this.records, request, this.now, {
      random: this.random,
      answer,
      stopAfter,
    });
    const kept = next.Attempt.slice(0, -typedKeys.length);
    const own = next.Attempt.slice(kept.length).map((one, i) => ({ ...one, typed: typedKeys[i] }));
    this.records = heldAt(this.level, { ...next, Attempt: [...kept, ...own] });
    this.day++;
    return own;
  }

  train(days: number, habit?: Habit, request?: RoundRequest) {
    for (let day = 0; day < days; day++) this.play(habit, request);
    return this;
  }
}
