import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Heading, Text } from '@/components/shared/Text';
import { figureWords } from '@/services/focus/skillWords';
import type { SkillStanding } from '@/services/focus/standings';
import type { SkillId } from '@/services/skills/skillIds';
import { RADIUS, SPACE } from '@/theme';

function standingWords(standing: SkillStanding): string {
  if (standing.isRanked) return figureWords(standing);
  return standing.answered ? 'Too few answers to rank' : 'No recent answers';
}

interface Props {
  skills: readonly SkillStanding[];
  onOpen(skill: SkillId): void;
}

export const SkillList = ({ skills, onOpen }: Props) => (
  <Card style={styles.card}>
    <Heading preset="strong">{skills[1]?.isRanked ? 'Skills, strongest first' : 'Skills'}</Heading>
    {skills.map((standing) => (
      <Tappable
        key={standing.skill}
        label={`${standing.name}: ${standingWords(standing)}${standing.isWeak ? '. Work on this' : ''}`}
        onPress={() => onOpen(standing.skill)}
        style={styles.row}
      >
        <View style={styles.words}>
          <Text preset={standing.isRanked ? 'label' : 'small'}>{standing.name}</Text>
          <Text preset="caption" tone="quietText">
            {standingWords(standing)}
          </Text>
          {standing.isWeak && (
            <Text preset="caption" tone="accent">
              Work on this
            </Text>
          )}
        </View>
        <Icon name="forward" size={16} tone="quietText" />
      </Tappable>
    ))}
    {skills[1]?.isRanked && (
      <Text preset="caption" tone="quietText" style={styles.note}>
        Ranked by misses and by time, allowing for how hard the tasks were.
      </Text>
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACE.sm },
  row: {
    flexDirection: 'row',
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  note: { marginVertical: SPACE.sm },
  words: { flex: 1, alignItems: 'flex-start' },
});
