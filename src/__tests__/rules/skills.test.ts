import * as fc from 'fast-check';
import { levelPool } from '@/services/levels/levelTable';
import { skillOverview } from '@/services/overviews/skillOverview';
import { planRound } from '@/services/planning/roundPlan';
import { requestFor } from '@/services/planning/roundRequest';
import { planStepByStep } from '@/services/planning/stepByStep';
import { subjectOf } from '@/services/records/roundKinds';
import { tasksIn } from '@/services/round/questions';
import { roundTitle } from '@/services/round/roundWords';
import { SKILL_IDS } from '@/services/skills/skillIds';
import { isTrivial, SKILLS, skillsOf, usesSkill } from '@/services/skills/skills';
import { SKILL_WORDS } from '@/services/skills/skillWords';
import { LEVELS, OPERATIONS, problemOf } from '@/services/tasks/task';
import { trickProblem } from '@/services/tricks/trickTasks';
import { at } from '../support/histories';
import { heldAt, needs } from '../support/pupil';
import { seededRandom } from '../support/seeded';
import { isInSpecRange } from '../support/specRanges';

const anyProblem = fc
  .tuple(fc.constantFrom(...OPERATIONS), fc.constantFrom(...LEVELS), fc.integer())
  .map(([op, level, seed]) => {
    const pool = levelPool(op, level);
    return pool.at(Math.floor(seededRandom(seed)() * pool.size));
  });
const digitSum = (value: number) => [...String(value)].reduce((sum, digit) => sum + +digit, 0);

test.each([
  ['add', 23, 45, []],
  ['add', 8, 5, ['carrying']],
  ['add', 95, 7, ['carrying']],
  ['add', 68, 57, ['carrying', 'carrying-twice']],
  ['sub', 58, 23, []],
  ['sub', 13, 7, ['borrowing']],
  ['sub', 103, 7, ['borrowing', 'borrowing-across-zero']],
  ['sub', 309, 57, ['borrowing']],
  ['sub', 304, 57, ['borrowing', 'borrowing-twice', 'borrowing-across-zero']],
  ['mul', 38, 7, ['table-3', 'table-7', 'table-8', 'hard-facts']],
  ['div', 266, 7, ['table-3', 'table-7', 'table-8', 'hard-facts']],
  ['mul', 17, 11, []],
  ['mul', 2, 9, ['table-9']],
] as const)('%s %i, %i uses %j', (op, a, b, skills) => {
  expect(skillsOf(problemOf(op, a, b))).toEqual(skills);
});

test('a sum carries, and its subtraction borrows, exactly when digits go missing in it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 1, max: 999 }), (x, y) => {
      const carries = digitSum(x) + digitSum(y) > digitSum(x + y);
      expect(usesSkill(problemOf('add', x, y), 'carrying')).toBe(carries);
      expect(usesSkill(problemOf('sub', x + y, y), 'borrowing')).toBe(carries);
    })
  );
});

test('a product, its mirror and its division use the same tables and are alike trivial', () => {
  fc.assert(
    fc.property(
      anyProblem.filter(({ op }) => op === 'mul'),
      (product) => {
        const { a, b, answer } = product;
        for (const kin of [problemOf('mul', b, a), problemOf('div', answer, b)]) {
          expect([skillsOf(kin), isTrivial(kin)]).toEqual([skillsOf(product), isTrivial(product)]);
        }
      }
    )
  );
});

test('trivial tasks', () => {
  const trivial = [
    ['add', 47, 1],
    ['add', 47, 30],
    ['sub', 77, 30],
    ['mul', 47, 2],
    ['div', 210, 7],
  ];
  const others = [
    ['add', 49, 1],
    ['add', 87, 30],
    ['sub', 77, 31],
    ['mul', 47, 3],
    ['div', 21, 7],
  ];
  const judged = (tasks) => tasks.map(([op, a, b]) => isTrivial(problemOf(op, a, b)));
  expect([judged(trivial), judged(others)]).toEqual([Array(5).fill(true), Array(5).fill(false)]);
});

test('a trick’s task uses no skill', () => {
  expect(skillsOf(trickProblem('percent', 70, 80))).toEqual([]);
});

describe.each(SKILL_IDS)('%s', (skill) => {
  const { firstLevel, ops } = SKILLS[skill];
  const { name, idea } = SKILL_WORDS[skill];

  test('its lesson has two sentences, and an example with it that can be done in steps', () => {
    const { example, facts } = skillOverview(heldAt(1), skill);
    const lesson = planStepByStep({ kind: 'stepByStep', task: example, skill }, seededRandom(1));
    const tasks = [example, ...facts.map(({ task }) => task), ...tasksIn(lesson)];
    expect(idea.match(/\.( |$)/g)).toHaveLength(2);
    expect(tasks.filter((task) => !needs(task, skill) || !isInSpecRange(task, task.level))).toEqual(
      []
    );
    expect([lesson[0].type, lesson.at(-1).type]).toEqual(['step', 'task']);
  });

  test('its round has 10 tasks with it, the first two in steps, and ends at the learner’s level', () => {
    fc.assert(
      fc.property(fc.integer(), fc.constantFrom(...LEVELS), (seed, level) => {
        const sources = {
          now: at('2027-01-06T10:00:00Z'),
          random: seededRandom(seed),
          newId: () => 'id',
        };
        const { questions, session } = planRound(heldAt(level), { kind: 'skill', skill }, sources);
        const tasks = tasksIn(questions);
        const top = Math.max(level, firstLevel);

        expect(tasks.filter((t) => needs(t, skill) && isInSpecRange(t, t.level))).toHaveLength(10);
        expect(questions.map(({ type }) => type[0]).join('')).toMatch(/^s{4,}t{8}$/);
        expect(new Set(tasks.map((task) => task.op))).toEqual(new Set(ops));
        expect(tasks[9].level).toBe(top);
        expect(tasks.filter((task) => task.level === top).length).toBeGreaterThanOrEqual(6);
        expect([session.kind, roundTitle(subjectOf(session))]).toEqual(['practice', name]);
        expect(requestFor(subjectOf(session))).toEqual({ kind: 'skill', skill });
      }),
      { numRuns: 30 }
    );
  });
});
