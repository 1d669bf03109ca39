import { currentFocus } from '@/services/focus/focus';
import { focusDayWords } from '@/services/focus/focusWords';
import { currentLevels } from '@/services/levels/levelRule';
import { exampleWords } from '@/services/levels/levelWords';
import { bestSprint } from '@/services/progress/sprintBest';
import type { NextStep, Records } from '@/services/records/records';
import { roundTitle } from '@/services/round/roundWords';
import type { TrickId } from '@/services/tasks/task';
import { OPERATION_WORDS, writtenTask } from '@/services/tasks/taskWords';
import { lessonFor } from '@/services/tricks/lessons';
import { MASTERED_AT, trickProgressOf } from '@/services/tricks/trickProgress';
import { lagsBehind } from './fittingSteps';

export interface StepWords {
  what: string;
  why: string;
  action: string;
}

function trickWords(records: Records, trickId: TrickId): StepWords {
  const { title, example } = lessonFor(trickId);
  const { bestRight } = trickProgressOf(records.TrickProgress, trickId);
  const why = bestRight
    ? `Your best is ${bestRight} right; ${MASTERED_AT} masters it.`
    : `A quick way to do ${writtenTask(example)}.`;
  return { what: title, why, action: 'Learn the trick' };
}

/** What the step is and why it is offered, in one line each. */
export function nextStepWords(records: Records, step: NextStep): StepWords {
  const { kind, op, level, trickId, skill } = step;
  if (trickId) return trickWords(records, trickId);
  if (skill) {
    const focus = currentFocus(records);
    return {
      what: roundTitle(step),
      why: focus ? focusDayWords(focus) : '',
      action: 'Train your focus',
    };
  }
  if (op === 'mix' || !level) {
    return {
      what: 'Another workout',
      why: 'Several levels rose, and may again.',
      action: 'Train again',
    };
  }

  const { name } = OPERATION_WORDS[op];
  const what = `${name}, level ${level}`;
  switch (kind) {
    case 'sprint': {
      const best = bestSprint(records.SprintBest, step);
      const why = best
        ? `Your best is ${best.score} right in a minute.`
        : `Set a first best at level ${level}.`;
      return { what: `${name} sprint`, why, action: 'Start the sprint' };
    }
    case 'nextLevel':
      return {
        what,
        why: `Tasks like ${exampleWords(op, level)}, with no clock.`,
        action: `Try level ${level}`,
      };
    case 'catchUp': {
      const isBehind = lagsBehind(currentLevels(records.OperationLevel), op);
      const why = isBehind ? 'It is behind your other levels.' : 'Some help after today’s misses.';
      return { what, why, action: 'Catch up' };
    }
    default:
      return {
        what,
        why: `Keeps tasks like ${exampleWords(op, level)} fresh.`,
        action: `Revisit level ${level}`,
      };
  }
}
