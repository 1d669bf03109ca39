import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { Settings } from '@/services/records/records';
import type { Outcome } from '@/services/round/roundMachine';
import { afterPaint } from './afterPaint';
import { loadTones, playTone } from './sounds';

// Read here, so that the haptics library is loaded before the first key.
const KEY_TICK = ImpactFeedbackStyle.Light;

/** Called as soon as sound is on, since a browser may be offline by the time a round needs it. */
export function prepareFeedback({ sound }: Settings) {
  if (sound) afterPaint(loadTones);
}

// A device that cannot buzz or play must not disturb the round.
const ignoreFailure = (effect: Promise<void>) => effect.catch(() => {});

/** The one place that reads the sound and haptics settings. */
export function giveKeyFeedback({ sound, haptics }: Settings, outcome: Outcome | undefined) {
  if (haptics) {
    ignoreFailure(
      outcome === 'wrong'
        ? notificationAsync(NotificationFeedbackType.Error)
        : impactAsync(KEY_TICK)
    );
  }
  if (sound && (outcome === 'right' || outcome === 'wrong')) {
    afterPaint(() => ignoreFailure(playTone(outcome)));
  }
}
