import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { endingOf, hasTasksLeft, type Round } from '@/services/round/roundMachine';

/** Asks before any way back out of a round, and leaves the screen once the round has ended. */
export function useRoundExit(round: Round | null) {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const askToQuit = useCallback(() => setAsking(true), []);
  const ending = round ? endingOf(round) : 'quit';
  const sessionId = round?.sessionId;

  usePreventRemove(!ending, askToQuit);

  useEffect(() => {
    if (ending === 'over') navigation.dispatch(StackActions.replace('Summary', { sessionId }));
    else if (ending) navigation.goBack();
  }, [ending, navigation, sessionId]);

  return {
    isAskingToQuit: asking && !ending && round !== null && hasTasksLeft(round),
    askToQuit,
    keepGoing: () => setAsking(false),
  };
}
