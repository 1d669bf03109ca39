import { weakSkill } from '@/services/focus/diagnosis';
import type { Table } from '../../bench/report';
import { randomFor } from '../chance';
import { DRAW_COLUMNS, DRAWS } from '../draws';
import { mean, percent, shareOf, times } from '../figures';
import { inventLearner, kindAt } from '../learner';
import { playDays } from '../player';

/** For each draw. The worst day is only as exact as the sample is large. */
const LEARNERS = [140, 980];
const DAYS = 60;

export function falseCards(seed: number): Table[] {
  const sharesByDay = DRAWS.map((draw, at) => {
    const cards = times(LEARNERS[at], (index) => {
      const random = randomFor(seed, 'no weakness', index);
      const days = playDays(inventLearner(random, kindAt(index)), random, { days: DAYS, draw });
      return Array.from(days, ({ records }) => weakSkill(records) !== undefined);
    });
    return times(DAYS, (day) => shareOf(cards, (hadCard) => hadCard[day]));
  });
  const row = (name: string, shares: number[]) => ({
    cells: [name, ...shares.map((share) => percent(share, 1))],
    met: shares[1] < 0.05,
  });
  return [
    {
      title: 'A card without a weakness',
      target: 'under 5% of learners on any given day',
      columns: ['', ...DRAW_COLUMNS],
      rows: [
        row('the average day', sharesByDay.map(mean)),
        row(
          `the worst of ${DAYS} days`,
          sharesByDay.map((shares) => Math.max(...shares))
        ),
      ],
    },
  ];
}
