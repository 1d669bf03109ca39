import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/Button';
import { Group } from '@/components/shared/Card';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Text } from '@/components/shared/Text';
import { SPACE } from '@/theme';

interface Props {
  /** Tasks done, or seconds left. */
  count: number;
  outOf: number;
  /** Given in sprints only. */
  score: number | null;
  onBack(): void;
}

export const RoundHeader = memo(function RoundHeader({ count, outOf, score, onBack }: Props) {
  const isSprint = score !== null;
  return (
    <View style={styles.header}>
      <IconButton icon="back" label="Back" onPress={onBack} />
      <View style={styles.bar}>
        <ProgressBar fraction={count / outOf} />
      </View>
      <Group
        style={styles.counts}
        sentence={
          isSprint ? `${count} seconds left, ${score} right` : `${count} of ${outOf} answered`
        }
      >
        <Text preset="strong" fixedSize={isSprint ? 20 : 16} testID="round-progress">
          {isSprint ? `${count} s` : `${count}/${outOf}`}
        </Text>
        {isSprint && (
          <Text tone="quietText" fixedSize={12}>
            {score} right
          </Text>
        )}
      </Group>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.xs,
    paddingLeft: SPACE.xs,
  },
  bar: { flex: 1 },
  // A fixed cell, because Lexend's digits differ in width.
  counts: { width: 60, marginRight: SPACE.md, alignItems: 'flex-end' },
});
