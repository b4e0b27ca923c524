import { MAX_CONTACT_COUNT } from '@hoofway/core';
import { TOM } from '../lib/runtime/testing/testPhone';
import { markAddressUnsubscribed, saveContact, selectContacts } from './contactsSlice';
import { createStore } from './createStore';
import { addRideSummary, selectRideSummaries } from './historySlice';
import { selectSettings, updateSettings } from './settingsSlice';

function reduceActions(...actions) {
  const store = createStore({});
  actions.forEach(store.dispatch);
  return store.getState();
}

describe('contacts', () => {
  it('holds at most five', () => {
    const actions = Array.from('abcdef', (id) => saveContact({ ...TOM, id }));

    expect(selectContacts(reduceActions(...actions))).toHaveLength(MAX_CONTACT_COUNT);
  });

  it.each([
    ['keeps', { name: 'Thomas' }, true],
    ['keeps', { email: 'TOM@example.org' }, true],
    ['clears', { email: 'tom@example.com' }, false],
  ])('%s the unsubscribed mark after the edit %j', (_, changes, isUnsubscribed) => {
    const state = reduceActions(
      saveContact(TOM),
      markAddressUnsubscribed(TOM.email),
      saveContact({ ...TOM, ...changes }),
    );

    expect(selectContacts(state)).toEqual([{ ...TOM, ...changes, isUnsubscribed }]);
  });
});

it('clamps settings to their ranges', () => {
  const state = reduceActions(updateSettings({ inactivityMin: 1, countdownSec: 500, volume: 2 }));

  expect(selectSettings(state)).toMatchObject({ inactivityMin: 5, countdownSec: 120, volume: 1 });
});

it('lists rides newest first, whatever the order in which they are added', () => {
  const actions = ['02', '03', '01'].map((day) =>
    addRideSummary({ id: day, startedAt: `2026-05-${day}T08:00:00.000Z` }),
  );

  const summaries = selectRideSummaries(reduceActions(...actions));

  expect(summaries.map(({ id }) => id)).toEqual(['03', '02', '01']);
});
