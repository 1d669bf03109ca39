import { View } from 'react-native';
import { OperationBadge } from '@/components/shared/OperationBadge';
import { Tappable } from '@/components/shared/Tappable';
import { Text } from '@/components/shared/Text';
import { OPERATIONS, type Levels, type Operation } from '@/services/tasks/task';
import { OPERATION_WORDS } from '@/services/tasks/taskWords';
import { RADIUS, SPACE, themedStyles } from '@/theme';

export function LevelTiles({ levels, onOpen }: { levels: Levels; onOpen(op: Operation): void }) {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {OPERATIONS.map((op) => (
        <Tappable
          key={op}
          label={`${OPERATION_WORDS[op].name}: level ${levels[op]}`}
          onPress={() => onOpen(op)}
          style={styles.tile}
        >
          <OperationBadge op={op} size={28} />
          <Text preset="caption" centered>
            Level {levels[op]}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.sm,
    paddingBottom: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.page,
  },
}));
