import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Spread } from '@/components/shared/Spread';
import { Tappable } from '@/components/shared/Tappable';
import { MathText, Text } from '@/components/shared/Text';
import { WorkedSteps } from '@/components/working/WorkedSteps';
import { walkthroughAfter } from '@/services/coaching/walkthrough';
import { inSeconds, NO_FIGURE } from '@/services/numbers/numberWords';
import type { Attempt } from '@/services/records/records';
import { spokenTask, typedDigits, writtenTask } from '@/services/tasks/taskWords';
import { SPACE, themedStyles } from '@/theme';

function factsOf(attempt: Attempt) {
  const { correct, typed, answer, ms } = attempt;
  if (correct) return [{ text: inSeconds(ms), preset: 'label', tone: 'text' }] as const;
  const keys = typeof typed === 'number' ? typedDigits(attempt, typed) : NO_FIGURE;
  return [
    { text: `typed ${keys}`, preset: 'small', tone: 'wrong' },
    { text: `correct ${answer}`, preset: 'label', tone: 'right' },
  ] as const;
}

interface Props {
  attempt: Attempt;
  startsOpen: boolean;
  /** Its method was done step by step, and then right without help. */
  isTicked: boolean;
  onStepByStep(): void;
}

/** A miss or a slow answer, which opens into its worked steps. */
export function AnswerCard({ attempt, startsOpen, isTicked, onStepByStep }: Props) {
  const styles = useStyles();
  const [open, setOpen] = useState(startsOpen);
  const facts = factsOf(attempt);
  const spoken = [spokenTask(attempt), ...facts.map(({ text }) => text)].join(', ');
  return (
    <Card style={styles.card} testID={attempt.correct ? 'slow-task' : 'missed-task'}>
      <Tappable
        label={`${spoken}. ${isTicked ? 'Practised. ' : ''}Worked steps`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        {isTicked && <Icon name="check" size={20} tone="right" />}
        <Spread style={styles.headWords}>
          <MathText preset={isTicked ? 'strong' : 'heading'}>{writtenTask(attempt)}</MathText>
          <View style={styles.facts}>
            {facts.map(({ text, ...look }) => (
              <Text key={text} {...look}>
                {text}
              </Text>
            ))}
          </View>
        </Spread>
        <Icon name={open ? 'collapse' : 'expand'} size={20} tone="quietText" />
      </Tappable>
      {open && (
        <View style={styles.working}>
          <WorkedSteps problem={attempt} typed={attempt.typed} />
          {isTicked && (
            <Text preset="label" tone="right">
              Practised, and right on your own
            </Text>
          )}
          {walkthroughAfter(attempt, attempt.typed) && (
            <Button label="Step by step" look="tinted" onPress={onStepByStep} />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 0, gap: 0, marginTop: -SPACE.sm },
  head: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  headWords: { flex: 1 },
  facts: { alignItems: 'flex-end', flexShrink: 1 },
  working: {
    gap: SPACE.md - SPACE.xs,
    marginHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
