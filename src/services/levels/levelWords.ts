import { inSeconds } from '@/services/numbers/numberWords';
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

function reasonFor({ op, from, to, finding, right, medianMs }: LevelOutcome): string {
  const score = `${right} of ${TASKS_PER_OPERATION} right`;
  if (to > from) return `Next up: tasks like ${exampleWords(op, to)}`;
  if (to < from) return `${score}, so a step back`;
  if (finding === 'hard' || from === TOP_LEVEL) return score;
  if (finding === 'mixed') return `${score}; rising takes all ${TASKS_PER_OPERATION}`;
  // Rounded up, so that a median just over the target never reads as on it.
  const time = inSeconds(Math.ceil(medianMs / 100) * 100);
  return `All right in about ${time}; rising takes ${targetWords(from)}`;
}

export function verdictWords(verdict: LevelOutcome) {
  const { from, to } = verdict;
  const { name } = OPERATION_WORDS[verdict.op];
  const stays = `${name} stays at ${from}`;
  return {
    headline: to === from ? stays : `${name} ${from} → ${to}`,
    spokenHeadline:
      to === from ? stays : `${name} ${to > from ? 'rises' : 'falls'} from ${from} to ${to}`,
    reason: reasonFor(verdict),
  };
}

export const nextLevelWords = (level: Level) =>
  level === TOP_LEVEL
    ? 'This is the top level. The goal now is to beat your best pace.'
    : `To rise, get all ${TASKS_PER_OPERATION} right in a workout, most of them within ${targetWords(level)}.`;
