import { currentFocus } from '@/services/focus/focus';
import type { Table } from '../../bench/report';
import { randomFor } from '../chance';
import { percent, shareOf, times } from '../figures';
import { inventLearner, kindAt, KINDS, WEAKNESSES } from '../learner';
import { playDays } from '../player';
import { HELD_LEVEL, levelFor, skillAt } from '../weakLearners';

/** Every skill with every kind of learner, four times. */
const LEARNERS = 364;
const WITHOUT_WEAKNESS = { learners: 84, days: 60 };

/** The share that should have had the focus by workout 7 and by workout 14. */
const CASES = [
  { name: 'a strong weakness', weakness: WEAKNESSES.strong, wanted: [0.88, 0.99] },
  { name: 'only slow', weakness: WEAKNESSES['only slow'], wanted: [0.73, 0.95] },
  { name: 'only wrong', weakness: WEAKNESSES['only wrong'], wanted: [0.6, 0.89] },
  { name: 'half strength', weakness: WEAKNESSES['half strength'], wanted: [0, 0.86] },
  { name: 'slowly recovering', weakness: WEAKNESSES['slowly recovering'], wanted: [0, 0] },
  { name: 'both of two', weakness: WEAKNESSES.strong, count: 2, wanted: [0, 0.8] },
];
/** The wanted shares are themselves samples, and only this exact. */
const MARGIN = 0.05;

/** The workout by which each of this learner's weak skills has been the focus. */
function foundBy(
  { name, weakness, count = 1 }: (typeof CASES)[number],
  index: number,
  seed: number
) {
  const random = randomFor(seed, name, index);
  const skills = times(count, (nth) => skillAt(index + 5 * nth));
  const weaknesses = skills.map((skill) => ({ skill, ...weakness }));
  const learner = inventLearner(random, { ...kindAt(index), weaknesses });
  const heldAt = count > 1 ? HELD_LEVEL : levelFor(skills[0]);
  for (const { day, records } of playDays(learner, random, { days: 14, heldAt })) {
    if (skills.every((skill) => records.Focus.some((focus) => focus.skill === skill))) return day;
  }
  return Infinity;
}

function foundRow(one: (typeof CASES)[number], seed: number) {
  const days = times(LEARNERS, (index) => foundBy(one, index, seed));
  const shares = [7, 14].map((by) => shareOf(days, (day) => day <= by));
  const wanted = one.wanted.map((share) => (share ? percent(share) : '–')).join(', ');
  return {
    cells: [one.name, ...shares.map((share) => percent(share)), wanted],
    met: shares.every((share, at) => share >= one.wanted[at] - MARGIN),
  };
}

function withoutWeakness(seed: number) {
  const kinds = Object.keys(KINDS);
  const learners = times(WITHOUT_WEAKNESS.learners, (index) => {
    const random = randomFor(seed, 'no weakness', index);
    const days = playDays(inventLearner(random, kindAt(index)), random, WITHOUT_WEAKNESS);
    return Array.from(days, ({ records }) => currentFocus(records) !== undefined);
  });
  const share = (some: boolean[][]) => shareOf(some.flat(), Boolean);
  return [
    { cells: ['all', percent(share(learners))], met: share(learners) < 1 / 3 },
    ...kinds.map((kind, at) => ({
      cells: [kind, percent(share(learners.filter((_, index) => index % kinds.length === at)))],
    })),
  ];
}

export const focus = (seed: number): Table[] => [
  {
    title: 'A weak skill has been the focus',
    target: 'the wanted shares, give or take five points',
    columns: ['', 'by workout 7', 'by workout 14', 'wanted'],
    rows: CASES.map((one) => foundRow(one, seed)),
  },
  {
    title: 'A focus without a weakness',
    target: 'on under a third of the days',
    columns: ['learners', 'days with a focus'],
    rows: withoutWeakness(seed),
  },
];
