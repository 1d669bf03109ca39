import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Group } from '@/components/shared/Group';
import { OperationBadge } from '@/components/shared/OperationBadge';
import { Spread } from '@/components/shared/Spread';
import { Heading, MathText, Text } from '@/components/shared/Text';
import { shortDate } from '@/services/calendar/dayNames';
import type { Day } from '@/services/calendar/days';
import { levelExample } from '@/services/levels/levelTable';
import { plural, withCommas } from '@/services/numbers/numberWords';
import { FIRST_LEVEL, type Journey } from '@/services/progress/journey';
import { changeWords } from '@/services/progress/trendWords';
import { OPERATIONS, type Level, type Operation } from '@/services/tasks/task';
import { OPERATION_WORDS, spokenMath, writtenTask } from '@/services/tasks/taskWords';
import { SPACE } from '@/theme';
import { LevelLadder } from './LevelLadder';
import { PaceBars } from './PaceBars';

const Total = ({ count, noun, isGain }: { count: number; noun: string; isGain?: boolean }) => (
  <View accessible>
    <Text preset="title" tone={isGain ? 'right' : 'text'}>
      {isGain && '+'}
      {withCommas(count)}
    </Text>
    <Text preset="caption" tone="quietText">
      {plural(count, noun)}
    </Text>
  </View>
);

function Climb({ op, level }: { op: Operation; level: Level }) {
  const hasClimbed = level > FIRST_LEVEL;
  const levels = hasClimbed ? `Level ${FIRST_LEVEL} → ${level}` : `Level ${level}`;
  const then = hasClimbed ? `${writtenTask(levelExample(op, FIRST_LEVEL))} → ` : '';
  const now = writtenTask(levelExample(op, level));
  const sentence = spokenMath(`${OPERATION_WORDS[op].name}. ${levels}: ${then}${now}`);
  return (
    <Group sentence={sentence.replaceAll(' →', ', now')} style={styles.climb}>
      <OperationBadge op={op} />
      <View style={styles.wide}>
        <Text preset="small" tone="quietText">
          <MathText preset="small" tone="quietText">
            {then}
          </MathText>
          <Text preset="strong">{now}</Text>
        </Text>
        <Spread>
          <View style={styles.ladder}>
            <LevelLadder op={op} level={level} />
          </View>
          <Text preset="tag" tone={op}>
            {levels}
          </Text>
        </Spread>
      </View>
    </Group>
  );
}

export function JourneyCard({ journey, today }: { journey: Journey; today: Day }) {
  const { firstDay, workouts, rightCount, levels, levelsGained, pace } = journey;
  return (
    <Card testID="journey" style={styles.card}>
      <View style={styles.part}>
        <Spread>
          <Heading>Since you started</Heading>
          <Text preset="small" tone="quietText">
            {shortDate(firstDay, today)}
          </Text>
        </Spread>
        <Spread style={styles.totals}>
          {levelsGained > 0 && <Total count={levelsGained} noun="level" isGain />}
          <Total count={workouts} noun="workout" />
          <Total count={rightCount} noun="right answer" />
        </Spread>
      </View>
      {pace && (
        <View style={styles.part}>
          <Spread>
            <Text preset="heading" tone={pace.change === 'faster' ? 'right' : 'text'}>
              {changeWords(pace)}
            </Text>
            <Text preset="caption" tone="quietText">
              at the same levels
            </Text>
          </Spread>
          <PaceBars
            comparison={pace}
            earlier={`From ${shortDate(pace.since, today)}`}
            later="Now"
          />
        </View>
      )}
      <View style={styles.part}>
        {OPERATIONS.map((op) => (
          <Climb key={op} op={op} level={levels[op]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md + SPACE.xs },
  part: { gap: SPACE.sm },
  totals: { justifyContent: 'flex-start', columnGap: SPACE.lg },
  climb: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md - SPACE.xs },
  wide: { flex: 1 },
  ladder: { width: '60%' },
});
