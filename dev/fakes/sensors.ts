import type {
  AppStateAdapter,
  BatteryAdapter,
  BatteryStatus,
  MotionAdapter,
  MotionSample,
} from '../../mobile/src/types/adapters';
import type { AppProcess } from './appProcess';

export function createFakeAppState() {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    setForeground(newIsForeground: boolean) {
      isForeground = newIsForeground;
      listeners.forEach((listener) => listener(isForeground));
    },
    createAdapter: (process: AppProcess): AppStateAdapter => ({
      isForeground: () => isForeground,
      subscribe: (listener) => process.addSubscription(listeners, listener),
    }),
  };
}

export function createFakeBattery() {
  let status: BatteryStatus = {
    levelPct: 82,
    isCharging: false,
    isLowPowerMode: false,
    isOptimizationEnabled: false,
  };

  return {
    getStatus: () => status,
    setStatus(changes: Partial<BatteryStatus>) {
      status = { ...status, ...changes };
    },
    createAdapter: (process: AppProcess): BatteryAdapter => ({
      getStatus: process.guardAsync(() => status),
    }),
  };
}

export function createFakeMotion() {
  const listeners = new Set<(sample: MotionSample) => void>();

  return {
    emitSample: (sample: MotionSample) => listeners.forEach((listener) => listener(sample)),
    createAdapter: (process: AppProcess): MotionAdapter => ({
      subscribe: (listener) => process.addSubscription(listeners, listener),
    }),
  };
}
