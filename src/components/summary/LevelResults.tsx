import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Group } from '@/components/shared/Group';
import { Icon } from '@/components/shared/Icon';
import { OperationBadge } from '@/components/shared/OperationBadge';
import { Spread } from '@/components/shared/Spread';
import { Tappable } from '@/components/shared/Tappable';
import { Text } from '@/components/shared/Text';
import { useIsTall } from '@/hooks/useIsTall';
import type { LevelResult } from '@/services/overviews/roundSummary';
import { levelResultWords, unchangedWords } from '@/services/overviews/summaryWords';
import { spokenMath } from '@/services/tasks/taskWords';
import { RADIUS, SPACE } from '@/theme';

const isGain = ({ from, to, standing }: LevelResult) => to > from || !!standing?.isNewBest;
const isNews = (result: LevelResult) => isGain(result) || result.to < result.from;

function ResultRow({ result }: { result: LevelResult }) {
  const { headline, spokenHeadline, reason } = levelResultWords(result);
  const { op, from, to } = result;
  const isLarge = useIsTall() && isNews(result);
  return (
    <Group
      sentence={`${spokenHeadline}. ${spokenMath(reason)}`}
      style={[styles.row, isLarge && styles.large]}
    >
      <OperationBadge op={op} size={isLarge ? 40 : isNews(result) ? 32 : 24} />
      <View style={styles.words}>
        <Spread style={styles.headline}>
          <Text preset={isLarge ? 'strong' : 'label'} tone={isGain(result) ? 'right' : 'text'}>
            {headline}
          </Text>
          {to > from && <Icon name="up" size={16} tone="right" />}
        </Spread>
        <Text preset={isLarge ? 'small' : 'caption'} tone="quietText">
          {reason}
        </Text>
      </View>
    </Group>
  );
}

function Unchanged({ results }: { results: readonly LevelResult[] }) {
  const [open, setOpen] = useState(false);
  const words = unchangedWords(results);
  return (
    <>
      <Tappable
        label={words}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.fold}
      >
        <Text preset="small" tone="quietText" style={styles.words}>
          {words}
        </Text>
        <Icon name={open ? 'collapse' : 'expand'} size={20} tone="quietText" />
      </Tappable>
      {open && results.map((result) => <ResultRow key={result.op} result={result} />)}
    </>
  );
}

interface Props {
  results: readonly LevelResult[];
  /** What follows from the changes, shown right under them. */
  children: ReactNode;
}

/** What changed stands out, and what stayed folds into one quiet row. */
export function LevelResults({ results, children }: Props) {
  const unchanged = results.filter((result) => !isNews(result));
  return (
    <Card style={styles.card}>
      {results.filter(isNews).map((result) => (
        <ResultRow key={result.op} result={result} />
      ))}
      {children}
      {unchanged.length > 0 && <Unchanged results={unchanged} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md - SPACE.xs, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  large: { gap: SPACE.md - SPACE.xs, paddingVertical: SPACE.xs },
  headline: { justifyContent: 'flex-start', columnGap: SPACE.xs },
  words: { flex: 1 },
  fold: {
    flexDirection: 'row',
    minHeight: 44,
    margin: -SPACE.sm,
    marginTop: -6,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
