import { slowAnswers } from '@/services/learner/slowAnswers';
import { median } from '@/services/numbers/averages';
import type { Attempt } from '@/services/records/records';
import { effortOf } from '@/services/tasks/effort';
import { factKey, problemOf } from '@/services/tasks/task';
import type { Table } from '../../bench/report';
import { mean } from '../figures';
import { namedTableSlips } from './slips';
import { groupedBy, readTable, type Row } from './tables';

const ROUND_LENGTH = 20;

/** Level 2 is the one that holds every one-digit product. */
const attemptOf = ({ a, b, typed, ms }: Row) =>
  ({ ...problemOf('mul', a, b), level: 2, typed, correct: typed === a * b, ms }) as Attempt;

/** For each fact, its log effort and its log time against each person's own median. */
function factPoints(people: Attempt[][]) {
  const answers = people.flatMap((attempts) => {
    const right = attempts.filter((attempt) => attempt.correct);
    const usualMs = median(right.map(({ ms }) => ms));
    return right.map((attempt) => ({ ...attempt, logTime: Math.log(attempt.ms / usualMs) }));
  });
  return groupedBy(answers, factKey).map((fact) => [
    Math.log(effortOf(fact[0])),
    median(fact.map(({ logTime }) => logTime)),
  ]);
}

function fitThrough(points: number[][]) {
  const means = [0, 1].map((axis) => mean(points.map((point) => point[axis])));
  const covariance = (i: number, j: number) =>
    mean(points.map((point) => (point[i] - means[i]) * (point[j] - means[j])));
  return {
    slope: covariance(0, 1) / covariance(0, 0),
    correlation: covariance(0, 1) / Math.sqrt(covariance(0, 0) * covariance(1, 1)),
  };
}

export function products(folder: string): Table[] {
  const rows = readTable(folder, 'products.csv');
  // The first answer includes finding the keys.
  const people = groupedBy(rows, (row) => row.person).map((own) => own.slice(1).map(attemptOf));
  const slow = people
    .filter((attempts) => attempts.length >= ROUND_LENGTH)
    .map((attempts) => slowAnswers(attempts.slice(0, ROUND_LENGTH), []));
  const withSlow = slow.filter((shown) => shown.length > 0).length;
  const withTrivial = slow.filter((shown) => shown.some(({ a, b }) => a === 2 || b === 2)).length;
  const slips = namedTableSlips(rows);
  const { correlation, slope } = fitThrough(factPoints(people));
  const row = (met: boolean | undefined, ...cells: string[]) => ({ cells, met });
  return [
    {
      title: `One-digit products of ${people.length} adults`,
      target: 'the learner model fits real answers',
      columns: ['', 'the app', 'wanted'],
      rows: [
        row(
          2 * withSlow <= slow.length,
          'rounds of 20 that get "Right, but slow"',
          `${withSlow} of ${slow.length}`,
          'at most half'
        ),
        row(withTrivial === 0, '… for a trivial task', `${withTrivial} of ${slow.length}`, 'none'),
        row(
          slips.named >= 0.9 * slips.of,
          'wrong products from a factor’s own table that are named',
          `${slips.named} of ${slips.of}`,
          '90%'
        ),
        row(
          correlation >= 0.8,
          'correlation of log effort with log time',
          correlation.toFixed(2),
          '0.8'
        ),
        row(undefined, 'the power of effort that time grows with', slope.toFixed(2), ''),
      ],
    },
  ];
}
