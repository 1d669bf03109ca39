import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RoundRequest } from '@/services/planning/roundPlan';
import { trainer } from '@/store/trainerStore';
import { pushWithout } from './pushWithout';

/** The screens that a round replaces, so that leaving it does not lead back to them. */
const PASSED_THROUGH = ['Paywall', 'Skill'];

/** The gate in front of every round: it opens the round, or the paywall first. */
export function useStartRound() {
  const navigation = useNavigation();
  return useCallback(
    (request: RoundRequest) => {
      const result = trainer().beginRound(request);
      if (result === 'locked') navigation.navigate('Paywall', { wanted: request });
      if (result === 'begun') navigation.dispatch(pushWithout(PASSED_THROUGH, { name: 'Round' }));
    },
    [navigation]
  );
}
