import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REHYDRATE, type RehydrateAction } from 'redux-persist';
import type { BatteryStatus, Permissions } from '../types/adapters';

export type PersistedKey = 'profile' | 'contacts' | 'settings' | 'routes' | 'history' | 'ride';
/** A unit of storage that can fail on its own. */
export type StorageArea = PersistedKey | 'database' | 'deviceId';
export type StorageStatus = 'ok' | 'readFailed' | 'writeFailed';

export interface DeviceState {
  permissions: Permissions | null;
  battery: BatteryStatus | null;
  isOnline: boolean;
  isStoreLoaded: boolean;
  storageStatusByArea: Partial<Record<StorageArea, StorageStatus>>;
}

const initialState: DeviceState = {
  permissions: null,
  battery: null,
  isOnline: true,
  isStoreLoaded: false,
  storageStatusByArea: {},
};

/** The state of the phone in this process. Not persisted. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setPermissions(state, { payload }: PayloadAction<Permissions>) {
      state.permissions = Object.assign(state.permissions ?? {}, payload);
    },
    setBattery(state, { payload }: PayloadAction<BatteryStatus>) {
      state.battery = Object.assign(state.battery ?? {}, payload);
    },
    setIsOnline(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    markStoreLoaded(state) {
      state.isStoreLoaded = true;
    },
    setStorageStatus(
      state,
      { payload }: PayloadAction<{ area: StorageArea; status: StorageStatus }>,
    ) {
      state.storageStatusByArea[payload.area] = payload.status;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(REHYDRATE, (state, { key, err }: RehydrateAction) => {
      state.storageStatusByArea[key as PersistedKey] = err ? 'readFailed' : 'ok';
    }),
  selectors: {
    selectPermissions: (state) => state.permissions,
    selectBattery: (state) => state.battery,
    selectIsOnline: (state) => state.isOnline,
    selectIsStoreLoaded: (state) => state.isStoreLoaded,
    selectAreaStatus: (state, area: StorageArea) => state.storageStatusByArea[area],
    selectStorageStatus: (state): StorageStatus => {
      const statuses = Object.values(state.storageStatusByArea);
      if (statuses.includes('readFailed')) return 'readFailed';
      return statuses.includes('writeFailed') ? 'writeFailed' : 'ok';
    },
  },
});

export const { setPermissions, setBattery, setIsOnline, markStoreLoaded, setStorageStatus } =
  deviceSlice.actions;
export const {
  selectPermissions,
  selectBattery,
  selectIsOnline,
  selectIsStoreLoaded,
  selectAreaStatus,
  selectStorageStatus,
} = deviceSlice.selectors;
