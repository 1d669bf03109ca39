import { useEffect, useState } from 'react';

/** Whether `ms` have passed since the first render. With null, they never do. */
export function useElapsed(ms: number | null): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (ms === null) return;
    const timer = setTimeout(setHasElapsed, ms, true);
    return () => clearTimeout(timer);
  }, [ms]);
  return hasElapsed;
}
