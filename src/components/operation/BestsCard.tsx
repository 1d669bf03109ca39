import { Card } from '@/components/shared/Card';
import { Heading, Text } from '@/components/shared/Text';
import { ValueRow } from '@/components/shared/ValueRow';
import { TASKS_PER_OPERATION } from '@/services/levels/levelRule';
import { inSeconds, NO_FIGURE } from '@/services/numbers/numberWords';
import type { OperationOverview } from '@/services/overviews/operationOverview';

export const BestsCard = ({ bestPace, sprintBests }: OperationOverview) => (
  <Card>
    <Heading preset="strong">Your bests</Heading>
    <ValueRow
      label={`Workout pace${bestPace ? `, level ${bestPace.level}` : ''}`}
      value={inSeconds(bestPace?.paceMs ?? null)}
    />
    {sprintBests.map(({ level, score }) => (
      <ValueRow key={level} label={`Sprint, level ${level}`} value={`${score} right`} />
    ))}
    {sprintBests.length === 0 && <ValueRow label="Sprint" value={NO_FIGURE} />}
    <Text preset="caption" tone="quietText">
      Pace is your time for a typical task of the level, so easy ones give no head start. A best
      needs all {TASKS_PER_OPERATION} right.
    </Text>
  </Card>
);
