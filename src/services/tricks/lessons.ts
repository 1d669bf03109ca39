import { explain } from '@/services/coaching/explain';
import type { Step } from '@/services/coaching/steps';
import type { Problem, TrickId } from '@/services/tasks/task';
import { trickProblem } from './trickTasks';

interface LessonText {
  title: string;
  example: [a: number, b: number];
  /** Why the trick works. */
  idea: string;
  /** One remark for each worked step of the example. */
  remarks: string[];
}

const LESSON_TEXTS: Record<TrickId, LessonText> = {
  'add-rounding': {
    title: 'Adding by rounding',
    example: [47, 38],
    idea: 'Whole tens are easy to add, because nothing carries. Add a little too much on purpose, then take the extra off.',
    remarks: ['Round 38 up to 40, and add that.', 'That was 2 too many, so take 2 off.'],
  },
  'subtract-from-100': {
    title: 'Subtracting from 100',
    example: [100, 37],
    idea: '100 is 90 and 10. Take the tens from 90 and the ones from 10, and you never have to borrow.',
    remarks: ['Take the tens from 90.', 'Take the ones from 10.', 'Put the two together.'],
  },
  'times-9': {
    title: 'Multiplying by 9',
    example: [47, 9],
    idea: 'Nine of something is ten of it, less one. Multiplying by 10 only adds a zero.',
    remarks: ['Multiply by 10.', 'That is one 47 too many, so take it off.'],
  },
  'times-11': {
    title: 'Multiplying by 11',
    example: [43, 11],
    idea: 'Eleven 43s are 430 and 43. Added up, the 4 and the 3 meet in the tens place, so their sum lands between them.',
    remarks: [
      'Add the two digits.',
      'Their sum is the number of tens.',
      'Put it between the 4 and the 3. A sum of 10 or more carries 1 into the hundreds.',
    ],
  },
  'times-5': {
    title: 'Multiplying by 5',
    example: [68, 5],
    idea: '5 is half of 10, so five of something is half of ten of it.',
    remarks: ['Multiply by 10.', 'Halve it.'],
  },
  'times-25': {
    title: 'Multiplying by 25',
    example: [36, 25],
    idea: '25 is a quarter of 100, and a quarter is half of a half.',
    remarks: ['Multiply by 100.', 'Halve it.', 'Halve it again.'],
  },
  'square-ending-5': {
    title: 'Squares ending in 5',
    example: [45, 45],
    idea: '45 lies halfway between 40 and 50. Its square is 40 × 50, plus the 5 × 5 that this leaves out. That is why every such square ends in 25.',
    remarks: [
      'Multiply the first digit by the next number up.',
      'Those are the hundreds.',
      'Append 25.',
    ],
  },
  percent: {
    title: 'Percentages via 10%',
    example: [30, 80],
    idea: '10% is one tenth, so you find it by dividing by 10. Then 20%, 30% and so on are just several tenths.',
    remarks: ['Find 10% of 80.', '30% is three of those.'],
  },
};

export interface Lesson {
  title: string;
  example: Problem;
  idea: string;
  steps: { remark: string; step: Step }[];
}

/** A lesson works its example with the steps that also explain a missed task. */
export function lessonFor(trickId: TrickId): Lesson {
  const { title, idea, remarks, example: operands } = LESSON_TEXTS[trickId];
  const example = trickProblem(trickId, ...operands);
  const steps = explain(example).steps.map((step, at) => ({ step, remark: remarks[at] ?? '' }));
  return { title, example, idea, steps };
}
