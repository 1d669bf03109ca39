import type { Round } from '@/services/round/roundMachine';
import { useTrainer } from '@/store/trainerStore';

/** A part of the open round. Each view takes only what it shows, so that a key redraws little. */
export const useRound = <Part>(select: (round: Round) => Part): Part =>
  useTrainer(({ round }) => {
    if (!round) throw new Error('No round is open');
    return select(round);
  });
