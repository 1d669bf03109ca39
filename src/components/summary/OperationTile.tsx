import { View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { OperationBadge } from '@/components/shared/OperationBadge';
import { Spread } from '@/components/shared/Spread';
import { Text } from '@/components/shared/Text';
import { useIsTall } from '@/hooks/useIsTall';
import { verdictWords } from '@/services/levels/levelWords';
import { timeAndGoal } from '@/services/overviews/summaryWords';
import type { LevelResult } from '@/services/overviews/workoutSummary';
import type { Operation } from '@/services/tasks/task';
import { RADIUS, themedStyles, usePalette } from '@/theme';
import { Tile } from './Tile';

/** Where the goal's tick stands on every tile's bar, in percent. */
const GOAL_AT = 60;

/** The time beyond the goal is grey. */
function TimeBar({ op, shareOfGoal }: { op: Operation; shareOfGoal: number }) {
  const styles = useStyles();
  const backgroundColor = usePalette()[op];
  const upTo = (most: number) => `${Math.min(most, GOAL_AT * shareOfGoal)}%` as const;
  return (
    <View style={styles.track}>
      <View style={[styles.time, { width: upTo(100) }]} />
      <View style={[styles.time, { width: upTo(GOAL_AT), backgroundColor }]} />
      <View style={styles.goal} />
    </View>
  );
}

/** One operation of a workout: its five answers, and its time against the goal. */
export function OperationTile({ result }: { result: LevelResult }) {
  const styles = useStyles();
  const isTall = useIsTall();
  const { op, from, to, right, answers, isNewBest } = result;
  const { headline, spokenHeadline, outlook } = verdictWords(result);
  const { name, ms, time, goalMs, goal } = timeAndGoal(result);
  const sentence =
    `${spokenHeadline}. ${right} of ${answers.length} right. ${isNewBest ? 'New best. ' : ''}` +
    `${name} ${time}, ${goal}. ${outlook}`;
  return (
    <Tile sentence={sentence}>
      <Spread style={styles.line}>
        <Text preset={isTall ? 'label' : 'tag'} tone={to > from ? 'right' : 'text'}>
          {headline}
        </Text>
        {to === from && (
          <Text preset="caption" tone="quietText">
            level {from}
          </Text>
        )}
      </Spread>
      <Spread style={styles.line}>
        {isTall && <OperationBadge op={op} size={24} />}
        <View style={styles.answers}>
          {answers.map((isRight, at) => (
            <Icon
              key={at}
              name={isRight ? 'check' : 'cross'}
              tone={isRight ? 'right' : 'wrong'}
              size={isTall ? 17 : 13}
            />
          ))}
        </View>
        {isNewBest && !isTall && (
          <Text preset="tag" tone="right">
            New best
          </Text>
        )}
      </Spread>
      <View>
        <Spread style={styles.times}>
          <Text preset={isTall ? 'heading' : 'label'}>{time}</Text>
          <Text preset="caption" tone="quietText">
            {goal}
          </Text>
        </Spread>
        <TimeBar op={op} shareOfGoal={ms / goalMs} />
      </View>
      {isTall && (isNewBest || outlook !== '') && (
        <Text preset={isNewBest ? 'tag' : 'caption'} tone={isNewBest ? 'right' : 'quietText'}>
          {isNewBest ? 'New best' : outlook}
        </Text>
      )}
    </Tile>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { columnGap: 3 },
  answers: { flexDirection: 'row' },
  times: { alignItems: 'baseline' },
  track: {
    height: 4,
    marginVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.hairline,
  },
  time: {
    position: 'absolute',
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.quietMark,
  },
  goal: {
    position: 'absolute',
    left: `${GOAL_AT}%`,
    top: -3,
    width: 2,
    height: 10,
    backgroundColor: colors.text,
  },
}));
