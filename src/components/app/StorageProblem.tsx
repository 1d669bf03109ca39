import { useState } from 'react';
import { Button } from '@/components/shared/Button';
import { Dialog } from '@/components/shared/Dialog';
import { Message } from '@/components/shared/Message';
import { Page } from '@/components/shared/Page';
import { trainer } from '@/store/trainerStore';

const PROBLEMS = {
  unreadable: {
    title: 'Your progress could not be read',
    message: 'Nothing has been changed or deleted. Try again, or restart the device.',
    label: 'Try again',
  },
  newer: {
    title: 'Update the app',
    message:
      'Your progress was saved by a newer version. It is untouched, and opens once you update.',
    label: 'Try again',
  },
  inOtherTab: {
    title: 'Open in another tab',
    message: 'One tab trains at a time, so that none overwrites your progress.',
    label: 'Use this tab',
  },
};

const DIALOGS = {
  retryFailed: {
    title: 'It still does not open',
    message: 'Nothing has been changed. You can try again later, or start afresh.',
    dismissLabel: 'OK',
  },
  asking: {
    title: 'Start afresh?',
    message: 'The progress that does not open is deleted for good. Your subscription stays.',
    dismissLabel: 'Cancel',
  },
  freshStartFailed: {
    title: 'Could not start afresh',
    message: 'The device’s storage does not respond. Restart the device, then try again.',
    dismissLabel: 'OK',
  },
};

interface Props {
  problem: keyof typeof PROBLEMS;
  onRetry(): Promise<void>;
}

export function StorageProblem({ problem, onRetry }: Props) {
  const { label, ...words } = PROBLEMS[problem];
  const [dialog, setDialog] = useState<keyof typeof DIALOGS | null>(null);

  const trying = (action: () => Promise<void>, failure: keyof typeof DIALOGS) => async () => {
    await action();
    setDialog(trainer().storage === problem ? failure : null);
  };
  const startAfresh = trying(trainer().startAfresh, 'freshStartFailed');

  return (
    <Page title="Mental Math">
      <Message {...words} action={{ label, onPress: trying(onRetry, 'retryFailed') }}>
        {problem !== 'inOtherTab' && (
          <Button label="Start afresh" look="danger" onPress={() => setDialog('asking')} />
        )}
      </Message>
      {dialog && (
        <Dialog
          {...DIALOGS[dialog]}
          onDismiss={() => setDialog(null)}
          confirm={dialog === 'asking' ? { label: 'Delete', onPress: startAfresh } : undefined}
        />
      )}
    </Page>
  );
}
