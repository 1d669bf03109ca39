import { FortnightCard } from '@/components/progress/FortnightCard';
import { OperationCard } from '@/components/progress/OperationCard';
import { StreakTiles } from '@/components/progress/StreakTiles';
import { Message } from '@/components/shared/Message';
import { Page } from '@/components/shared/Page';
import { Text } from '@/components/shared/Text';
import { useRecords } from '@/hooks/useRecords';
import { useStartRound } from '@/hooks/useStartRound';
import type { ScreenProps } from '@/navigation/routes';
import { dayOf } from '@/services/calendar/days';
import { currentLevels } from '@/services/levels/levelRule';
import { hasTrained } from '@/services/records/rows';
import { fortnightEnding } from '@/services/statistics/dayFigures';
import { FIGURES_WINDOW, operationFigures } from '@/services/statistics/operationFigures';
import { shownStreak } from '@/services/workout/streak';
import { OPERATIONS } from '@/services/tasks/task';
import { isDayDone } from '@/services/workout/workoutDay';

export function Progress({ navigation }: ScreenProps<'Progress'>) {
  const { records, now } = useRecords();
  const startRound = useStartRound();
  const today = dayOf(now);
  const levels = currentLevels(records.OperationLevel);

  return (
    <Page title="Progress" onBack={navigation.goBack}>
      {hasTrained(records) ? (
        <>
          <StreakTiles
            current={shownStreak(records.Streak, today)}
            longest={records.Streak.longest}
            doneToday={isDayDone(records, today)}
          />
          <FortnightCard fortnight={fortnightEnding(records.DayStat, today)} />
          <Text preset="small" tone="quietText">
            Accuracy and speed cover each operation’s last {FIGURES_WINDOW} answers, from all kinds
            of round. Only workouts move a level.
          </Text>
          {OPERATIONS.map((op) => (
            <OperationCard
              key={op}
              op={op}
              level={levels[op]}
              figures={operationFigures(records.Attempt, op)}
            />
          ))}
        </>
      ) : (
        <Message
          icon="progress"
          title="Train once to see your progress"
          message="Your streak, the last two weeks and your speed in each operation will be here."
          action={{ label: 'Daily workout', onPress: () => startRound({ kind: 'daily' }) }}
        />
      )}
    </Page>
  );
}
