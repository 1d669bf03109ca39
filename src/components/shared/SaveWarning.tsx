import { View } from 'react-native';
import { useTrainer } from '@/store/trainerStore';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Text } from './Text';

export function SaveWarning() {
  const styles = useStyles();
  const saveFailed = useTrainer((state) => state.saveFailed);
  if (!saveFailed) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.warning}>
      <Text preset="caption" centered>
        Could not save. Trying again; is storage full?
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  warning: {
    backgroundColor: colors.wrongWash,
    borderRadius: RADIUS.control,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    marginHorizontal: SPACE.sm,
  },
}));
