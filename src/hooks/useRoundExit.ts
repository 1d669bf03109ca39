import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { endingOf, hasTasksLeft } from '@/services/round/roundMachine';
import { useTrainer } from '@/store/trainerStore';
import { pushWithout } from './pushWithout';

/** Asks before any way back out of a round, and leaves the screen once the round has ended. */
export function useRoundExit() {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const askToQuit = useCallback(() => setAsking(true), []);
  const ending = useTrainer(({ round }) => (round ? endingOf(round) : 'quit'));
  const sessionId = useTrainer(({ round }) => round?.sessionId);
  const isAskingToQuit = useTrainer(
    ({ round }) => asking && !ending && round !== null && hasTasksLeft(round)
  );

  usePreventRemove(!ending, askToQuit);

  useEffect(() => {
    if (ending === 'over') {
      const summary = { name: 'Summary', params: { sessionId, followsRound: true } };
      // It replaces the summary that the round was begun from too, so that they don't pile up.
      navigation.dispatch(pushWithout(['Round', 'Summary'], summary));
    } else if (ending) navigation.goBack();
  }, [ending, navigation, sessionId]);

  return { isAskingToQuit, askToQuit, keepGoing: () => setAsking(false) };
}
