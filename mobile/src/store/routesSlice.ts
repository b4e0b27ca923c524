import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { RouteSummary } from '../types/models';
import { insertNewestFirst } from './insertNewestFirst';

export const MAX_ROUTE_NAME_LENGTH = 60;

export interface RoutesState {
  /** Newest first. */
  items: RouteSummary[];
}

const initialState: RoutesState = { items: [] };

export const routesSlice = createSlice({
  name: 'routes',
  initialState,
  reducers: {
    addRouteSummary(state, { payload }: PayloadAction<RouteSummary>) {
      const { items } = original(state) ?? state;
      state.items = insertNewestFirst(items, payload, ({ createdAt }) => createdAt);
    },
    setRouteName({ items }, { payload }: PayloadAction<{ id: string; name: string }>) {
      const summary = items.find(({ id }) => id === payload.id);
      if (summary) summary.name = payload.name;
    },
    removeRouteSummary(state, { payload }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== payload);
    },
  },
  selectors: {
    selectRouteSummaries: (state) => state.items,
    selectRouteSummary: (state, routeId: string) => state.items.find(({ id }) => id === routeId),
  },
});

export const { addRouteSummary, setRouteName, removeRouteSummary } = routesSlice.actions;
export const { selectRouteSummaries, selectRouteSummary } = routesSlice.selectors;
