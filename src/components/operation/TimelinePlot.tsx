import { Circle, G, Line, Polyline, Rect } from 'react-native-svg';
import { bulkRange, ChartLabel, DIGIT_WIDTH, ScaleLine } from '@/components/charts/scale';
import { GUTTER, type Columns } from '@/components/charts/TouchChart';
import { shortDate } from '@/services/calendar/dayNames';
import type { Stretch, Timeline } from '@/services/progress/timeline';
import type { Operation } from '@/services/tasks/task';
import { usePalette } from '@/theme';

const TOP = 14;
const BASELINE = TOP + 140;
/** How far past its end a point is drawn that the scale does not hold. */
const BEYOND = 8;
const LEVEL_BAND = { y: BASELINE + 14, height: 18 };
export const PLOT_HEIGHT = LEVEL_BAND.y + LEVEL_BAND.height + 20;

interface Props {
  op: Operation;
  timeline: Timeline;
  selected: Stretch;
  columns: Columns;
}

function runsAtOneLevel(stretches: readonly Stretch[]): Stretch[][] {
  const starts = stretches.flatMap(({ level }, at) =>
    level === stretches[at - 1]?.level ? [] : at
  );
  return starts.map((start, at) => stretches.slice(start, starts[at + 1]));
}

/** The pace, broken wherever the level changes, with each level named beneath its part. */
export function TimelinePlot({ op, timeline: { from, to, stretches }, selected, columns }: Props) {
  const colors = usePalette();
  const { width, column, middleOf } = columns;
  const { low, high } = bulkRange(stretches.flatMap(({ paceMs }) => paceMs ?? []));
  const bottom = Math.floor(low / 1000);
  const top = Math.max(bottom + 1, Math.ceil(high / 1000));
  const selectedX = middleOf(selected.slot);

  function yOf(ms: number) {
    const y = BASELINE - ((ms / 1000 - bottom) / (top - bottom)) * (BASELINE - TOP);
    return Math.max(TOP - BEYOND, Math.min(BASELINE + BEYOND, y));
  }

  return (
    <>
      {[...new Set([bottom, Math.round((bottom + top) / 2), top])].map((seconds) => (
        <ScaleLine key={seconds} y={yOf(seconds * 1000)} width={width} label={`${seconds} s`} />
      ))}
      {runsAtOneLevel(stretches).map((run) => {
        const { level, slot } = run[0] ?? selected;
        const left = middleOf(slot) - column / 2;
        const length = ((run.at(-1) ?? selected).slot + 1 - slot) * column - 1;
        const name = [`Level ${level}`, `${level}`].find(
          (t) => t.length * DIGIT_WIDTH <= length + 1
        );
        const points = run.flatMap((one) =>
          one.paceMs ? [{ x: middleOf(one.slot), y: yOf(one.paceMs) }] : []
        );
        return (
          <G key={slot} stroke={colors[op]}>
            <Polyline
              points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {points.map(({ x, y }) => (
              <Circle
                key={x}
                cx={x}
                cy={y}
                r={2.5}
                fill={colors[y < TOP || y > BASELINE ? 'card' : op]}
              />
            ))}
            <Rect
              x={left}
              width={length}
              {...LEVEL_BAND}
              rx={3}
              fill={colors.pressed}
              stroke="none"
            />
            <ChartLabel x={left + length / 2} y={LEVEL_BAND.y + 13} fontSize={11} stroke="none">
              {name}
            </ChartLabel>
          </G>
        );
      })}
      <Line x1={selectedX} x2={selectedX} y1={TOP} y2={BASELINE} stroke={colors.text} />
      {selected.paceMs && (
        <Circle
          cx={Math.min(selectedX, width - 5)}
          cy={yOf(selected.paceMs)}
          r={4}
          fill={colors.card}
          stroke={colors.text}
          strokeWidth={2}
        />
      )}
      <ChartLabel x={GUTTER} y={PLOT_HEIGHT - 3} textAnchor="start">
        {shortDate(from, to)}
      </ChartLabel>
      <ChartLabel x={width} y={PLOT_HEIGHT - 3} textAnchor="end">
        Today
      </ChartLabel>
    </>
  );
}
