import { Keypad } from '@/components/round/Keypad';
import { RoundHeader } from '@/components/round/RoundHeader';
import { TaskPanel } from '@/components/round/TaskPanel';
import { Dialog } from '@/components/shared/Dialog';
import { PageFrame } from '@/components/shared/PageFrame';
import { useKeyboard } from '@/hooks/padInput/useKeyboard';
import { useRoundExit } from '@/hooks/useRoundExit';
import { trainer, useTrainer } from '@/store/trainerStore';

export function Round() {
  const kind = useTrainer((state) => state.round?.kind);
  const { taskDrawn, pressKey, quitRound } = trainer();
  const { isAskingToQuit, askToQuit, keepGoing } = useRoundExit();
  useKeyboard({ enabled: !isAskingToQuit, onKey: pressKey, onEscape: askToQuit });
  if (!kind) return null;

  return (
    <PageFrame>
      <Keypad canSkip={kind === 'sprint'} onKey={pressKey}>
        <RoundHeader onBack={askToQuit} />
        <TaskPanel onTaskDrawn={taskDrawn} />
      </Keypad>
      {isAskingToQuit && (
        <Dialog
          title="Quit round?"
          message={
            kind === 'daily'
              ? 'Your answers are kept, and you can finish the workout later today.'
              : 'This round will not count.'
          }
          dismissLabel="Keep going"
          onDismiss={keepGoing}
          confirm={{ label: 'Quit', onPress: quitRound }}
        />
      )}
    </PageFrame>
  );
}
