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

export function keepStored<State>(stored: State): State {
  return stored;
}

export function mergeSummaries<Item extends { id: string }>(
  stored: { items: Item[] },
  current: { items: Item[] },
) {
  const currentIds = new Set(current.items.map(({ id }) => id));
  return { items: [...current.items, ...stored.items.filter(({ id }) => !currentIds.has(id))] };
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
      pendingSummaries: [
        ...stored.recording.pendingSummaries,
        ...current.recording.pendingSummaries,
      ],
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
