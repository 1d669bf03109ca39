import { StyleSheet, View } from 'react-native';
import { LevelLadder } from '@/components/progress/LevelLadder';
import { Card } from '@/components/shared/Card';
import { Group } from '@/components/shared/Group';
import { MathText, Text } from '@/components/shared/Text';
import { shiftedLevel, TOP_LEVEL } from '@/services/levels/levelRule';
import { levelExample } from '@/services/levels/levelTable';
import { levelMeaning, nextLevelWords } from '@/services/levels/levelWords';
import type { Level, Operation } from '@/services/tasks/task';
import { spokenTask, writtenTask } from '@/services/tasks/taskWords';
import { SPACE } from '@/theme';

interface Props {
  op: Operation;
  level: Level;
}

function Example({ op, level, isNext }: Props & { isNext?: boolean }) {
  const title = isNext ? `Next, level ${level}` : `Level ${level} of ${TOP_LEVEL}`;
  const example = levelExample(op, level);
  return (
    <Group style={styles.example} sentence={`${title}: tasks like ${spokenTask(example)}`}>
      <Text preset="label" tone={isNext ? 'quietText' : op}>
        {title}
      </Text>
      <MathText preset="heading" tone={isNext ? 'quietText' : 'text'}>
        {writtenTask(example)}
      </MathText>
    </Group>
  );
}

export function LevelCard({ op, level }: Props) {
  const next = shiftedLevel(level, 1);
  return (
    <Card>
      <View style={styles.examples}>
        <Example op={op} level={level} />
        {next && <Example op={op} level={next} isNext />}
      </View>
      <LevelLadder op={op} level={level} />
      <Text preset="small" tone="quietText">
        {levelMeaning(op, level)}. {nextLevelWords(level)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  examples: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  example: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
