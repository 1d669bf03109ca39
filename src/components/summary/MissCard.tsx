import { Text } from '@/components/shared/Text';
import { TaskCard } from '@/components/working/TaskCard';
import { NO_FIGURE } from '@/services/numbers/numberWords';
import type { Attempt } from '@/services/records/records';
import { typedDigits } from '@/services/tasks/taskWords';

export function MissCard({ miss, startsOpen }: { miss: Attempt; startsOpen: boolean }) {
  const typed = `typed ${typeof miss.typed === 'number' ? typedDigits(miss, miss.typed) : NO_FIGURE}`;
  const correct = `correct ${miss.answer}`;
  return (
    <TaskCard
      problem={miss}
      typed={miss.typed}
      facts={
        <>
          <Text preset="small" tone="wrong">
            {typed}
          </Text>
          <Text preset="label" tone="right">
            {correct}
          </Text>
        </>
      }
      spokenFacts={`${typed}, ${correct}`}
      startsOpen={startsOpen}
      testID="missed-task"
    />
  );
}
