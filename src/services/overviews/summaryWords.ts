import { TASKS_PER_OPERATION, TOP_LEVEL } from '@/services/levels/levelRule';
import { targetMsOf } from '@/services/levels/levelTable';
import { medianWords, targetWords } from '@/services/levels/levelWords';
import { RIGHT_TO_PASS, SHORT_ROUND_LENGTH } from '@/services/levels/untimedLevels';
import { inSeconds } from '@/services/numbers/numberWords';
import { milestoneTitle } from '@/services/progress/milestoneWords';
import { RECENT_DAYS } from '@/services/progress/periods';
import { changeWords } from '@/services/progress/trendWords';
import { rulesOf } from '@/services/records/roundKinds';
import { OPERATION_WORDS } from '@/services/tasks/taskWords';
import { MASTERED_AT } from '@/services/tricks/trickProgress';
import { TRICK_ROUND_LENGTH } from '@/services/tricks/trickTasks';
import type { RoundSummary } from './roundSummary';
import type { LevelResult, News } from './workoutSummary';

export const MIDNIGHT_WORDS = {
  countedForYesterday: 'This workout counted for yesterday',
  tooLateForYesterday: 'Too late for yesterday, so it counts for today',
};

export function praiseFor({ session, skipped, sprint, trick }: RoundSummary): string | null {
  const { rightCount, totalCount } = session;
  if (sprint?.isNewBest) return `New best: ${sprint.best}`;
  if (trick && rightCount >= MASTERED_AT) return 'Trick mastered';
  if (rulesOf(session).opensLevel && rightCount >= RIGHT_TO_PASS) {
    return `Level ${session.level} passed without the clock`;
  }
  return totalCount > 0 && rightCount === totalCount && skipped === 0 ? 'Perfect' : null;
}

/** What a round with a pass mark still lacks. */
export function goalWords({ session, trick }: RoundSummary): string | null {
  if (trick?.mastered === false)
    return `${MASTERED_AT} of ${TRICK_ROUND_LENGTH} right masters this trick`;
  const isShort = rulesOf(session).opensLevel && session.rightCount < RIGHT_TO_PASS;
  return isShort ? `${RIGHT_TO_PASS} of ${SHORT_ROUND_LENGTH} right passes this level` : null;
}

export function newsWords(news: News): string {
  switch (news.kind) {
    case 'milestone':
      return `Milestone: ${milestoneTitle(news.milestone)}`;
    case 'pace':
      return `${changeWords(news.comparison)} than your last ${RECENT_DAYS} days`;
    case 'best': {
      const [op, ...more] = news.ops;
      return op && more.length === 0
        ? `New best in ${OPERATION_WORDS[op].name.toLowerCase()}`
        : `New bests in ${news.ops.length} operations`;
    }
  }
}

/** The median against the target or, for five right at the top level, the pace against the best. */
export function timeAndGoal({ from, right, medianMs, paceMs, bestMs, isNewBest }: LevelResult) {
  if (from === TOP_LEVEL && right === TASKS_PER_OPERATION && paceMs && bestMs) {
    const goal = `${isNewBest ? 'was' : 'best'} ${inSeconds(bestMs)}`;
    return { name: 'Pace', ms: paceMs, time: inSeconds(paceMs), goalMs: bestMs, goal };
  }
  const [time, goal] = [medianWords(medianMs, from), `target ${targetWords(from)}`];
  return { name: 'Median', ms: medianMs, time, goalMs: targetMsOf(from), goal };
}
