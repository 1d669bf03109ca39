import type { RoundEvidence } from '@/services/learner/evidence';
import { median } from '@/services/numbers/averages';
import { medianMs } from '@/services/numbers/times';
import type { Attempt } from '@/services/records/records';
import type { SkillId } from '@/services/skills/skillIds';
import { SKILLS } from '@/services/skills/skills';
import { LEVELS, type Operation } from '@/services/tasks/task';

/** Rounds are read back until they hold this many of the skill's answers. */
const ANSWERS_SHOWN = 20;
/** With fewer than this, nothing is said about a skill. */
export const FEWEST_ANSWERS = 5;

export interface Figures {
  right: number;
  answered: number;
  /** Of the right answers. */
  medianMs: number | null;
}

export interface SkillFigures extends Figures {
  skill: SkillId;
  /** The tasks of the same operations and rounds that don't use the skill. */
  others: Figures;
}

interface Scope {
  ops?: readonly Operation[];
  count?: number;
}

export function figuresOf(attempts: readonly Attempt[]): Figures {
  const right = attempts.filter((attempt) => attempt.correct);
  return { right: right.length, answered: attempts.length, medianMs: medianMs(right) };
}

/** The skill's newest answers, and those that it is compared with. Newest round first. */
export function newestAnswers(
  rounds: readonly RoundEvidence[],
  skill: SkillId,
  { ops = SKILLS[skill].ops, count = ANSWERS_SHOWN }: Scope = {}
) {
  const [own, others]: [Attempt[], Attempt[]] = [[], []];
  for (const { answers } of [...rounds].reverse()) {
    if (own.length >= count) break;
    // Without the skill, an operation may have been at quite another level.
    const met = ops.filter((op) =>
      answers.some(({ attempt, skills }) => attempt.op === op && skills.includes(skill))
    );
    for (const { attempt, skills } of answers) {
      if (met.includes(attempt.op)) (skills.includes(skill) ? own : others).push(attempt);
    }
  }
  return { own, others };
}

/** Level for level, or a learner on the way up would see hard tasks set against easy ones. */
function timeBeside(own: readonly Attempt[], others: readonly Attempt[]) {
  const times = LEVELS.flatMap((level) => {
    const isRightHere = (one: Attempt) => one.correct && one.level === level;
    const usualMs = medianMs(others.filter(isRightHere));
    return usualMs ? own.filter(isRightHere).map(() => usualMs) : [];
  });
  return median(times);
}

export function skillFigures(
  rounds: readonly RoundEvidence[],
  skill: SkillId,
  scope?: Scope
): SkillFigures {
  const { own, others } = newestAnswers(rounds, skill, scope);
  const beside = { ...figuresOf(others), medianMs: timeBeside(own, others) };
  return { skill, ...figuresOf(own), others: beside };
}

/** By enough to show in the figures that the learner is given. */
export const isSlower = ({ medianMs: own, others }: SkillFigures) =>
  own !== null && others.medianMs !== null && own >= 1.1 * others.medianMs + 100;

export const missesMore = ({ right, answered, others }: SkillFigures) =>
  others.answered > 0 &&
  answered - right >= 2 &&
  right / answered <= others.right / others.answered - 0.1;
