import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import type { VibrationAdapter, VibrationCue } from '../types/adapters';

// Android reads [wait, on, off, on, ...]. iOS has one pulse of about 400 ms and reads the delay
// before each pulse.
const PATTERNS_MS: Record<VibrationCue, { android: number[]; ios: number[] }> = {
  left: { android: [0, 250, 250, 250], ios: [0, 800] },
  right: { android: [0, 250, 250, 250, 250, 250], ios: [0, 800, 800] },
  offRoute: { android: [0, 1200], ios: [0, 400, 400, 400] },
  countdown: { android: [0, 700, 300, 700], ios: [0, 400, 600, 400] },
};

export const vibrationAdapter: VibrationAdapter = {
  vibrate(cue) {
    // iOS ignores a pattern while another one runs.
    Vibration.cancel();
    Vibration.vibrate(PATTERNS_MS[cue][Platform.OS === 'ios' ? 'ios' : 'android']);
  },
  cancel: () => Vibration.cancel(),
  playButtonFeedback: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
};
