import { Dialog } from '@/components/shared/Dialog';
import type { RoundKind } from '@/services/records/records';
import { MIDNIGHT_GRACE_MINUTES, workoutOutlook } from '@/services/workout/workoutDay';
import type { Outlook } from '@/services/workout/workoutDay';
import { useTrainer } from '@/store/trainerStore';

const DEADLINE = `${MIDNIGHT_GRACE_MINUTES} minutes after midnight`;

function workoutWords({ resumes, canCountForYesterday }: Outlook): string {
  if (resumes === 'never') {
    return 'A new day has begun, so quitting closes this workout. Finish it now and it counts for today.';
  }
  const when = resumes === 'today' ? 'later today' : `until ${DEADLINE}`;
  const kept = `Your answers are kept, and you can finish the workout ${when}.`;
  if (!canCountForYesterday) return kept;
  return `${kept} ${resumes === 'today' ? `Until ${DEADLINE}` : 'Until then'} it counts for yesterday.`;
}

interface Props {
  kind: RoundKind;
  onKeepGoing(): void;
  onQuit(): void;
}

export function QuitDialog({ kind, onKeepGoing, onQuit }: Props) {
  // Follows the store, since midnight can pass while the dialog is open.
  const message = useTrainer(({ records, today }) =>
    kind === 'daily' ? workoutWords(workoutOutlook(records, today)) : 'This round will not count.'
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
