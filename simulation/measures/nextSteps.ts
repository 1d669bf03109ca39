import { currentLevels } from '@/services/levels/levelRule';
import { attemptsIn } from '@/services/records/rows';
import type { Table } from '../../bench/report';
import { randomFor } from '../chance';
import { mean, times } from '../figures';
import { inventLearner, PORTRAITS } from '../learner';
import { playDays } from '../player';

const LEARNERS = 10;
const DAYS = 90;

function ninetyDays(name: string, index: number, seed: number) {
  const random = randomFor(seed, 'next steps', name, index);
  const learner = inventLearner(random, PORTRAITS[name]);
  return [...playDays(learner, random, { days: DAYS, doesSteps: true })];
}

/** The most items in a row of which `holds` is true. */
function longestRun<T>(items: readonly T[], holds: (item: T, at: number) => boolean) {
  let run = 0;
  return Math.max(...items.map((item, at) => (run = holds(item, at) ? run + 1 : 0)));
}

function row(name: string, seed: number) {
  const courses = times(LEARNERS, (index) => ninetyDays(name, index, seed));
  const steps = courses.map((days) => days.map(({ step }) => JSON.stringify(step?.request)));
  const without = steps.flat().filter((step) => !step).length;
  const running =
    1 + Math.max(...steps.map((own) => longestRun(own, (step, at) => step === own[at - 1])));
  const lacksLongProducts = ({ records, workoutId }) =>
    [workoutId, records.Session.at(-1).id]
      .flatMap((id) => attemptsIn(records, id))
      .every(({ op, level, trickId }) => op !== 'mul' || level !== 5 || trickId);
  const gap =
    name === 'quick' ? Math.max(...courses.map((days) => longestRun(days, lacksLongProducts))) : 0;
  const different = mean(steps.map((own) => new Set(own).size)).toFixed(0);
  return {
    cells: [name, `${without}`, `${running}`, different, gap ? `${gap}` : ''],
    met: without === 0 && running <= 3 && gap < 14,
  };
}

export const nextSteps = (seed: number): Table[] => [
  {
    title: `${DAYS} days of doing each next step, for ${LEARNERS} learners of each kind`,
    target:
      'every day has one, none comes more than three days running, and a quick learner meets ' +
      'level 5 products at least every other week',
    columns: [
      'learner',
      'days without',
      'most days running',
      'different steps',
      'most days without level 5 products',
    ],
    rows: Object.keys(PORTRAITS).map((name) => row(name, seed)),
  },
];

/** Every card of one learner of each kind, to be read. */
export const cards = (seed: number): Table[] =>
  Object.keys(PORTRAITS).map((name) => ({
    title: `The cards of a ${name} learner`,
    target: 'none',
    columns: ['day', 'levels', 'what', 'why'],
    rows: ninetyDays(name, 0, seed).map(({ day, records, step }) => ({
      cells: [
        `${day}`,
        Object.values(currentLevels(records.OperationLevel)).join(''),
        step.what,
        step.why,
      ],
    })),
  }));
