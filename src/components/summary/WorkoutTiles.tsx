import { StyleSheet, View } from 'react-native';
import { PaceBars } from '@/components/progress/PaceBars';
import { ComparisonBars } from '@/components/shared/ComparisonBars';
import { Text } from '@/components/shared/Text';
import type { WorkoutSummary } from '@/services/overviews/workoutSummary';
import { SPACE } from '@/theme';
import { OperationTile } from './OperationTile';
import { Tile } from './Tile';

const WEEKS = { earlier: 'Last week', later: 'This week' };

/** The four operations and, on every seventh day, this week beside the last. */
export const WorkoutTiles = ({ levels, week }: WorkoutSummary) => (
  <View style={styles.tiles}>
    {levels.map((result) => (
      <OperationTile key={result.op} result={result} />
    ))}
    {week && (
      <Tile testID="week-review">
        <Text preset="tag">Right answers</Text>
        <ComparisonBars
          bars={(['earlier', 'later'] as const).map((side) => ({
            label: WEEKS[side],
            value: week.accuracy[side],
            text: `${week.accuracy[side]}%`,
          }))}
        />
      </Tile>
    )}
    {week?.pace && (
      <Tile>
        <Text preset="tag">Time, same levels</Text>
        <PaceBars comparison={week.pace} {...WEEKS} />
      </Tile>
    )}
  </View>
);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
