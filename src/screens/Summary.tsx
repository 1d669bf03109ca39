import { useEffect, useMemo } from 'react';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { Heading, Text } from '@/components/shared/Text';
import { SkillNoteCard } from '@/components/skill/SkillNoteCard';
import { MissCard } from '@/components/summary/MissCard';
import { NextStep } from '@/components/summary/NextStep';
import { Scoreboard } from '@/components/summary/Scoreboard';
import { SlowAnswers } from '@/components/summary/SlowAnswers';
import { WorkoutTiles } from '@/components/summary/WorkoutTiles';
import { useIsTall } from '@/hooks/useIsTall';
import { useRecords } from '@/hooks/useRecords';
import { useStartRound } from '@/hooks/useStartRound';
import type { ScreenProps } from '@/navigation/routes';
import { summarizeRound } from '@/services/overviews/roundSummary';
import { roundTitle } from '@/services/round/roundWords';

export function Summary({ navigation, route: { params } }: ScreenProps<'Summary'>) {
  const { sessionId } = params;
  const { records, now } = useRecords();
  const startRound = useStartRound();
  const isTall = useIsTall();
  const summary = useMemo(() => summarizeRound(records, sessionId, now), [records, sessionId, now]);

  // The browser's Forward can lead to the summary of a round that has since been reset.
  useEffect(() => {
    if (!summary) navigation.popToTop();
  }, [summary, navigation]);
  if (!summary) return null;

  const { session, workout, misses, slow, suggestion, recovered, practised } = summary;
  const hasMisses = misses.length > 0;
  const toPractise = hasMisses ? misses : slow;
  const practise = (attempts: typeof slow) =>
    startRound({ kind: 'review', sessionId, attemptIds: attempts.map(({ id }) => id) });
  const nextStep = suggestion && (
    <NextStep
      suggestion={suggestion}
      isMain={toPractise.length === 0}
      onStart={startRound}
      onOpenSkill={(skill) => navigation.navigate('Skill', { skill })}
    />
  );
  const followsRise = suggestion?.kind === 'anotherWorkout';
  const advice = (
    <>
      {recovered && <SkillNoteCard note={recovered} recovered />}
      {!followsRise && nextStep}
    </>
  );
  // On a small phone the first miss has to start on the first screen.
  const advisesFirst = isTall || !hasMisses;

  return (
    <Page
      title={roundTitle(session)}
      onBack={workout ? undefined : navigation.goBack}
      footer={
        <>
          <Button
            wide
            label="Home"
            look={toPractise.length || followsRise ? 'secondary' : 'primary'}
            onPress={navigation.popToTop}
          />
          {toPractise.length > 0 && (
            <Button wide label="Practise these" onPress={() => practise(toPractise)} />
          )}
        </>
      }
    >
      <Scoreboard summary={summary} />
      {workout && <WorkoutTiles {...workout} />}
      {followsRise && nextStep}
      {practised && <SkillNoteCard note={practised} />}
      {advisesFirst && advice}
      {hasMisses && <Heading preset="strong">Wrong answers</Heading>}
      {misses.map((miss, index) => (
        <MissCard key={miss.id} miss={miss} startsOpen={index === 0} />
      ))}
      {workout && hasMisses && (
        <Text preset="caption" tone="quietText" centered>
          Misses can come back in the next days’ workouts, one per operation.
        </Text>
      )}
      {!advisesFirst && advice}
      {slow.length > 0 && (
        <SlowAnswers slow={slow} standAlone={!hasMisses} onPractise={() => practise(slow)} />
      )}
    </Page>
  );
}
