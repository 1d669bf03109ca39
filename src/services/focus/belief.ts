import type { MissChance } from '@/services/learner/missChances';
import type { Slowness } from '@/services/learner/slowness';
import type { SkillId } from '@/services/skills/skillIds';
import { SKILLS } from '@/services/skills/skills';

/** The ways to be weak at a skill: how much slower in log time, and the further share missed. */
const WEAKNESSES = [
  { slower: 0.26, missed: 0.15, share: 0.485 },
  { slower: 0.43, missed: 0.22, share: 0.485 },
  { slower: 0.43, missed: 0, share: 0.015 },
  { slower: 0, missed: 0.3, share: 0.015 },
];

/** More people are weak at the hard form of a skill than at all of it. */
const AT_FIRST = { skill: 0.036, hardForm: 0.072 };
/** From one round with the skill to the next. These make recent answers weigh most. */
const APPEARS = 0.0003;
const PASSES = 0.01;
/** A skill that shares tasks with the named one looks weak through it, and must not outlast it. */
const PASSES_BESIDE_NAMED = 0.12;
/** Anyone has a good day, so one round counts against a weakness by this much at most. */
const BEST_DAY = -3;

/** The chance of each way to be weak; what is left of 1 is the chance of none. */
export type Belief = readonly number[];

/** What one round shows about one skill. */
export interface Showing {
  slowness: Slowness;
  misses: readonly MissChance[];
}

export const chanceOf = (belief: Belief) => belief.reduce((sum, chance) => sum + chance);

export const firstBelief = (skill: SkillId): Belief =>
  WEAKNESSES.map(({ share }) => share * AT_FIRST[SKILLS[skill].isHardForm ? 'hardForm' : 'skill']);

/** For each weakness, the log of how much likelier it makes the showing than having none does. */
export function supportFrom({ slowness: { excess, precision }, misses }: Showing): number[] {
  return WEAKNESSES.map(({ slower, missed: further }) =>
    misses.reduce(
      (sum, { missed, chance }) =>
        sum + Math.log(missed ? 1 + (further * (1 - chance)) / chance : 1 - further),
      precision * slower * (excess - slower / 2)
    )
  );
}

/** Bayes' rule, after allowing that a weakness may have come or gone since the last round. */
export function updated(
  belief: Belief,
  support: readonly number[],
  isBesideNamed: boolean
): Belief {
  const lasts = 1 - (isBesideNamed ? PASSES_BESIDE_NAMED : PASSES);
  const none = 1 - chanceOf(belief);
  const before = WEAKNESSES.map(
    ({ share }, at) => (belief[at] ?? 0) * lasts + none * APPEARS * share
  );
  const weights = before.map(
    (chance, at) => chance * Math.exp(Math.max(support[at] ?? 0, BEST_DAY))
  );
  const total = chanceOf(weights) + 1 - chanceOf(before);
  return weights.map((weight) => weight / total);
}
