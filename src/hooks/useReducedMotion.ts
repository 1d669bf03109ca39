import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Reanimated has this hook too, but start-up would have to load all of Reanimated for it. */
export const useReducedMotion = create<boolean>()((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  return false;
});
