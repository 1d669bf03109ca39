import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

type Tone = 'right' | 'wrong';

let players: Record<Tone, AudioPlayer> | undefined;

export function loadTones(): Record<Tone, AudioPlayer> {
  if (!players) {
    // The learner's music plays on, and the silent switch is obeyed.
    void setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: false });
    const options = { keepAudioSessionActive: true };
    players = {
      right: createAudioPlayer(require('../../../assets/sounds/right.wav'), options),
      wrong: createAudioPlayer(require('../../../assets/sounds/wrong.wav'), options),
    };
  }
  return players;
}

export async function playTone(tone: Tone) {
  const player = loadTones()[tone];
  // On Android a finished player would restart on the seek alone, and only `play` obeys silent mode.
  // A browser needs no pause, and throws if one interrupts a tone that is starting.
  if (Platform.OS !== 'web') player.pause();
  await player.seekTo(0);
  player.play();
}
