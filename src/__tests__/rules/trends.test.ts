import * as fc from 'fast-check';
import { bulkRange } from '@/components/charts/scale';
import { DAY_MS, dayOf } from '@/services/calendar/days';
import { typicalEffort } from '@/services/levels/levelEffort';
import { levelPool } from '@/services/levels/levelTable';
import { inSeconds } from '@/services/numbers/numberWords';
import { calendarOverview } from '@/services/overviews/calendarOverview';
import { operationOverview } from '@/services/overviews/operationOverview';
import { progressOverview } from '@/services/overviews/progressOverview';
import { changeWords, stretchWords, trendWords } from '@/services/progress/trendWords';
import { effortOf } from '@/services/tasks/effort';
import { LEVELS, OPERATIONS, TRICK_IDS } from '@/services/tasks/task';
import { course, loggedCourse, loggedWorkout, repeated, rightIn } from '../support/courses';
import { played } from '../support/histories';
import { pick, seededRandom } from '../support/seeded';

/** What Progress says of one operation, and of the pace over all four. */
function told({ records, now }, op = 'mul') {
  const { operations, journey } = progressOverview(records, now);
  const { trend } = operations.find((row) => row.op === op);
  const overall = journey.pace && changeWords(journey.pace);
  return { card: trendWords(trend, dayOf(now)), chart: trend.chart, overall, journey };
}

const daysAt = (level, count, paceOn = (_) => 5000) =>
  repeated(count, (day) => loggedWorkout(level, paceOn(day)));
const climbTo = (level) => repeated(level - 1, (day) => loggedWorkout(day + 1, 2000));
const gaining = (day) => (day < 6 ? 7500 : 5000);

describe('what Progress says', () => {
  test.each([
    ['one pace', () => 5200, 'At level 4 since 26 Dec 2026', undefined],
    ['a gain', gaining, '33% faster since 26 Dec 2026', '33% faster'],
    ['a loss', (day) => (day < 6 ? 4000 : 6000), '50% slower since 26 Dec 2026', '50% slower'],
    [
      'a small gain',
      (day) => (day < 6 ? 6000 : 4900),
      'At level 4 since 26 Dec 2026',
      '18% faster',
    ],
    ['ups and downs', (day) => [4000, 6250][day % 2], 'At level 4 since 26 Dec 2026', undefined],
    ['one quick day', (day) => (day < 11 ? 5000 : 3500), 'At level 4 since 26 Dec 2026', undefined],
  ])('after 12 days with %s', (_, paceOn, card, overall) => {
    expect(told(loggedCourse(daysAt(4, 12, paceOn), 4))).toMatchObject({ card, overall });
  });

  test.each([
    [1, 0],
    [10, 1],
    [40, 8],
  ])('level 1 up to 6 for %i days, then %i at 5, is a climb', (atSix, atFive) => {
    const days = [...climbTo(6), ...daysAt(6, atSix), ...daysAt(5, atFive)];
    const { card, chart } = told(loggedCourse(days, 5));
    expect(card).toBe('Level 1 → 5 since you started');
    expect([chart.of, chart.points[0], chart.points.at(-1)]).toEqual(['level', 1, 5]);
  });

  test('a fall from 5 to 2 in three days is told, and no gain from weeks before', () => {
    const climb = [3, 4].map((level) => loggedWorkout(level, 3000));
    const fall = [5, 4, 3].map((level) => loggedWorkout(level, 6000, 1));
    const days = [...daysAt(2, 12, gaining), ...climb, ...daysAt(5, 12), ...fall];
    expect(told(loggedCourse(days, 2))).toMatchObject({
      card: 'Down from level 5 to 2 since 4 Jan',
      overall: undefined,
    });
  });

  test('one level down is no fall, and the level that was reached is kept', () => {
    const { card, journey } = told(
      loggedCourse([...climbTo(2), ...daysAt(2, 3), ...daysAt(1, 2)], 1)
    );
    expect(card).toBe('At level 1 since 5 Jan');
    expect(journey.climbs[0]).toEqual({ op: 'add', level: 1, highest: 2, isUntimed: false });
  });

  test('25 days quicker and then 25 slower agree with both charts', () => {
    const paceOn = (day) => (day < 25 ? 9000 - 200 * day : 4000 + 100 * (day - 25));
    const { records, now } = loggedCourse(daysAt(4, 50, paceOn), 4);
    const { card, chart } = told({ records, now });
    const { stretches } = operationOverview(records, 'mul', 'month', now).timeline;
    expect(card).toBe('31% slower since 8 Dec 2026');
    expect(chart.points.at(-1)).toBeGreaterThan(chart.points[0]);
    expect(stretches[0].from).toBe('2026-12-08');
  });

  test('after six months away, only when the last workout was', () => {
    expect(told(loggedCourse(daysAt(4, 12, gaining), 4, '2026-07-06'))).toMatchObject({
      card: 'Last workout on 6 Jul 2026',
      overall: undefined,
    });
  });

  test('five workouts at 10 s, and five at 5 s the next day, are a gain', () => {
    const days = [10_000, 5000].map((ms) => daysAt(6, 5, () => ms).join(' '));
    expect(told(loggedCourse(days, 6)).card).toBe('50% faster since 5 Jan');
  });

  test('seven workouts with no division right are a stay at level 1', () => {
    const answer = ({ op }) => ({ outcome: op === 'div' ? 'wrong' : 'right', ms: 4000 });
    expect(told(course({ days: 7, answer }), 'div').card).toBe('At level 1 since 31 Dec 2026');
  });

  test('guessing quickly is no gain', () => {
    const days = [...daysAt(1, 6), ...repeated(6, () => loggedWorkout(1, 900, 1))];
    expect(told(loggedCourse(days, 1)).overall).toBeUndefined();
  });

  test('of learners with 30 days of noise and no gain, under 10% read of a change anywhere', () => {
    const random = seededRandom(21);
    const scatter = (spread) => Math.exp(2 * spread * (random() + random() + random() - 1.5));
    const misled = repeated(200, () => {
      const days = repeated(30, () => {
        const form = 5000 * scatter(0.1);
        return repeated(4, () => loggedWorkout(4, form * scatter(0.15)).slice(0, 6)).join('');
      });
      const { records, now } = loggedCourse(days, 4);
      const { journey, operations } = progressOverview(records, now);
      return journey.pace || operations.some(({ trend }) => trend.kind === 'pace');
    });
    expect(misled.filter(Boolean).length).toBeLessThan(20);
  });

  test.each(['2000-01-01', '2040-01-01'])('a workout dated %s distorts nothing', (date) => {
    const { records, now } = loggedCourse([...climbTo(4), ...daysAt(4, 12, gaining)], 4);
    const stray = loggedCourse([loggedWorkout(4, 20_000)], 4, date).records;
    const merged = (type) =>
      [...records[type], ...stray[type]].sort((x, y) => x.date.localeCompare(y.date));
    const withStray = { ...records, DayStat: merged('DayStat'), WorkoutLog: merged('WorkoutLog') };
    const shown = (some) => ({
      cards: progressOverview(some, now).operations,
      timeline: operationOverview(some, 'mul', 'all', now).timeline,
      calendar: calendarOverview(some.DayStat, 0, dayOf(now), 1),
      milestones: progressOverview(some, now).milestones.reached.filter((m) => m.kind !== 'right'),
    });
    expect(shown(withStray)).toEqual(shown(records));
    expect(told({ records: withStray, now }).journey).toEqual({
      ...told({ records, now }).journey,
      workouts: 16,
      rightCount: 320,
    });
  });

  test('"Since you started" counts every workout, also those from before the log', () => {
    const { records, now } = loggedCourse([...climbTo(4), daysAt(4, 3).join(' ')], 4);
    const upgraded = { ...records, WorkoutLog: records.WorkoutLog.slice(2) };
    expect(told({ records: upgraded, now }).journey).toMatchObject({
      firstDay: '2027-01-03',
      workouts: 6,
      rightCount: 120,
      levelsGained: 12,
    });
  });

  test('a gain over a year shows there, though no single month has one', () => {
    const days = [...climbTo(6), ...daysAt(6, 360, (day) => 8000 - 10 * day)];
    expect(told(loggedCourse(days, 6))).toMatchObject({
      card: 'At level 6 since 12 Jan 2026',
      overall: '44% faster',
    });
  });

  test('practice, sprints and tricks move no trend, chart or best pace', () => {
    const random = seededRandom(3);
    const answer = (_, day) => rightIn(8000 - 400 * day);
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
      expect(trend.comparison.change).toBe('faster');
      expect(operationOverview(after, op, 'all', now)).toMatchObject({ trend, timeline, bestPace });
    }
  });
});

test('a level’s typical effort is that of its whole range', () => {
  for (const op of OPERATIONS) {
    for (const level of LEVELS) {
      const pool = levelPool(op, level);
      // A prime step, which visits every task of the smaller ranges.
      const count = Math.min(pool.size, 8100);
      let logs = 0;
      for (let n = 0; n < count; n++)
        logs += Math.log(effortOf(pool.at((n * 104_729) % pool.size)));
      expect(Math.abs(Math.log(typicalEffort(op, level)) - logs / count)).toBeLessThan(0.05);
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

test('charts and bests equal a tally of every answer, though most are trimmed', () => {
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

      const { level, bestPace } = operationOverview(records, 'div', 'all', now);
      const flawless = (at) => workouts.filter((w) => w.level === at && w.right === 5);
      const bests = flawless(level).length ? flawless(level) : flawless(level - 1);
      expect(bestPace?.paceMs ?? Infinity).toBe(Math.min(...bests.map(({ pace }) => pace)));
    }),
    { numRuns: 10 }
  );
});

test('a pace reads the same in the chart and among the bests', () => {
  for (let paceMs = 1050; paceMs < 10_000; paceMs += 100) {
    const { records, now } = loggedCourse([loggedWorkout(4, paceMs)], 4);
    const { timeline, bestPace } = operationOverview(records, 'add', 'month', now);
    expect(stretchWords(timeline.stretches[0])).toContain(` ${inSeconds(bestPace.paceMs)}`);
  }
});

test.each([
  [[5, 4, 6, 40, 5], 4, 6],
  [[5, 40], 5, 5],
  [[5, 5, 5, 5, 6], 5, 6],
  [[2, 3, 4, 5, 7, 8], 2, 8],
])('the scale for %j runs from %d to %d', (values, low, high) => {
  expect(bulkRange(values)).toEqual({ low, high });
});

test('the calendar opens on the last 30 days, and has each day once under its weekday', () => {
  fc.assert(
    fc.property(fc.nat(800), fc.nat(6), (later, firstWeekday) => {
      const today = new Date(Date.UTC(2027, 0, 1 + later)).toISOString().slice(0, 10);
      const { DayStat } = loggedCourse(daysAt(1, 100), 1, today).records;
      const pages = [calendarOverview(DayStat, 0, today, firstWeekday)];
      expect(pages[0].workoutDays).toBeGreaterThanOrEqual(30);
      while (pages[0].hasEarlier) {
        pages.unshift(calendarOverview(DayStat, pages.length, today, firstWeekday));
      }
      const cells = pages.flatMap(({ weeks }) => weeks.flat());
      expect(cells.filter((stat) => stat.dailyDone)).toEqual(DayStat);
      expect(cells.map(({ date }) => new Date(date).getUTCDay())).toEqual(
        cells.map((_, place) => (firstWeekday + place) % 7)
      );
    }),
    { numRuns: 30 }
  );
});
