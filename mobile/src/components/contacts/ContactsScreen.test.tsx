import { screen } from '@testing-library/react-native';
import { selectContacts } from '../../store/contactsSlice';
import { renderApp, TOM } from '../../testing/renderApp';
import { fillField, getHeading, pressButton } from '../../testing/userActions';

const renderContacts = (contacts) => renderApp({ url: '/contacts', contacts });
const getContacts = (app) => selectContacts(app.runtime.store.getState());

async function submitContact(overrides) {
  const app = await renderContacts([]);
  await pressButton(app, 'Add contact');
  const fields = {
    Name: 'Mum',
    'Phone number': '0171 2345679',
    Email: 'mum@example.com',
    ...overrides,
  };
  for (const [label, text] of Object.entries(fields)) await fillField(app, label, text);
  await pressButton(app, 'Save contact');
  return app;
}

test('shows the empty state', async () => {
  await renderContacts([]);
  expect(getHeading('No contacts yet')).toBeOnTheScreen();
});

test('stores a typed contact trimmed, with its number as E.164', async () => {
  const app = await submitContact({ Name: ' Mum ', Email: ' mum@example.com ' });
  expect(getContacts(app)).toMatchObject([
    { name: 'Mum', phoneE164: '+491712345679', email: 'mum@example.com' },
  ]);
});

test.each([
  [{ 'Phone number': '12345' }, /valid phone number/],
  [{ Email: 'mum@' }, /email address/],
  [{ Name: '  ' }, /Enter a name/],
  [{ Name: 'x'.repeat(41) }, /at most 40/],
])('rejects %o with an inline error', async (overrides, expected) => {
  const app = await submitContact(overrides);
  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(getContacts(app)).toEqual([]);
});

test('an edit replaces the contact', async () => {
  const app = await renderContacts([TOM]);
  await pressButton(app, 'Edit Tom');
  await pressButton(app, 'Gets the live link', 'switch');
  await pressButton(app, 'Save contact');
  expect(getContacts(app)).toMatchObject([{ ...TOM, getsLiveLink: false }]);
});

test('typed text survives the discard question', async () => {
  const app = await renderContacts([]);
  await pressButton(app, 'Add contact');
  await fillField(app, 'Name', 'Mum');
  await pressButton(app, 'Close');
  await pressButton(app, 'Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mum');
});

test('deletes a contact after confirmation', async () => {
  const app = await renderContacts([TOM]);
  await pressButton(app, 'Delete Tom');
  await pressButton(app, 'Delete contact');
  expect(getContacts(app)).toEqual([]);
});

test('offers no sixth contact', async () => {
  await renderContacts(['a', 'b', 'c', 'd', 'e'].map((id) => ({ ...TOM, id })));
  expect(screen.queryByRole('button', { name: 'Add contact' })).toBeNull();
});

test('confirms a test message', async () => {
  const app = await renderContacts([TOM]);
  await pressButton(app, 'Send a test');
  expect(screen.getByRole('alert')).toHaveTextContent(/A test is on its way/);
});

test('says why a test message failed', async () => {
  const app = await renderContacts([TOM]);
  app.backend.setMode('absent');
  await pressButton(app, 'Send a test');
  expect(screen.getByRole('alert')).toHaveTextContent(/can't be reached/);
});
