import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Group } from '@/components/shared/Group';
import { Icon } from '@/components/shared/Icon';
import { Spread } from '@/components/shared/Spread';
import { Tappable } from '@/components/shared/Tappable';
import { Heading, Text } from '@/components/shared/Text';
import { WORKOUT_LENGTH } from '@/services/levels/levelRule';
import { OPERATIONS, type Levels } from '@/services/tasks/task';
import { OPERATION_WORDS } from '@/services/tasks/taskWords';
import type { WorkoutToday } from '@/services/workout/workoutDay';
import { RADIUS, SPACE, themedStyles } from '@/theme';

interface Props {
  workout: WorkoutToday;
  levels: Levels;
  onStart(): void;
  onOpenSummary(sessionId: string): void;
}

export function WorkoutCard({
  workout: { done, answered, finished },
  levels,
  onStart,
  onOpenSummary,
}: Props) {
  const styles = useStyles();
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
      <View style={styles.levels}>
        {OPERATIONS.map((op) => (
          <Group
            key={op}
            style={styles.level}
            sentence={`${OPERATION_WORDS[op].name}: level ${levels[op]}`}
          >
            <Text preset="title" tone="accent">
              {OPERATION_WORDS[op].sign}
            </Text>
            <Text preset="caption" centered>
              Level {levels[op]}
            </Text>
          </Group>
        ))}
      </View>
      {finished && (
        <Tappable
          label={`${score}, see summary`}
          onPress={() => onOpenSummary(finished.id)}
          style={styles.score}
        >
          <Spread style={styles.scoreWords}>
            <Text preset="strong">{score}</Text>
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

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.md - SPACE.xs },
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  level: {
    flexGrow: 1,
    minWidth: '22%',
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
  score: { flexDirection: 'row', marginVertical: -SPACE.sm, borderRadius: RADIUS.control },
  scoreWords: { flex: 1 },
}));
