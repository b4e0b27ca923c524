import type { Contact, DeliveryStatus } from '@hoofway/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from './createStore';
import { selectRideSummary } from './historySlice';
import { selectOutbox, selectUpload, type OpenAlarm } from './outboxSlice';
import type { SyncStatus } from './sessionSlice';

export interface AlarmRecipient {
  contact: Contact;
  /** Null until the server reports a delivery for this contact. */
  status: DeliveryStatus | null;
  /** Server time of the last change of `status`. */
  updatedAt: string | null;
}

export interface AlarmStatus {
  stage: 'waitingForSignal' | 'notDelivered' | 'sent' | 'noRecipient';
  recipients: AlarmRecipient[];
  locationDescription: string | null;
}

export const selectActiveRide = (state: RootState) => state.ride.recording.ride;
export const selectRideIdentity = (state: RootState) => state.ride.recording.identity;
export const selectActiveRideId = (state: RootState) => selectRideIdentity(state)?.id ?? null;
export const selectPendingPoints = (state: RootState) => state.ride.recording.pendingPoints;
export const selectPendingSummaries = (state: RootState) => state.ride.recording.pendingSummaries;

export function selectActiveUpload(state: RootState) {
  const rideId = selectActiveRideId(state);
  return rideId === null ? undefined : selectUpload(state, rideId);
}

/** A countdown or an alarm takes precedence over the prompt. */
export function selectIsResumePromptVisible(state: RootState): boolean {
  const phase = selectActiveRide(state)?.phase;
  return state.session.isResumePromptPending && (phase === 'recording' || phase === 'paused');
}

/** Null on a free ride and while guidance has only a bearing. */
export function selectFollowedRoute(state: RootState) {
  return selectActiveRide(state)?.guidance?.progress ? state.session.route : null;
}

export function selectExpectedReturnAtMs(state: RootState): number | null {
  return selectActiveUpload(state)?.expectedReturnAtMs ?? null;
}

export function selectShareLink(state: RootState): string | null {
  return selectActiveUpload(state)?.shareLink ?? null;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  return state.session.syncStatus;
}

function getAlarmStage(alarm: OpenAlarm, recipients: AlarmRecipient[]): AlarmStatus['stage'] {
  const statuses = recipients.map(({ status }) => status);
  if (statuses.includes('sent') || statuses.includes('acknowledged')) return 'sent';
  if (alarm.status === 'queued') return 'waitingForSignal';
  // The server retries no delivery in any other status.
  return statuses.includes('queued') ? 'notDelivered' : 'noRecipient';
}

export const selectAlarmStatus = createSelector(
  [
    (state: RootState) => selectOutbox(state).openAlarm,
    (state: RootState) => selectActiveUpload(state)?.details.contacts,
    (state: RootState) => selectActiveUpload(state)?.deliveries,
  ],
  (alarm, contacts = [], deliveries = []): AlarmStatus | null => {
    if (!alarm) return null;
    const alarmDeliveries = deliveries.filter(
      ({ messageType, alarmId }) => messageType === 'alarm' && alarmId === alarm.details.alarmId,
    );
    const recipients = contacts
      .filter(({ getsAlarm }) => getsAlarm)
      .map((contact) => {
        const delivery = alarmDeliveries.find(({ contactId }) => contactId === contact.id);
        return {
          contact,
          status: delivery?.status ?? null,
          updatedAt: delivery?.updatedAt ?? null,
        };
      });
    return {
      stage: getAlarmStage(alarm, recipients),
      recipients,
      locationDescription: alarm.locationDescription,
    };
  },
);

/** True while the server may hold a countdown or an alarm that the rider has withdrawn. */
export function selectHasUnconfirmedCancel(state: RootState): boolean {
  return selectOutbox(state).cancels.some(({ isAlarmDisclosed }) => isAlarmDisclosed);
}

/** True while the server does not know that a ride with contacts has ended, or of its cancel. */
export function selectAreContactsUnnotified(state: RootState, rideId: string): boolean {
  const upload = selectUpload(state, rideId);
  if (upload?.summary && upload.details.contacts.length > 0) return true;
  const rideToken = selectRideSummary(state, rideId)?.shareToken;
  return selectOutbox(state).cancels.some(
    ({ shareToken, isAlarmDisclosed }) => isAlarmDisclosed && shareToken === rideToken,
  );
}
