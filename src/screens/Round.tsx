import { Keypad } from '@/components/round/Keypad';
import { QuitDialog } from '@/components/round/QuitDialog';
import { RoundHeader } from '@/components/round/RoundHeader';
import { TaskPanel } from '@/components/round/TaskPanel';
import { PageFrame } from '@/components/shared/PageFrame';
import { useKeyboard } from '@/hooks/padInput/useKeyboard';
import { useRoundExit } from '@/hooks/useRoundExit';
import { useRoundLayout } from '@/hooks/useRoundLayout';
import { ROUND_RULES } from '@/services/records/roundKinds';
import { trainer, useTrainer } from '@/store/trainerStore';

export function Round() {
  const kind = useTrainer((state) => state.round?.kind);
  const { taskDrawn, pressKey, quitRound } = trainer();
  const { isAskingToQuit, askToQuit, keepGoing } = useRoundExit();
  const layout = useRoundLayout();
  useKeyboard({ enabled: !isAskingToQuit, onKey: pressKey, onEscape: askToQuit });
  if (!kind) return null;

  return (
    <PageFrame>
      <Keypad layout={layout.pad} canSkip={!!ROUND_RULES[kind].isSprint} onKey={pressKey}>
        <RoundHeader isTight={layout.isTight} onBack={askToQuit} />
        <TaskPanel layout={layout} onTaskDrawn={taskDrawn} />
      </Keypad>
      {isAskingToQuit && <QuitDialog kind={kind} onKeepGoing={keepGoing} onQuit={quitRound} />}
    </PageFrame>
  );
}
