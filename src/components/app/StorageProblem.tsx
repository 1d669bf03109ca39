import { Message } from '@/components/shared/Message';
import { Page } from '@/components/shared/Page';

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

export function StorageProblem({
  problem,
  onRetry,
}: {
  problem: keyof typeof PROBLEMS;
  onRetry(): void;
}) {
  const { label, ...words } = PROBLEMS[problem];
  return (
    <Page title="Mental Math">
      <Message {...words} action={{ label, onPress: onRetry }} />
    </Page>
  );
}
