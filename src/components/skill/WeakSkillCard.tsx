import { View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Text } from '@/components/shared/Text';
import type { Finding } from '@/services/focus/diagnosis';
import { evidenceWords } from '@/services/focus/skillWords';
import { SKILLS } from '@/services/skills/skills';
import { SPACE, themedStyles } from '@/theme';
import { SkillBadges } from './SkillBadges';

/** "Work on this": the weak skill and the evidence. The whole card is its button. */
export function WeakSkillCard({ finding, onOpen }: { finding: Finding; onOpen(): void }) {
  const styles = useStyles();
  const { name } = SKILLS[finding.skill];
  const evidence = evidenceWords(finding);
  return (
    <Tappable
      testID="weak-skill"
      label={`Work on this. ${name}: ${evidence}`}
      onPress={onOpen}
      style={styles.card}
    >
      <View style={styles.head}>
        <Text preset="label" tone="accent" style={styles.label}>
          Work on this
        </Text>
        <SkillBadges skill={finding.skill} />
        <Icon name="forward" size={20} tone="quietText" />
      </View>
      <Text preset="heading">{name}</Text>
      <Text preset="small" tone="quietText">
        {evidence}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, alignItems: 'stretch', padding: SPACE.md, gap: SPACE.xs },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { flex: 1 },
}));
