import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfferCard } from '@/components/paywall/OfferCard';
import { PaywallFooter } from '@/components/paywall/PaywallFooter';
import { Announcer } from '@/components/shared/Announcer';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { Spread } from '@/components/shared/Spread';
import { Text } from '@/components/shared/Text';
import { useRecords } from '@/hooks/useRecords';
import { useStartRound } from '@/hooks/useStartRound';
import type { ScreenProps } from '@/navigation/routes';
import { accessWords } from '@/services/billing/accessWords';
import { grantsAccess } from '@/services/billing/billingService';
import { LEGAL_TITLES } from '@/services/billing/legalTexts';
import { chargeWords, resultWords } from '@/services/billing/paywallWords';
import { currentMoment } from '@/services/device/clock';
import { trainer, useTrainer } from '@/store/trainerStore';
import { SPACE } from '@/theme';

export function Paywall({ navigation, route: { params } }: ScreenProps<'Paywall'>) {
  const { records, now } = useRecords();
  const billing = useTrainer((state) => state.billing);
  const { loadOffer, leavePaywall, buySubscription, restorePurchases, manageSubscription } =
    trainer();
  const startRound = useStartRound();
  const inView = useIsFocused();
  const { offer, isBusy, isDemo } = billing;
  const hasAccess = grantsAccess(records.Entitlement);

  // Before the first paint, so that nothing of an earlier visit shows.
  useLayoutEffect(() => {
    if (!inView) return;
    void loadOffer();
    return leavePaywall;
  }, [inView, loadOffer, leavePaywall]);
  useEffect(() => {
    if (hasAccess && inView && params.wanted) startRound(params.wanted);
  }, [hasAccess, inView, params.wanted, startRound]);

  function mainAction() {
    if (!offer) return isBusy ? null : { label: 'Try again', onPress: loadOffer };
    if (hasAccess) return null;
    return { label: offer.trial ? 'Start free trial' : 'Subscribe', onPress: buySubscription };
  }

  const action = mainAction();
  // The round that was asked for is answer enough.
  const message = hasAccess && params.wanted ? null : resultWords(billing);
  const charge = chargeWords(records.Entitlement, offer, currentMoment());

  return (
    <Page
      title="Subscription"
      onBack={navigation.goBack}
      testID="paywall"
      footer={(isBusy || message || action) && <PaywallFooter {...{ isBusy, message, action }} />}
    >
      <OfferCard
        status={billing.isPending ? 'Waiting for approval' : accessWords(records.Entitlement, now)}
        offer={offer}
        showsTrial={!hasAccess}
      />
      {isDemo && <Text preset="label">Demo store, nothing is charged</Text>}
      {charge && (
        <Text preset="small" tone="quietText">
          {charge}
        </Text>
      )}
      <Spread style={styles.links}>
        <View style={styles.column}>
          <Button label="Restore" look="quiet" disabled={isBusy} onPress={restorePurchases} />
          <Button label="Manage subscription" look="quiet" onPress={manageSubscription} />
        </View>
        <View style={styles.column}>
          {(['terms', 'privacy'] as const).map((topic) => (
            <Button
              key={topic}
              label={LEGAL_TITLES[topic]}
              look="quiet"
              onPress={() => navigation.navigate('Legal', { topic })}
            />
          ))}
        </View>
      </Spread>
      <Announcer words={message ?? ''} />
    </Page>
  );
}

const styles = StyleSheet.create({
  // Down by the footer, where their results show. Only edge to edge do two columns fit a small phone.
  links: { marginTop: 'auto', marginHorizontal: -SPACE.md, columnGap: 0 },
  column: { flexGrow: 1, maxWidth: '100%' },
});
