import { mean } from '@/services/numbers/averages';
import type { SkillId } from '@/services/skills/skillIds';
import { SKILLS } from '@/services/skills/skills';
import { timeRatio, type Answer } from './answers';
import { clippedLogs } from './outliers';

/** The cost from which a skill is worth a focus. */
export const STANDS_OUT = 2;
/** Everyone has skills that go a little worse than the rest. That much costs nothing. */
const ALLOWED = { timesAsLong: 1.1, misses: 1 };
export const FEWEST_ANSWERS = 4;

/** What a skill lately costs. The costs are standard scores, so few answers make a small one. */
export interface SkillCost {
  skill: SkillId;
  own: Answer[];
  others: Answer[];
  /** Against the other tasks of its operations, once their difficulty is allowed for. */
  timesAsLong: number;
  inTime: number;
  inMisses: number;
  cost: number;
}

const isRight = ({ attempt }: Answer) => attempt.correct;

export const missShare = (answers: readonly Answer[]) =>
  mean(answers.map((answer) => Number(!isRight(answer)))) ?? 0;

/** A gap between the means of two groups, in standard errors. */
function standardScore(gap: number, variance: number, one: number, other: number): number {
  return gap > 0 ? gap / Math.sqrt(variance * (1 / one + 1 / other)) : 0;
}

function timeCost(own: readonly Answer[], others: readonly Answer[]) {
  if (own.length === 0 || others.length === 0) return { timesAsLong: 1, inTime: 0 };
  const logs = clippedLogs([...own, ...others].map(timeRatio));
  const gap = (mean(logs.slice(0, own.length)) ?? 0) - (mean(logs.slice(own.length)) ?? 0);
  const variance = mean(logs.map((log) => log ** 2)) ?? 0;
  const excess = gap - Math.log(ALLOWED.timesAsLong);
  return {
    timesAsLong: Math.exp(gap),
    inTime: standardScore(excess, variance, own.length, others.length),
  };
}

/** Misses are too rare to compare within one operation, but one that is hard throughout counts. */
function missCost(
  own: readonly Answer[],
  others: readonly Answer[],
  alike: readonly Answer[]
): number {
  if (own.length === 0 || others.length === 0) return 0;
  const share = missShare([...own, ...others]);
  const usualShare = Math.max(missShare(others), missShare(alike));
  const excess = missShare(own) - usualShare - ALLOWED.misses / own.length;
  return standardScore(excess, share * (1 - share), own.length, others.length);
}

function costOf(skill: SkillId, answers: readonly Answer[]): SkillCost {
  const own = answers.filter(({ skills }) => skills.includes(skill));
  const others = answers.filter(({ skills }) => !skills.includes(skill));
  const alike = others.filter(({ attempt }) => SKILLS[skill].ops.includes(attempt.op));
  const time = timeCost(own.filter(isRight), alike.filter(isRight));
  const inMisses = missCost(own, others, alike);
  const cost = own.length < FEWEST_ANSWERS ? 0 : time.inTime + inMisses;
  return { skill, own, others, ...time, inMisses, cost };
}

/** The costliest first. */
export const rankSkills = (answers: readonly Answer[], skills: readonly SkillId[]) =>
  skills.map((skill) => costOf(skill, answers)).sort((x, y) => y.cost - x.cost);
