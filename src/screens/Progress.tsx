import { useMemo } from 'react';
import { FortnightCard } from '@/components/progress/FortnightCard';
import { OperationCard } from '@/components/progress/OperationCard';
import { StreakTiles } from '@/components/progress/StreakTiles';
import { Message } from '@/components/shared/Message';
import { Page } from '@/components/shared/Page';
import { Text } from '@/components/shared/Text';
import { WeakSkillCard } from '@/components/skill/WeakSkillCard';
import { useRecords } from '@/hooks/useRecords';
import { useStartRound } from '@/hooks/useStartRound';
import type { ScreenProps } from '@/navigation/routes';
import { progressOverview } from '@/services/overviews/progressOverview';
import { FIGURES_WINDOW } from '@/services/progress/operationFigures';

export function Progress({ navigation }: ScreenProps<'Progress'>) {
  const { records, now } = useRecords();
  const startRound = useStartRound();
  const overview = useMemo(() => progressOverview(records, now), [records, now]);
  const weak = overview?.weak;

  return (
    <Page title="Progress" onBack={navigation.goBack}>
      {overview ? (
        <>
          <StreakTiles {...overview.streak} onOpen={() => navigation.navigate('Streaks')} />
          {weak && (
            <WeakSkillCard
              finding={weak}
              onOpen={() => navigation.navigate('Skill', { skill: weak.skill })}
            />
          )}
          <FortnightCard {...overview.fortnight} />
          {overview.operations.map((row) => (
            <OperationCard
              key={row.op}
              row={row}
              onPress={() => navigation.navigate('Operation', { op: row.op })}
            />
          ))}
          <Text preset="caption" tone="quietText">
            A trend compares workouts at one level. Accuracy and speed cover the last{' '}
            {FIGURES_WINDOW} answers from every level and kind of round, so harder tasks slow them.
          </Text>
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
