import Svg, { Path } from 'react-native-svg';
import { useElapsed } from '@/hooks/useElapsed';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { usePalette } from '@/theme';
import { Flicker } from './Flicker';

const BODY = 'M25 2c1 9 17 17 17 33a18 18 0 01-36 0c0-7 3-12 7-16 .5 4 2 6 4.5 7C16 17 18 8 25 2z';
const CORE = 'M24 29c2 5 8 7 8 13a8 8 0 01-16 0c0-6 6-8 8-13z';

/** Reanimated loads with the flicker: after Home is drawn, and before a round needs it. */
const STILL_MS = 300;

interface Props {
  lit: boolean;
  height: number;
  moving: boolean;
}

export function Flame({ lit, height, moving }: Props) {
  const colors = usePalette();
  const reducedMotion = useReducedMotion();
  const hasSettled = useElapsed(STILL_MS);
  const paint = (fill: string) =>
    lit
      ? { fill }
      : ({ fill: 'none', stroke: colors.mark, strokeWidth: 2, strokeLinejoin: 'round' } as const);
  const picture = (
    <Svg width={(height * 48) / 56} height={height} viewBox="0 0 48 56" aria-hidden>
      <Path d={BODY} {...paint(colors.flame)} />
      <Path d={CORE} {...paint(colors.flameCore)} />
    </Svg>
  );
  return hasSettled ? <Flicker on={lit && moving && !reducedMotion}>{picture}</Flicker> : picture;
}
