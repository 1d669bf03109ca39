import { ActivityIndicator } from 'react-native';
import { Announcer } from '@/components/shared/Announcer';
import { Text } from '@/components/shared/Text';
import { usePalette } from '@/theme';

interface Props {
  busy: boolean;
  message: string | null;
  isDemo: boolean;
}

export function StoreStatus({ busy, message, isDemo }: Props) {
  const colors = usePalette();
  return (
    <>
      {busy && (
        <ActivityIndicator aria-label="Contacting the store" size="large" color={colors.accent} />
      )}
      {message && (
        <Text preset="strong" centered>
          {message}
        </Text>
      )}
      {isDemo && (
        <Text preset="label" tone="accent" centered>
          Demo store, nothing is charged
        </Text>
      )}
      <Announcer words={message ?? ''} />
    </>
  );
}
