import { MAX_CONTACT_COUNT, type Contact } from '@hoofway/core';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredContact } from '../types/models';

export interface ContactsState {
  items: StoredContact[];
}

const initialState: ContactsState = { items: [] };

function isSameAddress(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

export const contactsSlice = createSlice({
  name: 'contacts',
  initialState,
  reducers: {
    /** Replaces the contact with the same id, or adds one if fewer than MAX_CONTACT_COUNT exist. */
    saveContact({ items }, { payload }: PayloadAction<Contact>) {
      const isUnsubscribed = items.some(
        (item) => item.isUnsubscribed && isSameAddress(item.email, payload.email),
      );
      const index = items.findIndex(({ id }) => id === payload.id);
      if (index !== -1) items[index] = { ...payload, isUnsubscribed };
      else if (items.length < MAX_CONTACT_COUNT) items.push({ ...payload, isUnsubscribed });
    },
    deleteContact(state, { payload }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== payload);
    },
    markAddressUnsubscribed({ items }, { payload }: PayloadAction<string>) {
      for (const item of items) {
        if (isSameAddress(item.email, payload)) item.isUnsubscribed = true;
      }
    },
  },
  selectors: {
    selectContacts: (state) => state.items,
  },
});

export const { saveContact, deleteContact, markAddressUnsubscribed } = contactsSlice.actions;
export const { selectContacts } = contactsSlice.selectors;

export const selectAlarmContacts = createSelector([selectContacts], (contacts) =>
  contacts.filter((contact) => contact.getsAlarm && !contact.isUnsubscribed),
);
