import { useState } from 'react';
import { StreakTiles } from '@/components/progress/StreakTiles';
import { Page } from '@/components/shared/Page';
import { Text } from '@/components/shared/Text';
import { MonthCard } from '@/components/streaks/MonthCard';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { dayOf } from '@/services/calendar/days';
import { monthOverview } from '@/services/overviews/monthOverview';
import { streakToShow } from '@/services/streak/workoutDay';

export function Streaks({ navigation }: ScreenProps<'Streaks'>) {
  const { records, now } = useRecords();
  const today = dayOf(now);
  const [shown, show] = useState(today);
  return (
    <Page title="Streaks" onBack={navigation.goBack}>
      <StreakTiles {...streakToShow(records, now)} />
      <MonthCard month={monthOverview(records.DayStat, shown, today)} today={today} onTurn={show} />
      <Text preset="small" tone="quietText" centered>
        A day counts for the streak when its workout is finished.
      </Text>
    </Page>
  );
}
