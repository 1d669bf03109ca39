import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Group } from '@/components/shared/Group';
import { Icon } from '@/components/shared/Icon';
import { Spread } from '@/components/shared/Spread';
import { Text } from '@/components/shared/Text';
import type { NextStepOverview } from '@/services/overviews/nextStepOverview';
import type { RoundRequest } from '@/services/planning/roundRequest';
import { SPACE } from '@/theme';

interface Props {
  step: NextStepOverview;
  onStart(request: RoundRequest): void;
  onSwap(): void;
  /** Another button on the screen is the main one. */
  isQuiet?: boolean;
  /** More about why, where there is room for it. */
  children?: ReactNode;
}

const Ticked = ({ what }: NextStepOverview) => (
  <Group sentence={`Next step done: ${what}`} style={styles.ticked}>
    <Icon name="check" tone="right" />
    <View style={styles.words}>
      <Text preset="strong">{what}</Text>
      <Text preset="small" tone="quietText">
        Done. That is all for today.
      </Text>
    </View>
  </Group>
);

/** The one thing to do after the workout. It stands inside a card. */
export function NextStepOffer({ step, onStart, onSwap, isQuiet, children }: Props) {
  if (step.done) return <Ticked {...step} />;
  return (
    <>
      <View>
        <Spread>
          <Text preset="label" tone="quietText">
            Next step
          </Text>
          <Button label="Something else" look="inline" onPress={onSwap} />
        </Spread>
        <View accessible>
          <Text preset="pageTitle">{step.what}</Text>
          <Text preset="small" tone="quietText">
            {step.why}
          </Text>
        </View>
      </View>
      {children}
      <Button
        label={step.action}
        look={isQuiet ? 'tinted' : 'primary'}
        onPress={() => onStart(step.request)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ticked: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
