import { writtenOperands } from '@/services/coaching/steps';
import { ROUND_RULES, type RoundKind, type RoundSubject } from '@/services/records/roundKinds';
import { SKILL_WORDS } from '@/services/skills/skillWords';
import { OPERATION_WORDS, spokenMath, spokenTask, writtenTask } from '@/services/tasks/taskWords';
import { lessonFor } from '@/services/tricks/lessons';
import { answerTo, type Question } from './questions';
import type { Round } from './roundMachine';

const FIXED_TITLES: Partial<Record<RoundKind, string>> = {
  daily: 'Daily workout',
  review: 'Second try',
};

export function roundTitle({ kind, op, level, trickId, skill }: RoundSubject): string {
  const fixed = FIXED_TITLES[kind];
  if (fixed) return fixed;
  if (skill) return SKILL_WORDS[skill].name;
  if (trickId) return lessonFor(trickId).title;
  const subject = op === 'mix' ? 'Mixed' : OPERATION_WORDS[op].name;
  return `${subject} ${ROUND_RULES[kind].storedAs}${level ? `, level ${level}` : ''}`;
}

/** A task's first step comes with the task and its method. */
function spokenQuestion(question: Question): string {
  if (question.type === 'task') return spokenTask(question.task);
  const { task, walkthrough, step } = question;
  const place = walkthrough.steps.indexOf(step);
  const opening = place === 0 ? `${writtenTask(task)}. ${walkthrough.cue}. ` : '';
  return spokenMath(
    `${opening}Step ${place + 1} of ${walkthrough.steps.length}: ${writtenOperands(step)}`
  );
}

/** What a screen reader says: the question, then its result. */
export function roundAnnouncement({ phase, question }: Pick<Round, 'phase' | 'question'>): string {
  if (phase === 'asking') return spokenQuestion(question);
  if (phase === 'wrong') return `Wrong, it is ${answerTo(question)}`;
  return phase === 'right' ? 'Right' : phase === 'skipped' ? 'Skipped' : '';
}

const WELCOMED_TASKS = 3;

export function hintFor({ isStalled, isFirstEver, decided, question }: Round): string | null {
  if (isStalled) return 'Keep typing, or delete';
  if (question.type === 'task' && question.followsSteps) return 'Now on your own';
  return isFirstEver && decided < WELCOMED_TASKS ? 'Accepted as you type' : null;
}
