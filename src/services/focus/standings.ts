import { recentEvidence } from '@/services/learner/evidence';
import { recentExcess, slownessIn } from '@/services/learner/slowness';
import type { Records } from '@/services/records/records';
import { SKILLS, skillsIn } from '@/services/skills/skills';
import type { Operation } from '@/services/tasks/task';
import { roundsShowing, weakSkill } from './diagnosis';
import { FEWEST_ANSWERS, skillFigures, type SkillFigures } from './skillFigures';

/** Missing a quarter of the tasks ranks like being half as slow again. */
const MISS_WEIGHT = Math.log(1.5) / 0.25;

export interface SkillStanding extends SkillFigures {
  name: string;
  /** False with too few answers to rank it. */
  isRanked: boolean;
  /** It is the one that "Work on this" names. */
  isWeak: boolean;
}

/** An operation's skills from strongest to weakest, allowing for effort, and then the unranked. */
export function skillStandings(records: Records, op: Operation): SkillStanding[] {
  const roundsOf = roundsShowing(records);
  const slownessOf = slownessIn(recentEvidence(records));
  const weak = weakSkill(records)?.skill;

  const rows = skillsIn(op).map((skill) => {
    const figures = skillFigures(roundsOf(skill), skill, { ops: [op] });
    const { right, answered } = figures;
    const [isWeak, isRanked] = [skill === weak, answered >= FEWEST_ANSWERS];
    return {
      standing: { ...figures, name: SKILLS[skill].name, isRanked, isWeak },
      tier: isRanked ? Number(isWeak) : 2,
      cost: isRanked
        ? recentExcess(slownessOf(skill, [op])) + MISS_WEIGHT * (1 - right / answered)
        : 0,
    };
  });
  return rows.sort((x, y) => x.tier - y.tier || x.cost - y.cost).map((row) => row.standing);
}
