import type { SkillId } from './skillIds';

/** Each skill's name, and its idea in two sentences. */
export const SKILL_WORDS: Record<SkillId, { name: string; idea: string }> = {
  carrying: {
    name: 'Carrying',
    idea: 'When the ones pass ten, make two easy jumps. Fill up the ten first, then add what is left.',
  },
  'carrying-twice': {
    name: 'Carrying twice',
    idea: 'Add the largest part first, and keep only the running total in mind. That way you meet one carry at a time.',
  },
  borrowing: {
    name: 'Borrowing',
    idea: 'When there are too few ones, make two easy jumps. Go down to the ten first, then take away what is left.',
  },
  'borrowing-twice': {
    name: 'Borrowing twice',
    idea: 'Take the largest part away first, and keep only what is left in mind. That way you meet one borrow at a time.',
  },
  'borrowing-across-zero': {
    name: 'Borrowing across a zero',
    idea: 'A 0 has nothing to lend, so go around it. Step down to the round hundred first, then take the rest from there.',
  },
  'table-3': {
    name: 'The 3 times table',
    idea: 'Three of a number is its double and one more. To divide by 3, ask how many 3s make the number.',
  },
  'table-4': {
    name: 'The 4 times table',
    idea: 'To multiply by 4, double twice. To divide by 4, halve twice.',
  },
  'table-5': {
    name: 'The 5 times table',
    idea: 'Five of a number is half of ten of it. To divide by 5, double the number and drop the 0.',
  },
  'table-6': {
    name: 'The 6 times table',
    idea: 'Six of a number is five of it and one more. To divide by 6, start from 6 × 5 = 30 and see how many more fit.',
  },
  'table-7': {
    name: 'The 7 times table',
    idea: 'Each fact is a short way from an easier one. Start from 5 × 7 or 10 × 7, or double.',
  },
  'table-8': {
    name: 'The 8 times table',
    idea: 'Each fact is a short way from an easier one. Start from 5 × 8 or 10 × 8, or double.',
  },
  'table-9': {
    name: 'The 9 times table',
    idea: 'Nine of a number is ten of it, less one of it. As a check, the digits of each fact add up to 9.',
  },
  'hard-facts': {
    name: 'The hard table facts',
    idea: 'Only ten facts pair 6, 7, 8 and 9 with each other. Each is a short way from five times or ten times.',
  },
};
