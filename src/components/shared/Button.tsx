import { RADIUS, SIZE, SPACE, themedStyles } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = {
  primary: 'onFill',
  secondary: 'accent',
  tinted: 'accent',
  danger: 'wrong',
  quiet: 'accent',
  inline: 'accent',
} as const;

interface Props {
  label: string;
  onPress(): void;
  look?: keyof typeof TONES;
  /** Takes its share of a row's spare width. */
  wide?: boolean;
  disabled?: boolean;
}

export function Button({ look = 'primary', wide, ...props }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      {...props}
      style={[styles.base, styles[look === 'danger' ? 'secondary' : look], wide && styles.wide]}
      pressedStyle={look === 'primary' ? styles.primaryPressed : undefined}
    >
      <Text
        preset={look === 'quiet' || look === 'inline' ? 'label' : 'strong'}
        tone={TONES[look]}
        centered
      >
        {props.label}
      </Text>
    </Tappable>
  );
}

export function IconButton({
  icon,
  ...props
}: Pick<Props, 'label' | 'onPress'> & { icon: IconName; control?: string }) {
  return (
    <Tappable {...props}>
      <Icon name={icon} tone="quietText" />
    </Tappable>
  );
}

/** One control on every screen, so that a double tap goes back twice. */
export const BackButton = ({ onPress }: Pick<Props, 'onPress'>) => (
  <IconButton icon="back" label="Back" control="back" onPress={onPress} />
);

const useStyles = themedStyles((colors) => ({
  base: { minHeight: SIZE.button, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  primary: { backgroundColor: colors.fill },
  primaryPressed: { backgroundColor: colors.fillPressed },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  tinted: { minHeight: 44, borderRadius: RADIUS.control, backgroundColor: colors.page },
  quiet: { minHeight: SIZE.touch },
  // Its words line up with the text around it, and its touch area reaches beyond them.
  inline: {
    minHeight: 44,
    marginVertical: -12,
    marginHorizontal: -SPACE.sm,
    paddingVertical: 12,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    zIndex: 1,
  },
  wide: { flexGrow: 1, maxWidth: '100%' },
}));
