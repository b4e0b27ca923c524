import type { AlarmDetails, Delivery, RideRequest } from '@hoofway/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RideSummary } from '../types/models';

/** The part of a ride request that is copied from the profile, the contacts and the settings. */
export type RideDetails = Omit<RideRequest, 'endedAt' | 'expectedReturnInSec' | 'routePoints'>;

/**
 * What the server knows of one ride. Exists from Start until the server has the last batch and
 * every alarm is cancelled.
 */
export interface RideUpload {
  rideId: string;
  shareToken: string;
  /** The watcher page's URL, once the server has bound `shareToken` to this device. */
  shareLink: string | null;
  details: RideDetails;
  expectedReturnAtMs: number | null;
  /** Increases with each change of the ride request; it is sent until `syncedRevision` matches. */
  revision: number;
  syncedRevision: number;
  lastSyncedIndex: number;
  /** The newest countdown or alarm of which the server may know. */
  disclosedAlarmId: string | null;
  deliveries: Delivery[];
  /** Set at End, in the same write that clears the active ride. */
  summary: RideSummary | null;
}

/** The active ride's alarm, from when it is raised until it is cancelled. */
export interface OpenAlarm {
  rideId: string;
  details: AlarmDetails;
  status: 'queued' | 'accepted' | 'noRecipient';
  locationDescription: string | null;
}

export interface QueuedCancel {
  alarmId: string;
  shareToken: string;
  isAlarmDisclosed: boolean;
}

export interface OutboxState {
  uploads: RideUpload[];
  openAlarm: OpenAlarm | null;
  cancels: QueuedCancel[];
  /** Share tokens of deleted rides that the server has yet to purge. */
  purgeTokens: string[];
  lastRideEndedAtMs: number | null;
}

type RideAction<Payload = unknown> = PayloadAction<{ rideId: string } & Payload>;

const initialState: OutboxState = {
  uploads: [],
  openAlarm: null,
  cancels: [],
  purgeTokens: [],
  lastRideEndedAtMs: null,
};

const UNSYNCED_UPLOAD = {
  shareLink: null,
  syncedRevision: 0,
  lastSyncedIndex: -1,
  disclosedAlarmId: null,
  deliveries: [],
} satisfies Partial<RideUpload>;

function findUpload(state: OutboxState, rideId: string): RideUpload | undefined {
  return state.uploads.find((upload) => upload.rideId === rideId);
}

/** Everything that still has to reach the server. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    addUpload(state, { payload }: RideAction<Pick<RideUpload, 'shareToken' | 'details'>>) {
      const unsetFields = { expectedReturnAtMs: null, summary: null };
      state.uploads.push({ ...UNSYNCED_UPLOAD, ...unsetFields, ...payload, revision: 1 });
    },
    /** Applies a change that the server has to be told with a new ride request. */
    reviseUpload(
      state,
      {
        payload,
      }: RideAction<Partial<Pick<RideUpload, 'details' | 'expectedReturnAtMs' | 'summary'>>>,
    ) {
      const upload = findUpload(state, payload.rideId);
      if (upload) Object.assign(upload, payload, { revision: upload.revision + 1 });
      if (payload.summary) state.lastRideEndedAtMs = Date.parse(payload.summary.endedAt);
    },
    /** Records what the server has, or may have, received. */
    setUploadProgress(
      state,
      { payload }: RideAction<Partial<Pick<RideUpload, keyof typeof UNSYNCED_UPLOAD>>>,
    ) {
      const upload = findUpload(state, payload.rideId);
      if (upload) Object.assign(upload, payload);
    },
    /** Starts the upload again under a new token, including an open alarm. */
    renewShareToken(state, { payload }: RideAction<{ shareToken: string }>) {
      const upload = findUpload(state, payload.rideId);
      if (upload) Object.assign(upload, UNSYNCED_UPLOAD, payload);
      if (state.openAlarm?.rideId === payload.rideId) state.openAlarm.status = 'queued';
    },
    removeUpload(state, { payload }: PayloadAction<string>) {
      state.uploads = state.uploads.filter(({ rideId }) => rideId !== payload);
    },
    queueAlarm(state, { payload }: RideAction<{ details: AlarmDetails }>) {
      state.openAlarm = { ...payload, status: 'queued', locationDescription: null };
    },
    setAlarmResult(
      { openAlarm },
      { payload }: PayloadAction<{ alarmId: string } & Omit<OpenAlarm, 'rideId' | 'details'>>,
    ) {
      if (openAlarm?.details.alarmId !== payload.alarmId) return;
      openAlarm.status = payload.status;
      openAlarm.locationDescription = payload.locationDescription;
    },
    /** Replaces the queued alarm with the same id, if there is one. */
    queueCancel(state, { payload: { rideId, alarmId } }: RideAction<{ alarmId: string }>) {
      if (state.openAlarm?.details.alarmId === alarmId) state.openAlarm = null;
      const upload = findUpload(state, rideId);
      if (!upload) return;
      const isAlarmDisclosed = upload.disclosedAlarmId === alarmId;
      state.cancels.push({ alarmId, shareToken: upload.shareToken, isAlarmDisclosed });
    },
    /** For an alarm that only the server holds. Its ride may no longer have an upload. */
    queueOrphanCancel(state, { payload }: PayloadAction<Omit<QueuedCancel, 'isAlarmDisclosed'>>) {
      state.cancels.push({ ...payload, isAlarmDisclosed: true });
    },
    removeCancel(state, { payload }: PayloadAction<string>) {
      state.cancels = state.cancels.filter(({ alarmId }) => alarmId !== payload);
    },
    /** Drops the uploads with these share tokens and queues their deletion on the server. */
    queuePurges(state, { payload }: PayloadAction<string[]>) {
      state.uploads = state.uploads.filter(({ shareToken }) => !payload.includes(shareToken));
      state.purgeTokens = [...new Set([...state.purgeTokens, ...payload])];
    },
    removePurge(state, { payload }: PayloadAction<string>) {
      state.purgeTokens = state.purgeTokens.filter((shareToken) => shareToken !== payload);
    },
  },
  selectors: {
    selectOutbox: (state) => state,
    selectUpload: findUpload,
  },
});

export const {
  addUpload,
  reviseUpload,
  setUploadProgress,
  renewShareToken,
  removeUpload,
  queueAlarm,
  setAlarmResult,
  queueCancel,
  queueOrphanCancel,
  removeCancel,
  queuePurges,
  removePurge,
} = outboxSlice.actions;
export const { selectOutbox, selectUpload } = outboxSlice.getSelectors(
  (state: { ride: { outbox: OutboxState } }) => state.ride.outbox,
);
