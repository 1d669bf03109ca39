import { TASKS_PER_OPERATION, TOP_LEVEL } from '@/services/levels/levelRule';
import { verdictWords } from '@/services/levels/levelWords';
import { inSeconds } from '@/services/numbers/numberWords';
import { OPERATION_WORDS } from '@/services/tasks/taskWords';
import { MASTERED_AT } from '@/services/tricks/trickProgress';
import type { LevelResult, RoundSummary } from './roundSummary';

export function praiseFor({ session, skipped, sprint, trick }: RoundSummary): string | null {
  const { rightCount, totalCount } = session;
  if (sprint?.isNewBest) return `New best: ${sprint.best}`;
  if (trick && rightCount >= MASTERED_AT) return 'Trick mastered';
  return totalCount > 0 && rightCount === totalCount && skipped === 0 ? 'All right' : null;
}

/** A level's verdict, with the pace where a best was beaten or is the goal. */
export function levelResultWords(result: LevelResult) {
  const words = verdictWords(result);
  const { op, from, to, right, standing } = result;
  if (!standing || to !== from) return words;
  const [pace, best] = [inSeconds(standing.paceMs), inSeconds(standing.bestMs)];
  if (standing.isNewBest) {
    const headline = `${OPERATION_WORDS[op].name}: new best`;
    return { headline, spokenHeadline: headline, reason: `${pace} at level ${from}, was ${best}` };
  }
  if (from !== TOP_LEVEL) return words;
  const toBeat = standing.bestMs ? `; your best is ${best}` : '';
  if (right < TASKS_PER_OPERATION) return { ...words, reason: words.reason + toBeat };
  const isLevel = (standing.paceMs ?? 0) < (standing.bestMs ?? 0) || pace === best;
  const against = isLevel ? ', on a par with your best' : toBeat || ', the pace to beat';
  return { ...words, reason: `All right at ${pace}${against}` };
}

/** The one row into which unchanged levels fold. */
export function unchangedWords(results: readonly LevelResult[]): string {
  const [only, second] = results;
  if (only && !second) return verdictWords(only).headline;
  return results.every(({ from }) => from === TOP_LEVEL)
    ? 'Top level: now beat your best'
    : `${results.length} levels stay the same`;
}
