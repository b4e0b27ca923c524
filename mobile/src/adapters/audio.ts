import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import type { AudioAdapter } from '../types/adapters';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves assets this way.
const COUNTDOWN_TONE: number = require('../../assets/countdown_tone.wav');

export function createAudioAdapter(): AudioAdapter {
  let player: AudioPlayer | undefined;

  return {
    configureSession: () =>
      setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      }),
    playCountdownTone(volume) {
      // By default the end of each tone deactivates the iOS session, which speech shares.
      player ??= createAudioPlayer(COUNTDOWN_TONE, { keepAudioSessionActive: true });
      player.volume = volume;
      void player.seekTo(0);
      player.play();
    },
    stopCountdownTone: () => player?.pause(),
  };
}
