import { Button } from '@/components/shared/Button';
import { Heading, Text } from '@/components/shared/Text';
import { TaskCard } from '@/components/working/TaskCard';
import { inSeconds } from '@/services/numbers/numberWords';
import type { Attempt } from '@/services/records/records';

interface Props {
  slow: readonly Attempt[];
  /** Without misses they lead the summary, and "Practise these" means them. */
  standAlone: boolean;
  onPractise(): void;
}

export const SlowAnswers = ({ slow, standAlone, onPractise }: Props) => (
  <>
    <Heading preset="strong">Right, but slow</Heading>
    {slow.map((attempt, index) => (
      <TaskCard
        key={attempt.id}
        problem={attempt}
        facts={<Text preset="label">{inSeconds(attempt.ms)}</Text>}
        spokenFacts={inSeconds(attempt.ms)}
        startsOpen={standAlone && index === 0}
        testID="slow-task"
      />
    ))}
    {!standAlone && <Button label="Practise the slow ones" look="quiet" onPress={onPractise} />}
  </>
);
