import type { SkillId } from '@/services/skills/skillIds';
import { SKILLS } from '@/services/skills/skills';
import { isSum, type Operation } from '@/services/tasks/task';
import { comparisonsIn, type Comparison } from './comparisons';
import type { RoundEvidence } from './evidence';
import { meanOf, regression, withObservations } from './leastSquares';

/** Until answers show otherwise, time follows effort and scatters by about a third. */
const PRIOR = { pull: 0.5, variance: 0.33 ** 2, varianceWeight: 10 };
/** For the recent slowness: a round's weight against the next, and the doubt about few answers. */
const RECENT = { fade: 0.9, priorPrecision: 1 / 0.2 ** 2 };

/** How much slower a skill's tasks were than those beside them, beyond their difficulty. */
export interface Slowness {
  /** A logarithm: 0.4 is about half as slow again. */
  excess: number;
  /** One over the variance of `excess`; 0 where there was nothing to compare. */
  precision: number;
}

function pooled(comparisons: readonly Comparison[]) {
  const answers = comparisons.flatMap((comparison) => comparison.answers);
  return { moments: withObservations([], answers), freedom: answers.length - comparisons.length };
}

/** Learns how this learner's time depends on the task, and gives a skill's slowness by round. */
export function slownessIn(rounds: readonly RoundEvidence[]) {
  const byRound = rounds.map(comparisonsIn);
  const sums = pooled(byRound.flat().filter(({ op }) => isSum(op)));
  const products = pooled(byRound.flat().filter(({ op }) => !isSum(op)));

  return (skill: SkillId, ops: readonly Operation[] = SKILLS[skill].ops): Slowness[] => {
    const gapsByRound = byRound.map((comparisons) =>
      comparisons.flatMap(({ op, gaps }) => (ops.includes(op) && gaps[skill]) || [])
    );
    const gaps = gapsByRound.flat();
    const { moments, freedom } = ops.some(isSum) ? sums : products;
    // Fitted without the skill's own gaps, or a weakness would explain itself away.
    const fit = regression(withObservations(moments, gaps, -1), PRIOR.pull);
    const scatter =
      (fit.unexplainedSquares + PRIOR.variance * PRIOR.varianceWeight) /
      (freedom - gaps.length + PRIOR.varianceWeight);
    const variance = scatter * (1 + fit.leverage(meanOf(gaps)));
    return gapsByRound
      .map(meanOf)
      .map((gap) => ({ excess: fit.residual(gap), precision: gap.weight / variance }));
  };
}

/** One figure from a skill's rounds, in which the newest weigh most. */
export function recentExcess(byRound: readonly Slowness[]): number {
  let [sum, total] = [0, 0];
  for (const { excess, precision } of byRound) {
    if (precision === 0) continue;
    sum = RECENT.fade * sum + precision * excess;
    total = RECENT.fade * total + precision;
  }
  return sum / (total + RECENT.priorPrecision);
}
