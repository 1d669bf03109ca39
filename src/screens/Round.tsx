import { useLayoutEffect } from 'react';
import { Keypad } from '@/components/round/Keypad';
import { RoundHeader } from '@/components/round/RoundHeader';
import { TaskPanel } from '@/components/round/TaskPanel';
import { Dialog } from '@/components/shared/Dialog';
import { PageFrame } from '@/components/shared/Page';
import { useKeyboard } from '@/hooks/padInput/useKeyboard';
import { useElapsed } from '@/hooks/useElapsed';
import { useRoundExit } from '@/hooks/useRoundExit';
import { outcomeShown, SPRINT_MS } from '@/services/round/roundMachine';
import { trainer, useTrainer } from '@/store/trainerStore';

const STALL_MS = 3000;

export function Round() {
  const round = useTrainer((state) => state.round);
  const { isFirstRound, taskDrawn, pressKey, quitRound } = trainer();
  const { isAskingToQuit, askToQuit, keepGoing } = useRoundExit(round);
  const isStalled = useElapsed(
    STALL_MS,
    round?.phase === 'asking' && round.typed ? round.typed : null
  );
  useKeyboard({ enabled: !isAskingToQuit, onKey: pressKey, onEscape: askToQuit });
  useLayoutEffect(taskDrawn, [taskDrawn, round?.task]);
  if (!round) return null;

  const isSprint = round.kind === 'sprint';
  const welcome = isFirstRound && round.decided < 3 ? 'Answers are accepted as you type' : null;
  return (
    <PageFrame>
      <Keypad canSkip={isSprint} onKey={pressKey}>
        <RoundHeader
          count={isSprint ? round.secondsLeft : round.decided}
          outOf={isSprint ? SPRINT_MS / 1000 : round.length}
          score={isSprint ? round.score : null}
          onBack={askToQuit}
        />
        <TaskPanel
          task={round.task}
          typed={round.typed}
          outcome={outcomeShown(round)}
          hint={isStalled ? 'Keep typing, or delete' : welcome}
        />
      </Keypad>
      {isAskingToQuit && (
        <Dialog
          title="Quit round?"
          message={
            round.kind === 'daily'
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
