import { Card } from '@/components/shared/Card';
import { Text } from '@/components/shared/Text';
import { periodWords } from '@/services/billing/accessWords';
import type { Offer } from '@/services/billing/billingService';

interface Props {
  status: string;
  offer: Offer | null;
  showsTrial: boolean;
}

export function OfferCard({ status, offer, showsTrial }: Props) {
  return (
    <Card>
      <Text preset="label" tone="accent">
        {status}
      </Text>
      {offer && <Text preset="title">{offer.price} per month</Text>}
      {showsTrial && offer?.trial && <Text>Free for the first {periodWords(offer.trial)}</Text>}
      <Text preset="small" tone="quietText">
        Mental Math Training, monthly: the daily workout, practice, sprints and trick rounds. Your
        progress and the lessons stay open without it.
      </Text>
    </Card>
  );
}
