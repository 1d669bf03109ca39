import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// Read here, so that the library is loaded before the first key.
const { AndroidHaptics, ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

const ANDROID_11 = 30;

// On Android the library's impacts are buzzes of 50 ms and more, so the system's own are used.

export const feelKey = () =>
  Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap)
    : Haptics.impactAsync(ImpactFeedbackStyle.Light);

export const feelMiss = () =>
  Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(
        Platform.Version >= ANDROID_11 ? AndroidHaptics.Reject : AndroidHaptics.Long_Press
      )
    : Haptics.notificationAsync(NotificationFeedbackType.Error);
