import { View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Spread } from '@/components/shared/Spread';
import { MathText, Text } from '@/components/shared/Text';
import { TOP_LEVEL } from '@/services/levels/levelRule';
import { levelMeaning } from '@/services/levels/levelTable';
import { nextLevelWords } from '@/services/levels/levelWords';
import { counted } from '@/services/statistics/figureWords';
import type { OperationFigures } from '@/services/statistics/operationFigures';
import { inSeconds, NO_FIGURE } from '@/services/statistics/times';
import { LEVELS, type Level, type Operation } from '@/services/tasks/task';
import { OPERATION_WORDS, spokenMath } from '@/services/tasks/taskWords';
import { RADIUS, SPACE, themedStyles } from '@/theme';

interface Props {
  op: Operation;
  level: Level;
  figures: OperationFigures;
}

export function OperationCard({ op, level, figures }: Props) {
  const styles = useStyles();
  const { name } = OPERATION_WORDS[op];
  const standing = `Level ${level} of ${TOP_LEVEL}`;
  const meaning = levelMeaning(op, level);
  const accuracy = figures.accuracy === null ? NO_FIGURE : `${figures.accuracy}%`;
  const speed = inSeconds(figures.medianMs);
  const record = figures.answered
    ? `Accuracy ${accuracy} over ${counted(figures.answered, 'answer')}` +
      (figures.medianMs === null ? '' : `, median ${speed}`)
    : 'No answers yet';

  return (
    <Card
      testID={`op-card-${op}`}
      sentence={`${name}. ${standing}: ${spokenMath(meaning)}. ${record}. ${nextLevelWords(level)}`}
    >
      <Spread>
        <Text preset="strong">{name}</Text>
        <Text preset="label" tone="accent">
          {standing}
        </Text>
      </Spread>
      <View style={styles.ladder}>
        {LEVELS.map((rung) => (
          <View key={rung} style={[styles.rung, rung <= level && styles.reached]} />
        ))}
      </View>
      <MathText preset="small">{meaning}</MathText>
      <Spread>
        {Object.entries({ Accuracy: accuracy, 'Median speed': speed }).map(([label, value]) => (
          <View key={label} style={styles.figure}>
            <Text preset="caption" tone="quietText">
              {label}
            </Text>
            <Text preset="title">{value}</Text>
          </View>
        ))}
      </Spread>
      <Text preset="small" tone="quietText">
        {nextLevelWords(level)}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  ladder: { flexDirection: 'row', gap: SPACE.xs },
  rung: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.accent },
  figure: { minWidth: '48%' },
}));
