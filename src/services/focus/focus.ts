import { dayOf, daysBetween, timestampOf, type Day, type Moment } from '@/services/calendar/days';
import { readAnswers } from '@/services/learner/answers';
import { recentEvidence } from '@/services/learner/evidence';
import { rankSkills, STANDS_OUT } from '@/services/learner/skillCosts';
import { currentLevels } from '@/services/levels/levelRule';
import { FOCUS_DAYS, type Focus, type Records } from '@/services/records/records';
import { withRow } from '@/services/records/rows';
import { skillsAt } from '@/services/skills/skills';
import { reasonFor } from './focusFigures';

const REST_DAYS = 7;

export const currentFocus = (records: Records) => records.Focus.find((focus) => !focus.isOver);

const withFocus = (records: Records, focus: Focus): Records => ({
  ...records,
  Focus: withRow(records.Focus, 'skill', focus),
});

/** The costliest skill of the learner's levels becomes the focus, if it stands out. */
function withFocusPicked(records: Records, day: Day, now: Moment): Records {
  const resting = records.Focus.filter(
    ({ lastDay }) => Math.abs(daysBetween(lastDay, day)) < REST_DAYS
  );
  // A skill's tasks rest with it, or "Borrowing twice" would simply take over from "Borrowing".
  const answers = readAnswers(recentEvidence(records)).filter(
    ({ skills }) => !resting.some(({ skill }) => skills.includes(skill))
  );
  const [top] = rankSkills(answers, skillsAt(currentLevels(records.OperationLevel)));
  if (!top || top.cost < STANDS_OUT) return records;
  return withFocus(records, {
    skill: top.skill,
    startedAt: timestampOf(now),
    ...reasonFor(top),
    daysDone: 0,
    lastDay: day,
    isOver: false,
  });
}

/** A day's first workout moves the focus on by a day. Without a focus, any workout may pick one. */
export function withFocusMovedOn(
  records: Records,
  workoutId: string,
  day: Day,
  now: Moment
): Records {
  const focus = currentFocus(records);
  if (!focus) return withFocusPicked(records, day, now);
  if (focus.lastDay === day) return records;
  const moved = { ...focus, daysDone: Math.min(FOCUS_DAYS, focus.daysDone + 1), lastDay: day };
  const isComplete = moved.daysDone === FOCUS_DAYS;
  return withFocus(records, isComplete ? { ...moved, isOver: true, endedBy: workoutId } : moved);
}

export function withFocusDeclined(records: Records, day: Day): Records {
  const focus = currentFocus(records);
  return focus ? withFocus(records, { ...focus, isOver: true, lastDay: day }) : records;
}

/** For answers that were stored before there was a focus: as if their last workout had picked it. */
export const withFirstFocus = (records: Records, now: Moment): Records =>
  records.Focus.length > 0
    ? records
    : withFocusPicked(records, records.Streak.lastDay ?? dayOf(now), now);
