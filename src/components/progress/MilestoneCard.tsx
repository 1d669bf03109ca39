import { TappableCard } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Spread } from '@/components/shared/Spread';
import { Text } from '@/components/shared/Text';
import type { Day } from '@/services/calendar/days';
import type { MilestoneOverview } from '@/services/overviews/milestoneOverview';
import { milestoneState, milestoneTitle } from '@/services/progress/milestoneWords';
import { MilestoneRow } from './MilestoneRow';

interface Props extends MilestoneOverview {
  today: Day;
  onOpen(): void;
}

/** The latest milestone, and the way to the nearest. */
export function MilestoneCard({ reached, ahead, today, onOpen }: Props) {
  const shown = [...reached.slice(0, 1), ...ahead.slice(0, 1)];
  const spoken = shown.map((one) => `${milestoneTitle(one)}: ${milestoneState(one, today)}`);
  return (
    <TappableCard label={['Milestones', ...spoken].join('. ')} onPress={onOpen}>
      <Spread>
        <Text preset="strong">Milestones</Text>
        <Icon name="forward" size={20} tone="quietText" />
      </Spread>
      {shown.map((milestone, at) => (
        <MilestoneRow key={at} milestone={milestone} today={today} />
      ))}
    </TappableCard>
  );
}
