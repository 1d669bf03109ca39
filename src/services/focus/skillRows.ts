import { readAnswers } from '@/services/learner/answers';
import { recentEvidence } from '@/services/learner/evidence';
import { FEWEST_ANSWERS, rankSkills, STANDS_OUT } from '@/services/learner/skillCosts';
import type { Records } from '@/services/records/records';
import type { SkillId } from '@/services/skills/skillIds';
import { skillsIn } from '@/services/skills/skills';
import type { Operation } from '@/services/tasks/task';
import { currentFocus } from './focus';

export interface SkillRow {
  skill: SkillId;
  /** The length of its bar, up to 1. Null with too few answers. */
  share: number | null;
  isFocus: boolean;
}

/** An operation's skills by the ranking that picks the focus, and then those with too few answers. */
export function skillRows(records: Records, op: Operation): SkillRow[] {
  const costs = rankSkills(readAnswers(recentEvidence(records)), skillsIn(op));
  const fullBar = Math.max(2 * STANDS_OUT, ...costs.map(({ cost }) => cost));
  return costs
    .map(({ skill, own, cost }) => ({
      skill,
      share: own.length < FEWEST_ANSWERS ? null : cost / fullBar,
      isFocus: skill === currentFocus(records)?.skill,
    }))
    .sort((x, y) => Number(x.share === null) - Number(y.share === null));
}
