import { dayOf } from '@/services/calendar/days';
import { summarizeWorkout } from '@/services/overviews/workoutSummary';
import { attemptsIn, findSession } from '@/services/records/rows';
import { LEVELS } from '@/services/tasks/task';
import type { Table } from '../../bench/report';
import { randomFor } from '../chance';
import { percent, shareOf, times } from '../figures';
import { inventLearner, kindAt } from '../learner';
import { paceChangesTold } from '../paceTold';
import { playDays } from '../player';

/** Every kind of learner at every level, ten times. */
const LEARNERS = 420;

/** What learners are told in 30 days, either held at one level or moved by the level rule. */
function told(seed: number, gain: number, isHeld: boolean) {
  return times(LEARNERS, (index) => {
    const random = randomFor(seed, 'trends', gain, index);
    const heldAt = isHeld ? LEVELS[index % LEVELS.length] : undefined;
    const learner = inventLearner(random, { ...kindAt(index), gain });
    const days = [...playDays(learner, random, { days: 30, heldAt })];
    const summaries = days.map(({ records, now, workoutId: id }) =>
      summarizeWorkout(records, findSession(records, id), attemptsIn(records, id), now)
    );
    const { records, now } = days.at(-1);
    return { changes: paceChangesTold(records, dayOf(now)), summaries };
  });
}

export function trends(seed: number): Table[] {
  const shown = (gain: number, least: number) => {
    const share = shareOf(told(seed, gain, true), ({ changes }) => changes.includes('faster'));
    const name = `a ${percent(gain)} gain at one level reads "faster" on Progress`;
    return { cells: [name, percent(share), `${percent(least)} or more`], met: share >= least };
  };
  const misled = (name: string, share: number) => ({
    cells: [name, percent(share, 1), 'under 10%'],
    met: share < 0.1,
  });
  const [held, moving] = [true, false].map((isHeld) => told(seed, 0, isHeld));
  const isToldOfChange = ({ changes }) => changes.length > 0;
  return [
    {
      title: 'Changes of pace on day 30',
      target: 'a real gain is shown, and noise is not',
      columns: ['', 'share', 'wanted'],
      rows: [
        shown(0.2, 0.7),
        shown(0.4, 0.95),
        misled('no gain, one level: Progress tells of a change', shareOf(held, isToldOfChange)),
        misled('no gain, moving levels: Progress does', shareOf(moving, isToldOfChange)),
        misled(
          'no gain: summaries of days 1 to 30 that do',
          shareOf(
            [...held, ...moving].flatMap(({ summaries }) => summaries),
            ({ news }) => news?.kind === 'pace'
          )
        ),
      ],
    },
  ];
}
