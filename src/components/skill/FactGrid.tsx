import { View } from 'react-native';
import { Tappable } from '@/components/shared/Tappable';
import { MathText, Text } from '@/components/shared/Text';
import type { TableFact } from '@/services/overviews/skillOverview';
import { factKey, type Task } from '@/services/tasks/task';
import { spokenMath, writtenTask } from '@/services/tasks/taskWords';
import { RADIUS, SPACE, themedStyles } from '@/theme';

interface Props {
  facts: readonly TableFact[];
  chosen: Task;
  onChoose(task: Task): void;
}

export function FactGrid({ facts, chosen, onChoose }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {facts.map(({ task, mark }) => {
        const fact = `${writtenTask(task)} = ${task.answer}`;
        const selected = factKey(task) === factKey(chosen);
        return (
          <Tappable
            key={fact}
            label={spokenMath(mark ? `${fact}, ${mark} lately` : fact)}
            accessibilityState={{ selected }}
            aria-pressed={selected}
            onPress={() => onChoose(task)}
            style={[styles.fact, selected && styles.selected]}
          >
            <MathText preset="small" tone="quietText">
              {writtenTask(task)}
            </MathText>
            <Text preset="strong">{task.answer}</Text>
            {mark && (
              <Text preset="caption" tone={mark === 'missed' ? 'wrong' : 'accent'}>
                {mark}
              </Text>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: '2.5%', rowGap: SPACE.sm },
  fact: {
    minWidth: '23%',
    minHeight: 44,
    justifyContent: 'flex-start',
    padding: 2,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
}));
