import Svg, { Circle, Polyline } from 'react-native-svg';
import { TOP_LEVEL } from '@/services/levels/levelRule';
import type { TrendChart } from '@/services/progress/trend';
import type { Operation } from '@/services/tasks/task';
import { usePalette } from '@/theme';
import { bulkRange, ChartLabel } from './scale';

const WIDTH = 84;
const HEIGHT = 34;
const LABEL_HEIGHT = 14;
const INSET = 4;
/** The height stands for at least this share of the pace, so that noise looks like noise. */
const LEAST_RANGE = 0.5;
const LABELS = { pace: 'time per task', level: 'level' };

export function Sparkline({ op, chart }: { op: Operation; chart: TrendChart }) {
  const colors = usePalette();
  const { low, high } = chart.of === 'pace' ? bulkRange(chart.points) : { low: 1, high: TOP_LEVEL };
  const middle = (low + high) / 2;
  const range = Math.max(high - low, middle * LEAST_RANGE);
  const points = chart.points.map((value, at) => ({
    x: INSET + ((WIDTH - 2 * INSET) * at) / (chart.points.length - 1),
    y: HEIGHT / 2 - (HEIGHT - 2 * INSET) * Math.max(-0.5, Math.min(0.5, (value - middle) / range)),
  }));
  const last = points.at(-1);
  if (!last || points.length < 2) return null;
  return (
    <Svg width={WIDTH} height={HEIGHT + LABEL_HEIGHT} style={{ flexShrink: 0 }} aria-hidden>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors[op]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={last.x} cy={last.y} r={3.5} fill={colors[op]} />
      <ChartLabel x={WIDTH / 2} y={HEIGHT + LABEL_HEIGHT - 4}>
        {LABELS[chart.of]}
      </ChartLabel>
    </Svg>
  );
}
