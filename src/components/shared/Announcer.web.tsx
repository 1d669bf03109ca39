import { useEffect, useRef } from 'react';

const UNSEEN = {
  position: 'absolute',
  width: 1,
  height: 1,
  contain: 'strict',
  clipPath: 'inset(50%)',
} as const;

export function Announcer({ words }: { words: string }) {
  const region = useRef<HTMLDivElement>(null);
  // Filled after it is in the page, since a live region is silent about its first content.
  useEffect(() => {
    const timer = setTimeout(() => region.current?.replaceChildren(words), 50);
    return () => clearTimeout(timer);
  }, [words]);
  return <div ref={region} aria-live="polite" aria-atomic style={UNSEEN} />;
}
