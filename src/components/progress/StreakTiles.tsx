import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/shared/Card';
import { Text } from '@/components/shared/Text';
import { counted } from '@/services/statistics/figureWords';
import { SPACE } from '@/theme';

function Tile({ title, days, testID }: { title: string; days: number; testID: string }) {
  return (
    <Card style={styles.tile} sentence={`${title}: ${counted(days, 'day')}`}>
      <Text preset="small" tone="quietText">
        {title}
      </Text>
      <View style={styles.figure}>
        <Text preset="figure" testID={testID}>
          {days}
        </Text>
        <Text preset="small" tone="quietText">
          {days === 1 ? 'day' : 'days'}
        </Text>
      </View>
    </Card>
  );
}

interface Props {
  current: number;
  longest: number;
  doneToday: boolean;
}

export function StreakTiles({ current, longest, doneToday }: Props) {
  const toDo = `Today’s workout is still to do${current ? ': it keeps the streak.' : '.'}`;
  return (
    <View style={styles.tiles}>
      <Tile title="Current streak" days={current} testID="current-streak" />
      <Tile title="Longest streak" days={longest} testID="longest-streak" />
      <Text preset="small" tone={doneToday ? 'right' : 'quietText'} centered style={styles.today}>
        {doneToday ? 'Today’s workout is done.' : toDo}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', gap: 0 },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
  today: { width: '100%' },
});
