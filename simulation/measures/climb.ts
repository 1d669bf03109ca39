import { currentLevels, TOP_LEVEL } from '@/services/levels/levelRule';
import { OPERATIONS } from '@/services/tasks/task';
import type { Table } from '../../bench/report';
import { randomFor } from '../chance';
import { DRAW_COLUMNS, DRAWS, type Draw } from '../draws';
import { mean, times } from '../figures';
import { inventLearner, KINDS } from '../learner';
import { playDays } from '../player';

const LEARNERS = 150;

function workoutsToTop(index: number, draw: Draw, seed: number) {
  const random = randomFor(seed, 'climb', index);
  for (const { day, records } of playDays(inventLearner(random, KINDS.quick), random, { draw })) {
    const levels = currentLevels(records.OperationLevel);
    if (OPERATIONS.every((op) => levels[op] === TOP_LEVEL)) return day;
  }
  return Infinity;
}

export function climb(seed: number): Table[] {
  const [even, app] = DRAWS.map((draw) =>
    mean(times(LEARNERS, (index) => workoutsToTop(index, draw, seed)))
  );
  return [
    {
      title: 'A quick, accurate learner reaches level 6',
      target: 'at most one workout more than with the even draw',
      columns: ['', ...DRAW_COLUMNS],
      rows: [
        { cells: ['workouts, on average', even.toFixed(1), app.toFixed(1)], met: app <= even + 1 },
      ],
    },
  ];
}
