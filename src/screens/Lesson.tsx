import { useEffect } from 'react';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Page } from '@/components/shared/Page';
import { StepLine } from '@/components/shared/StepLine';
import { MathText, Text } from '@/components/shared/Text';
import { useStartRound } from '@/hooks/useStartRound';
import type { ScreenProps } from '@/navigation/routes';
import { writtenTask } from '@/services/tasks/taskWords';
import { lessonFor } from '@/services/tricks/lessons';
import { trainer } from '@/store/trainerStore';

export function Lesson({ navigation, route: { params } }: ScreenProps<'Lesson'>) {
  const { trickId } = params;
  const { title, example, idea, cards } = lessonFor(trickId);
  const startRound = useStartRound();
  useEffect(() => trainer().markLessonSeen(trickId), [trickId]);

  return (
    <Page
      title={title}
      onBack={navigation.goBack}
      footer={<Button wide label="Try it" onPress={() => startRound({ kind: 'trick', trickId })} />}
    >
      <Card>
        <Text preset="label" tone="accent">
          Why it works
        </Text>
        <MathText preset="figure">{writtenTask(example)}</MathText>
        <Text>{idea}</Text>
      </Card>
      {cards.map(([remark, step], index) => (
        <Card key={remark}>
          <Text preset="label" tone="accent">
            Step {index + 1}
          </Text>
          <Text>{remark}</Text>
          <StepLine step={step} preset="title" />
        </Card>
      ))}
    </Page>
  );
}
