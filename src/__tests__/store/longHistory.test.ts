import { OPERATIONS } from '@/services/tasks/task';
import { trainer } from '@/store/trainerStore';
import { disk } from '../support/fakeDisk';
import { figures } from '../support/figures';
import { pick, seededRandom } from '../support/seeded';
import { answer, begin, install, pass, reopen, setClock, type } from '../support/storeDriver';

const dateOfDay = (day: number) => new Date(Date.UTC(2027, 0, 6 + day)).toISOString().slice(0, 10);

/** The figures, worked out from a log that nothing was ever trimmed from. */
function expectedFigures(log, workoutDays: number[], today: number) {
  const runEnding = (day) => (workoutDays.includes(day) ? 1 + runEnding(day - 1) : 0);
  return {
    streak: {
      current: runEnding(today) || runEnding(today - 1),
      longest: Math.max(...workoutDays.map(runEnding)),
    },
    fortnight: {
      days: Array.from({ length: 14 }, (_, index) => today - 13 + index).map((day) => ({
        date: dateOfDay(day),
        rightCount: log.filter((entry) => entry.day === day && entry.right).length,
        totalCount: log.filter((entry) => entry.day === day).length,
        dailyDone: workoutDays.includes(day),
      })),
    },
    operations: OPERATIONS.map((op) => {
      const last = log.filter((entry) => entry.op === op).slice(-100);
      const times = last.filter((entry) => entry.right).map((entry) => Math.min(entry.ms, 60_000));
      times.sort((x, y) => x - y);
      const medianMs = (times[(times.length - 1) >> 1] + times[times.length >> 1]) / 2;
      return { figures: { accuracy: Math.round((100 * times.length) / last.length), medianMs } };
    }),
  };
}

test('after 20,000 answers the store still loads, and its figures are those of the whole history', async () => {
  const random = seededRandom(7);
  const log = [];
  const workoutDays = [];
  let largestValue = 0;
  await install();

  async function play(day: number, request) {
    await begin(request);
    while (trainer().round.phase !== 'over') {
      const isSprint = request.kind === 'sprint';
      if (isSprint && trainer().round.secondsLeft < 10) await pass(10_000);
      else if (isSprint && random() < 0.1) await (type('skip'), pass(150));
      else {
        const ms = !isSprint && random() < 0.02 ? 75_000 : 300 + Math.floor(random() * 5000);
        const right = random() < 0.8;
        log.push({ day, right, ms, op: (await answer({ right, thinkMs: ms })).op });
      }
    }
    await pass(1);
  }

  for (let day = 0; log.length < 20_000; day += random() < 0.1 ? 2 : 1) {
    setClock(`${dateOfDay(day)}T08:00:00Z`);
    await play(day, { kind: 'daily' });
    workoutDays.push(day);
    for (let extra = Math.floor(random() * 25); extra > 0; extra--) {
      await play(day, {
        kind: pick(['daily', 'practice', 'sprint'], random),
        op: pick(['add', 'mul', 'mix'], random),
      });
    }
    await reopen();
    expect(trainer()).toMatchObject({ storage: 'ready', notice: null, saveFailed: false });
    expect(figures()).toMatchObject({
      ...expectedFigures(log, workoutDays, day),
      workout: { done: true },
    });
    expect(disk.data('Attempt').length).toBeLessThanOrEqual(2000);
    largestValue = Math.max(largestValue, ...[...disk.values.values()].map((text) => text.length));
  }
  expect(largestValue).toBeLessThan(1_000_000);
  expect(disk.size()).toBeLessThan(2_000_000);
});

test('workouts that are all wrong, all day long, stay within 2,000 attempts', async () => {
  const OperationLevel = OPERATIONS.map((op) => ({
    op,
    level: 6,
    updatedAt: '2027-01-01T00:00:00.000Z',
  }));
  await install();
  for (let workout = 0; workout < 110; workout++) {
    trainer().changeRecords((records) => ({ ...records, OperationLevel }));
    await begin();
    while (trainer().round.phase !== 'over') await answer({ right: false });
  }
  await pass(1);
  expect(disk.data('Attempt')).toHaveLength(2000);
});
