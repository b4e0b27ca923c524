import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { PersistedRide } from '../lib/ride/state';
import type { IndexedPoint } from '../lib/storage/trackTable';
import type { RideSummary } from '../types/models';

export interface RideIdentity {
  id: string;
  routeId: string | null;
  routeName: string | null;
}

export interface PendingPoint extends IndexedPoint {
  rideId: string;
}

export interface RecordingState {
  /** `identity` and `ride` are both null while no ride is active. */
  identity: RideIdentity | null;
  ride: PersistedRide | null;
  /** Accepted points that SQLite does not hold yet, oldest first. They may outlast their ride. */
  pendingPoints: PendingPoint[];
  /** Summaries of ended rides that the history key does not hold yet. */
  pendingSummaries: RideSummary[];
}

const initialState: RecordingState = {
  identity: null,
  ride: null,
  pendingPoints: [],
  pendingSummaries: [],
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    setRideIdentity(state, { payload }: PayloadAction<RideIdentity>) {
      state.identity = payload;
    },
    updateRecording(
      state,
      { payload }: PayloadAction<{ ride: PersistedRide; newPoints: PendingPoint[] }>,
    ) {
      state.ride = payload.ride;
      if (payload.newPoints.length > 0) state.pendingPoints.push(...payload.newPoints);
    },
    /** Removes the points of `rideId` up to and including `lastIndex`. */
    removePendingPoints(state, { payload }: PayloadAction<{ rideId: string; lastIndex: number }>) {
      state.pendingPoints = (original(state) ?? state).pendingPoints.filter(
        ({ rideId, index }) => rideId !== payload.rideId || index > payload.lastIndex,
      );
    },
    finishRecording(state, { payload }: PayloadAction<RideSummary>) {
      state.identity = null;
      state.ride = null;
      state.pendingSummaries.push(payload);
    },
    removePendingSummary(state, { payload }: PayloadAction<string>) {
      state.pendingSummaries = state.pendingSummaries.filter(({ id }) => id !== payload);
    },
  },
});

export const {
  setRideIdentity,
  updateRecording,
  removePendingPoints,
  finishRecording,
  removePendingSummary,
} = recordingSlice.actions;
