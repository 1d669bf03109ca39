import { useEffect } from 'react';
import { diagnose } from '@/services/focus/diagnosis';
import { trainer } from '@/store/trainerStore';

/** After the screen is painted, and before a thumb can reach it. */
const DELAY_MS = 100;

/** The first diagnosis reads every kept answer. Made now, it delays neither a workout nor Progress. */
export function useEarlyDiagnosis() {
  useEffect(() => {
    const timer = setTimeout(() => diagnose(trainer().records), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
