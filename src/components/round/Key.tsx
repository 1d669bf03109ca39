import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import type { Fingers } from '@/hooks/padInput/usePadTouches';
import { activationProps } from '@/hooks/padInput/useTouchSource';
import { monotonicMs } from '@/services/device/clock';
import type { PadKey } from '@/services/pad/padGrid';
import { RADIUS, themedStyles } from '@/theme';
import { KeyHighlight } from './KeyEcho';

const LABELS: Partial<Record<PadKey, string>> = { backspace: 'Backspace', skip: 'Skip' };

interface Props {
  name: PadKey;
  fingers: Fingers;
  onKey(key: PadKey, at: number): void;
}

export const Key = memo(function Key({ name, fingers, onKey }: Props) {
  const styles = useStyles();
  const label = LABELS[name] ?? name;
  return (
    <View
      role="button"
      aria-label={label}
      testID={`key-${name}`}
      style={[styles.key, name in LABELS && styles.command]}
      {...activationProps(() => onKey(name, monotonicMs()))}
    >
      <KeyHighlight name={name} fingers={fingers} />
      {name === 'backspace' ? (
        <Icon name="backspace" size={32} />
      ) : (
        <Text preset="strong" fixedSize={name === 'skip' ? 20 : 32}>
          {label}
        </Text>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    cursor: 'pointer',
  },
  command: { backgroundColor: colors.page },
}));
