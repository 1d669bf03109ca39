import type { ReactNode } from 'react';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

const FLICKER = {
  animationName: {
    from: { transform: [{ rotate: '-2deg' }, { scaleY: 0.97 }] },
    to: { transform: [{ rotate: '2deg' }, { scaleY: 1.04 }] },
  },
  animationDuration: 1100,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} satisfies CSSAnimationProperties;

/** In a file of its own, since a default import loads its library with the file. */
export const Flicker = ({ on, children }: { on: boolean; children: ReactNode }) => (
  <Animated.View style={[{ transformOrigin: 'bottom' }, on && FLICKER]}>{children}</Animated.View>
);
