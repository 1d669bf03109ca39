import { useEffect, useState } from 'react';

const UNSEEN = {
  position: 'absolute',
  width: 1,
  height: 1,
  contain: 'strict',
  clipPath: 'inset(50%)',
} as const;

export function Announcer({ words }: { words: string }) {
  // Filled after it is in the page, since a live region is silent about its first content.
  const [isInPage, setIsInPage] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setIsInPage, 50, true);
    return () => clearTimeout(timer);
  }, []);
  return (
    <div aria-live="polite" aria-atomic style={UNSEEN}>
      {isInPage && words}
    </div>
  );
}
