import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { OfferCard } from '@/components/paywall/OfferCard';
import { StoreStatus } from '@/components/paywall/StoreStatus';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { Spread } from '@/components/shared/Spread';
import { Text } from '@/components/shared/Text';
import { useRecords } from '@/hooks/useRecords';
import { useStartRound } from '@/hooks/useStartRound';
import type { ScreenProps } from '@/navigation/routes';
import { accessWords, renewalWords } from '@/services/billing/accessWords';
import { grantsAccess } from '@/services/billing/billingService';
import { LEGAL_TEXTS } from '@/services/billing/legalTexts';
import { trainer, useTrainer } from '@/store/trainerStore';

export function Paywall({ navigation, route: { params } }: ScreenProps<'Paywall'>) {
  const { records, now } = useRecords();
  const [offer, busy, message] = useTrainer(
    useShallow((s) => [s.offer, s.isAtStore, s.storeMessage] as const)
  );
  const { isDemoStore, loadOffer, buySubscription, restorePurchases, manageSubscription } =
    trainer();
  const startRound = useStartRound();
  const hasAccess = grantsAccess(records.Entitlement);
  const inView = useIsFocused();

  useEffect(() => void loadOffer(), [loadOffer]);
  useEffect(() => {
    if (hasAccess && inView && params.wanted) startRound(params.wanted);
  }, [hasAccess, inView, params.wanted, startRound]);

  return (
    <Page title="Subscription" onBack={navigation.goBack} testID="paywall">
      <OfferCard
        status={accessWords(records.Entitlement, now)}
        offer={offer}
        showsTrial={!hasAccess}
      />
      {!hasAccess && offer && (
        <Button
          label={offer.trial ? 'Start free trial' : 'Subscribe'}
          disabled={busy}
          onPress={buySubscription}
        />
      )}
      <StoreStatus busy={busy} message={message} isDemo={isDemoStore} />
      {!offer && !busy && <Button label="Try again" onPress={loadOffer} />}
      {offer && (
        <Text preset="small" tone="quietText">
          {renewalWords(offer)}
        </Text>
      )}
      <Button label="Restore" look="secondary" disabled={busy} onPress={restorePurchases} />
      <Button label="Manage subscription" look="secondary" onPress={manageSubscription} />
      <Spread>
        {(['terms', 'privacy'] as const).map((topic) => (
          <Button
            key={topic}
            label={LEGAL_TEXTS[topic].title}
            look="quiet"
            onPress={() => navigation.navigate('Legal', { topic })}
          />
        ))}
      </Spread>
    </Page>
  );
}
