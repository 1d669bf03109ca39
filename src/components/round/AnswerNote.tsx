import { StyleSheet } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useRound } from '@/hooks/useRound';
import { answerTo } from '@/services/round/questions';
import { hintFor } from '@/services/round/roundWords';
import { useTrainer } from '@/store/trainerStore';

interface Props {
  height: number;
  isTight: boolean;
}

/** The correct answer after a miss, or else a hint if one is due. */
export function AnswerNote({ height, isTight }: Props) {
  const correction = useRound(({ phase, question }) =>
    phase === 'wrong' ? answerTo(question) : null
  );
  const hint = useRound(hintFor);
  // A tight window has no other place for it.
  const warns = useTrainer(({ saveFailed }) => isTight && saveFailed);
  const fixedSize = isTight ? 14 : undefined;

  if (correction !== null) {
    const lineHeight = Math.min(40, height);
    return (
      <Text fixedSize={16} style={{ lineHeight }}>
        Correct:{' '}
        <Text preset="strong" fixedSize={Math.floor(lineHeight * 0.8)}>
          {correction}
        </Text>
      </Text>
    );
  }
  if (warns) {
    return (
      <Text role="alert" aria-live="polite" fixedSize={fixedSize} tone="wrong">
        Could not save. Trying again.
      </Text>
    );
  }
  if (!hint) return null;
  return (
    <Text preset="small" fixedSize={fixedSize} tone="quietText" centered style={styles.hint}>
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({ hint: { flexShrink: 0 } });
