import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** In a window, an iPad's controls lie over the top left corner, and the insets leave them out. */
const WINDOW_CONTROLS_HEIGHT = 44;

/** The margins in which the system may cover the app. */
export function useSafeArea() {
  const insets = useSafeAreaInsets();
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return isPad ? { ...insets, top: insets.top + WINDOW_CONTROLS_HEIGHT } : insets;
}
