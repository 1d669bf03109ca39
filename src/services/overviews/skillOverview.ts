import { isSlow, readAnswers, type Answer } from '@/services/learner/answers';
import { isSlipOfThumb } from '@/services/learner/evidence';
import { liesInLevel } from '@/services/levels/levelTable';
import { FIGURES_WINDOW } from '@/services/progress/operationFigures';
import type { Records } from '@/services/records/records';
import { newestAnswered } from '@/services/records/rows';
import type { SkillId } from '@/services/skills/skillIds';
import { SKILL_LESSONS } from '@/services/skills/skillLessons';
import { SKILLS } from '@/services/skills/skills';
import { familyKey, LEVELS, type Problem, type Task } from '@/services/tasks/task';

/** A fact loses its mark once it has gone well this many times. */
const ANSWERS_READ = 3;

export interface TableFact {
  task: Task;
  mark?: 'missed' | 'slow';
}

const atLowestLevel = (problem: Problem): Task => ({
  ...problem,
  level: LEVELS.find((level) => liesInLevel(problem, level)) ?? 1,
});

/** 8 × 7 and 56 ÷ 7 count for 7 × 8. */
function markFor(fact: Problem, answers: readonly Answer[]): TableFact['mark'] {
  const family = familyKey(fact);
  const own = answers.filter(({ attempt }) => familyKey(attempt) === family).slice(-ANSWERS_READ);
  if (own.some(({ attempt }) => !attempt.correct)) return 'missed';
  return own.some(isSlow) ? 'slow' : undefined;
}

/** What a skill's page shows. Only a table has facts. */
export function skillOverview(
  records: Records,
  skill: SkillId
): { example: Task; facts: TableFact[] } {
  const { example, facts = [] } = SKILL_LESSONS[skill];
  // From any round: above level 2, workouts no longer ask the facts by themselves.
  const attempts = SKILLS[skill].ops.flatMap((op) =>
    newestAnswered(records.Attempt, op, FIGURES_WINDOW)
  );
  const answers = readAnswers(attempts.filter((attempt) => !isSlipOfThumb(attempt)));
  return {
    example: atLowestLevel(example),
    facts: facts.map((fact) => ({ task: atLowestLevel(fact), mark: markFor(fact, answers) })),
  };
}
