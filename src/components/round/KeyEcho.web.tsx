import { holds, type Fingers } from '@/hooks/padInput/usePadTouches';
import type { PadKey } from '@/services/pad/padGrid';
import { trainer, useTrainer } from '@/store/trainerStore';
import { usePalette } from '@/theme';

// These write straight to the page, since in a slow browser a pass of React would delay the digit.

function followTyping(span: HTMLSpanElement) {
  const text = span.appendChild(new Text(trainer().round?.typed));
  return useTrainer.subscribe(({ round }) => {
    if (round && round.typed !== text.data) text.data = round.typed;
  });
}

export const TypedDigits = () => <span ref={followTyping} />;

export function KeyHighlight({ name, fingers }: { name: PadKey; fingers: Fingers }) {
  const { keyHeld } = usePalette();
  const followFingers = ({ style }: HTMLDivElement) =>
    fingers.subscribe((keys) => (style.backgroundColor = holds(keys, name) ? keyHeld : ''));
  return (
    <div ref={followFingers} style={{ position: 'absolute', inset: 0, borderRadius: 'inherit' }} />
  );
}
