import { useNavigation } from '@react-navigation/native';
import type { RoundRequest } from '@/services/planning/roundRequest';
import { trainer } from '@/store/trainerStore';
import { useStartRound } from './useStartRound';

export function useNextStepActions() {
  const navigation = useNavigation();
  const startRound = useStartRound();
  return {
    // A trick's round is of no use without its lesson, which leads on to it.
    onStart: (request: RoundRequest) =>
      'trickId' in request
        ? navigation.navigate('Lesson', { trickId: request.trickId })
        : startRound(request),
    onSwap: trainer().swapNextStep,
  };
}
