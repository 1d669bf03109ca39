/** Stored in sessions, so an id is never renamed or removed. */
export const SKILL_IDS = [
  'carrying',
  'carrying-twice',
  'borrowing',
  'borrowing-twice',
  'borrowing-across-zero',
  'table-3',
  'table-4',
  'table-5',
  'table-6',
  'table-7',
  'table-8',
  'table-9',
  'hard-facts',
] as const;
export type SkillId = (typeof SKILL_IDS)[number];
