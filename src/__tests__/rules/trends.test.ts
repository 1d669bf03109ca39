import * as fc from 'fast-check';
import { DAY_MS, dayOf } from '@/services/calendar/days';
import { typicalEffort } from '@/services/levels/levelEffort';
import { levelPool } from '@/services/levels/levelTable';
import { monthOverview } from '@/services/overviews/monthOverview';
import { operationOverview } from '@/services/overviews/operationOverview';
import { progressOverview } from '@/services/overviews/progressOverview';
import { trendWords } from '@/services/progress/trendWords';
import { effortOf } from '@/services/tasks/effort';
import { LEVELS, OPERATIONS, TRICK_IDS } from '@/services/tasks/task';
import { course, evenPace } from '../support/courses';
import { at, played } from '../support/histories';
import { pick, seededRandom } from '../support/seeded';

const sentence = ({ records, now }, op = 'mul') =>
  trendWords(progressOverview(records, now).operations.find((row) => row.op === op).trend);

describe('the trend on a card', () => {
  test.each([
    ['too few workouts', 4, () => 5000, 'A trend needs 2 more workouts at level 4'],
    ['one pace', 12, () => 5200, 'Steady at 5.2 s'],
    ['a gain', 12, (day) => (day < 6 ? 6300 : 5100), 'Faster at level 4: 5.1 s, was 6.3 s'],
    ['a loss', 18, (day) => (day < 9 ? 4000 : 6000), 'Slower at level 4: 6.0 s, was 4.0 s'],
    ['ups and downs', 12, (day) => [4000, 6250, 6250, 4000][day % 4], 'Steady at 5.0 s'],
    ['one quick day', 12, (day) => (day === 11 ? 4100 : 5000), 'Steady at 4.8 s'],
  ])('after %s', (_, days, paceOn, words) => {
    const answer = (task, day) => evenPace(task, paceOn(day));
    expect(sentence(course({ days, heldAt: 4, answer }))).toBe(words);
  });

  test('a learner whose times grow with the levels reads of the climb', () => {
    const answer = (task, day) => evenPace(task, day % 7 === 6 ? 1000 * task.level : 11_000);
    expect(sentence(course({ days: 21, from: 2, answer }))).toBe('Level 2 → 5 in the last 3 weeks');
  });

  test.each([
    [1, 0, 'Level 1 → 2 in one day'],
    [5, 0, 'Level 1 → 6 in the last 5 days'],
    [5, -1, 'Level 1 → 6 in the last 5 days'],
    [5, 16, 'Level 1 → 6 in the last 3 weeks'],
    [28, 0, 'Level 1 → 6 in the last 4 weeks'],
  ])('a climb over %i days, read %i days later, spans until then', (days, later, words) => {
    const { records, now } = course({ days, answer: (task) => evenPace(task, 900) });
    const then = { ...now, epochMs: now.epochMs + later * DAY_MS };
    expect(sentence({ records, now: then })).toBe(words);
  });

  test('a fall is not told as a climb', () => {
    const answer = (task, day) => ({
      ...evenPace(task, 900),
      ...(day === 3 && { outcome: 'wrong' }),
    });
    expect(sentence(course({ days: 4, answer }))).toBe('A trend needs 5 more workouts at level 3');
  });

  test('practice, sprints and tricks move no trend, chart or best pace', () => {
    const random = seededRandom(3);
    const answer = (task, day) => evenPace(task, 6000 - 100 * day);
    const { records, now } = course({ days: 12, heldAt: 6, answer });
    let after = records;
    for (let round = 0; round < 40; round++) {
      const op = pick(OPERATIONS, random);
      const request = pick(
        [
          { kind: 'sprint', op, level: 1 },
          { kind: 'practice', op, level: 6 },
          { kind: 'trick', trickId: pick(TRICK_IDS, random) },
        ],
        random
      );
      after = played(after, request, now, { random });
    }
    for (const op of OPERATIONS) {
      const { trend, timeline, bestPace } = operationOverview(records, op, 'all', now);
      expect(trend.kind).toBe('faster');
      expect(operationOverview(after, op, 'all', now)).toMatchObject({ trend, timeline, bestPace });
    }
  });
});

test('a level’s typical effort is that of its whole range', () => {
  for (const op of OPERATIONS) {
    for (const level of LEVELS) {
      const pool = levelPool(op, level);
      const random = seededRandom(level);
      let logs = 0;
      for (let n = 0; n < 3000; n++) {
        logs += Math.log(effortOf(pool.at(Math.floor(random() * pool.size))));
      }
      expect(Math.abs(Math.log(typicalEffort(op, level)) - logs / 3000)).toBeLessThan(0.05);
    }
  }
});

/** The pace of five answers, worked out apart from the app. */
function paceOf(answers) {
  const times = answers
    .filter((one) => one.right)
    .map(({ task, ms }) => ms * (typicalEffort(task.op, task.level) / effortOf(task)) ** 0.6)
    .sort((x, y) => x - y);
  if (times.length === 0) return null;
  const median = (times[(times.length - 1) >> 1] + times[times.length >> 1]) / 2;
  const held = times.map((ms) => Math.max(median / 2, Math.min(2 * median, ms)));
  return 10 * Math.round(held.reduce((x, y) => x * y) ** (1 / held.length) / 10);
}

function pooled(workouts) {
  const votes = workouts.flatMap(({ right, pace }) => Array(right).fill(pace));
  return votes.length ? votes.reduce((product, ms) => product * ms ** (1 / votes.length), 1) : null;
}

test('charts, bests and trend times equal a tally of every answer, though most are trimmed', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1, max: 75 }), (seed, days) => {
      const random = seededRandom(seed);
      const tally = [];
      function answer(task, day) {
        const right = random() > 0.025 * task.level;
        const ms = Math.round((1200 + 2400 * random()) * task.level ** 0.8);
        if (task.op === 'div') tally.push({ task, day, right, ms });
        return { outcome: right ? 'right' : 'wrong', ms };
      }
      const workoutsOn = (day) => (day === 0 ? 1 : pick([0, 1, 1, 2], random));
      const { records, now } = course({ days, answer, workoutsOn, seed });
      const workouts = Array.from({ length: tally.length / 5 }, (_, index) => {
        const own = tally.slice(5 * index, 5 * index + 5);
        const date = dayOf({ ...now, epochMs: now.epochMs - (days - 1 - own[0].day) * DAY_MS });
        const right = own.filter((one) => one.right).length;
        return { date, level: own[0].task.level, right, pace: paceOf(own) };
      });

      for (const span of ['month', 'year', 'all']) {
        const { timeline } = operationOverview(records, 'div', span, now);
        const shown = workouts.filter(({ date }) => date >= timeline.from);
        if (span !== 'month') expect(shown).toEqual(workouts);
        let covered = 0;
        for (const { from, to, level, paceMs } of timeline.stretches) {
          const inside = shown.filter(({ date }) => date >= from && date <= to);
          covered += inside.length;
          expect(level).toBe(inside.at(-1).level);
          expect(paceMs ?? 0).toBeCloseTo(pooled(inside.filter((w) => w.level === level)) ?? 0, 3);
        }
        expect(covered).toBe(shown.length);
      }

      const { level, trend, bestPace } = operationOverview(records, 'div', 'all', now);
      const flawless = (at) => workouts.filter((w) => w.level === at && w.right === 5);
      const bests = flawless(level).length ? flawless(level) : flawless(level - 1);
      expect(bestPace?.paceMs ?? Infinity).toBe(Math.min(...bests.map(({ pace }) => pace)));

      if (!('paceMs' in trend)) return;
      const recent = [...new Set(workouts.map(({ date }) => date))].slice(-60);
      const atLevel = workouts.filter((w) => w.level === level && w.pace && w.date >= recent[0]);
      const dates = [...new Set(atLevel.map(({ date }) => date))];
      const third = Math.ceil(dates.length / 3);
      const over = (some) => pooled(atLevel.filter(({ date }) => some.includes(date)));
      expect(trend.earlierMs).toBeCloseTo(over(dates.slice(0, third)), 3);
      expect(trend.paceMs).toBeCloseTo(over(dates.slice(-third)), 3);
    }),
    { numRuns: 10 }
  );
});

test('a calendar month holds each of its days once, under its weekday', () => {
  const today = dayOf(at('2029-06-10T12:00:00+01:00'));
  const stats = ['2027-01-31', '2028-02-01', '2028-02-29'].map((date) => ({
    date,
    rightCount: 20,
    totalCount: 20,
    dailyDone: true,
  }));
  const months = [monthOverview(stats, today, today)];
  while (months[0].before) months.unshift(monthOverview(stats, months[0].before, today));

  expect(months).toHaveLength(30);
  expect(months.map((month) => month.after)).toEqual([
    ...months.slice(1).map((month) => month.first),
    undefined,
  ]);
  const cells = months.flatMap(({ weeks }) =>
    weeks.flatMap((week) => week.flatMap((stat, column) => (stat ? [{ ...stat, column }] : [])))
  );
  cells.forEach(({ date, column }, index) => {
    const day = new Date(Date.UTC(2027, 0, 1 + index));
    expect([date, (column + 1) % 7]).toEqual([day.toISOString().slice(0, 10), day.getUTCDay()]);
  });
  expect(months.filter((m) => m.workoutDays).map((m) => [m.first, m.workoutDays])).toEqual([
    ['2027-01-01', 1],
    ['2028-02-01', 2],
  ]);
});
