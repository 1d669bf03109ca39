import { useIsFocused } from '@react-navigation/native';
import { AccessBanner } from '@/components/home/AccessBanner';
import { Shortcuts } from '@/components/home/Shortcuts';
import { StreakHero } from '@/components/home/StreakHero';
import { WorkoutCard } from '@/components/home/WorkoutCard';
import { IconButton } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { useRecords } from '@/hooks/useRecords';
import { useStartRound } from '@/hooks/useStartRound';
import type { ScreenProps } from '@/navigation/routes';
import { bannerWords } from '@/services/billing/accessWords';
import { dayOf } from '@/services/calendar/days';
import { currentLevels } from '@/services/levels/levelRule';
import { statsEnding } from '@/services/statistics/dayFigures';
import { shownStreak } from '@/services/workout/streak';
import { workoutToday } from '@/services/workout/workoutDay';

export function Home({ navigation }: ScreenProps<'Home'>) {
  const { records, now } = useRecords();
  const startRound = useStartRound();
  const inView = useIsFocused();
  const today = dayOf(now);
  const workout = workoutToday(records, now);
  const banner = bannerWords(records.Entitlement, now);

  return (
    <Page
      title="Mental Math"
      action={
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <StreakHero
        streak={shownStreak(records.Streak, today)}
        doneToday={workout.done}
        week={statsEnding(records.DayStat, today, 7)}
        inView={inView}
      />
      <WorkoutCard
        workout={workout}
        levels={currentLevels(records.OperationLevel)}
        onStart={() => startRound({ kind: 'daily' })}
        onOpenSummary={(sessionId) => navigation.navigate('Summary', { sessionId })}
      />
      <Shortcuts onOpen={(screen) => navigation.navigate(screen)} />
      {banner && <AccessBanner words={banner} onPress={() => navigation.navigate('Paywall', {})} />}
    </Page>
  );
}
