import { Circle, G, Line, Path, Polyline } from 'react-native-svg';
import { ChartLabel, roundTop, ScaleLine } from '@/components/charts/scale';
import { GUTTER, type Columns } from '@/components/charts/TouchChart';
import { shortDate } from '@/services/calendar/dayNames';
import { targetMsOf } from '@/services/levels/levelTable';
import { runsOf } from '@/services/progress/paceSeries';
import type { Stretch, Timeline } from '@/services/progress/timeline';
import type { Operation } from '@/services/tasks/task';
import { usePalette } from '@/theme';

const TOP = 8;
const BASELINE = TOP + 120;
const LEVEL_STEP = 6;
const LEVEL_FLOOR = BASELINE + 26 + 6 * LEVEL_STEP;
export const PLOT_HEIGHT = LEVEL_FLOOR + 16;

interface Props {
  op: Operation;
  timeline: Timeline;
  selected: Stretch;
  columns: Columns;
}

/** The pace above, broken wherever the level changes, and the level as steps below. */
export function TimelinePlot({ op, timeline: { from, to, stretches }, selected, columns }: Props) {
  const colors = usePalette();
  const { width, column, middleOf } = columns;
  const times = stretches.flatMap(({ level, paceMs }) => [targetMsOf(level), paceMs ?? 0]);
  const top = roundTop(Math.max(...times) / 1000);
  const yOf = (ms: number) => BASELINE - (ms / 1000 / top) * (BASELINE - TOP);
  const runs = runsOf(stretches, ({ level }) => level);
  const selectedX = middleOf(selected.slot);

  return (
    <>
      {[0, top / 2, top].map((seconds) => (
        <ScaleLine key={seconds} y={yOf(seconds * 1000)} width={width} label={`${seconds} s`} />
      ))}
      <ScaleLine y={LEVEL_FLOOR - 6 * LEVEL_STEP} width={width} label="Lv 6" />
      <ScaleLine y={LEVEL_FLOOR - LEVEL_STEP} width={width} label="Lv 1" />
      {runs.map((run) => {
        const { level, slot } = run[0] ?? selected;
        const left = middleOf(slot) - column / 2;
        const length = ((run.at(-1) ?? selected).slot + 1 - slot) * column;
        const points = run.flatMap((one) =>
          one.paceMs ? [{ x: middleOf(one.slot), y: yOf(one.paceMs) }] : []
        );
        return (
          <G key={slot}>
            <Path
              d={`M${left} ${yOf(targetMsOf(level))}h${length}`}
              stroke={colors.quietText}
              strokeWidth={1.5}
              strokeDasharray="4 3"
            />
            <Polyline
              points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={colors[op]}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {points.map(({ x, y }) => (
              <Circle key={x} cx={x} cy={y} r={Math.min(3, column / 3)} fill={colors[op]} />
            ))}
            <Path
              d={`M${left} ${LEVEL_FLOOR - level * LEVEL_STEP}h${length}`}
              stroke={colors[op]}
              strokeWidth={4}
            />
          </G>
        );
      })}
      <Line x1={selectedX} x2={selectedX} y1={TOP} y2={LEVEL_FLOOR} stroke={colors.text} />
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
