import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { weekdayInitial } from '@/services/calendar/dayNames';
import type { DayStat } from '@/services/records/records';
import { FONT, usePalette } from '@/theme';

const TOP = 20;
const BASELINE = 132;
export const BARS_HEIGHT = BASELINE + 40;
const LEAST_BAR = 6;
/** So that a first workout leaves room to grow. */
const LEAST_SCALE = 30;
const LABEL_SIZE = 12;
const DIGIT_WIDTH = 7.4;

interface Props {
  days: readonly DayStat[];
  selected: DayStat;
  width: number;
}

export function DayBars({ days, selected, width }: Props) {
  const colors = usePalette();
  const column = width / days.length;
  const barWidth = Math.min(20, column - 5);
  const scale = Math.max(LEAST_SCALE, ...days.map((day) => day.rightCount));
  const labelWidth = (day?: DayStat) =>
    day?.rightCount ? String(day.rightCount).length * DIGIT_WIDTH : 0;
  // A value is shown if it keeps clear of its neighbours' values and of the chart's ends.
  const valueFits = (day: DayStat, index: number) =>
    [days[index - 1], days[index + 1]].every((next) =>
      next ? (labelWidth(day) + labelWidth(next)) / 2 + 2 <= column : labelWidth(day) <= column
    );
  const label = { fontSize: LABEL_SIZE, textAnchor: 'middle' } as const;

  return (
    <Svg width={width} height={BARS_HEIGHT} aria-hidden>
      {days.map((day, index) => {
        const isToday = index === days.length - 1;
        const middle = (index + 0.5) * column;
        const height = day.rightCount
          ? Math.max(LEAST_BAR, (day.rightCount / scale) * (BASELINE - TOP))
          : 2;
        const words = {
          ...label,
          x: middle,
          fill: isToday ? colors.text : colors.quietText,
          fontFamily: isToday ? FONT.strong : FONT.regular,
        };
        return (
          <G key={day.date}>
            {day === selected && (
              <Rect
                x={index * column}
                width={column}
                height={BARS_HEIGHT}
                rx={6}
                fill={colors.page}
              />
            )}
            <Rect
              x={middle - barWidth / 2}
              y={BASELINE - height}
              width={barWidth}
              height={height}
              rx={Math.min(3, height / 2)}
              fill={isToday ? colors.accent : colors.mark}
            />
            {day.rightCount > 0 && valueFits(day, index) && (
              <SvgText {...words} y={BASELINE - height - 5}>
                {day.rightCount}
              </SvgText>
            )}
            <SvgText {...words} y={BASELINE + 17}>
              {weekdayInitial(day.date)}
            </SvgText>
            {day.dailyDone && (
              <Path
                d={`M${middle - 4.5} ${BASELINE + 29}l3 3 6-6.5`}
                fill="none"
                stroke={colors.right}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            )}
          </G>
        );
      })}
    </Svg>
  );
}
