import { useElapsed } from '@/hooks/useElapsed';

const UNSEEN = {
  position: 'absolute',
  width: 1,
  height: 1,
  contain: 'strict',
  clipPath: 'inset(50%)',
} as const;

export function Announcer({ words }: { words: string }) {
  // Filled after it is in the page, since a live region is silent about its first content.
  const isInPage = useElapsed(50);
  return (
    <div aria-live="polite" aria-atomic style={UNSEEN}>
      {isInPage && words}
    </div>
  );
}
