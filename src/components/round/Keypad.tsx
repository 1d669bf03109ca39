import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { usePadTouches } from '@/hooks/padInput/usePadTouches';
import { PAD_ROWS } from '@/services/pad/padGrid';
import type { PadKey } from '@/services/pad/padGrid';
import type { PadLayout } from '@/services/pad/roundLayout';
import { SIZE } from '@/theme';
import { Key } from './Key';

/** The strip at each side where a system back swipe begins. */
const GESTURE_ZONE = Platform.OS === 'android' ? 30 : 22;

interface Props {
  layout: PadLayout;
  canSkip: boolean;
  onKey(key: PadKey, at: number): void;
  /** The rest of the screen: a finger resting there must not swallow the other thumb's taps. */
  children: ReactNode;
}

export function Keypad({ layout, canSkip, onKey, children }: Props) {
  const pad = useRef<View>(null);
  const { touchProps, fingers } = usePadTouches(pad, onKey);
  const { isBesideTask, keyHeight, keyGap, marginBelow } = layout;
  const cell = { flex: 1, height: keyHeight + keyGap, padding: keyGap / 2 };

  return (
    <View
      style={[styles.surface, isBesideTask ? styles.sideBySide : styles.stacked]}
      {...touchProps}
    >
      <View style={styles.rest}>{children}</View>
      <View
        ref={pad}
        collapsable={false}
        style={[styles.pad, isBesideTask ? styles.padBeside : { marginBottom: marginBelow }]}
      >
        {PAD_ROWS.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map((name) => (
              <View key={name} style={cell}>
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
    // A browser must neither zoom on two thumbs nor select the digits.
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } as object }),
  },
  padBeside: { width: '40%', alignSelf: 'center' },
  row: { flexDirection: 'row' },
});
