import type { LatLon } from '@hoofway/core';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RiderProfile } from '../types/models';

export interface ProfileState {
  rider: RiderProfile;
  isOnboardingComplete: boolean;
}

const initialState: ProfileState = {
  rider: {
    id: '',
    name: '',
    stableLat: null,
    stableLon: null,
    phoneE164: null,
    deviceToken: null,
    createdAt: '',
  },
  isOnboardingComplete: false,
};

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    createProfile(state, { payload }: PayloadAction<Pick<RiderProfile, 'id' | 'createdAt'>>) {
      Object.assign(state.rider, payload);
    },
    setRiderName(state, { payload }: PayloadAction<string>) {
      state.rider.name = payload.trim();
    },
    setStable(state, { payload }: PayloadAction<LatLon>) {
      state.rider.stableLat = payload.lat;
      state.rider.stableLon = payload.lon;
    },
    setRiderPhone(state, { payload }: PayloadAction<string | null>) {
      state.rider.phoneE164 = payload;
    },
    setDeviceToken(state, { payload }: PayloadAction<string | null>) {
      state.rider.deviceToken = payload;
    },
    completeOnboarding(state) {
      state.isOnboardingComplete = true;
    },
  },
  selectors: {
    selectProfile: (state) => state.rider,
    selectIsOnboardingComplete: (state) => state.isOnboardingComplete,
    selectStable: createSelector(
      (state: ProfileState) => state.rider.stableLat,
      (state: ProfileState) => state.rider.stableLon,
      (lat, lon): LatLon | null => (lat === null || lon === null ? null : { lat, lon }),
    ),
  },
});

export const {
  createProfile,
  setRiderName,
  setStable,
  setRiderPhone,
  setDeviceToken,
  completeOnboarding,
} = profileSlice.actions;
export const { selectProfile, selectIsOnboardingComplete, selectStable } = profileSlice.selectors;
