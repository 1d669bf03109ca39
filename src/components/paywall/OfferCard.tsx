import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import type { Offer } from '@/services/billing/billingService';
import { BENEFITS, periodWords } from '@/services/billing/paywallWords';
import { SPACE } from '@/theme';

interface Props {
  status: string;
  offer: Offer | null;
  showsTrial: boolean;
}

export function OfferCard({ status, offer, showsTrial }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.price}>
        <Text preset="label" tone="accent">
          {status}
        </Text>
        {offer && <Text preset="title">{offer.price} per month</Text>}
        {showsTrial && offer?.trial && (
          <Text tone="quietText">Free for the first {periodWords(offer.trial)}</Text>
        )}
      </View>
      <View role="list" style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} role="listitem" style={styles.benefit}>
            <Icon name="check" tone="right" />
            <Text>{benefit}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  price: { gap: SPACE.xs },
  benefits: { gap: SPACE.sm },
  benefit: { flexDirection: 'row', gap: SPACE.sm },
});
