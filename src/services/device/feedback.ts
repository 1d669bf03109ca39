import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { Settings } from '@/services/records/records';
import type { Outcome } from '@/services/round/roundMachine';
import { loadTones, playTone } from './sounds';

export function prepareFeedback({ sound }: Settings) {
  if (sound) loadTones();
}

/** The one place that reads the sound and haptics settings. */
export function giveKeyFeedback({ sound, haptics }: Settings, outcome: Outcome | undefined) {
  const effects: Promise<void>[] = [];
  if (haptics) {
    effects.push(
      outcome === 'wrong'
        ? notificationAsync(NotificationFeedbackType.Error)
        : impactAsync(ImpactFeedbackStyle.Light)
    );
  }
  if (sound && (outcome === 'right' || outcome === 'wrong')) effects.push(playTone(outcome));
  // A device that cannot buzz or play must not disturb the round.
  void Promise.allSettled(effects);
}
