import * as Speech from 'expo-speech';
import type { SpeechAdapter } from '../types/adapters';

// Android passes this to `Locale(language)`, which does not parse a tag such as "en-GB".
const LANGUAGE = 'en';

export const speechAdapter: SpeechAdapter = {
  // The app's audio session is the one that plays in silent mode and in the background.
  speak: (text, volume) =>
    Speech.speak(text, { language: LANGUAGE, volume, useApplicationAudioSession: true }),
  stop: () => Speech.stop(),
};
