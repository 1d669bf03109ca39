import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useMeantPress } from '@/hooks/pressInput/useMeantPress';
import { RADIUS, SIZE, themedStyles } from '@/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** Shared by buttons of different screens that one double tap may press in turn. */
  control?: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every button: named, large enough for a thumb, visibly pressed, and deaf to strays. */
export function Tappable({ label, onPress, control, style, pressedStyle, ...rest }: Props) {
  const styles = useStyles();
  const { watchProps, isMeant, isMeantWithoutTouch } = useMeantPress(control);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => isMeant() && onPress()}
      // Without this, VoiceOver's double tap arrives as a touch in the middle of the button.
      onAccessibilityTap={() => !rest.disabled && isMeantWithoutTouch() && onPress()}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        rest.disabled && styles.disabled,
      ]}
      {...watchProps}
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
