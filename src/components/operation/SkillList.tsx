import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Spread } from '@/components/shared/Spread';
import { Tappable } from '@/components/shared/Tappable';
import { Heading, Text } from '@/components/shared/Text';
import type { SkillRow } from '@/services/focus/skillRows';
import type { SkillId } from '@/services/skills/skillIds';
import { SKILL_WORDS } from '@/services/skills/skillWords';
import { RADIUS, SPACE } from '@/theme';

function Row({ skill, share, isFocus, onOpen }: SkillRow & { onOpen(): void }) {
  const { name } = SKILL_WORDS[skill];
  const note = isFocus ? 'Your focus' : share === null ? 'Few answers' : null;
  return (
    <Tappable label={note ? `${name}. ${note}` : name} onPress={onOpen} style={styles.row}>
      <View style={styles.words}>
        <Spread>
          <Text preset="small">{name}</Text>
          {note && (
            <Text preset="caption" tone={isFocus ? 'accent' : 'quietText'}>
              {note}
            </Text>
          )}
        </Spread>
        {share !== null && <ProgressBar fraction={share} />}
      </View>
      <Icon name="forward" size={16} tone="quietText" />
    </Tappable>
  );
}

interface Props {
  skills: readonly SkillRow[];
  onOpen(skill: SkillId): void;
}

export function SkillList({ skills, onOpen }: Props) {
  return (
    <Card style={styles.card}>
      <Heading preset="strong">Skills, by room to improve</Heading>
      {skills.map((row) => (
        <Row key={row.skill} {...row} onOpen={() => onOpen(row.skill)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACE.sm },
  row: {
    flexDirection: 'row',
    gap: SPACE.sm,
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1, gap: SPACE.xs },
});
