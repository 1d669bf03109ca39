import { OPERATIONS, type Operation } from '@/services/tasks/task';
import type { Answer, RoundEvidence } from './evidence';
import type { SkillId } from './skillIds';
import { SKILLS } from './skills';

// Times are compared as logarithms, and only within one operation of one round. That cancels the
// learner's speed, their level, a tired day and a month's improvement alike.

/** An answer counts as at most this many times slower or quicker than its neighbours. */
const OUTLIER = Math.log(2.2);
/** Until answers show otherwise, time follows effort and scatters by about a third. */
const PRIOR = { slopeWeight: 1, variance: 0.33 ** 2, varianceWeight: 10 };

/** Log effort and log time, each less its mean among the neighbours. */
interface Point {
  x: number;
  y: number;
  skills: readonly SkillId[];
}

/** How much slower a skill's tasks were than their neighbours, beyond their effort. */
export interface Slowness {
  /** 0.4 is about half as slow again. */
  excess: number;
  /** One over the variance of `excess`. */
  precision: number;
}

function pointsOf(answers: readonly Answer[]): Point[] {
  const paceOf = ({ attempt, effort }: Answer) => Math.log(Math.max(1, attempt.ms) / effort);
  const paces = answers.map(paceOf).sort((p, q) => p - q);
  const middle = ((paces[(paces.length - 1) >> 1] ?? 0) + (paces[paces.length >> 1] ?? 0)) / 2;
  let [meanX, meanY] = [0, 0];
  const points = answers.map((answer) => {
    const x = Math.log(answer.effort);
    const y = x + Math.min(Math.max(paceOf(answer), middle - OUTLIER), middle + OUTLIER);
    meanX += x / answers.length;
    meanY += y / answers.length;
    return { x, y, skills: answer.skills };
  });
  return points.map(({ x, y, skills }) => ({ x: x - meanX, y: y - meanY, skills }));
}

/** How far the skill's points lie from the rest, and how many answers that is worth. */
function gapOf(points: readonly Point[], skill: SkillId) {
  let [count, x, y] = [0, 0, 0];
  for (const point of points) {
    if (!point.skills.includes(skill)) continue;
    count++;
    x += point.x;
    y += point.y;
  }
  const weight = (count * (points.length - count)) / points.length;
  return weight > 0 ? { x: x / weight, y: y / weight, weight } : undefined;
}

/** Prepares the rounds' right answers, and returns a skill's slowness in each round. */
export function slownessIn(rounds: readonly RoundEvidence[]) {
  const all = { xx: 0, xy: 0, yy: 0, freedom: 0 };
  const groups = rounds.map(({ answers }) => {
    const byOperation = new Map<Operation, Point[]>();
    for (const op of OPERATIONS) {
      const points = pointsOf(
        answers.filter(({ attempt }) => attempt.op === op && attempt.correct)
      );
      byOperation.set(op, points);
      all.freedom += Math.max(0, points.length - 1);
      for (const { x, y } of points) {
        all.xx += x * x;
        all.xy += x * y;
        all.yy += y * y;
      }
    }
    return byOperation;
  });

  return (skill: SkillId, ops: readonly Operation[] = SKILLS[skill].ops): Slowness[] => {
    const gaps = groups.map((group) =>
      ops.flatMap((op) => gapOf(group.get(op) ?? [], skill) ?? [])
    );

    // How this learner's time grows with effort, and how it scatters, fitted without the skill's gaps.
    let { xx, xy, yy, freedom } = all;
    for (const { x, y, weight } of gaps.flat()) {
      xx -= weight * x * x;
      xy -= weight * x * y;
      yy -= weight * y * y;
      freedom--;
    }
    const slope = (xy + PRIOR.slopeWeight) / (xx + PRIOR.slopeWeight);
    const scatter = yy - 2 * slope * xy + slope * slope * xx;
    const variance =
      (scatter + PRIOR.variance * PRIOR.varianceWeight) / (freedom + PRIOR.varianceWeight);

    return gaps.map((inRound) => {
      let [sum, total] = [0, 0];
      for (const { x, y, weight } of inRound) {
        sum += weight * (y - slope * x);
        total += weight;
      }
      return { excess: total && sum / total, precision: total / variance };
    });
  };
}
