import * as fc from 'fast-check';
import { meanMs } from '@/services/numbers/times';
import { dayResultWords } from '@/services/progress/figureWords';
import { lastFortnight } from '@/services/progress/fortnight';
import { operationFigures } from '@/services/progress/operationFigures';
import { EMPTY_RECORDS } from '@/services/records/records';
import { at, played } from '../support/histories';

const stat = (date, rightCount) => ({
  date,
  rightCount,
  totalCount: rightCount + 1,
  dailyDone: false,
});

test('accuracy and speed cover the last 100 answers, without skips, capped at 60 s', () => {
  const attempt = fc.record({
    op: fc.constantFrom('add', 'mul'),
    result: fc.constantFrom('right', 'right', 'wrong', 'skipped'),
    ms: fc.integer({ min: 0, max: 130_000 }),
  });
  fc.assert(
    fc.property(fc.array(attempt, { maxLength: 600, size: 'max' }), (log) => {
      const window = [];
      for (const entry of [...log].reverse()) {
        if (entry.op === 'mul' && entry.result !== 'skipped' && window.length < 100)
          window.push(entry);
      }
      const times = window.flatMap((e) =>
        e.result === 'right' ? [e.ms > 60_000 ? 60_000 : e.ms] : []
      );
      times.sort((x, y) => x - y);
      const half = times.length >> 1;
      const median = times.length % 2 ? times[half] : (times[half - 1] + times[half]) / 2;
      const attempts = log.map((e) => ({
        ...e,
        correct: e.result === 'right',
        skipped: e.result === 'skipped',
      }));
      expect(operationFigures(attempts, 'mul')).toEqual({
        answered: window.length,
        accuracy: window.length ? Math.round((100 * times.length) / window.length) : null,
        medianMs: times.length ? median : null,
      });
    })
  );
});

test('the mean time caps each task at 60 s', () => {
  expect(meanMs([{ ms: 2000 }, { ms: 500_000 }])).toBe(31_000);
});

test.each([
  ['the new year', '2027-01-03', '2026-12-21', '2026-12-28'],
  ['the spring clock change', '2027-04-02', '2027-03-20', '2027-03-28'],
  ['the autumn clock change', '2027-11-05', '2027-10-23', '2027-10-31'],
])('the chart has 14 days across %s', (_, today, first, inside) => {
  const DayStat = [stat(first, 5), stat(inside, 7), stat(today, 9), stat('2030-01-01', 1)];
  const { days, rightCount, daysTrained } = lastFortnight(
    { ...EMPTY_RECORDS, DayStat },
    at(`${today}T12:00:00+01:00`)
  );
  expect(new Set(days.map((day) => day.date)).size).toBe(14);
  expect([days[0], days[13]]).toMatchObject([stat(first, 5), stat(today, 9)]);
  expect(days.filter((day) => day.rightCount).map((day) => day.date)).toEqual([
    first,
    inside,
    today,
  ]);
  expect([rightCount, daysTrained]).toEqual([21, 3]);
});

test('a workout quit at 19 is unfinished, however much is trained afterwards', () => {
  const noon = (date) => at(`2027-01-0${date}T12:00:00+01:00`);
  let records = played(EMPTY_RECORDS, { kind: 'daily' }, noon(3), { stopAfter: 19 });
  expect(lastFortnight(records, noon(3)).days.at(-1).workout).toBe('unfinished');
  records = played(records, { kind: 'practice', op: 'mix' }, noon(4));
  for (let round = 0; round < 45; round++) records = played(records, { kind: 'daily' }, noon(5));
  const workouts = lastFortnight(records, noon(5)).days.map((day) => day.workout);
  expect(workouts.slice(-4)).toEqual(['none', 'unfinished', 'none', 'done']);
});

test('a workout begun at 23:59 and answered after midnight makes sense on both days', () => {
  const DayStat = [
    { date: '2027-01-05', rightCount: 0, totalCount: 0, dailyDone: true },
    { date: '2027-01-06', rightCount: 20, totalCount: 20, dailyDone: false },
  ];
  const { days } = lastFortnight({ ...EMPTY_RECORDS, DayStat }, at('2027-01-06T12:00:00+01:00'));
  expect(days.slice(-2).map(dayResultWords)).toEqual([
    'Workout done just after midnight',
    '20 right of 20, workout counted for the day before',
  ]);
});
