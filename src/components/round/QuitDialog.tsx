import { Dialog } from '@/components/shared/Dialog';
import type { RoundKind } from '@/services/records/records';

interface Props {
  kind: RoundKind;
  onKeepGoing(): void;
  onQuit(): void;
}

export const QuitDialog = ({ kind, onKeepGoing, onQuit }: Props) => (
  <Dialog
    title="Quit round?"
    message={
      kind === 'daily'
        ? 'Your answers are kept, and you can finish the workout later today.'
        : 'This round will not count.'
    }
    dismissLabel="Keep going"
    onDismiss={onKeepGoing}
    confirm={{ label: 'Quit', onPress: onQuit }}
  />
);
