import type { Session } from '@/services/records/records';
import { OPERATION_WORDS } from '@/services/tasks/taskWords';
import { lessonFor } from '@/services/tricks/lessons';

export function roundTitle({ kind, op, level, trickId }: Session): string {
  if (kind === 'daily') return 'Daily workout';
  if (kind === 'review') return 'Missed tasks';
  if (trickId) return lessonFor(trickId).title;
  const subject = op === 'mix' ? 'Mixed' : OPERATION_WORDS[op].name;
  return `${subject} ${kind}${level ? `, level ${level}` : ''}`;
}
