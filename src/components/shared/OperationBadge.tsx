import Svg, { Path, Rect } from 'react-native-svg';
import type { Operation } from '@/services/tasks/task';
import { usePalette } from '@/theme';

const SIGNS: Record<Operation, string> = {
  add: 'M10 16h12M16 10v12',
  sub: 'M10 16h12',
  mul: 'M11.5 11.5l9 9M20.5 11.5l-9 9',
  div: 'M10 16h12M16 10.5v.1M16 21.4v.1',
};

/** An operation's sign on its colour. For the eye only: its name always stands beside it. */
export function OperationBadge({ op, size = 32 }: { op: Operation; size?: number }) {
  const colors = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" style={{ flexShrink: 0 }} aria-hidden>
      <Rect width={32} height={32} rx={10} fill={colors[op]} />
      <Path d={SIGNS[op]} stroke={colors.card} strokeWidth={2.75} strokeLinecap="round" />
    </Svg>
  );
}
