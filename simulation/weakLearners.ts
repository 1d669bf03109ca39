import { SKILL_IDS, type SkillId } from '@/services/skills/skillIds';
import type { Level } from '@/services/tasks/task';

/** Level 1 has no such tasks. */
const LATER_SKILLS: SkillId[] = [
  'carrying-twice',
  'borrowing-twice',
  'borrowing-across-zero',
  'hard-facts',
];

/** The skills in turn, so that every sample holds them all. */
export const skillAt = (index: number) => SKILL_IDS[index % SKILL_IDS.length];

export const HELD_LEVEL = 4;

/** A slow learner might never meet a later skill, so those weak at one are held where it occurs. */
export const levelFor = (skill: SkillId): Level | undefined =>
  LATER_SKILLS.includes(skill) ? HELD_LEVEL : undefined;
