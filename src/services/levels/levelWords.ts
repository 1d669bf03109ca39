import { inSeconds } from '@/services/statistics/times';
import type { Level } from '@/services/tasks/task';
import { OPERATION_WORDS } from '@/services/tasks/taskWords';
import { FALLS_AT_OR_BELOW, TASKS_PER_OPERATION, TOP_LEVEL, type Verdict } from './levelRule';
import { targetMsOf } from './levelTable';

const ALL = `${TASKS_PER_OPERATION} of ${TASKS_PER_OPERATION}`;
const target = (level: Level) => `${targetMsOf(level) / 1000} s`;

function reasonFor({ from, finding, right, medianMs }: Verdict): string {
  const score = `${right} of ${TASKS_PER_OPERATION} right`;
  // Rounded up, so that a median just over the target never reads as on it.
  const allRight = `all right, median ${inSeconds(Math.ceil(medianMs / 100) * 100)}`;
  if (finding === 'hard') {
    return from === 1 ? `${score}, and 1 is the first level` : `${score}, so a step back`;
  }
  if (from === TOP_LEVEL) return `${finding === 'mixed' ? score : allRight}, at the top level`;
  if (finding === 'mixed') return `${score}, needs ${ALL}`;
  return `${allRight}, ${finding === 'quick' ? 'within' : 'needs'} ${target(from)}`;
}

export function verdictWords(verdict: Verdict) {
  const { from, to } = verdict;
  const { name } = OPERATION_WORDS[verdict.op];
  const headline = to === from ? `${name} stays at ${from}` : `${name} ${from} → ${to}`;
  const reason = reasonFor(verdict);
  const move = to > from ? 'rises' : 'falls';
  return {
    headline,
    reason,
    spoken: `${headline.replace(/(\d) →/, `${move} from $1 to`)}: ${reason}`,
  };
}

export const nextLevelWords = (level: Level) =>
  level === TOP_LEVEL
    ? `Top level. Keep it with ${FALLS_AT_OR_BELOW + 1} or more of ${TASKS_PER_OPERATION} right in each workout.`
    : `Level ${level + 1} takes ${ALL} in a workout, within ${target(level)} each at the median.`;
