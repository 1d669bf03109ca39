import type { Answer, RoundEvidence } from './evidence';
import type { SkillId } from './skillIds';
import { SKILLS } from './skills';

/** Misses are counted per unit of effort, and a rate starts from the wider one at this weight. */
const USUAL_RATE = 0.012;
const PRIOR_EFFORT = 80;
const [LEAST_CHANCE, MOST_CHANCE] = [0.02, 0.6];

/** An answer that uses a skill, and how likely a miss was if nothing is amiss with that skill. */
export interface MissChance {
  missed: boolean;
  chance: number;
}

const missesIn = (answers: readonly Answer[]) =>
  answers.reduce((count, { attempt }) => (attempt.correct ? count : count + 1), 0);

const rateOf = (answers: readonly Answer[], wider: number) =>
  (missesIn(answers) + wider * PRIOR_EFFORT) /
  answers.reduce((sum, { effort }) => sum + effort, PRIOR_EFFORT);

/** Damped, since one miss in one says little. */
const shareMissed = (answers: readonly Answer[]) => missesIn(answers) / (answers.length + 3);

/** For each round, the skill's answers, set against how the learner does on other tasks. */
export function missChancesIn(rounds: readonly RoundEvidence[], skill: SkillId): MissChance[][] {
  const { ops } = SKILLS[skill];
  const isAlike = ({ attempt }: Answer) => ops.includes(attempt.op);
  const others = rounds.map(({ answers }) => answers.filter((one) => !one.skills.includes(skill)));
  const allOthers = others.flat();
  const rate = rateOf(allOthers.filter(isAlike), rateOf(allOthers, USUAL_RATE));

  return rounds.map(({ answers }, at) => {
    // A bad day, or a level that is too hard, is no fault of one skill.
    const beside = others[at] ?? [];
    const least = Math.max(LEAST_CHANCE, shareMissed(beside), shareMissed(beside.filter(isAlike)));
    return answers
      .filter(({ skills }) => skills.includes(skill))
      .map(({ attempt, effort }) => ({
        missed: !attempt.correct,
        chance: Math.min(MOST_CHANCE, Math.max(least, rate * effort)),
      }));
  });
}
