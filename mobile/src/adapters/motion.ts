import { Accelerometer } from 'expo-sensors';
import type { MotionAdapter } from '../types/adapters';

const SAMPLE_INTERVAL_MS = 200;

export const motionAdapter: MotionAdapter = {
  subscribe(listener) {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) => listener({ x, y, z }));
    return () => subscription.remove();
  },
};
