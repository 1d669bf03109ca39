import { useIsFocused } from '@react-navigation/native';
import { AccessBanner } from '@/components/home/AccessBanner';
import { Shortcuts } from '@/components/home/Shortcuts';
import { StreakHero } from '@/components/home/StreakHero';
import { WorkoutCard } from '@/components/home/WorkoutCard';
import { NextStepOffer } from '@/components/nextStep/NextStepOffer';
import { IconButton } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { useNextStepActions } from '@/hooks/useNextStepActions';
import { useRecords } from '@/hooks/useRecords';
import { useStartRound } from '@/hooks/useStartRound';
import type { ScreenProps } from '@/navigation/routes';
import { bannerWords } from '@/services/billing/accessWords';
import { homeOverview } from '@/services/overviews/homeOverview';

export function Home({ navigation }: ScreenProps<'Home'>) {
  const { records, now } = useRecords();
  const startRound = useStartRound();
  const stepActions = useNextStepActions();
  const inView = useIsFocused();
  const overview = homeOverview(records, now);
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
      <StreakHero {...overview} inView={inView} />
      <WorkoutCard
        {...overview}
        onOpenOperation={(op) => navigation.navigate('Operation', { op })}
        onStart={() => startRound({ kind: 'daily' })}
        onOpenSummary={(sessionId) => navigation.navigate('Summary', { sessionId })}
      >
        {overview.nextStep && <NextStepOffer step={overview.nextStep} {...stepActions} />}
      </WorkoutCard>
      <Shortcuts onOpen={(screen) => navigation.navigate(screen)} />
      {banner && <AccessBanner words={banner} onPress={() => navigation.navigate('Paywall', {})} />}
    </Page>
  );
}
