import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { spokenMath } from '@/services/tasks/taskWords';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Group, type GroupProps } from './Group';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Card({ style, ...rest }: GroupProps) {
  const styles = useStyles();
  return <Group style={[styles.card, style]} {...rest} />;
}

export function TappableCard({ style, ...rest }: ComponentProps<typeof Tappable>) {
  const styles = useStyles();
  return <Tappable style={[styles.card, styles.tappable, style]} {...rest} />;
}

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
  tappable: { alignItems: 'stretch' },
  link: { flexDirection: 'row' },
  linkWords: { flex: 1, alignItems: 'flex-start' },
}));
