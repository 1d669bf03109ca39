import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RoundRequest } from '@/services/planning/roundRequest';
import { trainer } from '@/store/trainerStore';
import { intoRound } from './roundRoutes';

/** The gate in front of every round: it opens the round, or the paywall first. */
export function useStartRound() {
  const navigation = useNavigation();
  return useCallback(
    (request: RoundRequest) => {
      const result = trainer().beginRound(request);
      if (result === 'locked') navigation.navigate('Paywall', { wanted: request });
      if (result === 'begun') navigation.dispatch(intoRound);
    },
    [navigation]
  );
}
