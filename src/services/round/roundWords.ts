import type { Session } from '@/services/records/records';
import { SKILLS } from '@/services/skills/skills';
import { OPERATION_WORDS, spokenTask } from '@/services/tasks/taskWords';
import { lessonFor } from '@/services/tricks/lessons';
import type { Round } from './roundMachine';

export function roundTitle({ kind, op, level, trickId, skill }: Session): string {
  if (kind === 'daily') return 'Daily workout';
  if (kind === 'review') return 'Second try';
  if (skill) return SKILLS[skill].name;
  if (trickId) return lessonFor(trickId).title;
  const subject = op === 'mix' ? 'Mixed' : OPERATION_WORDS[op].name;
  return `${subject} ${kind}${level ? `, level ${level}` : ''}`;
}

/** What a screen reader says: the task, then its result. */
export function roundAnnouncement({ phase, task }: Pick<Round, 'phase' | 'task'>): string {
  if (phase === 'asking') return spokenTask(task);
  if (phase === 'wrong') return `Wrong, it is ${task.answer}`;
  return phase === 'right' ? 'Right' : phase === 'skipped' ? 'Skipped' : '';
}

const WELCOMED_TASKS = 3;

export function hintFor({ isStalled, isFirstEver, decided }: Round): string | null {
  if (isStalled) return 'Keep typing, or delete';
  return isFirstEver && decided < WELCOMED_TASKS ? 'Accepted as you type' : null;
}
