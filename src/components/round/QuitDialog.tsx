import { Dialog } from '@/components/shared/Dialog';
import { ROUND_RULES, type RoundKind } from '@/services/records/roundKinds';
import { MIDNIGHT_GRACE_MINUTES, workoutOutlook } from '@/services/streak/workoutDay';
import type { WorkoutOutlook } from '@/services/streak/workoutDay';
import { useTrainer } from '@/store/trainerStore';

const DEADLINE = `${MIDNIGHT_GRACE_MINUTES} minutes after midnight`;

/** What is at stake comes first, since large text shows only the first lines. */
function workoutWords({ resumes, canCountForYesterday }: WorkoutOutlook): string {
  if (resumes === 'never') {
    return 'Quitting closes this workout, since a new day has begun. Keep going and it counts for today.';
  }
  if (canCountForYesterday) {
    const afterwards = resumes === 'today' ? 'counts for today' : 'is closed';
    return `Finish by ${DEADLINE} and this workout counts for yesterday. After that it ${afterwards}. Your answers are kept.`;
  }
  return resumes === 'today'
    ? 'Your answers are kept, and you can finish the workout later today.'
    : `Finish by ${DEADLINE}, or this workout is closed. Your answers are kept.`;
}

interface Props {
  kind: RoundKind;
  onKeepGoing(): void;
  onQuit(): void;
}

export function QuitDialog({ kind, onKeepGoing, onQuit }: Props) {
  // Follows the store, since midnight can pass while the dialog is open.
  const message = useTrainer(({ records, today }) =>
    ROUND_RULES[kind].isWorkout
      ? workoutWords(workoutOutlook(records, today))
      : 'This round will not count.'
  );
  return (
    <Dialog
      title="Quit round?"
      message={message}
      dismissLabel="Keep going"
      onDismiss={onKeepGoing}
      confirm={{ label: 'Quit', onPress: onQuit }}
    />
  );
}
