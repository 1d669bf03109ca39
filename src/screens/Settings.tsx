import { useState } from 'react';
import { SwitchRow } from '@/components/settings/SwitchRow';
import { Announcer } from '@/components/shared/Announcer';
import { Button } from '@/components/shared/Button';
import { Card, LinkCard } from '@/components/shared/Card';
import { Dialog } from '@/components/shared/Dialog';
import { Page } from '@/components/shared/Page';
import { Text } from '@/components/shared/Text';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { accessWords } from '@/services/billing/accessWords';
import { trainer } from '@/store/trainerStore';

export function Settings({ navigation }: ScreenProps<'Settings'>) {
  const { records, now } = useRecords();
  const { changeSettings, resetProgress } = trainer();
  const [reset, setReset] = useState<'offered' | 'asking' | 'done'>('offered');
  const report = reset === 'done' ? 'All progress was reset.' : '';

  function confirmReset() {
    resetProgress();
    setReset('done');
  }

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
        {report || 'Your progress is stored on this device only.'}
      </Text>
      <Announcer words={report} />
      {reset === 'asking' && (
        <Dialog
          title="Reset all progress?"
          message="Levels, streak, history, sprint bests and tricks are deleted for good. Your subscription and settings stay."
          dismissLabel="Cancel"
          onDismiss={() => setReset('offered')}
          confirm={{ label: 'Reset', onPress: confirmReset }}
        />
      )}
    </Page>
  );
}
