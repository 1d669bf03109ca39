export const SKILL_IDS = ['carrying', 'borrowing'] as const;
export type SkillId = (typeof SKILL_IDS)[number];
