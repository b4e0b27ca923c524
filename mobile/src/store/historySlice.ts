import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { RideSummary } from '../types/models';

export interface HistoryState {
  /** Newest first. */
  items: RideSummary[];
}

const initialState: HistoryState = { items: [] };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    /** Does nothing if a summary with the same id exists. */
    addRideSummary(state, { payload }: PayloadAction<RideSummary>) {
      // Searching the draft would create a proxy for every summary.
      const { items } = original(state) ?? state;
      if (items.some(({ id }) => id === payload.id)) return;
      const newerCount = items.filter(({ startedAt }) => startedAt > payload.startedAt).length;
      state.items = [...items.slice(0, newerCount), payload, ...items.slice(newerCount)];
    },
    removeRideSummary(state, { payload }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== payload);
    },
  },
  selectors: {
    selectRideSummaries: (state) => state.items,
    selectRideSummary: (state, rideId: string) => state.items.find(({ id }) => id === rideId),
  },
});

export const { addRideSummary, removeRideSummary } = historySlice.actions;
export const { selectRideSummaries, selectRideSummary } = historySlice.selectors;
