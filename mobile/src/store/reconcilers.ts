/**
 * Merges of a stored state into the current one. At launch the current state is empty. After a
 * failed read it holds what the rider has done since, which a later successful read must keep.
 */
import { MAX_CONTACT_COUNT } from '@hoofway/core';
import type { ContactsState } from './contactsSlice';
import type { OutboxState } from './outboxSlice';
import type { RecordingState } from './recordingSlice';

export interface RideKeyState {
  recording: RecordingState;
  outbox: OutboxState;
}

export function mergeSummaries<State extends { items: unknown[] }>(stored: State, current: State) {
  return { ...current, items: [...current.items, ...stored.items] };
}

export function mergeContacts(stored: ContactsState, current: ContactsState): ContactsState {
  return { items: [...stored.items, ...current.items].slice(0, MAX_CONTACT_COUNT) };
}

/** `current` must have no active ride. */
export function mergeRideKey(stored: RideKeyState, current: RideKeyState): RideKeyState {
  return {
    recording: {
      ...stored.recording,
      pendingPoints: [...stored.recording.pendingPoints, ...current.recording.pendingPoints],
    },
    outbox: {
      uploads: [...stored.outbox.uploads, ...current.outbox.uploads],
      openAlarm: stored.outbox.openAlarm,
      cancels: [...stored.outbox.cancels, ...current.outbox.cancels],
      purgeTokens: [...stored.outbox.purgeTokens, ...current.outbox.purgeTokens],
      lastRideEndedAtMs: current.outbox.lastRideEndedAtMs ?? stored.outbox.lastRideEndedAtMs,
    },
  };
}
