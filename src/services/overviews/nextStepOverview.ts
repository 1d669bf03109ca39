import type { Moment } from '@/services/calendar/days';
import { currentFocus } from '@/services/focus/focus';
import { requestFor, type RoundRequest } from '@/services/planning/roundRequest';
import type { Focus, Records } from '@/services/records/records';
import { ROUND_RULES } from '@/services/records/roundKinds';
import { nextStep } from './nextStep';
import { nextStepWords, type StepWords } from './nextStepWords';

export interface NextStepOverview extends StepWords {
  request: RoundRequest;
  done: boolean;
  /** Its button is "Train again", which the screen then needs no second time. */
  offersWorkout: boolean;
  /** Set if the step is the focus's round. */
  focus: Focus | undefined;
}

/** All that the next step's card shows; nothing until today's workout is done. */
export function nextStepOverview(records: Records, now: Moment): NextStepOverview | undefined {
  const step = nextStep(records, now);
  const request = step && requestFor(step);
  if (!step || !request) return undefined;
  return {
    ...nextStepWords(records, step),
    request,
    done: step.done,
    offersWorkout: !step.done && ROUND_RULES[step.kind].isWorkout === true,
    focus: step.skill ? currentFocus(records) : undefined,
  };
}
