import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { SPACE, usePalette } from '@/theme';

interface Props {
  isBusy: boolean;
  message: string | null;
  action: { label: string; onPress(): void } | null;
}

/** The main button, under what the store is doing or has said: in sight wherever the page is scrolled. */
export function PaywallFooter({ isBusy, message, action }: Props) {
  const colors = usePalette();
  return (
    <View style={styles.footer}>
      {isBusy ? (
        // It drops `aria-label` on phones.
        <ActivityIndicator
          accessible
          accessibilityLabel="Contacting the store"
          color={colors.accent}
        />
      ) : (
        message && (
          <Text preset="label" centered testID="paywall-message">
            {message}
          </Text>
        )
      )}
      {action && <Button {...action} disabled={isBusy} />}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { width: '100%', gap: SPACE.sm } });
