import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../types/models';

export const VOLUME_RANGE = { min: 0, max: 1 };
export const INACTIVITY_MIN_RANGE = { min: 5, max: 30 };
export const COUNTDOWN_SEC_RANGE = { min: 30, max: 120 };
export const HEARTBEAT_TIMEOUT_MIN_OPTIONS = [15, 30, 60, 120];

export const DEFAULT_SETTINGS: Settings = {
  voice: true,
  volume: 1,
  haptics: true,
  inactivityMin: 10,
  countdownSec: 60,
  heartbeatTimeoutMin: 30,
  units: 'km',
};

function clampToRange(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(max, Math.max(min, value));
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { values: DEFAULT_SETTINGS },
  reducers: {
    updateSettings({ values }, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(values, payload);
      values.volume = clampToRange(values.volume, VOLUME_RANGE);
      values.inactivityMin = clampToRange(values.inactivityMin, INACTIVITY_MIN_RANGE);
      values.countdownSec = clampToRange(values.countdownSec, COUNTDOWN_SEC_RANGE);
    },
  },
  selectors: {
    selectSettings: (state) => state.values,
    selectUnits: (state) => state.values.units,
  },
});

export const { updateSettings } = settingsSlice.actions;
export const { selectSettings, selectUnits } = settingsSlice.selectors;
