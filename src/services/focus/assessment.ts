import { isWorkout, type RoundEvidence } from '@/services/learner/evidence';
import { missChancesIn } from '@/services/learner/missChances';
import { recentExcess, slownessIn, type Slowness } from '@/services/learner/slowness';
import type { Session } from '@/services/records/records';
import { SKILL_IDS, type SkillId } from '@/services/skills/skillIds';
import { SKILLS } from '@/services/skills/skills';
import { chanceOf, firstBelief, supportFrom, updated } from './belief';

/** The chance of a weakness at which a skill is named. */
export const NAMED = 0.8;
/** A round's part in a skill's strength, against the round after it. */
const FADE = 0.93;

export interface Assessment {
  skill: SkillId;
  /** That the learner is weak at it now. */
  chance: number;
  /** The recent log support for a weakness. It tells two apart when both chances are near 1. */
  strength: number;
  /** How much slower it has lately been than its difficulty explains, as a logarithm. */
  excess: number;
  /** The rounds that counted for it. */
  rounds: RoundEvidence[];
}

const isBeside = (skill: SkillId, aim: Session['skill']) =>
  !!aim && aim !== skill && SKILLS[aim].ops.some((op) => SKILLS[skill].ops.includes(op));

/** Follows every skill through the rounds, oldest first. */
export function assessSkills(rounds: readonly RoundEvidence[]): Assessment[] {
  const slownessOf = slownessIn(rounds);
  return SKILL_IDS.map((skill) => {
    const [slownesses, missChances] = [slownessOf(skill), missChancesIn(rounds, skill)];
    let belief = firstBelief(skill);
    const counted: { round: RoundEvidence; slowness: Slowness }[] = [];
    let aim: Session['skill'];
    let strengths = belief.map(() => 0);
    rounds.forEach((round, at) => {
      // Any round can show a weakness, but only workouts show that it has passed.
      if (isWorkout(round)) aim = round.session.skill;
      else if (aim === skill || chanceOf(belief) >= NAMED) return;
      const [slowness, misses] = [slownesses[at], missChances[at]];
      if (!slowness || !misses?.length) return;
      counted.push({ round, slowness });
      const support = supportFrom({ slowness, misses });
      belief = updated(belief, support, isBeside(skill, aim));
      strengths = strengths.map((sum, way) => FADE * sum + (support[way] ?? 0));
    });
    const [chance, strength] = [chanceOf(belief), Math.max(...strengths)];
    const excess = recentExcess(counted.map(({ slowness }) => slowness));
    return { skill, chance, strength, excess, rounds: counted.map(({ round }) => round) };
  });
}
