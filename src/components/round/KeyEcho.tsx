import { View } from 'react-native';
import { useStore } from 'zustand';
import { holds, type Fingers } from '@/hooks/padInput/usePadTouches';
import type { PadKey } from '@/services/pad/padGrid';
import { useTrainer } from '@/store/trainerStore';
import { RADIUS, themedStyles } from '@/theme';

// The two things that are drawn in a key's own frame, each as small as a component can be.

export const TypedDigits = () => useTrainer(({ round }) => round?.typed);

export function KeyHighlight({ name, fingers }: { name: PadKey; fingers: Fingers }) {
  const styles = useStyles();
  const isHeld = useStore(fingers, (keys) => holds(keys, name));
  return <View style={[styles.highlight, isHeld && styles.held]} />;
}

const useStyles = themedStyles((colors) => ({
  highlight: { position: 'absolute', inset: 0, borderRadius: RADIUS.card },
  held: { backgroundColor: colors.keyHeld },
}));
