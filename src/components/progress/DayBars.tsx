import { Circle, G, Path, Rect } from 'react-native-svg';
import { ChartLabel, DIGIT_WIDTH, roundTop, ScaleLine } from '@/components/charts/scale';
import type { Columns } from '@/components/charts/TouchChart';
import { weekdayInitial } from '@/services/calendar/dayNames';
import type { ChartDay } from '@/services/progress/fortnight';
import { usePalette } from '@/theme';

const TAG_HEIGHT = 20;
const TOP = TAG_HEIGHT + 18;
const BASELINE = TOP + 72;
export const BARS_HEIGHT = BASELINE + 42;
const LEAST_BAR = 4;
/** A workout's worth, so that a single answer does not fill the chart. */
const LEAST_SCALE = 20;

const valueWidth = ({ rightCount }: ChartDay) => String(rightCount).length * DIGIT_WIDTH;

function WorkoutMark({ workout, x }: Pick<ChartDay, 'workout'> & { x: number }) {
  const colors = usePalette();
  if (workout === 'none' || workout === 'forDayBefore') return null;
  const isDone = workout !== 'unfinished';
  const y = BASELINE + 32;
  return (
    <Path
      d={isDone ? `M${x - 4.5} ${y}l3 3 6-6.5` : `M${x - 3} ${y}h6`}
      fill="none"
      stroke={isDone ? colors.right : colors.quietText}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** A frame around the chosen day, topped by its value, which is wider than a column if need be. */
function Selection({ day, x, columns }: { day: ChartDay; x: number; columns: Columns }) {
  const { accent } = usePalette();
  const { column, width } = columns;
  const tagWidth = Math.max(column + 1.5, valueWidth(day) + 10);
  const left = Math.min(x - tagWidth / 2, width - tagWidth);
  return (
    <>
      <Rect
        x={x - column / 2}
        y={1}
        width={column}
        height={BARS_HEIGHT - 2}
        rx={6}
        fill="none"
        stroke={accent}
        strokeWidth={1.5}
      />
      <Rect x={left} width={tagWidth} height={TAG_HEIGHT} rx={6} fill={accent} />
      <ChartLabel x={left + tagWidth / 2} y={14.5} tone="card" strong>
        {day.rightCount}
      </ChartLabel>
    </>
  );
}

interface Props {
  days: readonly ChartDay[];
  selected: ChartDay;
  columns: Columns;
}

export function DayBars({ days, selected, columns }: Props) {
  const colors = usePalette();
  const { width, column, middleOf } = columns;
  const barWidth = Math.min(18, column - 6);
  const top = roundTop(Math.max(LEAST_SCALE, ...days.map((day) => day.rightCount)));
  const heightOf = (count: number) => (count / top) * (BASELINE - TOP);
  const valuesFit = days.every((day) => valueWidth(day) + 2 <= column);

  return (
    <>
      {[0, top / 2, top].map((count) => (
        <ScaleLine key={count} y={BASELINE - heightOf(count)} width={width} label={`${count}`} />
      ))}
      {days.map((day, slot) => {
        const x = middleOf(slot);
        const isToday = day === days.at(-1);
        const height = day.rightCount ? Math.max(LEAST_BAR, heightOf(day.rightCount)) : 2;
        return (
          <G key={day.date}>
            <Rect
              x={x - barWidth / 2}
              y={BASELINE - height}
              width={barWidth}
              height={height}
              rx={Math.min(3, height / 2)}
              fill={day === selected ? colors.accent : colors.mark}
            />
            {valuesFit && day.rightCount > 0 && day !== selected && (
              <>
                <Rect
                  x={x - column / 2}
                  y={BASELINE - height - 14}
                  width={column}
                  height={13}
                  fill={colors.card}
                />
                <ChartLabel x={x} y={BASELINE - height - 4} fontSize={11}>
                  {day.rightCount}
                </ChartLabel>
              </>
            )}
            {isToday && <Circle cx={x} cy={BASELINE + 14} r={8} fill={colors.text} />}
            <ChartLabel
              x={x}
              y={BASELINE + 18}
              fontSize={11}
              tone={isToday ? 'card' : 'quietText'}
              strong={isToday}
            >
              {weekdayInitial(day.date)}
            </ChartLabel>
            <WorkoutMark workout={day.workout} x={x} />
          </G>
        );
      })}
      <Selection day={selected} x={middleOf(days.indexOf(selected))} columns={columns} />
    </>
  );
}
