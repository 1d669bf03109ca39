import type { Attempt, Records } from '@/services/records/records';
import type { Problem } from '@/services/tasks/task';
import { roundsShowing, weakSkill, type Finding } from './diagnosis';
import { newestAnswers, skillFigures, type SkillFigures } from './skillFigures';
import type { SkillId } from './skillIds';
import { SKILLS } from './skills';

/** What a skill's page shows. */
export interface SkillLesson {
  figures: SkillFigures;
  /** Set while it is the weak skill. */
  finding?: Finding;
  example: Problem;
  /** The learner's own answer to the example, if they have met the skill. */
  attempt?: Attempt;
}

/** The example is the learner's newest miss, or else their slowest answer. */
export function skillLesson(records: Records, skill: SkillId): SkillLesson {
  const rounds = roundsShowing(records)(skill);
  const { own } = newestAnswers(rounds, skill);
  const attempt = own.find((one) => !one.correct) ?? own.sort((x, y) => y.ms - x.ms)[0];
  const weak = weakSkill(records);
  return {
    figures: skillFigures(rounds, skill),
    finding: weak?.skill === skill ? weak : undefined,
    example: attempt ?? SKILLS[skill].example,
    attempt,
  };
}
