import { StyleSheet, View } from 'react-native';
import { TappableCard } from '@/components/shared/Card';
import { ComparisonBars, spokenBars } from '@/components/shared/ComparisonBars';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { focusDayWords, reasonBars } from '@/services/focus/focusWords';
import type { Focus } from '@/services/records/records';
import { SKILL_WORDS } from '@/services/skills/skillWords';

export function FocusCard({ focus, onOpen }: { focus: Focus; onOpen(): void }) {
  const { name } = SKILL_WORDS[focus.skill];
  const day = focusDayWords(focus);
  const bars = reasonBars(focus);
  const label = `${day}. ${name}. ${spokenBars(bars)}`;
  return (
    <TappableCard testID="weak-skill" label={label} onPress={onOpen}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text preset="label" tone="accent">
            {day}
          </Text>
          <Text preset="heading">{name}</Text>
        </View>
        <Icon name="forward" size={20} tone="quietText" />
      </View>
      <ComparisonBars bars={bars} />
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, alignItems: 'flex-start' },
});
