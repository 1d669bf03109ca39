import { Card } from '@/components/shared/Card';
import { Group } from '@/components/shared/Group';
import { Spread } from '@/components/shared/Spread';
import { Text } from '@/components/shared/Text';
import type { RoundSummary } from '@/services/round/roundSummary';
import { counted } from '@/services/statistics/figureWords';
import { inSeconds } from '@/services/statistics/times';
import { MASTERED_AT } from '@/services/tricks/trickProgress';
import { TRICK_ROUND_LENGTH } from '@/services/tricks/trickTasks';

const ValueRow = ({ label, value }: { label: string; value: string }) => (
  <Spread accessible>
    <Text tone="quietText">{label}</Text>
    <Text preset="strong">{value}</Text>
  </Spread>
);

function achievement({ session, sprint, trick }: RoundSummary): string | null {
  if (sprint?.isNewBest) return `New best: ${sprint.best}`;
  if (trick && session.rightCount >= MASTERED_AT) return 'Trick mastered';
  return session.totalCount > 0 && session.rightCount === session.totalCount ? 'All right' : null;
}

export function Scoreboard({ summary, streak }: { summary: RoundSummary; streak: number }) {
  const { session, meanMs, skipped, sprint, trick } = summary;
  const praise = achievement(summary);
  return (
    <>
      <Group
        sentence={`${session.rightCount} of ${session.totalCount} right. ${praise ?? ''}`.trim()}
      >
        <Text preset="hero" centered testID="summary-score">
          {session.rightCount}/{session.totalCount}
        </Text>
        <Text preset={praise ? 'strong' : 'body'} tone={praise ? 'right' : 'quietText'} centered>
          {praise ?? 'right answers'}
        </Text>
      </Group>
      <Card>
        {sprint && <ValueRow label="Score" value={String(session.rightCount)} />}
        {sprint && <ValueRow label="Best" value={String(sprint.best)} />}
        {sprint && <ValueRow label="Skipped" value={String(skipped)} />}
        <ValueRow label="Mean time per task" value={inSeconds(meanMs)} />
        {session.kind === 'daily' && <ValueRow label="Streak" value={counted(streak, 'day')} />}
        {trick?.mastered === false && (
          <ValueRow label="To master it" value={`${MASTERED_AT} of ${TRICK_ROUND_LENGTH}`} />
        )}
      </Card>
    </>
  );
}
