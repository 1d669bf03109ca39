import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { monotonicMs } from '@/services/device/clock';
import { noteButtonTap } from '@/services/pad/doubleTap';
import { RADIUS, SIZE, themedStyles } from '@/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** The accessible name. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every button: named, large enough for a thumb, and visibly pressed. */
export function Tappable({ label, onPress, style, pressedStyle, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={(event) => {
        noteButtonTap({ x: event.nativeEvent.pageX, y: event.nativeEvent.pageY }, monotonicMs());
        onPress();
      }}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  base: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.5 },
}));
