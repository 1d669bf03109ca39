import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';

interface Props {
  icon?: IconName;
  title: string;
  message: string;
  action: { label: string; onPress(): void };
  /** Follows the action. */
  children?: ReactNode;
}

/** An empty or failed state, with what to do next. */
export function Message({ icon, title, message, action, children }: Props) {
  return (
    <View style={styles.message}>
      <View style={styles.words}>
        {icon && <Icon name={icon} size={64} tone="mark" />}
        <Heading preset="title" centered>
          {title}
        </Heading>
        <Text tone="quietText" centered>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button {...action} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg, paddingBottom: SPACE.xxl },
  actions: { gap: SPACE.sm },
  words: { alignItems: 'center', gap: SPACE.sm },
});
