import type { AlarmDetails } from '@hoofway/core';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from './createStore';
import { removeCancel, selectOutbox } from './outboxSlice';

export interface ServerAlarm extends AlarmDetails {
  shareToken: string;
}

export interface ServerAlarmsState {
  /** The open alarms in the latest response for each share token. */
  reported: ServerAlarm[];
  /** Confirmed cancels. A response that one of them has overtaken still lists its alarm. */
  cancelledIds: string[];
}

const initialState: ServerAlarmsState = { reported: [], cancelledIds: [] };

/** Not persisted: the server repeats the open alarms for each batch and each refused deletion. */
export const serverAlarmsSlice = createSlice({
  name: 'serverAlarms',
  initialState,
  reducers: {
    setReportedAlarms(
      state,
      {
        payload: { shareToken, alarms },
      }: PayloadAction<{ shareToken: string; alarms: AlarmDetails[] }>,
    ) {
      state.reported = [
        ...state.reported.filter((alarm) => alarm.shareToken !== shareToken),
        ...alarms.map((alarm) => ({ ...alarm, shareToken })),
      ];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(removeCancel, (state, { payload }) => {
      state.cancelledIds.push(payload);
    }),
});

export const { setReportedAlarms } = serverAlarmsSlice.actions;

export const selectReportedAlarms = (state: RootState) => state.serverAlarms.reported;

/**
 * Alarms that are open on the server, and neither open nor cancelled on the phone. An alarm does
 * not wait for its storage write, so a kill or a full disk can leave one.
 */
export const selectOrphanedAlarms = createSelector(
  [
    selectReportedAlarms,
    (state: RootState) => state.serverAlarms.cancelledIds,
    (state: RootState) => selectOutbox(state).cancels,
    (state: RootState) => selectOutbox(state).openAlarm?.details.alarmId,
  ],
  (reported, cancelledIds, cancels, openAlarmId) => {
    const knownIds = [openAlarmId, ...cancelledIds, ...cancels.map(({ alarmId }) => alarmId)];
    return reported.filter(({ alarmId }) => !knownIds.includes(alarmId));
  },
);

export const selectHasOrphanedAlarm = (state: RootState) => selectOrphanedAlarms(state).length > 0;
