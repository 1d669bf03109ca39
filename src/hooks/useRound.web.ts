import { useSyncExternalStore } from 'react';
import { afterPaint } from '@/services/device/afterPaint';
import type { Round } from '@/services/round/roundMachine';
import { trainer, useTrainer } from '@/store/trainerStore';

const redraws = new Set<() => void>();
const redrawAll = () => redraws.forEach((redraw) => redraw());

// A key's digit gets its frame to itself, and all else that the key changes follows in the next.
useTrainer.subscribe(({ round }, { round: before }) => {
  if (round?.typedAt !== before?.typedAt) afterPaint(redrawAll);
  else if (round !== before) redrawAll();
});

function subscribe(redraw: () => void) {
  redraws.add(redraw);
  return () => redraws.delete(redraw);
}

export const useRound = <Part>(select: (round: Round) => Part): Part =>
  useSyncExternalStore(subscribe, () => {
    const { round } = trainer();
    if (!round) throw new Error('No round is open');
    return select(round);
  });
