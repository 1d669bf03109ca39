import { useMemo, useState } from 'react';
import { BestsCard } from '@/components/operation/BestsCard';
import { LevelCard } from '@/components/operation/LevelCard';
import { SkillList } from '@/components/operation/SkillList';
import { TimelineCard } from '@/components/operation/TimelineCard';
import { BelowFold } from '@/components/shared/BelowFold';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { operationOverview } from '@/services/overviews/operationOverview';
import type { TimeSpan } from '@/services/progress/timeline';
import { OPERATION_WORDS } from '@/services/tasks/taskWords';

export function OperationPage({ navigation, route: { params } }: ScreenProps<'Operation'>) {
  const { op } = params;
  const { records, now } = useRecords();
  const [span, setSpan] = useState<TimeSpan>('month');
  const overview = useMemo(
    () => operationOverview(records, op, span, now),
    [records, op, span, now]
  );
  const { level, trend, timeline, skills } = overview;

  function openPractice() {
    navigation.navigate('Practice', { op });
  }

  return (
    <Page
      title={OPERATION_WORDS[op].name}
      onBack={navigation.goBack}
      footer={<Button wide label="Practice" onPress={openPractice} />}
    >
      <LevelCard op={op} level={level} />
      <TimelineCard op={op} trend={trend} timeline={timeline} span={span} onSpan={setSpan} />
      <BelowFold>
        <SkillList skills={skills} onOpen={(skill) => navigation.navigate('Skill', { skill })} />
        <BestsCard {...overview} />
      </BelowFold>
    </Page>
  );
}
