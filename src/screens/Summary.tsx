import { useEffect } from 'react';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { Heading, Text } from '@/components/shared/Text';
import { MissCard } from '@/components/summary/MissCard';
import { Scoreboard } from '@/components/summary/Scoreboard';
import { VerdictList } from '@/components/summary/VerdictList';
import { useElapsed } from '@/hooks/useElapsed';
import { useRecords } from '@/hooks/useRecords';
import { useStartRound } from '@/hooks/useStartRound';
import type { ScreenProps } from '@/navigation/routes';
import { dayOf } from '@/services/calendar/days';
import { requestLike } from '@/services/round/roundPlan';
import { summarizeRound } from '@/services/round/roundSummary';
import { roundTitle } from '@/services/round/roundWords';
import { shownStreak } from '@/services/workout/streak';

/** A thumb may still be typing when a sprint runs out. */
const SETTLE_MS = 800;

export function Summary({ navigation, route: { params } }: ScreenProps<'Summary'>) {
  const { sessionId } = params;
  const { records, now } = useRecords();
  const startRound = useStartRound();
  const summary = summarizeRound(records, sessionId);
  const hasSettled = useElapsed(summary?.sprint ? SETTLE_MS : null);

  // The browser's Forward can lead to the summary of a round that has since been reset.
  useEffect(() => {
    if (!summary) navigation.popToTop();
  }, [summary, navigation]);
  if (!summary) return null;

  const { session, verdicts, misses, sprint } = summary;
  const again = requestLike(session);
  return (
    <Page
      title={roundTitle(session)}
      inert={sprint && !hasSettled}
      footer={
        <>
          <Button
            wide
            label="Home"
            look={misses.length ? 'secondary' : 'primary'}
            onPress={navigation.popToTop}
          />
          {misses.length > 0 && (
            <Button
              wide
              label="Practise these"
              onPress={() => startRound({ kind: 'review', sessionId })}
            />
          )}
        </>
      }
    >
      <Scoreboard summary={summary} streak={shownStreak(records.Streak, dayOf(now))} />
      {again && <Button label="Go again" look="secondary" onPress={() => startRound(again)} />}
      {verdicts.length > 0 && <VerdictList verdicts={verdicts} />}
      {misses.length > 0 && <Heading>Wrong answers</Heading>}
      {misses.map((miss, index) => (
        <MissCard key={miss.id} miss={miss} startsOpen={index === 0} />
      ))}
      {session.kind === 'daily' && misses.length > 0 && (
        <Text preset="small" tone="quietText" centered>
          Misses can come back in the next days’ workouts, one per operation.
        </Text>
      )}
    </Page>
  );
}
