import { step, type Step } from '@/services/coaching/steps';
import type { Problem, TrickId } from '@/services/tasks/task';
import { trickProblem } from './trickTasks';

interface LessonText {
  title: string;
  example: [a: number, b: number];
  /** Why the trick works. */
  idea: string;
  cards: [remark: string, step: Step][];
}

const LESSON_TEXTS: Record<TrickId, LessonText> = {
  'add-rounding': {
    title: 'Adding by rounding',
    example: [47, 38],
    idea: 'Whole tens are easy to add, because the ones stay as they are. Add a little too much on purpose, then take the extra off.',
    cards: [
      ['Round 38 up to the next ten, and keep in mind what you added.', step('add', 38, 2)],
      ['Add the round number.', step('add', 47, 40)],
      ['That was 2 too many, so take 2 off.', step('sub', 87, 2)],
    ],
  },
  'subtract-from-100': {
    title: 'Subtracting from 100',
    example: [100, 37],
    idea: '100 is 90 and 10. Take the tens from 90 and the ones from 10, and you never have to borrow.',
    cards: [
      ['Take the tens from 90.', step('sub', 90, 30)],
      ['Take the ones from 10.', step('sub', 10, 7)],
      ['Put the two together.', step('add', 60, 3)],
    ],
  },
  'times-9': {
    title: 'Multiplying by 9',
    example: [47, 9],
    idea: 'Nine 47s are ten 47s with one 47 taken away. Ten of a whole number is easy: put a 0 after it.',
    cards: [
      ['Multiply by 10. That is one 47 too many.', step('mul', 47, 10)],
      ['Take the 47 off in two parts: first its 40.', step('sub', 470, 40)],
      ['Then its 7.', step('sub', 430, 7)],
    ],
  },
  'times-11': {
    title: 'Multiplying by 11',
    example: [78, 11],
    idea: 'Eleven 78s are 780 and 78. The 8 of 780 and the 7 of 78 are both tens, so the sum of the two digits lands between them.',
    cards: [
      ['Add the two digits. A sum below 10 would simply go between them.', step('add', 7, 8)],
      ['Of 15, only the 5 fits there. The 1 carries into the hundreds.', step('add', 700, 100)],
      ['That makes 8 hundreds, 5 tens, and the 8 ones of 78.', step('add', 800, 50, 8)],
    ],
  },
  'times-5': {
    title: 'Multiplying by 5',
    example: [173, 5],
    idea: '5 is half of 10, so five 173s are half of ten 173s.',
    cards: [
      ['Multiply by 10.', step('mul', 173, 10)],
      ['Halve it place by place, the largest first.', step('div', 1000, 2)],
      [
        'An odd digit leaves a 5 in the next place: half of 700 is 300 and 50.',
        step('div', 700, 2),
      ],
      ['Then the tens. Half of 30 is 10 and 5.', step('div', 30, 2)],
      ['Put the halves together.', step('add', 500, 350, 15)],
    ],
  },
  'times-25': {
    title: 'Multiplying by 25',
    example: [138, 25],
    idea: 'Four 25s make 100, so every 4 in the number gives a hundred. What is left over gives 25, 50 or 75.',
    cards: [
      [
        'Set aside what won’t go into 4s. The last two digits show it: 38 is nine 4s and 2 over.',
        step('sub', 138, 2),
      ],
      ['To count its 4s, halve it.', step('div', 136, 2)],
      ['Halve it again.', step('div', 68, 2)],
      ['Each of those 4s gives a hundred.', step('mul', 34, 100)],
      ['Add 25 for each of the 2 that you set aside.', step('add', 3400, 50)],
    ],
  },
  'square-ending-5': {
    title: 'Squares ending in 5',
    example: [45, 45],
    idea: '45 lies halfway between 40 and 50. Its square is 40 × 50, plus the 5 × 5 that this leaves out. That is why every such square ends in 25.',
    cards: [
      ['Multiply the first digit by the next number up.', step('mul', 4, 5)],
      ['Those are the hundreds.', step('mul', 20, 100)],
      ['Add 25. It takes the place of the two zeros.', step('add', 2000, 25)],
    ],
  },
  percent: {
    title: 'Percentages via 10%',
    example: [30, 80],
    idea: '10% is one tenth, so you find it by dividing by 10. Then 20%, 30% and so on are just several tenths.',
    cards: [
      ['Find 10% of 80.', step('div', 80, 10)],
      ['Count how many times 10% goes into 30%.', step('div', 30, 10)],
      ['So 30% is three of those 8s.', step('mul', 3, 8)],
    ],
  },
};

export interface Lesson extends Omit<LessonText, 'example'> {
  example: Problem;
}

export function lessonFor(trickId: TrickId): Lesson {
  const lesson = LESSON_TEXTS[trickId];
  return { ...lesson, example: trickProblem(trickId, ...lesson.example) };
}
