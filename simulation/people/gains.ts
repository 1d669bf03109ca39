import { dayOf } from '@/services/calendar/days';
import { TASKS_PER_OPERATION } from '@/services/levels/levelRule';
import { levelPool } from '@/services/levels/levelTable';
import { median } from '@/services/numbers/averages';
import { withWorkoutLogged } from '@/services/progress/workoutLog';
import { EMPTY_RECORDS, type Attempt } from '@/services/records/records';
import { drawProblems } from '@/services/tasks/pool';
import { shuffled, type Random } from '@/services/tasks/random';
import { OPERATIONS } from '@/services/tasks/task';
import type { Table } from '../../bench/report';
import { randomFor } from '../chance';
import { percent, shareOf, times } from '../figures';
import { expectation, inventLearner } from '../learner';
import { paceChangesTold } from '../paceTold';
import { atLevel, momentOf } from '../player';
import { groupedBy, readTable, type Row } from './tables';

const LEVEL = 4;
const DRAWS_PER_PERSON = 20;
const CLEAR_GAIN = 0.15;

/** `factor` is the time over everyone's median for sums of that total. */
type Answer = { factor: number; correct: boolean };
type Days = Answer[][];

function peopleIn(rows: Row[]): Days[] {
  const totalOf = ({ x, y, z }: Row) => x + y + z;
  const usualMs = new Map(
    groupedBy(rows, totalOf).map((same) => [totalOf(same[0]), median(same.map(({ ms }) => ms))])
  );
  const answerOf = (row: Row) => ({
    factor: row.ms / usualMs.get(totalOf(row)),
    correct: row.typed === totalOf(row),
  });
  return groupedBy(rows, (row) => row.person).map((own) =>
    groupedBy(own, (row) => row.day).map((day) => day.map(answerOf))
  );
}

function gainOf(days: Days) {
  const typical = (some: Days) => median(some.flat().map(({ factor }) => factor));
  return 1 - typical(days.slice(-3)) / typical(days.slice(0, 3));
}

/** Lays each day's answers over a workout, timed as an invented learner without noise or gain. */
function toldAfter(days: Days, random: Random) {
  const learner = inventLearner(random, { gain: 0 });
  const WorkoutLog = days.reduce((log, answers, day) => {
    const problems = OPERATIONS.flatMap((op) =>
      drawProblems(levelPool(op, LEVEL), TASKS_PER_OPERATION, random)
    );
    const attempts = shuffled(problems, random).flatMap((problem, at) => {
      if (!answers[at]) return [];
      const ms = expectation(learner, problem, 1).ms * answers[at].factor;
      return { ...problem, level: LEVEL, correct: answers[at].correct, ms } as Attempt;
    });
    return withWorkoutLogged(log, dayOf(momentOf(day)), attempts);
  }, EMPTY_RECORDS.WorkoutLog);
  const records = atLevel({ ...EMPTY_RECORDS, WorkoutLog }, LEVEL);
  return paceChangesTold(records, WorkoutLog.at(-1).date);
}

export function gains(folder: string): Table[] {
  const people = peopleIn(readTable(folder, 'sums.csv'));
  const gainers = people.filter((days) => gainOf(days) > CLEAR_GAIN);
  const random = randomFor('gains');
  const told = (some: Days[], order: (days: Days) => Days) =>
    some.flatMap((days) => times(DRAWS_PER_PERSON, () => toldAfter(order(days), random)));
  const inOrder = told(gainers, (days) => days);
  const inDisorder = told(people, (days) => shuffled(days, random));
  const shown = shareOf(inOrder, (changes) => changes.includes('faster'));
  const misled = shareOf(inDisorder, (changes) => changes.length > 0);
  return [
    {
      title: `Daily sums of ${people.length} adults, laid over level ${LEVEL}`,
      target: 'Progress shows a real gain, and not noise',
      columns: ['', 'the app', 'wanted'],
      rows: [
        {
          cells: [`the ${gainers.length} who gained over 15% read "faster"`, percent(shown), '90%'],
          met: shown >= 0.9,
        },
        {
          cells: [
            'with their days shuffled, all: told of a change',
            percent(misled, 1),
            'under 10%',
          ],
          met: misled < 0.1,
        },
      ],
    },
  ];
}
