import * as fc from 'fast-check';
import { DAY_MS, dayOf } from '@/services/calendar/days';
import { withRoundFinished } from '@/services/history/bookkeeping';
import { newSession } from '@/services/planning/newSession';
import { EMPTY_RECORDS, type Records } from '@/services/records/records';
import { streakToShow, workoutToday } from '@/services/streak/workoutDay';
import { at } from '../support/histories';

const start = at('2027-01-06T10:00:00+01:00');
const on = (day: number) => ({ ...start, epochMs: start.epochMs + day * DAY_MS });

function withWorkoutOn(records: Records, day: number): Records {
  const sources = { now: on(day), random: Math.random, newId: () => 'workout' };
  const Session = [newSession({ kind: 'daily', op: 'mix' }, sources)];
  return withRoundFinished({ ...records, Session }, 'workout', on(day));
}

/** The app is opened after some days, with the clock off by `error` days. */
const visits = (error: fc.Arbitrary<number>) =>
  fc.array(
    fc.record({
      after: fc.constantFrom(0, 1, 1, 1, 1, 2, 3),
      error,
      trains: fc.constantFrom(true, true, true, false),
    }),
    { maxLength: 60, size: 'max' }
  );

test('with a right clock, the streak is exactly the rule’s', () => {
  fc.assert(
    fc.property(visits(fc.constant(0)), (all) => {
      let records = EMPTY_RECORDS;
      let [day, lastDay, current, longest] = [0, -Infinity, 0, 0];
      for (const { after, trains } of all) {
        day += after;
        if (trains) {
          records = withWorkoutOn(records, day);
          if (lastDay !== day) current = lastDay === day - 1 ? current + 1 : 1;
          [lastDay, longest] = [day, Math.max(longest, current)];
          expect(records.Streak).toEqual({ current, longest, lastDay: dayOf(on(day)) });
        }
        expect(streakToShow(records, on(day))).toEqual({
          current: lastDay < day - 1 ? 0 : current,
          longest,
        });
      }
    })
  );
});

test('under any clocks, the streak covers the run of done days and invents none', () => {
  const error = fc.oneof(
    fc.constant(0),
    fc.integer({ min: -3, max: 3 }),
    fc.integer({ min: -12, max: 12 })
  );
  fc.assert(
    fc.property(visits(error), (all) => {
      let records = EMPTY_RECORDS;
      let trueDay = 0;
      const done = new Set<number>();
      const runEnding = (day) => (done.has(day) ? 1 + runEnding(day - 1) : 0);
      for (const { after, error, trains } of all) {
        trueDay += after;
        const day = trueDay + error;
        if (trains) {
          records = withWorkoutOn(records, day);
          done.add(day);
        }
        const { current, longest } = streakToShow(records, on(day));
        expect(current).toBeGreaterThanOrEqual(runEnding(day) || runEnding(day - 1));
        expect(longest).toBeGreaterThanOrEqual(current);
        expect(longest).toBeLessThanOrEqual(Math.max(0, ...[...done].map(runEnding)));
        expect(workoutToday(records, on(day)).done).toBe(done.has(day));
      }
    })
  );
});
