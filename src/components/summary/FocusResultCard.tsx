import { View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { ComparisonBars } from '@/components/shared/ComparisonBars';
import { Heading, Text } from '@/components/shared/Text';
import type { FocusResult } from '@/services/focus/focusFigures';
import { resultBars } from '@/services/focus/focusWords';
import { SKILL_WORDS } from '@/services/skills/skillWords';

/** Figures and no verdict: a skill is picked on its worst days, and looks better later by chance. */
export const FocusResultCard = ({ result }: { result: FocusResult }) => (
  <Card testID="focus-result">
    <View>
      <Text preset="label" tone="quietText">
        Your focus has ended
      </Text>
      <Heading preset="strong">
        {SKILL_WORDS[result.skill].name}, level {result.level}
      </Heading>
    </View>
    <ComparisonBars bars={resultBars(result)} />
  </Card>
);
