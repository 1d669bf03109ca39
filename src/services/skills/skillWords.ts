import { inSeconds } from '@/services/statistics/times';
import type { Operation } from '@/services/tasks/task';
import { isSlower, missesMore, type Figures, type SkillFigures } from './skillFigures';
import type { SkillId } from './skillIds';
import { SKILLS } from './skills';

const TASKS_OF: Record<Operation, string> = {
  add: 'additions',
  sub: 'subtractions',
  mul: 'multiplications',
  div: 'divisions',
};

const othersThan = (skill: SkillId) =>
  `your other ${SKILLS[skill].ops.map((op) => TASKS_OF[op]).join(' and ')}`;

const score = ({ right, answered }: Figures) => `${right} of ${answered}`;

/** "7 of 12 right and 6.1 s", with a space that keeps the unit on its line. */
export const figureWords = (figures: Figures) =>
  `${score(figures)} right${figures.medianMs === null ? '' : ` and ${seconds(figures)}`}`;

const seconds = ({ medianMs }: Figures) => inSeconds(medianMs).replace(' ', '\u00a0');

/** The skill's figures, against those of the rest in which it falls short. */
export function evidenceWords(figures: SkillFigures): string {
  const { skill, others } = figures;
  const against = [missesMore(figures) && score(others), isSlower(figures) && seconds(others)];
  const shortfalls = against.filter(Boolean).join(' and ');
  return `${figureWords(figures)}${shortfalls && `, against ${shortfalls} for ${othersThan(skill)}`}.`;
}
