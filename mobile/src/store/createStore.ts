import {
  combineReducers,
  configureStore,
  createAction,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { KeyValueStorage } from '../types/adapters';
import { contactsSlice } from './contactsSlice';
import { deviceSlice, type PersistedKey } from './deviceSlice';
import { historySlice } from './historySlice';
import { outboxSlice } from './outboxSlice';
import { createPersistConfig } from './persistConfig';
import { profileSlice } from './profileSlice';
import { mergeContacts, mergeRideKey, mergeSummaries } from './reconcilers';
import { recordingSlice } from './recordingSlice';
import { routesSlice } from './routesSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

/** Returns every persisted key to its initial state. */
export const resetPersistedState = createAction('store/resetPersistedState');

/** Use `createPersistence`, which also loads and writes the store. */
export function createStore(storage: KeyValueStorage) {
  function persistKey<State>(
    key: PersistedKey,
    reducer: Reducer<State>,
    stateReconciler: (stored: State, current: State) => State = (stored) => stored,
  ) {
    return persistReducer<State, UnknownAction>(
      { ...createPersistConfig(key, storage), stateReconciler },
      (state, action) => reducer(resetPersistedState.match(action) ? undefined : state, action),
    );
  }

  // One key, so that a point, an alarm or an ended ride is written together with its cause.
  const rideReducer = combineReducers({
    recording: recordingSlice.reducer,
    outbox: outboxSlice.reducer,
  });

  return configureStore({
    reducer: {
      profile: persistKey('profile', profileSlice.reducer),
      contacts: persistKey('contacts', contactsSlice.reducer, mergeContacts),
      settings: persistKey('settings', settingsSlice.reducer),
      routes: persistKey('routes', routesSlice.reducer, mergeSummaries),
      history: persistKey('history', historySlice.reducer, mergeSummaries),
      ride: persistKey('ride', rideReducer, mergeRideKey),
      device: deviceSlice.reducer,
      session: sessionSlice.reducer,
    },
    // Both checks walk the whole state, including the route, on every fix.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false, thunk: false }),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
