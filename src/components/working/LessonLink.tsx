import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Text } from '@/components/shared/Text';
import type { TrickId } from '@/services/tasks/task';
import { lessonFor } from '@/services/tricks/lessons';
import { RADIUS, SPACE } from '@/theme';

export function LessonLink({ trickId }: { trickId: TrickId }) {
  const navigation = useNavigation();
  const label = `Lesson: ${lessonFor(trickId).title}`;
  return (
    <Tappable
      label={label}
      onPress={() => navigation.navigate('Lesson', { trickId })}
      style={styles.link}
    >
      <Text preset="label" tone="accent" style={styles.words}>
        {label}
      </Text>
      <Icon name="forward" size={20} tone="accent" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // Its words line up with the steps, and its touch area reaches into the card's padding.
  link: {
    flexDirection: 'row',
    gap: SPACE.sm,
    margin: -SPACE.sm,
    marginTop: -SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1 },
});
