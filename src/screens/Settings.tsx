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

const RESULTS = {
  done: { title: 'All progress was reset', message: 'Your next workout starts at level 1.' },
  failed: {
    title: 'Could not reset',
    message: 'Nothing was deleted. Free some storage on this device, then try again.',
  },
};

export function Settings({ navigation }: ScreenProps<'Settings'>) {
  const { records, now } = useRecords();
  const { changeSettings, resetProgress } = trainer();
  const [dialog, setDialog] = useState<'confirm' | keyof typeof RESULTS | null>(null);
  const close = () => setDialog(null);
  const confirmReset = async () => setDialog((await resetProgress()) ? 'done' : 'failed');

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
      <Button label="Reset all progress" look="danger" onPress={() => setDialog('confirm')} />
      <Text preset="small" tone="quietText" centered>
        Your progress is stored on this device only.
      </Text>
      {dialog === 'confirm' && (
        <Dialog
          title="Reset all progress?"
          message="Levels, streak, history, sprint bests and tricks are deleted for good. Your subscription and settings stay."
          dismissLabel="Cancel"
          onDismiss={close}
          confirm={{ label: 'Reset', onPress: confirmReset }}
        />
      )}
      {dialog && dialog !== 'confirm' && (
        <Dialog {...RESULTS[dialog]} dismissLabel="OK" onDismiss={close} />
      )}
    </Page>
  );
}
