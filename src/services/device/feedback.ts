import type { Settings } from '@/services/records/records';
import type { Outcome } from '@/services/round/roundMachine';
import { afterPaint } from './afterPaint';
import { feelKey, feelMiss } from './haptics';
import { loadTones, playTone } from './sounds';

/** Called as soon as sound is on, since a browser may be offline by the time a round needs it. */
export function prepareFeedback({ sound }: Settings) {
  if (sound) afterPaint(loadTones);
}

// A device that cannot buzz or play must not disturb the round.
const ignoreFailure = (effect: Promise<void>) => effect.catch(() => {});

/** The one place that reads the sound and haptics settings. */
export function giveKeyFeedback({ sound, haptics }: Settings, outcome: Outcome | undefined) {
  if (haptics) ignoreFailure(outcome === 'wrong' ? feelMiss() : feelKey());
  if (sound && (outcome === 'right' || outcome === 'wrong')) {
    afterPaint(() => ignoreFailure(playTone(outcome)));
  }
}
