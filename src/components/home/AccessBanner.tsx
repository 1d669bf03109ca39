import { StyleSheet } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Text } from '@/components/shared/Text';
import { SPACE } from '@/theme';

export function AccessBanner({ words, onPress }: { words: string; onPress(): void }) {
  return (
    <Tappable label={words} onPress={onPress} style={styles.banner} testID="access-banner">
      <Text preset="small" tone="quietText" centered>
        {words}
      </Text>
      <Icon name="forward" size={14} tone="quietText" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACE.xs, marginVertical: -SPACE.sm - SPACE.xs },
});
