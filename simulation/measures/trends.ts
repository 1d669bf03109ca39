import { dayOf } from '@/services/calendar/days';
import { trendOf } from '@/services/progress/trend';
import { workoutPace } from '@/services/progress/workoutPace';
import { attemptsIn } from '@/services/records/rows';
import { LEVELS, OPERATIONS } from '@/services/tasks/task';
import type { Table } from '../../bench/report';
import { randomFor } from '../chance';
import { percent, shareOf, times } from '../figures';
import { inventLearner, kindAt } from '../learner';
import { playDays } from '../player';

/** Every kind of learner at every level, three times. */
const LEARNERS = 126;

/** What learners who stay at one level are told, for each of them and each day. */
function told(seed: number, gain: number, days: number) {
  return times(LEARNERS, (index) => {
    const random = randomFor(seed, 'trends', gain, index);
    const heldAt = LEVELS[index % LEVELS.length];
    const learner = inventLearner(random, { ...kindAt(index), gain });
    return Array.from(
      playDays(learner, random, { days, heldAt }),
      ({ records, now, workoutId }) => ({
        cards: OPERATIONS.map((op) => trendOf(records.WorkoutLog, op, heldAt, dayOf(now)).kind),
        summary: workoutPace(records.WorkoutLog, dayOf(now), attemptsIn(records, workoutId)).usual,
      })
    );
  });
}

export function trends(seed: number): Table[] {
  const shown = (gain: number, least: number) => {
    const cards = told(seed, gain, 30).flatMap((days) => days.at(-1).cards);
    const share = shareOf(cards, (kind) => kind === 'faster');
    const name = `a ${percent(gain)} gain over 30 days reads "Faster"`;
    return { cells: [name, percent(share), `${percent(least)} or more`], met: share >= least };
  };
  const steady = told(seed, 0, 60).flat();
  const misled = (name: string, kinds: string[]) => {
    const share = shareOf(kinds, (kind) => kind !== 'steady');
    return { cells: [name, percent(share, 1), 'under 10%'], met: share < 0.1 };
  };
  return [
    {
      title: 'Trends at one level',
      target: 'a real gain is shown, and noise is not',
      columns: ['', 'share', 'wanted'],
      rows: [
        shown(0.2, 0.7),
        shown(0.4, 0.95),
        misled(
          'a steady learner’s card tells of a change',
          steady.flatMap(({ cards }) => cards).filter((kind) => kind !== 'early')
        ),
        misled(
          'a steady learner’s summary does',
          steady.flatMap(({ summary }) => summary?.change ?? [])
        ),
      ],
    },
  ];
}
