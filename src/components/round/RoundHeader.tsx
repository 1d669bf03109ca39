import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { BackButton } from '@/components/shared/Button';
import { Group } from '@/components/shared/Group';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Text } from '@/components/shared/Text';
import { useRound } from '@/hooks/useRound';
import { isSprint, SPRINT_MS, type Round } from '@/services/round/roundMachine';
import { SPACE } from '@/theme';

interface Counts {
  /** Tasks done, or seconds left. */
  count: number;
  outOf: number;
  /** Given in sprints only. */
  score?: number;
}

const countsOf = (round: Round): Counts =>
  isSprint(round)
    ? { count: round.secondsLeft, outOf: SPRINT_MS / 1000, score: round.score }
    : { count: round.decided, outOf: round.length };

function Meter({ isTight }: { isTight: boolean }) {
  const { count, outOf, score } = useRound(useShallow(countsOf));
  const hasClock = score !== undefined;
  const held = (size: number) => (isTight ? size : undefined);
  return (
    <>
      <View style={styles.bar}>
        <ProgressBar fraction={count / outOf} />
      </View>
      <Group
        style={styles.counts}
        sentence={
          hasClock ? `${count} seconds left, ${score} right` : `${count} of ${outOf} answered`
        }
      >
        <Text
          preset={hasClock ? 'heading' : 'strong'}
          fixedSize={held(hasClock ? 20 : 16)}
          testID="round-progress"
        >
          {hasClock ? `${count} s` : `${count}/${outOf}`}
        </Text>
        {hasClock && (
          <Text preset="caption" fixedSize={held(12)} tone="quietText">
            {score} right
          </Text>
        )}
      </Group>
    </>
  );
}

export const RoundHeader = ({ isTight, onBack }: { isTight: boolean; onBack(): void }) => (
  <View style={styles.header}>
    <BackButton onPress={onBack} />
    <Meter isTight={isTight} />
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.xs,
    paddingLeft: SPACE.xs,
  },
  bar: { flex: 1 },
  // Wider than its text, because Lexend's digits differ in width.
  counts: { minWidth: 60, paddingLeft: SPACE.xs, marginRight: SPACE.md, alignItems: 'flex-end' },
});
