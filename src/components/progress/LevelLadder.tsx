import { StyleSheet, View } from 'react-native';
import { LEVELS, type Level, type Operation } from '@/services/tasks/task';
import { RADIUS, usePalette } from '@/theme';

interface Props {
  op: Operation;
  level: Level;
  /** The rungs up to this one are outlined. */
  highest?: number;
}

/** For the eye only: the level always stands beside it. */
export function LevelLadder({ op, level, highest = level }: Props) {
  const colors = usePalette();
  const upTo = (last: number, rung: Level) => colors[rung <= last ? op : 'hairline'];
  return (
    <View style={styles.ladder}>
      {LEVELS.map((rung) => (
        <View
          key={rung}
          style={[
            styles.rung,
            { backgroundColor: upTo(level, rung), borderColor: upTo(highest, rung) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ladder: { flexDirection: 'row', gap: 2, alignSelf: 'stretch' },
  rung: { flex: 1, height: 5, borderWidth: 1, borderRadius: RADIUS.pill },
});
