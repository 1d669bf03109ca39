import { Platform, View, type ViewProps } from 'react-native';
import { spokenMath } from '@/services/tasks/taskWords';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** With a sentence, a screen reader says that instead of the parts. */
export function Group({ sentence, ...rest }: ViewProps & { sentence?: string }) {
  if (!sentence) return <View {...rest} />;
  // In a browser, only the role of a picture lets a label replace the content.
  return (
    <View
      accessible
      role={Platform.OS === 'web' ? 'img' : undefined}
      aria-label={sentence}
      {...rest}
    />
  );
}

export function Card({ style, ...rest }: ViewProps & { sentence?: string }) {
  const styles = useStyles();
  return <Group style={[styles.card, style]} {...rest} />;
}

/** Side by side while there is room, and one under the other with large text. */
export function Spread({ style, ...rest }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.spread, style]} {...rest} />;
}

export const ValueRow = ({ label, value }: { label: string; value: string }) => (
  <Spread accessible>
    <Text tone="quietText">{label}</Text>
    <Text preset="strong">{value}</Text>
  </Spread>
);

interface LinkProps {
  title: string;
  detail: string;
  badge?: IconName;
  onPress(): void;
  testID?: string;
}

export function LinkCard({ title, detail, badge, ...rest }: LinkProps) {
  const styles = useStyles();
  return (
    <Tappable
      label={`${title}, ${spokenMath(detail)}`}
      style={[styles.card, styles.link]}
      {...rest}
    >
      <View style={styles.linkWords}>
        <Text preset="strong">{title}</Text>
        <Text preset="small" tone="quietText">
          {detail}
        </Text>
      </View>
      {badge && <Icon name={badge} tone="right" />}
      <Icon name="forward" size={20} tone="quietText" />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    padding: SPACE.md,
    gap: SPACE.sm,
  },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  link: { flexDirection: 'row' },
  linkWords: { flex: 1, alignItems: 'flex-start' },
}));
