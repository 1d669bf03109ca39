import { StyleSheet, View } from 'react-native';
import { LEVELS, type Level, type Operation } from '@/services/tasks/task';
import { RADIUS, usePalette } from '@/theme';

/** For the eye only: the level always stands beside it. */
export function LevelLadder({ op, level }: { op: Operation; level: Level }) {
  const colors = usePalette();
  return (
    <View style={styles.ladder}>
      {LEVELS.map((rung) => (
        <View
          key={rung}
          style={[styles.rung, { backgroundColor: colors[rung <= level ? op : 'hairline'] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ladder: { flexDirection: 'row', gap: 2, alignSelf: 'stretch' },
  rung: { flex: 1, height: 4, borderRadius: RADIUS.pill },
});
