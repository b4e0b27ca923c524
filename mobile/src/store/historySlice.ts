import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { RideSummary } from '../types/models';
import { insertNewestFirst } from './insertNewestFirst';

export interface HistoryState {
  /** Newest first. */
  items: RideSummary[];
}

const initialState: HistoryState = { items: [] };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    /** Replaces a summary with the same id. */
    addRideSummary(state, { payload }: PayloadAction<RideSummary>) {
      const { items } = original(state) ?? state;
      state.items = insertNewestFirst(items, payload, ({ startedAt }) => startedAt);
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
