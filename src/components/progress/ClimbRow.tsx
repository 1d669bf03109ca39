import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/shared/Group';
import { OperationBadge } from '@/components/shared/OperationBadge';
import { Spread } from '@/components/shared/Spread';
import { MathText, Text } from '@/components/shared/Text';
import { levelExample } from '@/services/levels/levelTable';
import { FIRST_LEVEL, type Climb } from '@/services/progress/journey';
import { OPERATION_WORDS, writtenTask } from '@/services/tasks/taskWords';
import { SPACE } from '@/theme';
import { LevelLadder } from './LevelLadder';

/** An operation's first level and its present one, with a task of each. */
export function ClimbRow({ op, level, highest, isUntimed }: Climb) {
  const hasClimbed = level > FIRST_LEVEL;
  const levels = hasClimbed ? `Level ${FIRST_LEVEL} → ${level}` : `Level ${level}`;
  const then = hasClimbed ? `${writtenTask(levelExample(op, FIRST_LEVEL))} → ` : '';
  const now = writtenTask(levelExample(op, level));
  const reached = isUntimed ? `level ${highest} untimed` : `reached ${highest}`;
  const peak = highest > level ? reached : undefined;
  const sentence = `${OPERATION_WORDS[op].name}. ${levels}${peak ? `, ${peak}` : ''}: ${then}${now}`;
  return (
    <Group sentence={sentence.replaceAll(' →', ', now')} style={styles.row}>
      <OperationBadge op={op} />
      <View style={styles.lines}>
        <Spread style={styles.tasks}>
          <MathText preset="small" tone="quietText">
            {then}
          </MathText>
          <MathText preset="strong" style={styles.now}>
            {now}
          </MathText>
          <Text preset="caption" tone="quietText">
            {peak}
          </Text>
        </Spread>
        <Spread>
          <View style={styles.ladder}>
            <LevelLadder op={op} level={level} highest={highest} />
          </View>
          <Text preset="tag" tone={op} style={styles.levels}>
            {levels}
          </Text>
        </Spread>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md - SPACE.xs },
  lines: { flex: 1 },
  tasks: { alignItems: 'baseline', columnGap: 0 },
  now: { flexGrow: 1 },
  ladder: { flexGrow: 1, minWidth: '50%' },
  levels: { minWidth: 72, textAlign: 'right' },
});
