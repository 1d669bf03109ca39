import { Page } from '@/components/shared/Page';
import { Text } from '@/components/shared/Text';
import type { ScreenProps } from '@/navigation/routes';
import { LEGAL_TITLES, legalTexts } from '@/services/billing/legalTexts';
import { platformBilling } from '@/services/billing/platformBilling';

export function Legal({ navigation, route }: ScreenProps<'Legal'>) {
  const { topic } = route.params;
  return (
    <Page title={LEGAL_TITLES[topic]} onBack={navigation.goBack}>
      {legalTexts(platformBilling().name)[topic].map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Page>
  );
}
