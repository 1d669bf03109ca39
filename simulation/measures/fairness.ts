import { EMPTY_RECORDS } from '@/services/records/records';
import { LEVELS, OPERATIONS, type Level, type Task } from '@/services/tasks/task';
import { percentile, type Table } from '../../bench/report';
import { randomFor } from '../chance';
import { DRAW_COLUMNS, DRAWS } from '../draws';
import { mean, percent, times } from '../figures';
import { expectation, inventLearner, kindAt, type Learner } from '../learner';
import { atLevel, momentOf } from '../player';

const LEARNERS = 14;
const WORKOUTS = 600;

/** Seconds from the 10th to the 90th percentile of the time that a learner would need. */
function gap(learner: Learner, workouts: Task[][]) {
  const totals = workouts.map((tasks) =>
    tasks.reduce((sum, task) => sum + expectation(learner, task, 1).ms / 1000, 0)
  );
  return percentile(totals, 90) - percentile(totals, 10);
}

function row(level: Level, seed: number) {
  const random = randomFor(seed, 'fairness', level);
  const learners = times(LEARNERS, (index) => inventLearner(random, kindAt(index)));
  const sources = { now: momentOf(1), random, newId: () => 'id' };
  const drawn = DRAWS.map((draw) =>
    times(WORKOUTS, () => draw(atLevel(EMPTY_RECORDS, level), sources).tasks)
  );
  const gaps = (counts: (task: Task) => boolean) =>
    drawn.map((workouts) => {
      const counted = workouts.map((tasks) => tasks.filter(counts));
      return mean(learners.map((learner) => gap(learner, counted)));
    });
  const [even, app] = gaps(() => true);
  const byOperation = OPERATIONS.map((op) => gaps((task) => task.op === op));
  return {
    cells: [
      `${level}`,
      ...[even, app].map((seconds) => `${seconds.toFixed(1)} s`),
      ...[[even, app], ...byOperation].map(([before, after]) => percent(after / before)),
    ],
    met: app / even <= 0.6,
  };
}

export const fairness = (seed: number): Table[] => [
  {
    title: 'The gap between an easy and a hard workout',
    target: 'a whole workout’s is at most 60% of the even draw’s',
    columns: ['level', ...DRAW_COLUMNS, 'share', '+', '−', '×', '÷'],
    rows: LEVELS.map((level) => row(level, seed)),
  },
];
