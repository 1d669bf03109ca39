import { useState } from 'react';
import { StreakTiles } from '@/components/progress/StreakTiles';
import { Page } from '@/components/shared/Page';
import { Text } from '@/components/shared/Text';
import { CalendarCard } from '@/components/streaks/CalendarCard';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { dayOf } from '@/services/calendar/days';
import { firstWeekday } from '@/services/device/firstWeekday';
import { calendarOverview } from '@/services/overviews/calendarOverview';
import { streakToShow } from '@/services/streak/workoutDay';

export function Streaks({ navigation }: ScreenProps<'Streaks'>) {
  const { records, now } = useRecords();
  const today = dayOf(now);
  const [page, setPage] = useState(0);
  const calendar = calendarOverview(records.DayStat, page, today, firstWeekday());
  return (
    <Page title="Streaks" onBack={navigation.goBack}>
      <StreakTiles {...streakToShow(records, now)} />
      <CalendarCard calendar={calendar} today={today} onTurn={(by) => setPage(page + by)} />
      <Text preset="small" tone="quietText" centered>
        A day counts for the streak when its workout is finished.
      </Text>
    </Page>
  );
}
