import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useRound } from '@/hooks/useRound';
import { FEEDBACK_MS } from '@/services/round/roundMachine';
import { RADIUS, SPACE, themedStyles } from '@/theme';

const FADE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.25 } },
  animationDuration: FEEDBACK_MS.wrong,
  animationTimingFunction: 'ease-in',
  animationFillMode: 'forwards',
} satisfies CSSAnimationProperties;

export function WrongFlash() {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const isWrong = useRound((round) => round.phase === 'wrong');
  return isWrong && <Animated.View style={[styles.flash, !reducedMotion && FADE]} />;
}

const useStyles = themedStyles((colors) => ({
  flash: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACE.sm,
    right: SPACE.sm,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.wrongWash,
  },
}));
