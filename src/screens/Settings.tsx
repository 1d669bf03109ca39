import { useState } from 'react';
import { SwitchRow } from '@/components/settings/SwitchRow';
import { Button } from '@/components/shared/Button';
import { Card, LinkCard } from '@/components/shared/Card';
import { Dialog } from '@/components/shared/Dialog';
import { Page } from '@/components/shared/Page';
import { Text } from '@/components/shared/Text';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { accessWords } from '@/services/billing/accessWords';
import { trainer } from '@/store/trainerStore';

const RESET_WORDS = {
  asking: {
    title: 'Reset all progress?',
    message:
      'Levels, streak, history, sprint bests and tricks are deleted for good. Your subscription and settings stay.',
    dismissLabel: 'Cancel',
  },
  done: {
    title: 'All progress was reset',
    message: 'Your next workout starts at level 1.',
    dismissLabel: 'OK',
  },
  failed: {
    title: 'Could not reset',
    message: 'Nothing was deleted. Free some storage on this device, then try again.',
    dismissLabel: 'OK',
  },
};

export function Settings({ navigation }: ScreenProps<'Settings'>) {
  const { records, now } = useRecords();
  const { changeSettings, resetProgress } = trainer();
  const [reset, setReset] = useState<keyof typeof RESET_WORDS | null>(null);
  const confirmReset = async () => setReset((await resetProgress()) ? 'done' : 'failed');

  return (
    <Page title="Settings" onBack={navigation.goBack}>
      <Card>
        <SwitchRow
          label="Sound"
          on={records.Settings.sound}
          onChange={(sound) => changeSettings({ sound })}
        />
        <SwitchRow
          label="Haptics"
          on={records.Settings.haptics}
          onChange={(haptics) => changeSettings({ haptics })}
        />
      </Card>
      <LinkCard
        title="Subscription"
        detail={accessWords(records.Entitlement, now)}
        onPress={() => navigation.navigate('Paywall', {})}
      />
      <Button label="Reset all progress" look="danger" onPress={() => setReset('asking')} />
      <Text preset="small" tone="quietText" centered>
        Your progress is stored on this device only.
      </Text>
      {reset && (
        <Dialog
          {...RESET_WORDS[reset]}
          onDismiss={() => setReset(null)}
          confirm={reset === 'asking' ? { label: 'Reset', onPress: confirmReset } : undefined}
        />
      )}
    </Page>
  );
}
