import { DAY_MS } from '@/services/calendar/days';
import { typicalEffort } from '@/services/levels/levelEffort';
import { EMPTY_RECORDS } from '@/services/records/records';
import { effortOf } from '@/services/tasks/effort';
import { OPERATIONS } from '@/services/tasks/task';
import { at, played, SUBSCRIBED } from './histories';
import { seededRandom } from './seeded';

/** A right answer in the time that the task's effort takes at this pace. */
export const evenPace = (task, paceMs: number) => ({
  outcome: 'right',
  ms: Math.round(paceMs * (effortOf(task) / typicalEffort(task.op, task.level)) ** 0.6),
});

const atLevel = (records, level) => ({
  ...records,
  OperationLevel: OPERATIONS.map((op) => ({ op, level, updatedAt: SUBSCRIBED.checkedAt })),
});

/** Workouts on the days that end with 6 January 2027. `heldAt` overrules the level rule. */
export function course({ days, answer, from = 1, heldAt = 0, workoutsOn = (_) => 1, seed = 1 }) {
  const now = at('2027-01-06T09:00:00+01:00');
  const random = seededRandom(seed);
  let records = atLevel({ ...EMPTY_RECORDS, Entitlement: SUBSCRIBED }, heldAt || from);
  for (let day = 0; day < days; day++) {
    const then = { ...now, epochMs: now.epochMs - (days - 1 - day) * DAY_MS };
    for (let left = workoutsOn(day); left > 0; left--) {
      records = played(records, { kind: 'daily' }, then, {
        random,
        answer: (task, index) => answer(task, day, index),
      });
      if (heldAt) records = atLevel(records, heldAt);
    }
  }
  return { records, now };
}
