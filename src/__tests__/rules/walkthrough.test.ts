import { CUES } from '@/services/coaching/cueWords';
import { explain } from '@/services/coaching/explain';
import { nameSlip } from '@/services/coaching/slips';
import { writtenOperands } from '@/services/coaching/steps';
import { walkthroughBy, walkthroughOf } from '@/services/coaching/walkthrough';
import { problemOf } from '@/services/tasks/task';
import { writtenTask } from '@/services/tasks/taskWords';
import { ALL_POOLS, problemFrom, problemsOf } from '../support/taskSamples';
import { isPointless, isTrue } from '../support/workingFaults';

const SPELT_OUT = 'zero one two three four five six seven eight nine ten'.split(' ');

function faultIn(problem, { cue, steps }): string | undefined {
  const { op, a, b, answer } = problem;
  if (steps.length < 2 || steps.length > 5) return `${steps.length} steps`;
  if (steps.at(-1).result !== answer) return 'ends elsewhere';
  const canBeTyped = (line) => isTrue(line) && Number.isInteger(line.result) && line.result >= 0;
  if (!steps.every(canBeTyped)) return 'a result that cannot be typed';
  if (steps.some(isPointless)) return 'a pointless step';
  const isTheTask = (line) =>
    line.op === op && [`${a},${b}`, `${b},${a}`].includes(`${line.operands}`);
  if (steps.some(isTheTask)) return 'asks the task itself';
  const words = cue.toLowerCase().split(/\W+/);
  const isGivenAway = ({ result }) =>
    words.includes(`${result}`) || words.includes(SPELT_OUT[result]);
  return steps.some(isGivenAway) ? 'the cue gives a result away' : undefined;
}

test.each(ALL_POOLS)(
  '%s: each walkthrough can be typed, and its cue gives nothing away',
  (_, pool) => {
    const problems = problemsOf(pool, Number(process.env.WORKINGS ?? 100));
    const methodIds = new Set(
      problems.flatMap((problem) => walkthroughOf(problem)?.methodId ?? [])
    );
    const faults = problems.flatMap((problem) => {
      const own = walkthroughOf(problem);
      const found = [...methodIds].flatMap((methodId) => walkthroughBy(problem, methodId) ?? []);
      if (own) expect(found).toContainEqual(own);
      return found
        .flatMap((one) => faultIn(problem, one) ?? [])
        .map((fault) => [writtenTask(problem), fault]);
    });
    expect(faults).toEqual([]);
  }
);

test('every cue fits one line', () => {
  expect(Object.values(CUES).filter((cue) => cue.length > 38)).toEqual([]);
});

test('table facts from 3 to 9, sums that cross ten, and what undoes them all have one', () => {
  const digits = [1, 2, 3, 4, 5, 6, 7, 8, 9];
  const facts = digits.flatMap((x) =>
    digits.flatMap((y) => [
      ...(x > 2 && y > 2 ? [problemOf('mul', x, y), problemOf('div', x * y, y)] : []),
      ...(x + y > 10 ? [problemOf('add', x, y), problemOf('sub', x + y, y)] : []),
    ])
  );
  expect(
    facts.filter((fact) => !walkthroughOf(fact) || faultIn(fact, walkthroughOf(fact)))
  ).toEqual([]);
});

test.each(['3 + 1', '7 × 2', '40 + 3', '14 ÷ 7', '1000 + 100', '123 × 456'])(
  '%s has none',
  (task) => {
    expect(walkthroughOf(problemFrom(task))).toBeUndefined();
  }
);

test('after a slip it has the steps that the card shows', () => {
  const problem = problemFrom('47 × 8');
  const slip = nameSlip(problem, 326);
  expect(walkthroughOf(problem, slip).steps).toEqual(explain(problem, slip).steps);
  expect(walkthroughOf(problem, slip).steps).not.toEqual(walkthroughOf(problem).steps);
});

test('a method carries over only to the tasks that it suits', () => {
  const { methodId } = walkthroughOf(problemFrom('603 − 188'));
  const asked = (task) => walkthroughBy(problemFrom(task), methodId)?.steps.map(writtenOperands);
  expect(asked('702 − 289')).toEqual(['702 − 300', '402 + 11']);
  expect(asked('756 − 231')).toBeUndefined();
  expect(asked('702 + 289')).toBeUndefined();
  const inParts = walkthroughOf(problemFrom('756 − 231')).methodId;
  expect(walkthroughBy(problemFrom('702 − 299'), inParts)).toBeUndefined();
});
