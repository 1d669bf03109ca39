import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useMeantPress } from '@/hooks/pressInput/useMeantPress';
import { SIZE, usePalette } from '@/theme';

interface Props {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

export function SwitchRow({ label, on, onChange }: Props) {
  const colors = usePalette();
  const { watchProps, isMeant } = useMeantPress();
  function toggle() {
    if (isMeant()) onChange(!on);
  }
  // The browser's switch has a separate colour for its thumb when on.
  const thumb = { thumbColor: colors.onFill, activeThumbColor: colors.onFill };
  return (
    <View style={styles.row} {...watchProps}>
      <Pressable accessible={false} tabIndex={-1} onPress={toggle} style={styles.label}>
        <Text preset="strong">{label}</Text>
      </Pressable>
      <Switch
        // A switch does not pass `aria-label` on to the native view.
        accessibilityLabel={label}
        value={on}
        onValueChange={toggle}
        trackColor={{ false: colors.quietText, true: colors.mark }}
        style={styles.switch}
        {...thumb}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, minHeight: SIZE.touch, justifyContent: 'center' },
  switch: { alignSelf: 'center' },
});
