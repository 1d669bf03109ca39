import { useMemo, useState } from 'react';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Page } from '@/components/shared/Page';
import { MathText } from '@/components/shared/Text';
import { FactGrid } from '@/components/skill/FactGrid';
import { MathSentence } from '@/components/working/MathSentence';
import { WorkedSteps } from '@/components/working/WorkedSteps';
import { useRecords } from '@/hooks/useRecords';
import { useStartRound } from '@/hooks/useStartRound';
import type { ScreenProps } from '@/navigation/routes';
import { walkthroughOf } from '@/services/coaching/walkthrough';
import { skillOverview } from '@/services/overviews/skillOverview';
import { SKILL_WORDS } from '@/services/skills/skillWords';
import { writtenTask } from '@/services/tasks/taskWords';

export function Skill({ navigation, route: { params } }: ScreenProps<'Skill'>) {
  const { skill } = params;
  const { name, idea } = SKILL_WORDS[skill];
  const { records } = useRecords();
  const { example, facts } = useMemo(() => skillOverview(records, skill), [records, skill]);
  const [shown, show] = useState(example);
  const startRound = useStartRound();
  const task = walkthroughOf(shown) ? shown : example;

  return (
    <Page
      title={name}
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            wide
            label="Practise this"
            look="secondary"
            onPress={() => startRound({ kind: 'skill', skill })}
          />
          <Button
            wide
            label="Step by step"
            onPress={() => startRound({ kind: 'stepByStep', task, skill })}
          />
        </>
      }
    >
      <MathSentence preset="body">{idea}</MathSentence>
      {facts.length > 0 && <FactGrid facts={facts} chosen={shown} onChoose={show} />}
      <Card aria-live="polite">
        <MathText preset="title">{writtenTask(shown)}</MathText>
        <WorkedSteps problem={shown} />
      </Card>
    </Page>
  );
}
