import Svg, { Circle, Polyline } from 'react-native-svg';
import type { Trend } from '@/services/progress/trend';
import type { Operation } from '@/services/tasks/task';
import { usePalette } from '@/theme';

const WIDTH = 76;
const HEIGHT = 36;
const INSET = 4;
/** The height stands for at least this share of the pace, so that noise looks like noise. */
const LEAST_RANGE = 0.6;

export function Sparkline({ op, trend: { line } }: { op: Operation; trend: Trend }) {
  const colors = usePalette();
  const [low, high] = [Math.min(...line), Math.max(...line)];
  const middle = (low + high) / 2;
  const range = Math.max(high - low, middle * LEAST_RANGE);
  const points = line.map((value, at) => ({
    x: INSET + ((WIDTH - 2 * INSET) * at) / (line.length - 1),
    y: HEIGHT / 2 - ((HEIGHT - 2 * INSET) * (value - middle)) / range,
  }));
  const last = points.at(-1);
  if (!last || points.length < 2) return null;
  return (
    <Svg width={WIDTH} height={HEIGHT} style={{ flexShrink: 0 }} aria-hidden>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors[op]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={last.x} cy={last.y} r={3.5} fill={colors[op]} />
    </Svg>
  );
}
