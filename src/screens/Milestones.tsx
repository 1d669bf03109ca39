import { MilestoneRow } from '@/components/progress/MilestoneRow';
import { Card } from '@/components/shared/Card';
import { Page } from '@/components/shared/Page';
import { Heading } from '@/components/shared/Text';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { dayOf } from '@/services/calendar/days';
import { milestoneOverview } from '@/services/overviews/milestoneOverview';

export function Milestones({ navigation }: ScreenProps<'Milestones'>) {
  const { records, now } = useRecords();
  const { ahead, reached } = milestoneOverview(records, now);
  const lists = Object.entries({ Next: ahead, Reached: reached }).filter(([, list]) => list.length);
  return (
    <Page title="Milestones" onBack={navigation.goBack}>
      {lists.map(([title, milestones]) => (
        <Card key={title}>
          <Heading preset="strong">{title}</Heading>
          {milestones.map((milestone, at) => (
            <MilestoneRow key={at} milestone={milestone} today={dayOf(now)} />
          ))}
        </Card>
      ))}
    </Page>
  );
}
