import * as fc from 'fast-check';
import { writtenOperands } from '@/services/coaching/steps';
import { walkthroughOf } from '@/services/coaching/walkthrough';
import { roundLayout, SLOT_EMS, TASK_EMS } from '@/services/pad/roundLayout';
import { stepLayout } from '@/services/pad/stepLayout';
import { planStepByStep } from '@/services/planning/stepByStep';
import { answerTo, tasksIn } from '@/services/round/questions';
import { openRound, stepRound } from '@/services/round/roundMachine';
import { roundAnnouncement } from '@/services/round/roundWords';
import { writtenTask } from '@/services/tasks/taskWords';
import { wrongFor } from '../support/arithmetic';
import { needs } from '../support/pupil';
import { seededRandom } from '../support/seeded';
import { isInSpecRange, tableOperands } from '../support/specRanges';
import { ALL_POOLS, problemFrom, problemsOf } from '../support/taskSamples';

const planFor = (task, seed = 1) =>
  planStepByStep({ kind: 'stepByStep', task }, seededRandom(seed));
const at = (level: number, text: string) => ({ ...problemFrom(text), level });

/** Plays the questions on the round machine. */
function play(questions, isMissed = (_question, _tasksAlone: number) => false) {
  let round = openRound({ sessionId: 's', kind: 'stepByStep', decided: 0 }, questions);
  const [asked, decisions] = [[], []];
  let [time, finishes] = [0, 0];
  function send(event) {
    const transition = stepRound(round, { ...event, at: (time += 700) });
    round = transition.round;
    if (transition.decision) decisions.push(transition.decision.outcome);
    if (transition.finished) finishes++;
  }
  while (round.phase !== 'over') {
    const { question } = round;
    asked.push(question);
    send({ type: 'drawn' });
    const answer = answerTo(question);
    for (const key of `${isMissed(question, decisions.length) ? wrongFor(answer) : answer}`)
      send({ type: 'key', key });
    send({ type: 'tick' });
  }
  expect([finishes, round.decided]).toEqual([1, round.length]);
  const shape = asked
    .map(({ type }) => type[0])
    .join('')
    .replace(/s+/g, 'S');
  return { asked, decisions, shape };
}

test('after 603 − 188: a fresh task that borrows, rounded with help, and then another alone', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const { asked, shape } = play(planFor(at(5, '603 − 188'), seed));
      const [{ task, step }] = asked;
      expect([shape, step.operands[0], step.operands[1] % 10]).toEqual(['St', task.a, 0]);
      expect(step.operands[1]).toBeGreaterThan(task.b);
      expect(new Set(['603 − 188', ...tasksIn(asked).map(writtenTask)]).size).toBe(3);
      expect(tasksIn(asked).every((one) => needs(one, 'borrowing'))).toBe(true);
    }),
    { numRuns: 20 }
  );
});

test.each([
  [0, 'St', ['right']],
  [1, 'StSt', ['wrong', 'right']],
  [2, 'StStSt', ['wrong', 'wrong', 'right']],
  [9, 'StStSt', ['wrong', 'wrong', 'wrong']],
])(
  'with %i tasks missed it goes %s, and only the tasks yield attempts',
  (misses, shape, decisions) => {
    const played = play(planFor(at(5, '603 − 188')), (_, tasksAlone) => tasksAlone < misses);
    expect(played).toMatchObject({ shape, decisions });
    played.asked.slice(0, -1).forEach(({ type, task }, place) => {
      if (type === 'task') expect(played.asked[place + 1]).toMatchObject({ type: 'step', task });
    });
  }
);

test.each([
  [2, '7 × 8'],
  [2, '54 ÷ 6'],
  [1, '8 + 5'],
  [1, '13 − 7'],
])('at level %i, %s is done in steps, then a neighbour, then itself alone', (level, text) => {
  const { asked } = play(planFor(at(level, text)));
  const [first, neighbour, last] = tasksIn(asked);
  expect([writtenTask(first), writtenTask(last), asked.at(-2).type, asked.at(-1).type]).toEqual([
    text,
    text,
    'step',
    'task',
  ]);
  const [[a, b], [x, y]] = [first, neighbour].map(tableOperands);
  expect(Math.abs(a - x) + Math.abs(b - y)).toBe(1);
});

test.each(ALL_POOLS)(
  '%s: each task with steps has a whole lesson, which fits the smallest phone',
  (name, pool) => {
    const level = Number(name.split(' ')[1] ?? 1);
    const room = roundLayout({ width: 320, height: 548 }).panel;
    for (const problem of problemsOf(pool, 8).filter((one) => walkthroughOf(one))) {
      const { asked, shape } = play(planFor({ ...problem, level }), () => true);
      expect(shape).toBe('StStSt');
      for (const { task, walkthrough } of asked) {
        expect(problem.trickId ? task.trickId : isInSpecRange(task, level)).toBe(
          problem.trickId ?? true
        );
        if (!walkthrough) continue;
        const { rows, rowHeight, panel } = stepLayout(room, walkthrough.steps.map(writtenOperands));
        const ems = SLOT_EMS.height + (panel.isOneLine ? 0 : TASK_EMS.height);
        expect(rows).toBe(walkthrough.steps.length + 1);
        expect(rows * rowHeight + ems * panel.size + panel.noteHeight).toBeLessThanOrEqual(
          room.height
        );
        expect(panel.size).toBeGreaterThanOrEqual(22);
      }
    }
  }
);

test('a screen reader hears the task and its method once, and each step without its result', () => {
  const [first, second] = planFor(at(1, '8 + 5'));
  const heard = (question, phase = 'asking') => roundAnnouncement({ phase, question });
  expect(heard(first)).toBe(`8 plus 5. ${first.walkthrough.cue}. Step 1 of 2: 8 plus 2`);
  expect([heard(first, 'wrong'), heard(second)]).toEqual([
    'Wrong, it is 10',
    'Step 2 of 2: 10 plus 3',
  ]);
});
