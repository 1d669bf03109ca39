import { View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Figure } from '@/components/shared/Figure';
import { Group } from '@/components/shared/Group';
import { Spread } from '@/components/shared/Spread';
import { Text } from '@/components/shared/Text';
import { ValueRow } from '@/components/shared/ValueRow';
import { useIsTall } from '@/hooks/useIsTall';
import { counted, inSeconds } from '@/services/numbers/numberWords';
import type { RoundSummary } from '@/services/overviews/roundSummary';
import { goalWords, MIDNIGHT_WORDS, newsWords, praiseFor } from '@/services/overviews/summaryWords';
import { RADIUS, SPACE, themedStyles } from '@/theme';

/** The answers in their order: a miss is hollow. */
function AnswerStrip({ answered }: Pick<RoundSummary, 'answered'>) {
  const styles = useStyles();
  return (
    <View style={[styles.strip, answered.length > 40 && styles.tight]}>
      {answered.map(({ id, correct }) => (
        <View key={id} style={[styles.answer, correct ? styles.right : styles.wrong]} />
      ))}
    </View>
  );
}

export function Scoreboard({ summary }: { summary: RoundSummary }) {
  const styles = useStyles();
  const isTall = useIsTall();
  const { session, answered, meanMs, skipped, workout, sprint } = summary;
  const { rightCount, totalCount } = session;
  const goal = goalWords(summary);
  const praise = praiseFor(summary);
  return (
    <>
      <View style={styles.board}>
        <Spread>
          <Group sentence={`${rightCount} of ${totalCount} right`}>
            <Text preset={isTall || !workout ? 'hero' : 'figure'} testID="summary-score">
              {rightCount}/{totalCount}
            </Text>
          </Group>
          <Spread style={styles.figures}>
            <Figure value={inSeconds(meanMs)} label="mean time" />
            {workout && <Figure value={counted(workout.streak, 'day')} label="streak" />}
          </Spread>
        </Spread>
        {!workout && <AnswerStrip answered={answered} />}
        <Spread>
          {praise && (
            <Text preset="label" tone="right">
              {praise}
            </Text>
          )}
          {workout?.news && (
            <Text preset="label" tone="accent" testID="summary-news">
              {newsWords(workout.news)}
            </Text>
          )}
          {workout?.midnight && (
            <Text preset="small" tone="quietText">
              {MIDNIGHT_WORDS[workout.midnight]}
            </Text>
          )}
          {goal && (
            <Text preset="small" tone="quietText">
              {goal}
            </Text>
          )}
        </Spread>
      </View>
      {sprint && (
        <Card>
          <ValueRow label="Score" value={String(rightCount)} />
          <ValueRow label="Best" value={String(sprint.best)} />
          <ValueRow label="Skipped" value={String(skipped)} />
        </Card>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  board: { gap: SPACE.xs, marginTop: -SPACE.xs, marginBottom: -SPACE.xs },
  figures: { columnGap: SPACE.md, maxWidth: '100%' },
  strip: { flexDirection: 'row', gap: 3, marginBottom: SPACE.xs },
  tight: { gap: 0 },
  answer: { flex: 1, height: 8, borderRadius: RADIUS.pill },
  right: { backgroundColor: colors.mark },
  wrong: { borderWidth: 2, borderColor: colors.wrong },
}));
