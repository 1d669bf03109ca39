import { inSeconds } from '@/services/numbers/numberWords';
import { FOCUS_DAYS, type Focus } from '@/services/records/records';
import type { FocusResult } from './focusFigures';

export const focusDayWords = ({ daysDone }: Focus) =>
  `Your focus, day ${daysDone + 1} of ${FOCUS_DAYS}`;

const REASONS = {
  misses: {
    others: 'Your other tasks',
    text: (share: number) => `${Math.round(100 * share)}% missed`,
  },
  time: { others: 'Others this hard', text: inSeconds },
};

/** Why it was picked: the learner's other tasks, and this skill's beside them. */
export function reasonBars({ reason, own, others }: Focus) {
  const { text, others: label } = REASONS[reason];
  return [
    { label, value: others, text: text(others) },
    { label: 'These tasks', value: own, text: text(own) },
  ];
}

/** The bars measure what the skill was picked for, and the words give both figures. */
export function resultBars({ reason, before, since }: FocusResult) {
  const tallies = [
    { label: 'Before', ...before },
    { label: 'Since', ...since },
  ];
  return tallies
    .filter(({ answered }) => answered > 0)
    .map(({ label, missed, answered, medianMs }) => ({
      label,
      value: reason === 'time' ? (medianMs ?? 0) : missed / answered,
      text: `${missed} of ${answered} missed${medianMs === null ? '' : `, ${inSeconds(medianMs)}`}`,
    }));
}
