import { explain } from '@/services/coaching/explain';
import { HARD } from '@/services/coaching/openedStep';
import { nameSlip } from '@/services/coaching/slips';
import { writtenOperands, writtenStep } from '@/services/coaching/steps';
import { stepEffort, workingsFor } from '@/services/coaching/workings';
import { effortOf } from '@/services/tasks/effort';
import { writtenTask } from '@/services/tasks/taskWords';
import { trickProblem } from '@/services/tricks/trickTasks';
import { ALL_POOLS, problemFrom, problemsOf } from '../support/taskSamples';
import { changeOfMethod, faultInDrawing, faultInSteps } from '../support/workingFaults';
import { knownSlips } from '../support/wrongAnswers';

const linesFor = (problem, typed?: number) =>
  explain(problem, typed === undefined ? undefined : nameSlip(problem, typed))
    .steps.map(writtenStep)
    .join(', ');

function faultIn(problem, slip?): string | undefined {
  const explanation = explain(problem, slip);
  const { method, steps, openedStep, avoidsSlip, picture } = explanation;
  if (!method) return 'no method';
  if (steps.length + Number(openedStep?.lines.length > 1) > 5) return 'more than five lines';
  // Recalling 3 × 7 is less effort than 14 + 7, so an easy line may outweigh its task.
  const limit = Math.max(effortOf(problem), HARD) + 1e-6;
  if (steps.some((line) => stepEffort(line) > limit)) return 'a harder step';
  const isMarked = !!openedStep?.isSlip || !!picture?.strokes.some(({ ink }) => ink === 'marked');
  if (isMarked && (!slip || avoidsSlip)) return 'a good step is marked';
  if (['carry', 'borrow'].includes(slip?.kind) && steps.length > 1 && !isMarked && !avoidsSlip)
    return 'the slip is not marked';
  return (
    faultInSteps(problem, steps, openedStep) ??
    changeOfMethod(problem, explanation) ??
    (picture && faultInDrawing(picture, steps))
  );
}

// WORKINGS=100000 takes in every task, but for sums and differences of levels 5 and 6.
const SAMPLE = Number(process.env.WORKINGS ?? 300);

describe.each(ALL_POOLS)('%s', (_, pool) => {
  const faultsIn = (cases) =>
    cases
      .map(([problem, slip]) => [writtenTask(problem), slip?.words, faultIn(problem, slip)])
      .filter(([, , fault]) => fault)
      .slice(0, 5);

  test('the steps are true, keep to their heading, end at the answer and have a legible picture', () => {
    expect(faultsIn(problemsOf(pool, SAMPLE).map((problem) => [problem]))).toEqual([]);
  });

  test('no shorter working is within a little of the effort of the one that is shown', () => {
    const effortIn = ({ steps, glanceSteps = [] }) =>
      steps.reduce((sum, line) => sum + (glanceSteps.includes(line) ? 0 : stepEffort(line)), 0);
    const tooLong = problemsOf(pool, SAMPLE / 5).filter((problem) => {
      const [shown, ...others] = workingsFor(problem);
      const isBetter = (other) =>
        other.steps.length < shown.steps.length && effortIn(other) < effortIn(shown) + 0.4;
      return !problem.trickId && others.some(isBetter);
    });
    expect(tooLong).toEqual([]);
  });

  test('the steps after a slip are as sound, and only the slip is marked', () => {
    const cases = problemsOf(pool, SAMPLE / 10).flatMap((problem) =>
      knownSlips(problem)
        .flat()
        .map(({ typed }) => [problem, nameSlip(problem, typed)])
    );
    expect(faultsIn(cases)).toEqual([]);
  });
});

test.each([
  ['9496 − 994', '9496 − 1000 = 8496, 8496 + 6 = 8502'],
  ['603 − 188', '603 − 200 = 403, 403 + 12 = 415'],
  ['706 − 87', '706 − 100 = 606, 606 + 13 = 619'],
  ['51 + 89', '51 − 1 = 50, 89 + 1 = 90, 50 + 90 = 140'],
  ['326 × 9', '10 × 326 = 3260, 3260 − 300 = 2960, 2960 − 20 = 2940, 2940 − 6 = 2934'],
  ['96 × 6', '100 × 6 = 600, 4 × 6 = 24, 600 − 24 = 576'],
  ['125 × 8', '125 × 2 = 250, 8 ÷ 2 = 4, 250 × 2 = 500, 4 ÷ 2 = 2, 500 × 2 = 1000'],
  ['24 × 25', '24 ÷ 4 = 6, 6 × 100 = 600'],
  ['18 × 22', '20 × 20 = 400, 2 × 2 = 4, 400 − 4 = 396'],
  ['11 × 19', '10 × 19 = 190, 190 + 19 = 209'],
  ['11 × 5', '11 × 5 = 55'],
  ['172 × 2', '172 × 2 = 344'],
  ['24 ÷ 2', '24 ÷ 2 = 12'],
  ['90 − 1', '90 − 1 = 89'],
  ['56 ÷ 7', '7 × 10 = 70, 70 − 7 = 63, 63 − 7 = 56, 10 − 2 = 8'],
  ['2304 ÷ 8', '1600 ÷ 8 = 200, 640 ÷ 8 = 80, 64 ÷ 8 = 8, 200 + 80 + 8 = 288'],
  ['47 + 38', '47 + 40 = 87, 87 − 2 = 85'],
  ['8 + 7', '8 + 2 = 10, 10 + 5 = 15'],
  ['52 + 8', '2 + 8 = 10, 50 + 10 = 60'],
  ['80 − 8', '10 − 8 = 2, 70 + 2 = 72'],
  ['420 − 10', '420 − 10 = 410'],
  ['90 + 90', '9 + 9 = 18, 18 × 10 = 180'],
  ['3599 + 326', '3600 + 326 = 3926, 3926 − 1 = 3925'],
  ['508 − 48', '508 − 8 = 500, 500 − 40 = 460'],
  ['997 + 16', '1000 + 16 = 1016, 1016 − 3 = 1013'],
  ['456 + 231', '456 + 200 = 656, 656 + 30 = 686, 686 + 1 = 687'],
  ['13 − 6', '13 − 3 = 10, 10 − 3 = 7'],
  ['906 − 62', '906 − 60 = 846, 846 − 2 = 844'],
  ['106 − 21', '106 − 20 = 86, 86 − 1 = 85'],
  ['925 + 82', '925 + 80 = 1005, 1005 + 2 = 1007'],
  ['960 + 302', '960 + 300 = 1260, 1260 + 2 = 1262'],
  ['7402 − 966', '7402 − 1000 = 6402, 6402 + 34 = 6436'],
  ['9588 − 946', '9588 − 900 = 8688, 8688 − 40 = 8648, 8648 − 6 = 8642'],
  ['6 × 7', '5 × 7 = 35, 35 + 7 = 42'],
  ['49 × 6', '50 × 6 = 300, 300 − 6 = 294'],
  ['70 × 4', '7 × 4 = 28, 28 × 10 = 280'],
  ['15 × 15', '2 × 100 = 200, 200 + 25 = 225'],
  ['376 ÷ 8', '320 ÷ 8 = 40, 56 ÷ 8 = 7, 40 + 7 = 47'],
  ['5958 ÷ 6', '6000 ÷ 6 = 1000, 42 ÷ 6 = 7, 1000 − 7 = 993'],
  ['400 ÷ 25', '400 ÷ 100 = 4, 4 × 4 = 16'],
  ['56 ÷ 8', '56 ÷ 2 = 28, 28 ÷ 2 = 14, 14 ÷ 2 = 7'],
  ['915 + 905', '900 + 900 = 1800, 15 + 5 = 20, 1800 + 20 = 1820'],
  ['137 − 64', '137 − 60 = 77, 77 − 4 = 73'],
  ['3130 − 356', '3130 − 300 = 2830, 2830 − 50 = 2780, 2780 − 6 = 2774'],
  ['8373 + 269', '8373 + 200 = 8573, 8573 + 60 = 8633, 8633 + 9 = 8642'],
  ['8823 + 975', '8823 + 1000 = 9823, 9823 − 20 = 9803, 9803 − 5 = 9798'],
  ['990 × 2', '1000 × 2 = 2000, 10 × 2 = 20, 2000 − 20 = 1980'],
  ['28 ÷ 7', '7 × 5 = 35, 35 − 7 = 28, 5 − 1 = 4'],
  ['1000 + 100', '1000 + 100 = 1100'],
])('%s is worked as %s', (task, lines) => {
  expect(linesFor(problemFrom(task))).toBe(lines);
});

test.each([
  ['8823 + 975', '975 is 25 short of 1000. Add 1000, then take 25 off'],
  ['28 ÷ 7', 'Think of multiplying: 7 × 5 is one 7 too many'],
  ['1000 + 100', 'Add one hundred: only the hundreds digit of 1000 changes'],
  ['123 × 456', undefined],
])('the heading of %s is %s', (task, heading) => {
  expect(explain(problemFrom(task)).method).toBe(heading);
});

test.each([
  ['326 × 9', '3260 − 326, in parts'],
  ['8823 + 975', '9823 − 25, in parts'],
  ['52 − 27', '32 − 7, through 30'],
])('%s opens its hard step under the name %s', (task, caption) => {
  expect(explain(problemFrom(task)).openedStep).toMatchObject({ caption, isSlip: false });
});

test.each([
  ['137 − 64', 'in tens: 13 − 6'],
  ['3672 − 933', 'in hundreds: 36 − 9'],
  ['4714 + 602', 'in hundreds: 47 + 6'],
])('%s shows the small sum behind its first jump', (task, note) => {
  expect(explain(problemFrom(task)).steps[0].note).toBe(note);
});

test('a division says where its chunks come from', () => {
  const { method, steps } = explain(problemFrom('2304 ÷ 8'));
  expect(method).toBe('In the 8 times table, 16 is the nearest below 23, so start with 1600');
  expect(steps.map(({ note }) => note)).toEqual(['leaves 704', 'leaves 64', undefined, undefined]);
});

test.each([
  ['52 − 27', 35, '32 − 7', '32 − 2 = 30, 30 − 5 = 25'],
  ['108 − 57', 15, '108 − 50', '108 − 8 = 100, 100 − 42 = 58'],
  ['137 − 64', 13, '137 − 60', '137 − 37 = 100, 100 − 23 = 77'],
  ['734 − 256', 578, '534 − 50', '534 − 34 = 500, 500 − 16 = 484'],
  ['610 + 95', 605, '610 + 90', '610 + 90 = 700'],
  ['47 + 36', 73, '77 + 6', '77 + 3 = 80, 80 + 3 = 83'],
  ['47 × 8', 326, '320 + 56', '320 + 50 = 370, 370 + 6 = 376'],
  ['15 × 4', 56, '5 × 4', '5 × 4 = 20'],
  ['12 − 7', 1, '10 − 5', '10 − 5 = 5'],
  ['47 + 38', 89, '87 − 2', '87 − 2 = 85'],
  ['2510 ÷ 5', 500, '2500 ÷ 5', '2500 ÷ 5 = 500'],
  ['376 ÷ 8', 40, '320 ÷ 8', '320 ÷ 8 = 40'],
])('%s typed %i marks %s as %s', (task, typed, marked, lines) => {
  const problem = problemFrom(task);
  const { openedStep } = explain(problem, nameSlip(problem, typed));
  expect(openedStep.isSlip).toBe(true);
  expect(writtenOperands(openedStep.step)).toBe(marked);
  expect(openedStep.lines.map(writtenStep).join(', ')).toBe(lines);
});

test.each([
  ['subtract-from-100', 100, 45, 65],
  ['times-5', 715, 5, 3555],
  ['add-rounding', 47, 38, 75],
] as const)('%s keeps its trick after a slip that the trick avoids', (trickId, a, b, typed) => {
  const problem = trickProblem(trickId, a, b);
  expect(explain(problem, nameSlip(problem, typed))).toEqual({
    ...explain(problem),
    avoidsSlip: true,
  });
});

test('a slip keeps the easy method that avoids it, with nothing marked, and opens a one-line working', () => {
  const problem = problemFrom('603 − 188');
  expect(linesFor(problem, 585)).toBe(linesFor(problem));
  expect(explain(problem, nameSlip(problem, 585))).toEqual({
    ...explain(problem),
    avoidsSlip: true,
  });
  expect(linesFor(problemFrom('699 × 5'), 3490)).toBe('700 × 5 = 3500, 3500 − 5 = 3495');
  expect(linesFor(problemFrom('172 × 2'), 244)).toContain('70 × 2 = 140');
});

test.each([
  ['52 − 27', ['25', '30', '32', '52', '−20', '−2', '−5']],
  ['47 + 38', ['47', '85', '87', '+40', '−2']],
  ['47 × 8', ['8', '40', '320', '7', '56', '47 × 8 = 376']],
  ['96 × 6', ['6', '96', '576', '4', '24', '100 × 6 = 600']],
  ['49 ÷ 7', ['7', '5', '35', '2', '14', '7 × 7 = 49']],
  ['4299 + 798', ['4299', '5097', '5099', '+800', '−2']],
  ['15 + 5', undefined],
  ['24 × 25', undefined],
])('the picture of %s has the labels %j', (task, labels) => {
  expect(explain(problemFrom(task)).picture?.labels.map(({ text }) => text)).toEqual(labels);
});

test.each([
  ['47 + 38', 'add-rounding'],
  ['100 − 37', 'subtract-from-100'],
  ['326 × 9', 'times-9'],
  ['11 × 19', 'times-11'],
  ['68 × 5', 'times-5'],
  ['24 × 25', 'times-25'],
  ['25 × 25', 'square-ending-5'],
  ['47 × 8', undefined],
  ['11 × 5', undefined],
])('%s links to the lesson %s', (task, trickId) => {
  expect(explain(problemFrom(task)).trickId).toBe(trickId);
});

test.each([
  ['subtract-from-100', 100, 37, '90 − 30 = 60, 10 − 7 = 3, 60 + 3 = 63'],
  ['times-11', 43, 11, '4 + 3 = 7, 400 + 70 + 3 = 473'],
  ['times-11', 78, 11, '7 + 8 = 15, 700 + 100 = 800, 800 + 50 + 8 = 858'],
  ['times-25', 598, 25, '596 ÷ 2 = 298, 298 ÷ 2 = 149, 149 × 100 = 14900, 14900 + 50 = 14950'],
  ['times-5', 519, 5, '519 × 10 = 5190, 5000 ÷ 2 = 2500, 190 ÷ 2 = 95, 2500 + 95 = 2595'],
  ['times-25', 36, 25, '36 ÷ 4 = 9, 9 × 100 = 900'],
  ['times-25', 100, 25, '25 × 100 = 2500'],
  ['square-ending-5', 45, 45, '4 × 5 = 20, 20 × 100 = 2000, 2000 + 25 = 2025'],
  ['percent', 30, 80, '80 ÷ 10 = 8, 8 × 3 = 24'],
] as const)('a task of %s is worked by its trick', (trickId, a, b, lines) => {
  expect(linesFor(trickProblem(trickId, a, b))).toBe(lines);
});
