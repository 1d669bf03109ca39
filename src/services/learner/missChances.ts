import { SKILL_IDS, type SkillId } from '@/services/skills/skillIds';
import { SKILLS } from '@/services/skills/skills';
import { oncePerRound, type Answer, type RoundEvidence } from './evidence';

/** Misses for each unit of work. */
const USUAL_RATE = 0.02;
/** The work that the usual rate counts as in the learner's own, and that in an operation's. */
const PRIOR_WORK = { learner: 40, operation: 600 };
const [LEAST_CHANCE, MOST_CHANCE] = [0.02, 0.6];

/** An answer that uses a skill, and how likely a miss was if nothing is amiss with that skill. */
export interface MissChance {
  missed: boolean;
  chance: number;
}

interface Tally {
  answers: number;
  misses: number;
  work: number;
}

/** The first unit of effort is reading and typing, in which no arithmetic goes wrong. */
const workOf = ({ effort }: Answer) => Math.max(0, effort - 1);

function tallyOf(answers: readonly Answer[]): Tally {
  const tally = { answers: answers.length, misses: 0, work: 0 };
  for (const answer of answers) {
    if (!answer.attempt.correct) tally.misses++;
    tally.work += workOf(answer);
  }
  return tally;
}

const without = (all: Tally, part: Tally): Tally => ({
  answers: all.answers - part.answers,
  misses: all.misses - part.misses,
  work: all.work - part.work,
});

const rateIn = (tallies: readonly Tally[], wider: number, priorWork: number) =>
  tallies.reduce((sum, { misses }) => sum + misses, wider * priorWork) /
  tallies.reduce((sum, { work }) => sum + work, priorWork);

/** Near 0 for a miss or two, and near 1 when nearly everything was missed. */
const breakdownIn = ({ misses, answers }: Tally) => (misses / (answers + 1)) ** 2;

/** For each skill: its answers, the round's others, and those of the others in its operations. */
const splitsOf = oncePerRound((answers) => {
  const all = tallyOf(answers);
  return SKILL_IDS.map((skill) => {
    const { ops } = SKILLS[skill];
    const inOps = answers.filter(({ attempt }) => ops.includes(attempt.op));
    const own = inOps.filter(({ skills }) => skills.includes(skill));
    const tally = tallyOf(own);
    return { own, others: without(all, tally), alike: without(tallyOf(inOps), tally) };
  });
});

/** For each round, the skill's answers, set against how the learner does on other tasks. */
export function missChancesIn(rounds: readonly RoundEvidence[], skill: SkillId): MissChance[][] {
  const index = SKILL_IDS.indexOf(skill);
  const splits = rounds.flatMap((round) => splitsOf(round)[index] ?? []);
  const tallies = (part: 'others' | 'alike') => splits.map((split) => split[part]);
  const overall = rateIn(tallies('others'), USUAL_RATE, PRIOR_WORK.learner);
  const rate = rateIn(tallies('alike'), overall, PRIOR_WORK.operation);

  return splits.map(({ own, others, alike }) => {
    // A bad day, or a level that is too hard, is no fault of one skill.
    const least = Math.max(LEAST_CHANCE, breakdownIn(others), breakdownIn(alike));
    return own.map((answer) => ({
      missed: !answer.attempt.correct,
      chance: Math.min(MOST_CHANCE, Math.max(least, rate * workOf(answer))),
    }));
  });
}
