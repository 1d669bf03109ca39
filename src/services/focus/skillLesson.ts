import type { Attempt, Records } from '@/services/records/records';
import type { SkillId } from '@/services/skills/skillIds';
import { SKILLS } from '@/services/skills/skills';
import { effortOf, msPerEffort } from '@/services/tasks/effort';
import type { Problem } from '@/services/tasks/task';
import { roundsShowing, weakSkill, type Finding } from './diagnosis';
import { newestAnswers, skillFigures, type SkillFigures } from './skillFigures';

/** What a skill's page shows. */
export interface SkillLesson {
  figures: SkillFigures;
  /** Set while it is the weak skill. */
  finding?: Finding;
  example: Problem;
  /** The learner's own answer to the example, if they have met the skill. */
  attempt?: Attempt;
}

/** The simplest miss has the least else to it; without one, the slowest answer for its effort. */
function plainestOf(attempts: readonly Attempt[]): Attempt | undefined {
  const [miss] = attempts.filter((one) => !one.correct).sort((x, y) => effortOf(x) - effortOf(y));
  return miss ?? [...attempts].sort((x, y) => msPerEffort(y) - msPerEffort(x))[0];
}

export function skillLesson(records: Records, skill: SkillId): SkillLesson {
  const rounds = roundsShowing(records)(skill);
  const attempt = plainestOf(newestAnswers(rounds, skill).own);
  const weak = weakSkill(records);
  return {
    figures: skillFigures(rounds, skill),
    finding: weak?.skill === skill ? weak : undefined,
    example: attempt ?? SKILLS[skill].example,
    attempt,
  };
}
