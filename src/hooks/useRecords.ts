import { useState } from 'react';
import { isLive } from '@/services/round/roundMachine';
import { trainer, useTrainer } from '@/store/trainerStore';

/** The records, held still during a round so that the screens behind it do no work. */
export function useRecords() {
  const current = useTrainer((state) => (isLive(state.round) ? null : state.records));
  const [held, setHeld] = useState(trainer().records);
  if (current && current !== held) setHeld(current);
  return { records: current ?? held, now: useTrainer((state) => state.today) };
}
