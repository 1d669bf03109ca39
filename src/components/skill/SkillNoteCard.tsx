import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import type { SkillNote } from '@/services/focus/skillNews';
import { SPACE } from '@/theme';

/** How a round on one skill went, or that a weak skill has recovered. */
export function SkillNoteCard({ note, recovered }: { note: SkillNote; recovered?: boolean }) {
  return (
    <Card testID={recovered ? 'recovered-skill' : 'practised-skill'} style={styles.card}>
      <View style={styles.head}>
        {recovered && <Icon name="check" tone="right" />}
        <Text preset="strong" tone={recovered ? 'right' : 'text'}>
          {note.headline}
        </Text>
      </View>
      {note.sentences.map((sentence) => (
        <Text key={sentence} preset="small" tone="quietText">
          {sentence}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
