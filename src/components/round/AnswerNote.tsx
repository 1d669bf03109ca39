import { StyleSheet } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useRound } from '@/hooks/useRound';
import { hintFor } from '@/services/round/roundWords';

/** The correct answer after a miss, or else a hint if one is due. */
export function AnswerNote() {
  const correction = useRound(({ phase, task }) => (phase === 'wrong' ? task.answer : null));
  const hint = useRound(hintFor);

  if (correction !== null) {
    return (
      <Text fixedSize={16} style={styles.correction}>
        Correct:{' '}
        <Text preset="strong" fixedSize={32}>
          {correction}
        </Text>
      </Text>
    );
  }
  if (!hint) return null;
  return (
    <Text preset="small" tone="quietText" centered style={styles.hint}>
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  correction: { lineHeight: 40 },
  hint: { flexShrink: 0 },
});
