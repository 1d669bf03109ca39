import { memo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { RADIUS, themedStyles } from '@/theme';

/** For the eye only: the count that it shows always stands beside it. */
export const ProgressBar = memo(function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  return (
    <View style={styles.track}>
      <Animated.View
        style={[
          styles.fill,
          {
            transform: [{ translateX: `${(fraction - 1) * 100}%` }],
            transitionProperty: 'transform',
            // Within the pause after an answer, so that no frames are under way at the next key.
            transitionDuration: reducedMotion ? 0 : 100,
          },
        ]}
      />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  track: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
  },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
