import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Group } from '@/components/shared/Group';
import { Icon } from '@/components/shared/Icon';
import { Heading, Text } from '@/components/shared/Text';
import type { Verdict } from '@/services/levels/levelRule';
import { verdictWords } from '@/services/levels/levelWords';
import { SPACE } from '@/theme';

function moveIcon({ from, to }: Verdict) {
  if (to === from) return { name: 'same', tone: 'quietText' } as const;
  return to > from
    ? ({ name: 'up', tone: 'right' } as const)
    : ({ name: 'down', tone: 'wrong' } as const);
}

export function VerdictList({ verdicts }: { verdicts: readonly Verdict[] }) {
  return (
    <>
      <Heading>Levels</Heading>
      <Card>
        {verdicts.map((verdict) => {
          const { headline, reason, spoken } = verdictWords(verdict);
          return (
            <Group key={verdict.op} sentence={spoken} style={styles.verdict}>
              <Icon {...moveIcon(verdict)} size={20} />
              <View style={styles.words}>
                <Text preset="strong">{headline}</Text>
                <Text preset="small" tone="quietText">
                  {reason}
                </Text>
              </View>
            </Group>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
