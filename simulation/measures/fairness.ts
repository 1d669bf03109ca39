import { attemptsIn } from '@/services/records/rows';
import { LEVELS, OPERATIONS, type Level } from '@/services/tasks/task';
import { percentile, type Table } from '../../bench/report';
import { randomFor } from '../chance';
import { DRAW_COLUMNS, DRAWS, type Draw } from '../draws';
import { mean, percent, times } from '../figures';
import { expectation, inventLearner, kindAt } from '../learner';
import { playDays } from '../player';

const LEARNERS = 14;
const PARTS = [OPERATIONS, ...OPERATIONS.map((op) => [op])];

/**
 * Seconds from the 10th to the 90th percentile of the time that a learner's workouts would take
 * without noise: for the whole workout, and for each operation.
 */
function gaps(level: Level, index: number, draw: Draw, seed: number) {
  const random = randomFor(seed, 'fairness', level, index);
  const learner = inventLearner(random, kindAt(index));
  const workouts = Array.from(playDays(learner, random, { draw, heldAt: level }), (day) =>
    attemptsIn(day.records, day.workoutId)
  );
  return PARTS.map((ops) => {
    const totals = workouts.map((tasks) =>
      tasks
        .filter((task) => ops.includes(task.op))
        .reduce((sum, task) => sum + expectation(learner, task, 1).ms / 1000, 0)
    );
    return percentile(totals, 90) - percentile(totals, 10);
  });
}

function row(level: Level, seed: number) {
  const [even, app] = DRAWS.map((draw) => {
    const byLearner = times(LEARNERS, (index) => gaps(level, index, draw, seed));
    return PARTS.map((_, part) => mean(byLearner.map((own) => own[part])));
  });
  const shares = PARTS.map((_, part) => app[part] / even[part]);
  return {
    cells: [
      `${level}`,
      ...[even, app].map(([whole]) => `${whole.toFixed(1)} s`),
      ...shares.map((share) => percent(share)),
    ],
    met: shares[0] <= 0.6,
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
