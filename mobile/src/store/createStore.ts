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
import {
  keepStored,
  mergeContacts,
  mergeRideKey,
  mergeSummaries,
  type RideKeyState,
} from './reconcilers';
import { recordingSlice } from './recordingSlice';
import { routesSlice } from './routesSlice';
import { serverAlarmsSlice } from './serverAlarmsSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

/** Returns every persisted slice except the outbox to its initial state. */
export const resetRiderData = createAction('store/resetRiderData');

function makeResettable<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => reducer(resetRiderData.match(action) ? undefined : state, action);
}

/** Use `createPersistence`, which also loads and writes the store. */
export function createStore(storage: KeyValueStorage) {
  function persistKey<State>(
    key: PersistedKey,
    reducer: Reducer<State>,
    stateReconciler: (stored: State, current: State) => State,
  ) {
    const config = { ...createPersistConfig(key, storage), stateReconciler };
    return persistReducer<State, UnknownAction>(config, reducer);
  }

  // One key, so that a point, an alarm or an ended ride is written together with its cause.
  const rideReducer: Reducer<RideKeyState> = combineReducers({
    recording: makeResettable(recordingSlice.reducer),
    outbox: outboxSlice.reducer,
  });

  const reducer = combineReducers({
    profile: persistKey('profile', makeResettable(profileSlice.reducer), keepStored),
    contacts: persistKey('contacts', makeResettable(contactsSlice.reducer), mergeContacts),
    settings: persistKey('settings', makeResettable(settingsSlice.reducer), keepStored),
    routes: persistKey('routes', makeResettable(routesSlice.reducer), mergeSummaries),
    history: persistKey('history', makeResettable(historySlice.reducer), mergeSummaries),
    ride: persistKey('ride', rideReducer, mergeRideKey),
    device: deviceSlice.reducer,
    serverAlarms: serverAlarmsSlice.reducer,
    session: sessionSlice.reducer,
  });

  return configureStore({
    reducer,
    // Both checks walk the whole state, including the route, on every fix.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false, thunk: false }),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
