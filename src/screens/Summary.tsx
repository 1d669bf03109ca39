import { useEffect, useMemo } from 'react';
import { NextStepOffer } from '@/components/nextStep/NextStepOffer';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ComparisonBars } from '@/components/shared/ComparisonBars';
import { Page } from '@/components/shared/Page';
import { Heading } from '@/components/shared/Text';
import { AnswerCard } from '@/components/summary/AnswerCard';
import { FocusResultCard } from '@/components/summary/FocusResultCard';
import { PaceThenCard } from '@/components/summary/PaceThenCard';
import { Scoreboard } from '@/components/summary/Scoreboard';
import { WorkoutTiles } from '@/components/summary/WorkoutTiles';
import { useNextStepActions } from '@/hooks/useNextStepActions';
import { useRecords } from '@/hooks/useRecords';
import { useStartRound } from '@/hooks/useStartRound';
import type { ScreenProps } from '@/navigation/routes';
import { reasonBars } from '@/services/focus/focusWords';
import { summarizeRound } from '@/services/overviews/roundSummary';
import type { Attempt } from '@/services/records/records';
import { subjectOf } from '@/services/records/roundKinds';
import { roundTitle } from '@/services/round/roundWords';
import { SPACE } from '@/theme';

export function Summary({ navigation, route: { params } }: ScreenProps<'Summary'>) {
  const { sessionId } = params;
  const { records, now } = useRecords();
  const startRound = useStartRound();
  const stepActions = useNextStepActions();
  const summary = useMemo(() => summarizeRound(records, sessionId, now), [records, sessionId, now]);

  // The browser's Forward can lead to the summary of a round that has since been reset.
  useEffect(() => {
    if (!summary) navigation.popToTop();
  }, [summary, navigation]);
  if (!summary) return null;

  const { session, workout, misses, slow, ticked, nextStep, again, focusResult, paceThen } =
    summary;
  const hasMisses = misses.length > 0;
  const toPractise = hasMisses ? misses : slow;
  const isAllDone = toPractise.length === 0 && (!nextStep || nextStep.done);
  const practise = (attempts: readonly Attempt[]) =>
    startRound({ kind: 'review', sessionId, attemptIds: attempts.map(({ id }) => id) });
  const cardFor = (attempt: Attempt) => (
    <AnswerCard
      key={attempt.id}
      attempt={attempt}
      startsOpen={attempt === toPractise[0]}
      isTicked={ticked.includes(attempt)}
      onStepByStep={() => startRound({ kind: 'stepByStep', task: attempt, attempt })}
    />
  );

  return (
    <Page
      title={roundTitle(subjectOf(session))}
      onBack={workout ? undefined : navigation.goBack}
      footer={
        <>
          <Button
            wide
            label="Home"
            look={isAllDone ? 'primary' : 'secondary'}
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
      {paceThen && <PaceThenCard {...paceThen} />}
      {nextStep && (
        <Card testID="next-step" style={{ gap: SPACE.md - SPACE.xs }}>
          <NextStepOffer step={nextStep} isQuiet={toPractise.length > 0} {...stepActions}>
            {nextStep.focus && <ComparisonBars bars={reasonBars(nextStep.focus)} />}
          </NextStepOffer>
        </Card>
      )}
      {again && (
        <Button
          label={workout ? 'Train again' : 'Go again'}
          look="secondary"
          onPress={() => startRound(again)}
        />
      )}
      {focusResult && <FocusResultCard result={focusResult} />}
      {hasMisses && <Heading preset="strong">Wrong answers</Heading>}
      {misses.map(cardFor)}
      {slow.length > 0 && <Heading preset="strong">Right, but slow</Heading>}
      {slow.map(cardFor)}
      {slow.length > 0 && hasMisses && (
        <Button label="Practise the slow ones" look="quiet" onPress={() => practise(slow)} />
      )}
    </Page>
  );
}
