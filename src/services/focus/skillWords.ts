import { inSeconds } from '@/services/numbers/numberWords';
import type { SkillId } from '@/services/skills/skillIds';
import { SKILLS } from '@/services/skills/skills';
import type { Operation } from '@/services/tasks/task';
import type { Finding } from './diagnosis';
import { isSlower, missesMore, type Figures } from './skillFigures';

const TASKS_OF: Record<Operation, string> = {
  add: 'additions',
  sub: 'subtractions',
  mul: 'multiplications',
  div: 'divisions',
};

const othersThan = (skill: SkillId) =>
  `your other ${SKILLS[skill].ops.map((op) => TASKS_OF[op]).join(' and ')}`;

const score = ({ right, answered }: Figures) => `${right} of ${answered}`;

/** With a space that keeps the unit on its number's line. */
const seconds = ({ medianMs }: Figures) => inSeconds(medianMs).replace(' ', '\u00a0');

/** Such as "7 of 12 right and 6.1 s". */
export const figureWords = (figures: Figures) =>
  `${score(figures)} right${figures.medianMs === null ? '' : ` and ${seconds(figures)}`}`;

/** The skill's figures, against those of the other tasks in which it falls short. */
export function evidenceWords(finding: Finding): string {
  const { skill, others, excess } = finding;
  const against = [missesMore(finding) && score(others), isSlower(finding) && seconds(others)];
  // An easy skill can be weak and still be quicker than the rest.
  const share = 5 * Math.round(20 * Math.expm1(excess));
  const shortfall = against.some(Boolean)
    ? `against ${against.filter(Boolean).join(' and ')} for ${othersThan(skill)}`
    : `about ${share}% longer than you take for other tasks this hard`;
  return `${figureWords(finding)}, ${shortfall}.`;
}
