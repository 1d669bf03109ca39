import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePadTouches } from '@/hooks/padInput/usePadTouches';
import { PAD_ROWS } from '@/services/pad/padGrid';
import type { PadKey } from '@/services/round/roundMachine';
import { SIZE, SPACE } from '@/theme';
import { Key, KEY_GAP } from './Key';

const KEY_HEIGHT = { least: 64, most: 80 };
/** The strip at each side where a system back swipe begins. */
const GESTURE_ZONE = Platform.OS === 'android' ? 30 : 22;
/** Below this, the task and the pad cannot stand one above the other. */
const LEAST_STACKED_HEIGHT = 500;

interface Props {
  canSkip: boolean;
  onKey(key: PadKey, at: number): void;
  /** The rest of the screen: a finger resting there must not swallow the other thumb's taps. */
  children: ReactNode;
}

export function Keypad({ canSkip, onKey, children }: Props) {
  const pad = useRef<View>(null);
  const { touchProps, fingers } = usePadTouches(pad, onKey);
  const { width, height } = useWindowDimensions();
  const keyHeight = Math.max(KEY_HEIGHT.least, Math.min(KEY_HEIGHT.most, Math.round(height / 10)));
  const sideBySide = height < LEAST_STACKED_HEIGHT && width > height;

  return (
    <View style={[styles.surface, sideBySide ? styles.sideBySide : styles.stacked]} {...touchProps}>
      <View style={styles.rest}>{children}</View>
      <View ref={pad} collapsable={false} style={[styles.pad, sideBySide && styles.padBeside]}>
        {PAD_ROWS.map((row) => (
          <View key={row[0]} style={[styles.row, { height: keyHeight + KEY_GAP }]}>
            {row.map((name) => (
              <View key={name} style={styles.cell}>
                {(name !== 'skip' || canSkip) && (
                  <Key name={name} fingers={fingers} onKey={onKey} />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, width: '100%', alignSelf: 'center' },
  stacked: { maxWidth: SIZE.column },
  sideBySide: { flexDirection: 'row' },
  rest: { flex: 1 },
  pad: {
    marginHorizontal: GESTURE_ZONE,
    marginBottom: SPACE.md - KEY_GAP / 2,
    // A browser must neither zoom on two thumbs nor select the digits.
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } as object }),
  },
  padBeside: { width: '40%', alignSelf: 'center', marginBottom: 0 },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
