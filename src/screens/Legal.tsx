import { Page } from '@/components/shared/Page';
import { Text } from '@/components/shared/Text';
import type { ScreenProps } from '@/navigation/routes';
import { LEGAL_TEXTS } from '@/services/billing/legalTexts';

export function Legal({ navigation, route }: ScreenProps<'Legal'>) {
  const { title, paragraphs } = LEGAL_TEXTS[route.params.topic];
  return (
    <Page title={title} onBack={navigation.goBack}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Page>
  );
}
