import { useMemo } from 'react';
import { FortnightCard } from '@/components/progress/FortnightCard';
import { JourneyCard } from '@/components/progress/JourneyCard';
import { MilestoneCard } from '@/components/progress/MilestoneCard';
import { OperationCard } from '@/components/progress/OperationCard';
import { StreakTiles } from '@/components/progress/StreakTiles';
import { BelowFold } from '@/components/shared/BelowFold';
import { Message } from '@/components/shared/Message';
import { Page } from '@/components/shared/Page';
import { FocusCard } from '@/components/skill/FocusCard';
import { useRecords } from '@/hooks/useRecords';
import { useStartRound } from '@/hooks/useStartRound';
import type { ScreenProps } from '@/navigation/routes';
import { dayOf } from '@/services/calendar/days';
import { progressOverview } from '@/services/overviews/progressOverview';

export function Progress({ navigation }: ScreenProps<'Progress'>) {
  const { records, now } = useRecords();
  const today = dayOf(now);
  const startRound = useStartRound();
  const overview = useMemo(() => progressOverview(records, now), [records, now]);
  const focus = overview?.focus;

  return (
    <Page title="Progress" onBack={navigation.goBack}>
      {overview ? (
        <>
          <StreakTiles {...overview.streak} onOpen={() => navigation.navigate('Streaks')} />
          <FortnightCard {...overview.fortnight} />
          <JourneyCard journey={overview.journey} today={today} />
          <BelowFold>
            {focus && (
              <FocusCard
                focus={focus}
                onOpen={() => navigation.navigate('Skill', { skill: focus.skill })}
              />
            )}
            <MilestoneCard
              {...overview.milestones}
              today={today}
              onOpen={() => navigation.navigate('Milestones')}
            />
            {overview.operations.map((row) => (
              <OperationCard
                key={row.op}
                row={row}
                today={today}
                onPress={() => navigation.navigate('Operation', { op: row.op })}
              />
            ))}
          </BelowFold>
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
