import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { Group } from '@/components/shared/Group';
import { useSidewaysDrag } from '@/hooks/useSidewaysDrag';
import { SIZE, SPACE } from '@/theme';

/** The strip at the left that holds the scale. */
export const GUTTER = 28;

/** Where a chart's columns lie. */
export interface Columns {
  width: number;
  column: number;
  middleOf(slot: number): number;
}

export interface Reading {
  slot: number;
  sentence: string;
  testID?: string;
}

interface Props {
  height: number;
  slots: number;
  /** The columns that can be chosen: by finger, keyboard or screen reader. */
  readings: readonly Reading[];
  onChoose(index: number): void;
  children(columns: Columns): ReactNode;
}

/** A chart as wide as its card, which is read by touching it or dragging over it. */
export function TouchChart({ height, slots, readings, onChoose, children }: Props) {
  // A first guess, so that the chart is there in the first frame.
  const guess = Math.min(useWindowDimensions().width, SIZE.column) - 3 * SPACE.md;
  const [width, setWidth] = useState(guess);
  const column = (width - GUTTER - 1) / slots;
  const middleOf = (slot: number) => GUTTER + (slot + 0.5) * column;

  const dragProps = useSidewaysDrag((x) => {
    const distances = readings.map(({ slot }) => Math.abs(middleOf(slot) - x));
    onChoose(distances.indexOf(Math.min(...distances)));
  });

  return (
    <View
      style={[styles.chart, { height }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      {...dragProps}
    >
      <Svg width={width} height={height} aria-hidden>
        {children({ width, column, middleOf })}
      </Svg>
      {readings.map(({ slot, ...about }, index) => (
        <Group
          key={slot}
          {...about}
          tabIndex={0}
          onFocus={() => onChoose(index)}
          style={[styles.reading, { left: GUTTER + slot * column, width: column }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    marginHorizontal: -SPACE.sm,
    ...Platform.select<object>({ web: { touchAction: 'pan-y', userSelect: 'none' } }),
  },
  reading: { position: 'absolute', height: '100%' },
});
