import { useEffect, useState } from 'react';

/** Whether `ms` have passed since `subject` last changed. Without a subject, they never do. */
export function useElapsed(ms: number, subject: string | null): boolean {
  const [elapsedFor, setElapsedFor] = useState<string | null>(null);
  useEffect(() => {
    if (subject === null) return;
    const timer = setTimeout(() => setElapsedFor(subject), ms);
    return () => {
      clearTimeout(timer);
      setElapsedFor(null);
    };
  }, [ms, subject]);
  return subject !== null && elapsedFor === subject;
}
