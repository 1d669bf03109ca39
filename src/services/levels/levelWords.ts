import { counted, inSeconds } from '@/services/numbers/numberWords';
import type { Level, Operation } from '@/services/tasks/task';
import { OPERATION_WORDS, writtenTask } from '@/services/tasks/taskWords';
import { TASKS_PER_OPERATION, TOP_LEVEL, type LevelOutcome } from './levelRule';
import { levelExample, targetMsOf } from './levelTable';

const MEANINGS: Record<Operation, Record<Level, string>> = {
  add: {
    1: 'Single digits',
    2: 'Tens plus a digit',
    3: 'Two-digit numbers',
    4: 'Hundreds plus tens',
    5: 'Three-digit numbers',
    6: 'Thousands plus hundreds',
  },
  sub: {
    1: 'Numbers below 20',
    2: 'Tens minus a digit',
    3: 'Taking away tens',
    4: 'Hundreds minus tens',
    5: 'Taking away hundreds',
    6: 'Thousands minus hundreds',
  },
  mul: {
    1: 'Times tables up to 5',
    2: 'All times tables',
    3: 'Teens times a digit',
    4: 'Tens times a digit',
    5: 'Two numbers from 11 to 25',
    6: 'Hundreds times a digit',
  },
  div: {
    1: 'Easy tables, backwards',
    2: 'All tables, backwards',
    3: 'Answers in the teens',
    4: 'Answers up to 99',
    5: 'Dividing by 11 to 25',
    6: 'Answers in the hundreds',
  },
};

export const levelMeaning = (op: Operation, level: Level) => MEANINGS[op][level];

/** Its spaces do not break, so that a line never ends inside the task. */
export const exampleWords = (op: Operation, level: Level) =>
  writtenTask(levelExample(op, level)).replaceAll(' ', '\u00a0');

/** "Teens times a digit, like 14 × 6" */
export const levelWithExample = (op: Operation, level: Level) =>
  `${levelMeaning(op, level)}, like ${exampleWords(op, level)}`;

export const targetWords = (level: Level) => `${targetMsOf(level) / 1000} s`;

/** A median just over the target never reads as on it. */
const shownMedianMs = (medianMs: number, level: Level) =>
  medianMs > targetMsOf(level) ? Math.max(medianMs, targetMsOf(level) + 100) : medianMs;

export const medianWords = (medianMs: number, level: Level) =>
  inSeconds(shownMedianMs(medianMs, level));

/** What comes next, or what stood in its way. */
function outlookFor({ op, from, to, right, medianMs }: LevelOutcome): string {
  if (to !== from) return `Next: ${exampleWords(op, to)}`;
  if (from === TOP_LEVEL) return '';
  const overMs = shownMedianMs(medianMs, from) - targetMsOf(from);
  const wrong = TASKS_PER_OPERATION - right;
  if (wrong > 0 && overMs > 0) return `${wrong} wrong, ${inSeconds(overMs)} over`;
  return `${wrong > 0 ? counted(wrong, 'answer') : inSeconds(overMs)} from level ${from + 1}`;
}

export function verdictWords(verdict: LevelOutcome) {
  const { from, to } = verdict;
  const { name } = OPERATION_WORDS[verdict.op];
  return {
    headline: to === from ? name : `${name} ${from} → ${to}`,
    spokenHeadline:
      to === from
        ? `${name} stays at ${from}`
        : `${name} ${to > from ? 'rises' : 'falls'} from ${from} to ${to}`,
    outlook: outlookFor(verdict),
  };
}

export const nextLevelWords = (level: Level) =>
  level === TOP_LEVEL
    ? 'This is the top level. The goal now is to beat your best pace.'
    : `To rise, get all ${TASKS_PER_OPERATION} right in a workout, most of them within ${targetWords(level)}.`;
