import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { endingOf, hasTasksLeft } from '@/services/round/roundMachine';
import { trainer, useTrainer } from '@/store/trainerStore';
import { outOfRound } from './roundRoutes';

/** Asks before any way back out of a round, and leaves the screen once the round has ended. */
export function useRoundExit() {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const askToQuit = useCallback(() => setAsking(true), []);
  const ending = useTrainer(({ round }) => (round ? endingOf(round) : 'quit'));
  const isAskingToQuit = useTrainer(
    ({ round }) => asking && !ending && round !== null && hasTasksLeft(round)
  );

  usePreventRemove(!ending, askToQuit);

  useEffect(() => {
    const { round, records } = trainer();
    if (round && ending === 'over') navigation.dispatch(outOfRound(round, records));
    else if (ending) navigation.goBack();
  }, [ending, navigation]);

  return { isAskingToQuit, askToQuit, keepGoing: () => setAsking(false) };
}
