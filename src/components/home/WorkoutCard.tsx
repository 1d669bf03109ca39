import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Spread } from '@/components/shared/Spread';
import { Tappable } from '@/components/shared/Tappable';
import { Heading, Text } from '@/components/shared/Text';
import { WORKOUT_LENGTH } from '@/services/levels/levelRule';
import type { HomeOverview } from '@/services/overviews/homeOverview';
import { MIDNIGHT_GRACE_MINUTES } from '@/services/streak/workoutDay';
import type { Operation } from '@/services/tasks/task';
import { RADIUS, SPACE } from '@/theme';
import { LevelTiles } from './LevelTiles';

interface Props extends HomeOverview {
  onOpenOperation(op: Operation): void;
  onStart(): void;
  onOpenSummary(sessionId: string): void;
  /** The next step, which takes the main button's place once the workout is done. */
  children: ReactNode;
}

export function WorkoutCard({
  workout: { done, answered, finished, finishedForYesterday, canCountForYesterday },
  levels,
  isNewcomer,
  onStart,
  onOpenOperation,
  onOpenSummary,
  nextStep,
  children,
}: Props) {
  const partWay = answered ? `${answered} of ${WORKOUT_LENGTH}` : null;
  const again = partWay ? `Resume ${partWay}` : 'Train again';
  const score = finished && `${finished.rightCount} of ${finished.totalCount} right`;
  return (
    <Card style={styles.card}>
      <Spread>
        <Heading preset="strong">Today’s workout</Heading>
        <Text preset="label" tone={done ? 'right' : 'accent'} testID="workout-state">
          {done ? 'done' : (partWay ?? 'not started')}
        </Text>
      </Spread>
      {isNewcomer && (
        <Text preset="small" tone="quietText">
          {WORKOUT_LENGTH} tasks to do in your head, in about two minutes. They start easy and grow
          with you.
        </Text>
      )}
      <LevelTiles levels={levels} onOpen={onOpenOperation} />
      {canCountForYesterday && (
        <Text preset="small" tone="accent">
          Finish it within {MIDNIGHT_GRACE_MINUTES} minutes of midnight, and it counts for
          yesterday.
        </Text>
      )}
      {nextStep && (
        <View testID="next-step" style={styles.nextStep}>
          {children}
        </View>
      )}
      {(finished || done) && (
        <Spread style={styles.links}>
          {finished && (
            <Tappable
              label={`${score}, ${finishedForYesterday ? 'counted for yesterday, ' : ''}see summary`}
              onPress={() => onOpenSummary(finished.id)}
              style={styles.score}
            >
              <Text preset="label" tone="accent">
                {finishedForYesterday ? `For yesterday: ${score}` : score}
              </Text>
              <Icon name="forward" size={16} tone="accent" />
            </Tappable>
          )}
          {done && (partWay || !nextStep?.offersWorkout) && (
            <Button label={again} look="inline" onPress={onStart} />
          )}
        </Spread>
      )}
      {!done && <Button label="Daily workout" onPress={onStart} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md - SPACE.xs },
  nextStep: { gap: SPACE.sm },
  links: { rowGap: SPACE.lg },
  score: {
    flexDirection: 'row',
    flexShrink: 1,
    minHeight: 44,
    marginVertical: -12,
    paddingVertical: 12,
    borderRadius: RADIUS.control,
  },
});
