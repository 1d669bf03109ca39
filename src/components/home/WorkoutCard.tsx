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
}

export function WorkoutCard({
  workout: { done, answered, finished, finishedForYesterday, canCountForYesterday },
  levels,
  isNewcomer,
  onStart,
  onOpenOperation,
  onOpenSummary,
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
      {finished && (
        <Tappable
          label={`${score}, ${finishedForYesterday ? 'counted for yesterday, ' : ''}see summary`}
          onPress={() => onOpenSummary(finished.id)}
          style={styles.score}
        >
          <Spread style={styles.scoreWords}>
            <View style={styles.result}>
              <Text preset="strong">{score}</Text>
              {finishedForYesterday && (
                <Text preset="caption" tone="quietText">
                  Counted for yesterday
                </Text>
              )}
            </View>
            <Text preset="small" tone="accent">
              Summary
            </Text>
          </Spread>
          <Icon name="forward" size={20} tone="accent" />
        </Tappable>
      )}
      <Button label={done ? again : 'Daily workout'} onPress={onStart} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md - SPACE.xs },
  score: { flexDirection: 'row', marginVertical: -SPACE.sm, borderRadius: RADIUS.control },
  result: { flexShrink: 1, alignItems: 'flex-start' },
  scoreWords: { flex: 1 },
});
