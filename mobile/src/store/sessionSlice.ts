import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ActiveRoute } from '../lib/ride/state';
import { finishRecording } from './recordingSlice';

/** `connecting` lasts until the first upload of this process succeeds or fails. */
export type SyncStatus = 'connecting' | 'live' | 'offline';

export interface SessionState {
  isResumePromptPending: boolean;
  route: ActiveRoute | null;
  syncStatus: SyncStatus;
}

const initialState: SessionState = {
  isResumePromptPending: false,
  route: null,
  syncStatus: 'connecting',
};

/** The part of the active ride that lasts only as long as this process. Not persisted. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setResumePromptPending(state, { payload }: PayloadAction<boolean>) {
      state.isResumePromptPending = payload;
    },
    setActiveRoute(state, { payload }: PayloadAction<ActiveRoute | null>) {
      state.route = payload;
    },
    setSyncStatus(state, { payload }: PayloadAction<SyncStatus>) {
      state.syncStatus = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(finishRecording, () => initialState),
});

export const { setResumePromptPending, setActiveRoute, setSyncStatus } = sessionSlice.actions;
