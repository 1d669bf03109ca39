import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { activationProps } from '@/hooks/padInput/useTouchSource';
import { monotonicMs } from '@/services/device/clock';
import type { PadKey } from '@/services/round/roundMachine';
import { RADIUS, themedStyles } from '@/theme';

export const KEY_GAP = 8;

const LABELS: Partial<Record<PadKey, string>> = { backspace: 'Backspace', skip: 'Skip' };

interface Props {
  name: PadKey;
  held: boolean;
  onKey(key: PadKey, at: number): void;
}

export const Key = memo(function Key({ name, held, onKey }: Props) {
  const styles = useStyles();
  const label = LABELS[name] ?? name;
  const tone = held ? 'onFill' : 'text';
  return (
    <View
      role="button"
      aria-label={label}
      testID={`key-${name}`}
      style={[styles.key, name in LABELS && styles.command, held && styles.held]}
      {...activationProps(() => onKey(name, monotonicMs()))}
    >
      {name === 'backspace' ? (
        <Icon name="backspace" size={32} tone={tone} />
      ) : (
        <Text preset="strong" fixedSize={name === 'skip' ? 20 : 32} tone={tone}>
          {label}
        </Text>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  key: {
    flex: 1,
    margin: KEY_GAP / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    cursor: 'pointer',
  },
  command: { backgroundColor: colors.page },
  held: { backgroundColor: colors.fill, borderColor: colors.fill },
}));
