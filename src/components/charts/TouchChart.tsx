import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { Group } from '@/components/shared/Group';
import { SIZE, SPACE } from '@/theme';

/** The strip at the left that holds the scale. */
export const GUTTER = 28;
/** Less than a scroll view needs before it takes a drag for itself. */
const DRAG_POINTS = 4;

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

/** A chart as wide as its card, which is read by touching it or dragging across it. */
export function TouchChart({ height, slots, readings, onChoose, children }: Props) {
  // A first guess, so that the chart is there in the first frame.
  const guess = Math.min(useWindowDimensions().width, SIZE.column) - 3 * SPACE.md;
  const [width, setWidth] = useState(guess);
  const column = (width - GUTTER - 1) / slots;
  const middleOf = (slot: number) => GUTTER + (slot + 0.5) * column;
  const chart = useRef<View>(null);
  const touchDown = useRef({ pageX: 0, pageY: 0 });

  // Not `locationX`, which phones measure within whichever column was hit.
  function chooseAt(pageX: number) {
    const x = pageX - (chart.current?.getBoundingClientRect().left ?? 0);
    const distances = readings.map(({ slot }) => Math.abs(middleOf(slot) - x));
    onChoose(distances.indexOf(Math.min(...distances)));
  }

  return (
    <View
      ref={chart}
      style={[styles.chart, { height }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        touchDown.current = nativeEvent;
        chooseAt(nativeEvent.pageX);
        return false;
      }}
      // An upright drag is left to scroll the page.
      onMoveShouldSetResponder={({ nativeEvent: { pageX, pageY } }) => {
        const across = Math.abs(pageX - touchDown.current.pageX);
        return across > DRAG_POINTS && across > Math.abs(pageY - touchDown.current.pageY);
      }}
      // True keeps Android's scroll view from taking the drag over.
      onResponderGrant={() => true}
      onResponderMove={({ nativeEvent }) => chooseAt(nativeEvent.pageX)}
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
