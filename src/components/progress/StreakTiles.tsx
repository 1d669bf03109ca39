import { StyleSheet, View } from 'react-native';
import { Card, TappableCard } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { counted } from '@/services/numbers/numberWords';
import { SPACE } from '@/theme';

interface TileProps {
  title: string;
  days: number;
  testID: string;
  onOpen?(): void;
}

function Tile({ title, days, testID, onOpen }: TileProps) {
  const sentence = `${title}: ${counted(days, 'day')}`;
  const face = (
    <>
      <Text preset="small" tone="quietText">
        {title}
      </Text>
      <View style={styles.line}>
        <View style={styles.figure}>
          <Text preset="figure" testID={onOpen && testID}>
            {days}
          </Text>
          <Text preset="small" tone="quietText">
            {days === 1 ? 'day' : 'days'}
          </Text>
        </View>
        {onOpen && <Icon name="forward" size={16} tone="quietText" />}
      </View>
    </>
  );
  return onOpen ? (
    <TappableCard style={styles.tile} label={`${sentence}. Calendar`} onPress={onOpen}>
      {face}
    </TappableCard>
  ) : (
    <Card style={styles.tile} sentence={sentence}>
      {face}
    </Card>
  );
}

interface Props extends Pick<TileProps, 'onOpen'> {
  current: number;
  longest: number;
}

export const StreakTiles = ({ current, longest, onOpen }: Props) => (
  <View style={styles.tiles}>
    <Tile title="Current streak" days={current} testID="current-streak" onOpen={onOpen} />
    <Tile title="Longest streak" days={longest} testID="longest-streak" onOpen={onOpen} />
  </View>
);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', gap: 0, paddingVertical: 12 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
});
